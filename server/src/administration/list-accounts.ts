import { PLATFORM, type Role, STAFF_ROLES } from '@telehf/domain/accounts/roles';
import type { AccountsQuery, ListedAccount } from '@telehf/domain/administration/schemas';
import { toInstant } from '@telehf/domain/time';
import { type Page, text } from '@telehf/domain/wire';
import type { SelectQueryBuilder, SqlBool } from 'kysely';

import { hasExpiredPassword } from '../accounts/password-rules';
import { isWaiting } from '../accounts/waiting';
import type { Db } from '../db/store';
import type { Tables } from '../db/tables';
import type { ProfileRow } from '../db/tables/accounts';
import { readPage } from '../http/paging';
import { matchesSearch } from '../patients/search';

type AccountRow = Pick<
  ProfileRow,
  'id' | 'user_id' | 'display_name' | 'active' | 'must_change_password' | 'password_issued_at' | 'created_at'
> &
  Pick<ListedAccount, 'role' | 'patient_id' | 'phone'> & { awaits_confirmation: SqlBool };

function selectAccounts(db: Db): SelectQueryBuilder<Tables, 'profiles', AccountRow> {
  return db
    .selectFrom('profiles')
    .leftJoin('patients', 'patients.profile_id', 'profiles.id')
    .select(['profiles.id', 'user_id', 'display_name', 'role', 'active', 'must_change_password'])
    .select([
      'password_issued_at',
      'profiles.created_at',
      'patients.id as patient_id',
      'phone',
      isWaiting.as('awaits_confirmation'),
    ])
    .where('role', '!=', PLATFORM)
    .$narrowType<{ role: Role }>();
}

function presentAccount(row: AccountRow, now: number): ListedAccount {
  return {
    ...row,
    active: row.active === 1,
    must_change_password: row.must_change_password === 1,
    password_expired: hasExpiredPassword(row, now),
    awaits_confirmation: Boolean(row.awaits_confirmation),
    created_at: toInstant(row.created_at),
  };
}

/** Accounts by user ID. They are searched by user ID and name, as patients are by code and name. */
export async function listAccounts(
  db: Db,
  { q, role, ...page }: AccountsQuery,
  now: number,
): Promise<Page<ListedAccount>> {
  const accounts = selectAccounts(db)
    .where(matchesSearch('profiles', q))
    .where((account) => (role === 'staff' ? account('role', 'in', STAFF_ROLES) : account.and({ role })));
  const { items, next } = await readPage(accounts, page, [['user_key', text(500)]]);
  return { items: items.map((row) => presentAccount(row, now)), next };
}

export async function listWaitingAccounts(db: Db, now: number): Promise<ListedAccount[]> {
  return (await selectAccounts(db).where(isWaiting).orderBy('user_key').execute()).map((row) =>
    presentAccount(row, now),
  );
}
