import { addDays, dateAt, type Moment, startOfDate } from '../calendar';

/** Whole programme days without a reading that raise a missing-data alert. */
export const SILENT_DAYS = 3;

/** A patient with no reading from this instant on has been silent for too long. */
export function silenceStart({ now, timeZone }: Moment): number {
  return startOfDate(addDays(dateAt(now, timeZone), -SILENT_DAYS), timeZone);
}

/** When a missing-data alert that is handled now may return: after three more whole days. */
export function quietUntil({ now, timeZone }: Moment): number {
  return startOfDate(addDays(dateAt(now, timeZone), SILENT_DAYS + 1), timeZone);
}
