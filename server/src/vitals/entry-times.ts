import { type Arrival, type ClockEvidence, parseOptionalInstant } from '@telehf/domain/sync/phone-clock';
import type { VitalItem } from '@telehf/domain/vitals/schemas';
import { type ImpossibleTime, type MeasuredTime, timeBatch } from '@telehf/domain/vitals/timing';
import { isEditable } from '@telehf/domain/vitals/values';

import type { Db } from '../db/store';

/** Times a batch. Only one with uncertain times costs a query, for the part of its queue that came before. */
export async function timeItems(
  db: Db,
  patientId: string,
  items: readonly VitalItem[],
  arrival: Arrival,
): Promise<Map<VitalItem, MeasuredTime | ImpossibleTime>> {
  const times = timeBatch(items, arrival);
  const spanStarts = [...times.values()].flatMap((time) =>
    typeof time === 'string' ? [] : (time.earliest_measured_at ?? []),
  );
  if (spanStarts.length === 0) return times;
  const stored = await db
    .selectFrom('vital_entries')
    .select(['measured_at', 'earliest_measured_at', 'latest_measured_at'])
    .where('patient_id', '=', patientId)
    .where('latest_measured_at', '>=', Math.min(...spanStarts))
    .execute();
  return timeBatch(items, arrival, stored);
}

/** What is sent again after a restore is judged by its first delivery. */
export function isDeliveredLate({ measured_at }: MeasuredTime, { delivered_at }: ClockEvidence, now: number): boolean {
  return !isEditable(measured_at, parseOptionalInstant(delivered_at) ?? now);
}
