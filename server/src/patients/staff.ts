import { type StaffMember, staffMember, type staffQuery } from '@telehf/domain/patients/people';
import { id, type Page } from '@telehf/domain/wire';
import * as z from 'zod';

import type { Db } from '../db/store';
import { readCursor, toPage } from '../http/paging';

/** The active assistants and specialists, by name. */
export async function listStaff(
  db: Db,
  { role, cursor, limit }: z.infer<typeof staffQuery>,
): Promise<Page<StaffMember>> {
  let query = db
    .selectFrom('profiles')
    .select(['id', 'display_name', 'role'])
    .where('role', 'in', role ? [role] : staffMember.shape.role.options)
    .where('active', '=', 1)
    .$narrowType<{ role: StaffMember['role'] }>();
  const after = readCursor(cursor, z.tuple([id]));
  if (after) {
    const name = db.selectFrom('profiles').select('display_name').where('id', '=', after[0]);
    query = query.where((row) => row(row.refTuple('display_name', 'id'), '>', row.tuple(name, after[0])));
  }
  const rows = await query
    .orderBy('display_name')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.id]);
}
