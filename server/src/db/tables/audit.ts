import type { Millis } from '../columns';

/** One row for each patient whom a request touched, or one without a patient. */
export interface AuditEventRow {
  id: string;
  at: Millis;
  actor_id: string;
  action: string;
  target_id: string | null;
  patient_id: string | null;
  status: number;
}

export interface AuditTables {
  audit_events: AuditEventRow;
}
