import { DAY, SECOND } from '@telehf/domain/time';
import { JOIN_CLOSES_AFTER, step } from '@telehf/domain/visits/states';

import type { Services } from '../services';
import { endVisit, factsOfRow, lockVisit } from './change';
import { isOnRecord } from './conditions';

export const NO_SHOW_INTERVAL = 5 * SECOND;
/** Long enough for a prepared call to be held by telephone, and written up. */
const TENTATIVE_LIFETIME = DAY;

/** From stored times, so it also finds the visits whose window closed while no server ran. */
export async function markNoShows({ store, clock }: Services): Promise<void> {
  const now = clock.now();
  const missed = await store.db
    .selectFrom('televisits')
    .select('id')
    .where('status', '=', 'scheduled')
    .where('noted_at', 'is', null)
    .where('starts_at', '<', now - JOIN_CLOSES_AFTER)
    .where((visit) => visit.or([isOnRecord, visit('starts_at', '<', now - TENTATIVE_LIFETIME)]))
    .execute();

  for (const { id } of missed) {
    await store.write(async (tx) => {
      const locked = await lockVisit(tx, id);
      // It may have been joined or moved while the lock was awaited.
      if (step(factsOfRow(locked.visit), { type: 'window_closed' }, now).refusal) return;
      if (locked.visit.tentative) await tx.db.deleteFrom('televisits').where('id', '=', id).execute();
      else await endVisit(tx, locked, { type: 'window_closed' }, now);
    });
  }
}
