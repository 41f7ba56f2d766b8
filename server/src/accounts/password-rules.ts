import { ONE_TIME_PASSWORD_DAYS } from '@telehf/domain/accounts/session';
import { DAY } from '@telehf/domain/time';
import { dictionary } from '@zxcvbn-ts/language-common';

import { fold } from '../db/columns';
import type { Tx } from '../db/store';
import type { ProfileRow } from '../db/tables/accounts';
import { ApiError, invalid } from '../http/errors';

type Issued = Pick<ProfileRow, 'must_change_password' | 'password_issued_at'>;

/** Capitals and outer spaces make no password less common. */
export function refuseCommonPassword(password: string): void {
  const folded = fold(password);
  if (new Set(folded).size === 1 || dictionary['passwords-common'].includes(folded))
    throw invalid('password_common', 'new_password: Too common, and so easy to guess', 'new_password');
}

export function hasExpiredPassword({ must_change_password, password_issued_at }: Issued, now: number): boolean {
  return must_change_password === 1 && now - (password_issued_at ?? now) >= ONE_TIME_PASSWORD_DAYS * DAY;
}

export function refuseExpiredPassword(profile: Issued, now: number): void {
  if (!hasExpiredPassword(profile, now)) return;
  const message = `A one-time password works for ${ONE_TIME_PASSWORD_DAYS} days. Ask an administrator for a new one`;
  throw new ApiError(403, 'password_expired', message);
}

/** Earlier releases did not note when they issued one, so its days count from the upgrade. */
export async function dateUndatedPasswords({ db }: Tx, now: number): Promise<void> {
  await db
    .updateTable('profiles')
    .set({ password_issued_at: now })
    .where('must_change_password', '=', 1)
    .where('password_issued_at', 'is', null)
    .execute();
}
