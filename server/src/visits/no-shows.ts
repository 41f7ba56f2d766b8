import { SECOND } from '@telehf/domain/time';
import { JOIN_CLOSES_AFTER } from '@telehf/domain/visits/states';

import type { Services } from '../services';
import { endVisit, lockVisit } from './change';

export const NO_SHOW_INTERVAL = 5 * SECOND;

/** From stored times, so it also finds the visits whose window closed while no server ran. */
export async function markNoShows({ store, clock }: Services): Promise<void> {
  const now = clock.now();
  const missed = await store.db
    .selectFrom('televisits')
    .select('id')
    .where('status', '=', 'scheduled')
    .where('noted_at', 'is', null)
    .where('starts_at', '<', now - JOIN_CLOSES_AFTER)
    .execute();

  for (const { id } of missed) {
    await store.write(async (tx) => {
      const locked = await lockVisit(tx, id);
      if (locked.visit.status === 'scheduled') await endVisit(tx, locked, { type: 'window_closed' }, now);
    });
  }
}
