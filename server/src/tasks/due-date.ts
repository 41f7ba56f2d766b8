import { addDays, dateAt, type Moment } from '../calendar';
import { invalid } from '../http/errors';

/** So that a mistyped year cannot put a patient out of sight. */
const MOST_DAYS_AHEAD = 365;

/** For the day of a task or a recheck. */
export function checkDueDate(date: string, field: string, { now, timeZone }: Moment): void {
  const today = dateAt(now, timeZone);
  if (date < today) throw invalid('day_in_past', `${field}: Must not be in the past`, field);
  if (date > addDays(today, MOST_DAYS_AHEAD))
    throw invalid('day_too_far_ahead', `${field}: Must not be over a year ahead`, field);
}
