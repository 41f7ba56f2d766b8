import type { CallerRole, TokenScope } from '@telehf/domain/accounts/roles';

import type { Flag, Millis } from '../columns';

export interface ProfileRow {
  id: string;
  user_id: string;
  /** The folded user ID, which sign-in looks up. */
  user_key: string;
  role: CallerRole;
  display_name: string;
  search_text: string;
  password_hash: string;
  must_change_password: Flag;
  /** When the last one-time password was issued. */
  password_issued_at: Millis | null;
  active: Flag;
  /** 0 until one is accepted. */
  disclaimer_version: number;
  locale: string | null;
  created_at: Millis;
}

export interface AccountTables {
  profiles: ProfileRow;
  sessions: {
    token_hash: string;
    profile_id: string;
    expires_at: Millis;
    last_request_at: Millis;
    scope: TokenScope | null;
  };
  password_failures: { attempt_key: string; user_hash: string; failures: number; last_failed_at: Millis };
  write_receipts: { id: string; created_at: Millis; sealed_answer: string };
  /** What each version said, as JSON by language. */
  disclaimer_editions: { version: number; text: string };
}
