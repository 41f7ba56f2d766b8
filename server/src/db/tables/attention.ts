import type { Millis } from '../columns';

export interface AttentionTables {
  /** Until `claimed_until`, one server is sending the mail about this alert and the others leave it alone. */
  alert_mails: { alert_id: string; claimed_until: Millis; mailed_at: Millis | null };
}
