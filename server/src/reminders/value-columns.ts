import type { ReminderValues } from '@telehf/domain/reminders/schemas';

import type { ReminderRow, ReminderValueColumns } from '../db/tables/reminders';

type FieldEdits = Partial<Record<keyof ReminderValues, { madeAt: number; deviceId?: string | null }>>;

export function editsOf(row: ReminderRow): FieldEdits {
  return JSON.parse(row.field_edits);
}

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
