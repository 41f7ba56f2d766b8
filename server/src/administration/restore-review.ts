import type { RestoreReview } from '@telehf/domain/administration/restore-review';
import { toInstant } from '@telehf/domain/time';

import type { Db, Tx } from '../db/store';
import { conflict } from '../http/errors';
import { listWaitingAccounts } from './list-accounts';

export async function readRestoreReview(db: Db, now: number): Promise<RestoreReview | null> {
  // A backup made before a review was finished lacks what the earlier backup lacked.
  const { since, until } = await db
    .selectFrom('restores')
    .select(({ fn }) => [
      fn.min<number | null>('backup_made_at').as('since'),
      fn.max<number | null>('restored_at').as('until'),
    ])
    .where('needs_review', '=', 1)
    .executeTakeFirstOrThrow();
  if (since === null || until === null) return null;
  return {
    backup_made_at: toInstant(since),
    restored_at: toInstant(until),
    waiting: await listWaitingAccounts(db, now),
  };
}

export async function finishRestoreReview({ db }: Tx): Promise<void> {
  if (await db.selectFrom('waiting_accounts').selectAll().limit(1).executeTakeFirst()) {
    throw conflict('accounts_waiting', 'Confirm or deactivate every waiting account first');
  }
  await db.updateTable('restores').set({ needs_review: 0 }).execute();
}
