import type { ReminderValues } from '@telehf/domain/reminders/schemas';

import type { ReminderValueColumns } from '../db/tables/reminders';

export function toValueColumns({
  kind,
  title,
  times,
  days,
  start_date,
  end_date,
}: ReminderValues): ReminderValueColumns {
  return { kind, title, times: times.join(), days: days.join(), start_date, end_date };
}

export function valuesOf({ kind, title, times, days, start_date, end_date }: ReminderValueColumns): ReminderValues {
  return { kind, title, times: times.split(','), days: days.split(',').map(Number), start_date, end_date };
}
