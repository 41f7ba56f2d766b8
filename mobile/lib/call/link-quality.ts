import { SECOND } from '@telehf/domain/time';

import { FIRST_GRADE, GRADES, SOUND_ONLY } from './grades';
import { growth, type LinkSample } from './link-sample';

export const SAMPLE_INTERVAL = SECOND / 2;

/** Shares of the speech, lost in two samples running. Slight harm shrinks the picture, and grave harm ends it. */
const HARM = { slight: 0.04, grave: 0.2 };
/** Redundancy hides even this much loss, but no picture survives it. */
const GRAVE_LOSS = 0.25;
/** Gaps in the speech on a line quicker than this come from a busy device, which a smaller picture would not help. */
const QUICK_ROUND_TRIP_SECONDS = 0.15;
/** Connecting takes a few round trips, so this tells a slow line before anything has been sent on it. */
const QUICK_CONNECTION = SECOND;
const MAX_LOSS_TO_GROW = 0.06;
/** Added to the lost ones, so that a short lucky stretch does not pass for a clean line. */
const DOUBTED_PACKETS = 3;

const WAIT_TO_GROW = { usual: 2.5 * SECOND, afterFailure: 8 * SECOND, most: 64 * SECOND };
/** Lets the line's queue empty after a change, before it is judged again. */
const SETTLING = 2 * SECOND;
/** A slow line that has room shows its picture sooner than this. */
const WEAK_AFTER = 8 * SECOND;

/** Below the hiss of any working microphone. */
const SILENT_ENERGY = 1e-9;
const LONGEST_SILENCE = 8 * SECOND;

function harmOf({ packets, lostPackets, playedSamples, concealedSamples, roundTripSeconds }: LinkSample): number {
  if (lostPackets > GRAVE_LOSS * (packets + lostPackets)) return 1;
  const isLineAtFault = lostPackets > 0 || roundTripSeconds > QUICK_ROUND_TRIP_SECONDS;
  return isLineAtFault ? concealedSamples / Math.max(playedSamples, 1) : 0;
}

/**
 * Judges the incoming direction by what happens to its speech, and says which grade the other side should send.
 * Each failure doubles the wait before that grade is tried again, so that the picture does not flicker.
 */
export class LinkQuality {
  grade = FIRST_GRADE;
  private last: LinkSample | undefined;
  /** The totals from which the loss of packets is counted. */
  private counted: LinkSample | undefined;
  /** The last two measurements in kbit/s, newest first. */
  private widths: number[] = [];
  private lastHarm = 0;
  private readonly waits = GRADES.map(() => WAIT_TO_GROW.usual);
  /** Counted in samples, so that a pause of the app's timers proves nothing. */
  private now = 0;
  private readonly times = { calmSince: 0, settled: 0, weakFrom: 0, heard: 0 };

  get isWeak(): boolean {
    return this.grade === SOUND_ONLY && this.now >= this.times.weakFrom;
  }

  get isSilent(): boolean {
    return this.now - this.times.heard >= LONGEST_SILENCE;
  }

  /** A slow line, and a new route after a drop, begin with sound alone. */
  noteUnconnected(duration: number): void {
    if (duration < QUICK_CONNECTION) return;
    const { now } = this;
    this.grade = SOUND_ONLY;
    this.last = this.counted = undefined;
    this.widths = [];
    this.waits.fill(WAIT_TO_GROW.usual);
    Object.assign(this.times, { calmSince: now, heard: now, weakFrom: now + WEAK_AFTER });
  }

  noteWidth(kbit: number): void {
    this.widths = [kbit, ...this.widths.slice(0, 1)];
  }

  add(total: LinkSample, isOtherMuted: boolean): void {
    const { last, times } = this;
    this.last = total;
    this.now += SAMPLE_INTERVAL;
    if (!last) return;
    const sample = growth(last, total);
    if (isOtherMuted || (sample.packets > 0 && sample.energy > SILENT_ENERGY)) times.heard = this.now;
    if (last.packets === 0 || this.now < times.settled) return;

    const harm = harmOf(sample);
    const lastingHarm = Math.min(harm, this.lastHarm);
    this.lastHarm = harm;
    this.counted ??= last;
    if (lastingHarm > HARM.slight) this.shrink(lastingHarm > HARM.grave ? SOUND_ONLY : this.grade - 1);
    else if (this.hasRoomToGrow) this.considerGrowing(growth(this.counted, total));
  }

  /** A busy device can mistake a line for a wide one, so bringing the picture back takes two measurements. */
  private get hasRoomToGrow(): boolean {
    const [latest = 0, before = 0] = this.widths;
    const width = this.grade === SOUND_ONLY ? Math.min(latest, before) : latest;
    const next = GRADES[this.grade + 1];
    return next !== undefined && width >= next.neededKbit;
  }

  private shrink(lower: number): void {
    const { grade, waits } = this;
    if (grade > SOUND_ONLY) {
      const doubled = Math.max(2 * (waits[grade] ?? 0), WAIT_TO_GROW.afterFailure);
      waits[grade] = Math.min(doubled, WAIT_TO_GROW.most);
      this.times.weakFrom = this.now;
    }
    this.widths = [];
    this.changeTo(Math.max(lower, SOUND_ONLY), SETTLING);
  }

  private considerGrowing({ packets, lostPackets }: LinkSample): void {
    const { grade, waits, times } = this;
    if (this.now - times.calmSince < (waits[grade + 1] ?? Infinity)) return;
    if (lostPackets === 0 || lostPackets + DOUBTED_PACKETS <= MAX_LOSS_TO_GROW * (packets + lostPackets))
      // A picture begins with a burst, which says little about the line.
      return this.changeTo(grade + 1, grade === SOUND_ONLY ? SETTLING : 0);
    waits[grade + 1] = Math.max(waits[grade + 1] ?? 0, WAIT_TO_GROW.afterFailure);
    this.changeTo(grade, 0);
  }

  private changeTo(grade: number, settling: number): void {
    this.grade = grade;
    this.lastHarm = 0;
    this.counted = undefined;
    this.times.settled = this.times.calmSince = this.now + settling;
  }
}
