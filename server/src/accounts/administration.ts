import type { IssuedAccess, StaffBody } from '@telehf/domain/accounts/administration';

import { fold } from '../db/columns';
import type { Store, Tx } from '../db/store';
import { conflict } from '../http/errors';
import { lockPatient } from '../patients/access';
import { cancelScheduledVisits } from '../visits/patient-changes';
import { forgetFailuresOf } from './password-check';
import { createProfile, lockProfile, updateProfile } from './profiles';
import { hashPassword, newOneTimePassword } from './secrets';
import { endSessions } from './sessions';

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

export function resetPassword(store: Store, id: string): Promise<IssuedAccess> {
  return withOneTimePassword(store, async (tx, password_hash) => {
    const { user_id, user_key, active } = await lockProfile(tx, id);
    if (!active) throw conflict('account_inactive', 'This account has been deactivated');
    await updateProfile(tx, id, { password_hash, must_change_password: 1 });
    await forgetFailuresOf(tx, user_key);
    await endSessions(tx, id);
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
  return resetPassword(store, existing.id);
}

async function lockActiveAdmins({ db, locksRows }: Tx): Promise<string[]> {
  const admins = await db
    .selectFrom('profiles')
    .select('id')
    .where('role', '=', 'admin')
    .where('active', '=', 1)
    .orderBy('id')
    .$if(locksRows, (query) => query.forNoKeyUpdate())
    .execute();
  return admins.map((admin) => admin.id);
}

export async function deactivate(tx: Tx, id: string, now: number): Promise<void> {
  // Locked first, so that two administrators cannot deactivate each other at once.
  const admins = await lockActiveAdmins(tx);
  if (admins.length === 1 && admins[0] === id)
    throw conflict('last_admin', 'The last administrator cannot be deactivated');
  await lockProfile(tx, id);

  const ongoing = tx.db.selectFrom('patients').select('id').where('status', '!=', 'ended').limit(1);
  if (await ongoing.where('assistant_id', '=', id).executeTakeFirst()) {
    throw conflict('assistant_has_patients', 'Assign this assistant’s patients to someone else first');
  }
  const own = await ongoing.where('profile_id', '=', id).executeTakeFirst();
  if (own) {
    const patient = await lockPatient(tx, own.id);
    await tx.db.updateTable('patients').set({ status: 'ended', ended_at: now }).where('id', '=', patient.id).execute();
    await cancelScheduledVisits(tx, patient, now);
  }

  // The sessions stay, so that their holders are told why they no longer work.
  await updateProfile(tx, id, { active: 0 });
  tx.announce({ kind: 'sessions_ended', reason: 'ended', profile: id });
}
