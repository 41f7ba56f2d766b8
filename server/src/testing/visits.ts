import { MINUTE, toInstant } from '@telehf/domain/time';
import type { Visit } from '@telehf/domain/visits/schemas';

import type { Answer, Programme } from './programme';

/** A 20-minute visit with the programme's patient, unless `changes` says otherwise. */
export function scheduleVisit(programme: Programme, inMinutes = 5, changes: object = {}): Promise<Answer<Visit>> {
  return programme.assistant.call('POST', '/televisits', {
    patient_id: programme.patient.patientId,
    starts_at: toInstant(programme.clock.now() + inMinutes * MINUTE),
    duration_min: 20,
    ...changes,
  });
}

export async function visitStatus({ store }: Pick<Programme, 'store'>, id: string): Promise<Visit['status']> {
  return (await store.db.selectFrom('televisits').select('status').where('id', '=', id).executeTakeFirstOrThrow())
    .status;
}
