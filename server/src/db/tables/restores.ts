import type { Flag, Millis } from '../columns';

export interface RestoreRow {
  id: string;
  /** Counts up. The clocks of two machines may not agree on which restore was the last. */
  position: number;
  backup_made_at: Millis;
  restored_at: Millis;
  /** Until an administrator has confirmed the staff accounts. */
  needs_review: Flag;
}

export interface RestoreTables {
  restores: RestoreRow;
  /** Staff whom a restore brought back, and whom no administrator has confirmed yet. */
  waiting_accounts: { profile_id: string };
}
