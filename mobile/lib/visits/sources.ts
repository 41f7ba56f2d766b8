import type { Visit } from '@telehf/domain/visits/schemas';
import type { Page } from '@telehf/domain/wire';

import type { Source } from '@/lib/sync/sources';

const CACHED_OPEN = 60;
const CACHED_OVER = 30;

/** The patient's next visits and those that ended last, by their start. */
export const visitsSource: Source<Visit[]> = {
  name: 'visits',
  async load({ get }) {
    // One after the other, so that a visit which ends in between is in both lists and not in neither.
    const open = await get<Page<Visit>>('/televisits', { only: 'open', limit: CACHED_OPEN });
    const over = await get<Page<Visit>>('/televisits', { only: 'over', order: 'desc', limit: CACHED_OVER });
    const byId = new Map([...open.items, ...over.items].map((visit) => [visit.id, visit]));
    return [...byId.values()].sort((a, b) => Date.parse(a.starts_at) - Date.parse(b.starts_at));
  },
};
