import { MOST_BACKDATING, timeBatch } from '@telehf/domain/vitals/timing';

import type { QueueItem } from '@/lib/sync/item';
import { type DeviceClock, expectedArrival, type Stamped } from '@/lib/sync/stamps';

/** Epoch milliseconds, by the server's clock. */
export interface EntryTime {
  measuredAt: number;
  /** Set only where the clock was changed, so that `measuredAt` is a guess. */
  earliestMeasuredAt?: number;
  latestMeasuredAt?: number;
  syncedAt?: number;
}

export type QueuedChange = Stamped & Pick<QueueItem, 'table' | 'op' | 'state' | 'record_id' | 'payload'>;

/** The error code for a time of measurement that the patient has set. NaN stands for an incomplete one. */
export function timeProblem(measuredAt: number, now: number): string | undefined {
  if (Number.isNaN(measuredAt)) return 'time_incomplete';
  if (measuredAt < now - MOST_BACKDATING) return 'too_long_ago';
  return measuredAt > now ? 'in_future' : undefined;
}

/** The server corrects what is queued. A `typedTime` is right already, so it goes as this clock would have shown it. */
export function queuedMeasuredAt(typedTime: number | undefined, { deviceNow, clockShift }: DeviceClock): number {
  return typedTime === undefined ? deviceNow : typedTime - clockShift;
}

/** The times that the server will give the queued readings, by their ids. */
export function timeQueuedReadings(queue: readonly QueuedChange[], clock: DeviceClock): Map<string, EntryTime> {
  const readings = queue
    .filter(({ table, op }) => table === 'vitals' && op === 'insert')
    .map((item) => ({ ...item, measured_at: String(item.payload.measured_at), recorded_at: item.acted_at }));
  const times = new Map<string, EntryTime>();
  for (const [item, time] of timeBatch(readings, expectedArrival(queue, clock))) {
    times.set(
      item.record_id,
      typeof time === 'string'
        ? { measuredAt: Date.parse(item.measured_at) + item.clock_shift }
        : {
            measuredAt: time.measured_at,
            earliestMeasuredAt: time.earliest_measured_at ?? undefined,
            latestMeasuredAt: time.latest_measured_at ?? undefined,
          },
    );
  }
  return times;
}
