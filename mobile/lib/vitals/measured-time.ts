import { DAY } from '@telehf/domain/time';

/** As far back as the charts reach. An older time is a slip, and the entry would show nowhere. */
const MOST_AGE = 90 * DAY;

/** The error code for a time of measurement that the patient has set. NaN stands for an incomplete one. */
export function timeProblem(measuredAt: number, now: number): string | undefined {
  if (Number.isNaN(measuredAt)) return 'time_incomplete';
  if (measuredAt < now - MOST_AGE) return 'too_long_ago';
  return measuredAt > now ? 'in_future' : undefined;
}
