import { JOIN_CLOSES_AFTER } from '@telehf/domain/visits/states';

import type { Millis } from '../db/columns';
import type { Db } from '../db/store';
import { isOpen } from './conditions';

/** By patient id, the start of the first visit that can still be joined. The caller has checked who may see them. */
export async function nextVisitStarts(db: Db, patientIds: string[], now: number): Promise<Map<string, Millis>> {
  if (patientIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('televisits')
    .select(({ fn }) => ['patient_id', fn.min('starts_at').as('starts_at')])
    .where('patient_id', 'in', patientIds)
    .where('starts_at', '>=', now - JOIN_CLOSES_AFTER)
    .where(isOpen)
    .groupBy('patient_id')
    .execute();
  return new Map(rows.map((row) => [row.patient_id, row.starts_at]));
}
