import { account } from '@telehf/domain/accounts/session';
import * as z from 'zod';

const credentials = z.object({
  account,
  /** Null once the session has expired or locked. The account stays, so a patient can still record. */
  token: z.string().nullable(),
  /** Reads only the number of open high alerts, and outlasts the lock. */
  alertCountToken: z.string().optional(),
  hasEnded: z.boolean(),
});
export type Credentials = z.infer<typeof credentials>;

export const CREDENTIALS_KEY = 'telehf.credentials';

export function parseCredentials(stored: string | null): Credentials | null {
  return stored === null ? null : (credentials.safeParse(JSON.parse(stored)).data ?? null);
}
