import { randomUUID } from 'node:crypto';

import { makeStaffWait } from '../accounts/waiting';
import { createRestoreTables } from '../db/migrations/0010-restores';
import type { Db } from '../db/store';
import type { RestoreRow } from '../db/tables/restores';

export function lastRestore(db: Db): Promise<RestoreRow | undefined> {
  return db.selectFrom('restores').selectAll().orderBy('position', 'desc').limit(1).executeTakeFirst();
}

/** Its new id tells the phones to send again what the backup may lack. */
export async function recordRestore(db: Db, restore: Omit<RestoreRow, 'id' | 'position'>): Promise<void> {
  await createRestoreTables(db);
  if (restore.needs_review) await makeStaffWait(db);
  const position = ((await lastRestore(db))?.position ?? 0) + 1;
  await db
    .insertInto('restores')
    .values({ ...restore, id: randomUUID(), position })
    .execute();
}
