import { WEIGHT_WINDOW } from '../alerts/rules';
import { CLOCK_TOLERANCE, clockShift, parseOptionalInstant, trueTime, wasClockSet } from '../sync/phone-clock';
import type { VitalItem } from './schemas';

type ItemTimes = Pick<VitalItem, 'measured_at' | 'recorded_at' | 'last_contact' | 'clock_shift'>;

export interface Timing {
  measuredAt: number;
  /** The weight rule looks for this entry's baseline from here on. */
  windowStart: number;
  isAdjusted: boolean;
  /** The phone's clock was set in between, so `measuredAt` is only the best guess. */
  isUncertain: boolean;
}

export type ImpossibleTime = 'in_future' | 'too_long_ago';

/** Each item with its times by the server's clock, in order, or with why they cannot be true. */
export function timeBatch<Item extends ItemTimes>(
  items: readonly Item[],
  sentAt: number | undefined,
  now: number,
): { item: Item; timing: Timing | ImpossibleTime }[] {
  // Walked backwards: an item of unknown time was recorded no later than those behind it in the queue.
  let latestPossible = now;
  const timed = [...items].reverse().map((item) => {
    const phoneMeasuredAt = Date.parse(item.measured_at);
    const phoneRecordedAt = parseOptionalInstant(item.recorded_at);
    const lastContact = parseOptionalInstant(item.last_contact);
    let shift = clockShift(sentAt ?? now, now);
    let isUncertain = wasClockSet(item.clock_shift, shift);

    if (phoneRecordedAt !== undefined) {
      const recordedAt = trueTime({ actedAt: phoneRecordedAt, sentAt, lastContact }, now);
      if (recordedAt === null) {
        isUncertain = true;
        shift = latestPossible - phoneRecordedAt;
      }
      latestPossible = Math.min(latestPossible, phoneRecordedAt + shift) - 1;
    }

    if (phoneMeasuredAt + shift > now + CLOCK_TOLERANCE) return { item, timing: 'in_future' as const };
    if (phoneMeasuredAt + shift < 0) return { item, timing: 'too_long_ago' as const };
    const measuredAt = Math.min(phoneMeasuredAt + shift, now);
    // A false alert is better than a missed one, so the window covers every time that it could have been.
    const backdatedBy = Math.max(0, (phoneRecordedAt ?? phoneMeasuredAt) - phoneMeasuredAt);
    const earliest = isUncertain && lastContact !== undefined ? lastContact - backdatedBy : measuredAt;
    const windowStart = Math.min(measuredAt, earliest) - WEIGHT_WINDOW;
    return { item, timing: { measuredAt, windowStart, isUncertain, isAdjusted: isUncertain || shift !== 0 } };
  });
  return timed.reverse();
}
