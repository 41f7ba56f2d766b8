import { type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Tables } from '../db/tables';
import type { PatientRow } from '../db/tables/patients';

type RowsOf = (patient: Pick<PatientRow, 'id' | 'profile_id'>) => RawBuilder<SqlBool>;

interface PatientTable {
  rowsOf: RowsOf;
  /** Erased, but left out of the download: secrets and the server's own bookkeeping. */
  isInternal?: true;
}

const OWN: PatientTable = { rowsOf: ({ id }) => sql`patient_id = ${id}` };
const OF_ACCOUNT: PatientTable = { rowsOf: ({ profile_id }) => sql`profile_id = ${profile_id}`, isInternal: true };

function partOf(table: keyof Tables, column: string): PatientTable {
  return {
    rowsOf: ({ id }) => sql`${sql.ref(column)} in (select id from ${sql.table(table)} where patient_id = ${id})`,
  };
}

/** Every table, with a patient's rows in it or null. Each stands before those that it refers to, as erasing needs. */
export const TABLES_BY_PATIENT: Record<keyof Tables, PatientTable | null> = {
  note_amendments: partOf('notes', 'note_id'),
  notes: OWN,
  call_requests: OWN,
  instructions: OWN,
  rechecks: OWN,
  tasks: OWN,
  alert_mails: { ...partOf('alerts', 'alert_id'), isInternal: true },
  alert_steps: partOf('alerts', 'alert_id'),
  alert_triggers: partOf('alerts', 'alert_id'),
  alerts: OWN,
  call_participants: { ...partOf('televisits', 'visit_id'), isInternal: true },
  visit_addenda: partOf('televisits', 'visit_id'),
  televisits: OWN,
  call_tests: OWN,
  vital_strikes: partOf('vital_entries', 'entry_id'),
  vital_versions: partOf('vital_entries', 'entry_id'),
  vital_entries: OWN,
  reminder_changes: { ...partOf('reminders', 'reminder_id'), isInternal: true },
  reminder_marks: partOf('reminders', 'reminder_id'),
  reminders: OWN,
  questionnaire_responses: OWN,
  clinical_summaries: OWN,
  worsening_reviews: OWN,
  hospital_stays: OWN,
  threshold_changes: OWN,
  patients: { rowsOf: ({ id }) => sql`id = ${id}` },
  // After all that it follows, since deleting those is logged too.
  record_changes: { ...OWN, isInternal: true },
  sessions: OF_ACCOUNT,
  waiting_accounts: OF_ACCOUNT,
  profiles: { rowsOf: ({ profile_id }) => sql`id = ${profile_id}` },

  // It keeps who did what to a random id, and no name or value.
  audit_events: null,
  // Found by the hash of the user ID, with `forgetFailuresOf`.
  password_failures: null,
  // The server cannot read them, and drops them after an hour.
  write_receipts: null,
  change_log: null,
  covers: null,
  disclaimer_editions: null,
  health_probes: null,
  questionnaire_editions: null,
  restores: null,
};

export const PATIENT_TABLES = Object.entries(TABLES_BY_PATIENT).flatMap(([name, table]) =>
  table ? { name, ...table } : [],
);
