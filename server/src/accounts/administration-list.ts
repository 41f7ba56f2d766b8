import type { AccountsQuery, ListedAccount } from '@telehf/domain/accounts/administration';
import { toInstant } from '@telehf/domain/time';
import { type Page, text } from '@telehf/domain/wire';
import * as z from 'zod';

import type { Db } from '../db/store';
import { readCursor, toPage } from '../http/paging';
import { matchesSearch } from '../patients/search';

const accountKey = z.tuple([text(500)]);

/** Accounts by user ID. They are searched by user ID and name, as patients are by code and name. */
export async function listAccounts(db: Db, { q, role, cursor, limit }: AccountsQuery): Promise<Page<ListedAccount>> {
  let query = db
    .selectFrom('profiles')
    .leftJoin('patients', 'patients.profile_id', 'profiles.id')
    .select(['profiles.id', 'user_id', 'user_key', 'display_name', 'role', 'active', 'must_change_password'])
    .select(['profiles.created_at', 'patients.id as patient_id', 'phone'])
    .where(matchesSearch('profiles', q));
  if (role) query = query.where('role', '=', role);
  const after = readCursor(cursor, accountKey);
  if (after) query = query.where('user_key', '>', after[0]);

  const rows = await query
    .orderBy('user_key')
    .limit(limit + 1)
    .execute();
  const { items, next } = toPage(rows, limit, (row) => [row.user_key]);
  return {
    items: items.map(({ user_key: _key, ...row }) => ({
      ...row,
      active: row.active === 1,
      must_change_password: row.must_change_password === 1,
      created_at: toInstant(row.created_at),
    })),
    next,
  };
}
