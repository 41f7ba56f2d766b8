import { awaitsNote } from '@telehf/domain/visits/states';

import type { Tx } from '../db/store';
import type { PatientRow } from '../db/tables/patients';
import { messageTo } from '../realtime/bus';
import { endVisit, factsOfRow, saveVisit, seatsOf, stateOf, tellParties } from './change';
import { scheduledVisitsOf } from './schedule';
import { vacateSeat } from './seats';

/** Called with the patient locked, when their participation ends. */
export async function cancelScheduledVisits(tx: Tx, patient: PatientRow, now: number): Promise<void> {
  for (const visit of await scheduledVisitsOf(tx, patient))
    await endVisit(tx, { patient, visit }, { type: 'cancel' }, now);
}

/**
 * Called with the patient locked, as they were before the reassignment. Whatever is still to be held or written up
 * moves, even into a slot that is taken: a reassignment must not fail over a diary, and the agenda marks the clash.
 */
export async function moveVisits(tx: Tx, patient: PatientRow, newAssistantId: string): Promise<void> {
  if (newAssistantId === patient.assistant_id) return;
  const unnoted = await tx.db
    .selectFrom('televisits')
    .selectAll()
    .where('patient_id', '=', patient.id)
    .where('noted_at', 'is', null)
    .execute();

  for (const visit of unnoted.filter((row) => row.status === 'scheduled' || awaitsNote(factsOfRow(row)))) {
    await vacateSeat(tx, visit.id, 'assistant');
    const state = stateOf(await saveVisit(tx, visit, { assistant_id: newAssistantId }), await seatsOf(tx.db, visit.id));
    tellParties(tx, patient, state, newAssistantId);
    tx.announce(messageTo({ profiles: [patient.assistant_id] }, state));
  }
}
