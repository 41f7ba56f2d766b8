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
/** The tokens of sign-outs that the server has yet to hear of. */
export const SIGNED_OUT_KEY = 'telehf.signed-out';

/** The first release wrote this format without naming it. */
const storedCredentials = credentials.extend({ format: z.literal(1).optional() });

export function serialiseCredentials(current: Credentials): string {
  return JSON.stringify({ ...current, format: 1 });
}

export function parseCredentials(stored: string | null): Credentials | null {
  return stored === null ? null : (storedCredentials.safeParse(JSON.parse(stored)).data ?? null);
}
