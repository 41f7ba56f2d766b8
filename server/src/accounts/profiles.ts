import { randomUUID } from 'node:crypto';

import { PLATFORM, type Role } from '@telehf/domain/accounts/roles';
import { searchText } from '@telehf/domain/patients/search';

import { fold } from '../db/columns';
import type { Db, Tx } from '../db/store';
import type { ProfileRow } from '../db/tables/accounts';
import { type ApiError, invalid, notFound } from '../http/errors';

export type NewProfile = Pick<ProfileRow, 'user_id' | 'display_name' | 'role' | 'password_hash'>;

/** A name, with the text by which its account is found. */
export function nameColumns(
  userId: string,
  typedName?: string | null,
): Pick<ProfileRow, 'display_name' | 'search_text'> {
  const display_name = typedName || userId;
  return { display_name, search_text: searchText(`${userId} ${display_name}`) };
}

function userIdTaken(field: string): ApiError {
  return invalid('user_id_taken', `${field}: Already in use`, field);
}

/** Returns the new profile's id. `field` names the input that holds the user ID. */
export async function createProfile({ db }: Tx, profile: NewProfile, now: number, field = 'user_id'): Promise<string> {
  const created = await db
    .insertInto('profiles')
    .values({
      ...profile,
      id: randomUUID(),
      user_key: fold(profile.user_id),
      ...nameColumns(profile.user_id, profile.display_name),
      must_change_password: 1,
      password_issued_at: now,
      active: 1,
      disclaimer_version: 0,
      locale: null,
      created_at: now,
    })
    .onConflict((existing) => existing.column('user_key').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) throw userIdTaken(field);
  return created.id;
}

type AccountRow = ProfileRow & { role: Role };

export function requireProfile(db: Db, id: string): Promise<AccountRow> {
  return lockProfile({ db, locksRows: false }, id);
}

/** Lock a profile before any patient, never after. */
export function lockProfile({ db, locksRows }: Pick<Tx, 'db' | 'locksRows'>, id: string): Promise<AccountRow> {
  return db
    .selectFrom('profiles')
    .selectAll()
    .where('id', '=', id)
    .where('role', '!=', PLATFORM)
    .$narrowType<{ role: Role }>()
    .$if(locksRows, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(() => notFound('account'));
}

export async function updateProfile({ db }: Tx, id: string, changes: Partial<ProfileRow>): Promise<void> {
  await db.updateTable('profiles').set(changes).where('id', '=', id).execute();
}

export async function changeUserId(tx: Tx, id: string, user_id: string, field: string): Promise<void> {
  const user_key = fold(user_id);
  const holder = await tx.db.selectFrom('profiles').select('id').where('user_key', '=', user_key).executeTakeFirst();
  if (holder && holder.id !== id) throw userIdTaken(field);
  await updateProfile(tx, id, { user_id, user_key });
}

/** Refuses an input that names no active member of staff in that role, and holds off their deactivation. */
export async function requireActiveStaff({ db, locksRows }: Tx, id: string, role: Role, field: string): Promise<void> {
  await db
    .selectFrom('profiles')
    .select('id')
    .where('id', '=', id)
    .where('role', '=', role)
    .where('active', '=', 1)
    .$if(locksRows, (query) => query.forShare())
    .executeTakeFirstOrThrow(() => invalid(`not_an_active_${role}`, `${field}: Not an active ${role}`, field));
}
