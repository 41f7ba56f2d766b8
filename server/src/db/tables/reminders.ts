import type { ReminderKind } from '@telehf/domain/reminders/schemas';

import type { Flag } from '../columns';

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
  /** JSON: for each field that has been edited, when and on which device. */
  field_edits: string;
}

export interface ReminderTables {
  reminders: ReminderRow;
  /** A date's ticked times, separated by commas. */
  reminder_marks: { reminder_id: string; date: string; times: string };
  /** The changes seen so far, so that a repeated one does nothing. */
  reminder_changes: { reminder_id: string; change_id: string };
}
