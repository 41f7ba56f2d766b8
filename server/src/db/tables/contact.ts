import type { Millis } from '../columns';

export interface CallRequestRow {
  id: string;
  patient_id: string;
  task_id: string;
  reason: string;
  /** When the patient asked, which offline can be long before it arrived. */
  requested_at: Millis;
  received_at: Millis;
}

export interface InstructionRow {
  id: string;
  patient_id: string;
  text: string;
  created_by: string;
  created_at: Millis;
  delivered_at: Millis | null;
  read_at: Millis | null;
  withdrawn_by: string | null;
  withdrawn_at: Millis | null;
  /** The task that it became by staying unread. */
  task_id: string | null;
}

export interface ContactTables {
  call_requests: CallRequestRow;
  instructions: InstructionRow;
}
