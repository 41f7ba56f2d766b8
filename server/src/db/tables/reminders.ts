import type { ReminderKind } from '@telehf/domain/reminders/schemas';

import type { Flag, Millis } from '../columns';

export interface ReminderValueColumns {
  kind: ReminderKind;
  title: string;
  /** Separated by commas, as are the days. */
  times: string;
  days: string;
  start_date: string;
  end_date: string | null;
}

export interface ReminderRow extends ReminderValueColumns {
  id: string;
  patient_id: string;
  created_by: string;
  from_staff: Flag;
  /** The row stays, so that a repeated insert cannot bring the reminder back. */
  deleted: Flag;
  edited_at: Millis | null;
  edit_device_id: string | null;
}

export interface ReminderTables {
  reminders: ReminderRow;
  reminder_marks: { reminder_id: string; date: string; until: string };
  /** The changes seen so far, so that a repeated one does nothing. */
  reminder_changes: { reminder_id: string; change_id: string };
}
