import type { AccountsQuery, ListedAccount } from '@telehf/domain/accounts/administration';
import { toInstant } from '@telehf/domain/time';
import { type Page, text } from '@telehf/domain/wire';
import { sql } from 'kysely';
import * as z from 'zod';

import { fold } from '../db/columns';
import type { Db } from '../db/store';
import { readCursor, toPage } from '../http/paging';

const accountKey = z.tuple([text(500)]);

/** Accounts by user ID. Every word of the search must occur in the user ID or the name. */
export async function listAccounts(
  db: Db,
  { q = '', role, cursor, limit }: AccountsQuery,
): Promise<Page<ListedAccount>> {
  let query = db
    .selectFrom('profiles')
    .leftJoin('patients', 'patients.profile_id', 'profiles.id')
    .select(['profiles.id', 'user_id', 'user_key', 'display_name', 'role', 'active', 'must_change_password'])
    .select(['profiles.created_at', 'patients.id as patient_id']);
  if (role) query = query.where('role', '=', role);
  for (const word of fold(q).match(/\S+/g) ?? []) {
    query = query.where(sql<boolean>`profiles.search_text like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`);
  }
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
