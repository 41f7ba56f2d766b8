import type { SelectQueryBuilder } from 'kysely';

import type { Tx } from '../db/store';
import type { Tables } from '../db/tables';
import { type LockedPatient, lockPatient } from '../patients/access';
import { participantsOf, saveVisit, stateOf, tellParties } from './change';
import { isOpen } from './conditions';
import { cancelVisits } from './rearrange';

/** Called when their participation ends. */
export async function cancelScheduledVisits(tx: Tx, patient: LockedPatient, now: number): Promise<void> {
  const scheduled = await tx.db
    .selectFrom('televisits')
    .selectAll()
    .where('patient_id', '=', patient.id)
    .where('status', '=', 'scheduled')
    .execute();
  for (const visit of scheduled) await cancelVisits(tx, { patient, visit }, false, now);
}

/** Whoever has joined a visit finishes it. A no-show needs no note, but one that was begun has to be finished. */
function selectUnheld({ db }: Tx): SelectQueryBuilder<Tables, 'televisits', object> {
  return db
    .selectFrom('televisits')
    .where('assistant_joined_at', 'is', null)
    .where((visit) => visit.or([isOpen, visit('status', '=', 'no_show').and('draft', 'is not', null)]));
}

/** Even into a slot that is taken: a reassignment must not fail over a diary, and the agenda marks the clash. */
export async function handOverVisits(tx: Tx, patient: LockedPatient, fromId: string, toId: string): Promise<void> {
  // Asked for the host as well, SQLite would read every visit that the host ever had.
  const unheld = await selectUnheld(tx).selectAll().where('patient_id', '=', patient.id).execute();
  for (const before of unheld.filter(({ assistant_id }) => assistant_id === fromId)) {
    const visit = await saveVisit(tx, before, { assistant_id: toId });
    tellParties(tx, { patient, visit }, stateOf(visit, await participantsOf(tx.db, visit.id)));
  }
}

/** The visits that a leaving specialist had planned go to each patient's assistant. */
export async function handVisitsToAssistants(tx: Tx, specialistId: string): Promise<void> {
  const planned = await selectUnheld(tx)
    .where('assistant_id', '=', specialistId)
    .select('patient_id')
    .distinct()
    .orderBy('patient_id')
    .execute();
  for (const { patient_id } of planned) {
    const patient = await lockPatient(tx, patient_id);
    await handOverVisits(tx, patient, specialistId, patient.assistant_id);
  }
}
