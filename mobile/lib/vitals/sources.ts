import { DAY, toInstant } from '@telehf/domain/time';
import type { TodayReply, VitalEntry } from '@telehf/domain/vitals/schemas';

import { getAllPages, type Source } from '@/lib/sync/sources';

/** The longest chart, and a day to spare for time zones. Older entries are fetched on request. */
const CACHED_DAYS = 91;

export const todaySource: Source<TodayReply> = { name: 'today', load: ({ get }) => get('/today') };

export const vitalsSource: Source<{ since: string; entries: VitalEntry[] }> = {
  name: 'vitals',
  table: 'vitals',
  async load(context) {
    const since = toInstant(context.now - CACHED_DAYS * DAY);
    return { since, entries: await getAllPages(context, `/patients/${context.account.patient_id}/vitals`, { since }) };
  },
};
