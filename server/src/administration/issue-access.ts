import type { IssuedAccess, StaffBody } from '@telehf/domain/administration/schemas';

import { forgetFailuresOf } from '../accounts/password-check';
import { createProfile, lockProfile, updateProfile } from '../accounts/profiles';
import { hashPassword, newOneTimePassword } from '../accounts/secrets';
import { endSessions } from '../accounts/sessions';
import { endWait } from '../accounts/waiting';
import { fold } from '../db/columns';
import type { Store, Tx } from '../db/store';
import { conflict } from '../http/errors';

/** Runs `save` with the hash of a new one-time password, and adds the password to what it returns. */
export async function withOneTimePassword<Saved>(
  store: Store,
  save: (tx: Tx, passwordHash: string) => Promise<Saved>,
): Promise<Saved & { one_time_password: string }> {
  const password = newOneTimePassword();
  const passwordHash = await hashPassword(password);
  return { ...(await store.write((tx) => save(tx, passwordHash))), one_time_password: password };
}

export function createStaff(store: Store, staff: StaffBody, now: number): Promise<IssuedAccess> {
  return withOneTimePassword(store, async (tx, password_hash) => ({
    id: await createProfile(tx, { ...staff, password_hash }, now),
    user_id: staff.user_id,
  }));
}

/** Handing out a new password also confirms an account that waits after a restore. */
export function resetPassword(store: Store, id: string, now: number): Promise<IssuedAccess> {
  return withOneTimePassword(store, async (tx, password_hash) => {
    const { user_id, user_key, active } = await lockProfile(tx, id);
    if (!active) throw conflict('account_inactive', 'This account has been deactivated');
    await updateProfile(tx, id, { password_hash, must_change_password: 1, password_issued_at: now });
    await forgetFailuresOf(tx, user_key);
    await endSessions(tx, id);
    await endWait(tx, [id]);
    return { id, user_id };
  });
}

/** The way in for a programme without a usable administrator, so it also revives a deactivated one. */
export async function createOrResetAdmin(store: Store, userId: string, now: number): Promise<IssuedAccess> {
  const existing = await store.db
    .selectFrom('profiles')
    .selectAll()
    .where('user_key', '=', fold(userId))
    .executeTakeFirst();
  if (!existing) return createStaff(store, { user_id: userId, display_name: userId, role: 'admin' }, now);
  if (existing.role !== 'admin')
    throw conflict('not_an_admin', `${existing.user_id} exists and is not an administrator`);
  await store.write(async (tx) => {
    await endSessions(tx, existing.id);
    await updateProfile(tx, existing.id, { active: 1 });
  });
  return resetPassword(store, existing.id, now);
}
