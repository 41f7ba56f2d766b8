const MAX_LOSS = 0.1;
const MAX_ROUND_TRIP_SECONDS = 1;
const MIN_VIDEO_BITS_PER_SECOND = 50_000;
const BAD_SAMPLES_TO_WEAKEN = 3;
const GOOD_SAMPLES_TO_RECOVER = { first: 8, most: 64 };

/** The packets are those of the incoming sound, counted since the start. */
export interface LinkSample {
  received: number;
  lost: number;
  roundTrip?: number;
  sendCapacity?: number;
}

export function sampleOf(report: RTCStatsReport): LinkSample {
  const sample: LinkSample = { received: 0, lost: 0 };
  report.forEach((stats) => {
    if (stats.type === 'inbound-rtp' && stats.kind === 'audio')
      Object.assign(sample, { received: stats.packetsReceived ?? 0, lost: stats.packetsLost ?? 0 });
    const pair = stats.type === 'transport' && report.get(stats.selectedCandidatePairId);
    if (pair)
      Object.assign(sample, { roundTrip: pair.currentRoundTripTime, sendCapacity: pair.availableOutgoingBitrate });
  });
  return sample;
}

/** Judges a link from one sample a second. Each relapse makes it wait twice as long, so that video does not flicker. */
export class LinkQuality {
  isWeak = false;
  private last: LinkSample | undefined;
  private contrary = 0;
  private patience = GOOD_SAMPLES_TO_RECOVER.first;

  add(sample: LinkSample): void {
    const lost = sample.lost - (this.last ?? sample).lost;
    const expected = lost + sample.received - (this.last ?? sample).received;
    this.last = sample;
    const isBad =
      (expected > 0 && lost / expected > MAX_LOSS) ||
      (sample.roundTrip ?? 0) > MAX_ROUND_TRIP_SECONDS ||
      // The estimate rises only while video is sent, so it cannot tell of a recovery.
      (!this.isWeak && (sample.sendCapacity ?? Infinity) < MIN_VIDEO_BITS_PER_SECOND);

    this.contrary = isBad === this.isWeak ? 0 : this.contrary + 1;
    if (this.contrary < (this.isWeak ? this.patience : BAD_SAMPLES_TO_WEAKEN)) return;
    if (this.isWeak) this.patience = Math.min(this.patience * 2, GOOD_SAMPLES_TO_RECOVER.most);
    this.isWeak = isBad;
    this.contrary = 0;
  }
}
