import { type StaffMember, staffMember, type staffQuery } from '@telehf/domain/patients/people';
import { id, type Page, text } from '@telehf/domain/wire';
import type * as z from 'zod';

import type { Db } from '../db/store';
import { readPage } from '../http/paging';

/** The active assistants and specialists, by name. */
export function listStaff(db: Db, { role, ...page }: z.infer<typeof staffQuery>): Promise<Page<StaffMember>> {
  const query = db
    .selectFrom('profiles')
    .select(['id', 'display_name', 'role', 'user_id'])
    .where('role', 'in', role ? [role] : staffMember.shape.role.options)
    .where('active', '=', 1)
    .$narrowType<{ role: StaffMember['role'] }>();
  return readPage(query, page, [
    ['display_name', text(120)],
    ['id', id],
  ]);
}
