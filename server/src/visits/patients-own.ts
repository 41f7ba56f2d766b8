import { toInstant } from '@telehf/domain/time';
import type { Visit, VisitsQuery } from '@telehf/domain/visits/schemas';
import { JOIN_CLOSES_AFTER } from '@telehf/domain/visits/states';

import type { Db } from '../db/store';
import type { Actor } from '../http/actor';
import { listVisits } from './list';

/** What a patient's app holds. Each part has its own limit, so that a cancelled series crowds nothing out. */
export async function visitsForPatientsApp(db: Db, patient: Actor, now: number): Promise<Visit[]> {
  const parts: VisitsQuery[] = [
    { only: 'open', order: 'asc', limit: 60 },
    { status: 'cancelled', since: toInstant(now - JOIN_CLOSES_AFTER), order: 'asc', limit: 60 },
    { only: 'past', order: 'desc', limit: 30 },
  ];
  const byId = new Map<string, Visit>();
  // One after the other, so that a visit which ends in between is in two lists and not in none.
  for (const query of parts)
    for (const visit of (await listVisits(db, patient, query, now)).items) byId.set(visit.id, visit);
  return [...byId.values()];
}
