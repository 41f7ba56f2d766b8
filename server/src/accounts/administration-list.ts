import type { AccountsQuery, ListedAccount } from '@telehf/domain/accounts/administration';
import { toInstant } from '@telehf/domain/time';
import { type Page, text } from '@telehf/domain/wire';
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';
import * as z from 'zod';

import type { Db } from '../db/store';
import type { Tables } from '../db/tables';
import { readCursor, toPage } from '../http/paging';
import { matchesSearch } from '../patients/search';
import { isWaiting } from './waiting';

const where = expressionBuilder<Tables, 'profiles'>();
const accountKey = z.tuple([text(500)]);

async function selectAccounts(
  db: Db,
  conditions: Expression<SqlBool>[],
  limit?: number,
): Promise<(ListedAccount & { user_key: string })[]> {
  const query = db
    .selectFrom('profiles')
    .leftJoin('patients', 'patients.profile_id', 'profiles.id')
    .select(['profiles.id', 'user_id', 'user_key', 'display_name', 'role', 'active', 'must_change_password'])
    .select(['profiles.created_at', 'patients.id as patient_id', 'phone', isWaiting.as('awaits_confirmation')])
    .where(where.and(conditions))
    .orderBy('user_key');
  return (await (limit ? query.limit(limit) : query).execute()).map((row) => ({
    ...row,
    active: row.active === 1,
    must_change_password: row.must_change_password === 1,
    awaits_confirmation: Boolean(row.awaits_confirmation),
    created_at: toInstant(row.created_at),
  }));
}

/** Accounts by user ID. They are searched by user ID and name, as patients are by code and name. */
export async function listAccounts(db: Db, { q, role, cursor, limit }: AccountsQuery): Promise<Page<ListedAccount>> {
  const conditions = [matchesSearch('profiles', q)];
  if (role) conditions.push(where('role', '=', role));
  const after = readCursor(cursor, accountKey);
  if (after) conditions.push(where('user_key', '>', after[0]));
  return toPage(await selectAccounts(db, conditions, limit + 1), limit, (row) => [row.user_key]);
}

export function listWaitingAccounts(db: Db): Promise<ListedAccount[]> {
  return selectAccounts(db, [isWaiting]);
}
