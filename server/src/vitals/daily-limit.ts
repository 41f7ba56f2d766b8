import { type ItemResult, MAX_READINGS_PER_DAY } from '@telehf/domain/vitals/schemas';

import { dayNumberAt, type Moment } from '../calendar';
import { ApiError } from '../http/errors';

type StoreWithinLimit = (
  sending: Moment & { patientId: string; count: number },
  store: () => Promise<ItemResult[]>,
) => Promise<ItemResult[]>;

/** Like the other rates, it is counted by each server. A 429 leaves the readings in the phone's queue. */
export function limitDailyReadings(): StoreWithinLimit {
  let today = { day: NaN, counts: new Map<string, number>() };

  return async ({ patientId, count, now, timeZone }, store) => {
    const day = dayNumberAt(now, timeZone);
    if (day !== today.day) today = { day, counts: new Map() };
    const { counts } = today;
    const counted = (): number => counts.get(patientId) ?? 0;
    if (counted() + count > MAX_READINGS_PER_DAY) {
      const message = `A patient can send ${MAX_READINGS_PER_DAY} new readings a day. Send these again tomorrow`;
      throw new ApiError(429, 'too_many_readings', message);
    }

    // Counted in advance, so that batches which are sent at once cannot all pass.
    counts.set(patientId, counted() + count);
    let stored = 0;
    try {
      const results = await store();
      stored = results.filter(({ status }) => status === 201).length;
      return results;
    } finally {
      counts.set(patientId, counted() - count + stored);
    }
  };
}
