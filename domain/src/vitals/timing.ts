import { WEIGHT_WINDOW } from '../alerts/rules';
import { CLOCK_TOLERANCE, clockShift, parseOptionalInstant, trueTime } from '../sync/phone-clock';
import type { VitalItem } from './schemas';

type ItemTimes = Pick<VitalItem, 'measured_at' | 'recorded_at' | 'last_contact'>;

export interface Timing {
  measuredAt: number;
  /** The weight rule looks for this entry's baseline from here on. */
  windowStart: number;
  isAdjusted: boolean;
}

/** Each item with its times by the server's clock, in order. The timing is null if it was measured in the future. */
export function timeBatch<Item extends ItemTimes>(
  items: readonly Item[],
  sentAt: number | undefined,
  now: number,
): { item: Item; timing: Timing | null }[] {
  // Walked backwards: an item of unknown time was recorded no later than those behind it in the queue.
  let latestPossible = now;
  const timed = [...items].reverse().map((item) => {
    const phoneMeasuredAt = Date.parse(item.measured_at);
    const phoneRecordedAt = parseOptionalInstant(item.recorded_at);
    const lastContact = parseOptionalInstant(item.last_contact);
    let shift = clockShift(sentAt ?? now, now);
    let earliest = Infinity;
    let isUnknown = false;

    if (phoneRecordedAt !== undefined) {
      const recordedAt = trueTime({ actedAt: phoneRecordedAt, sentAt, lastContact }, now);
      if (recordedAt === null) {
        isUnknown = true;
        shift = latestPossible - phoneRecordedAt;
        // A false alert is better than a missed one, so the window covers every time that it could have been.
        earliest = (lastContact ?? Infinity) - Math.max(0, phoneRecordedAt - phoneMeasuredAt);
      }
      latestPossible = Math.min(latestPossible, phoneRecordedAt + shift) - 1;
    }

    if (phoneMeasuredAt + shift > now + CLOCK_TOLERANCE) return { item, timing: null };
    const measuredAt = Math.min(phoneMeasuredAt + shift, now);
    const windowStart = Math.min(measuredAt, earliest) - WEIGHT_WINDOW;
    return { item, timing: { measuredAt, windowStart, isAdjusted: isUnknown || shift !== 0 } };
  });
  return timed.reverse();
}
