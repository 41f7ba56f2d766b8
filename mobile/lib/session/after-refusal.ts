import type { Failure } from '@/lib/api/client';

import type { Credentials } from './credentials';

/** What a refusal says about the session, if anything. */
export function afterRefusal(credentials: Credentials, { status, error }: Failure): Credentials | undefined {
  const { account } = credentials;
  if (status === 401) return { ...credentials, token: null };
  if (error === 'ended') return { ...credentials, token: null, hasEnded: true };
  if (error === 'password_change_required')
    return { ...credentials, account: { ...account, must_change_password: true } };
  if (error === 'disclaimer_required') return { ...credentials, account: { ...account, must_accept_disclaimer: true } };
  return undefined;
}
