import { awaitsNote } from '@telehf/domain/visits/states';

import type { Tx } from '../db/store';
import type { LockedPatient } from '../patients/access';
import { endVisit, factsOfRow, participantsOf, saveVisit, stateOf, tellParties } from './change';
import { removeParticipant } from './participants';
import { scheduledVisitsOf } from './schedule';

/** Called when their participation ends. */
export async function cancelScheduledVisits(tx: Tx, patient: LockedPatient, now: number): Promise<void> {
  for (const visit of await scheduledVisitsOf(tx, patient))
    await endVisit(tx, { patient, visit }, { type: 'cancel' }, now);
}

/**
 * Takes the patient as they were before the reassignment. Whatever is still to be held or written up
 * moves, even into a slot that is taken: a reassignment must not fail over a diary, and the agenda marks the clash.
 */
export async function moveVisits(tx: Tx, patient: LockedPatient, newAssistantId: string): Promise<void> {
  if (newAssistantId === patient.assistant_id) return;
  const unnoted = await tx.db
    .selectFrom('televisits')
    .selectAll()
    .where('patient_id', '=', patient.id)
    .where('noted_at', 'is', null)
    .execute();

  for (const visit of unnoted.filter((row) => row.status === 'scheduled' || awaitsNote(factsOfRow(row)))) {
    await removeParticipant(tx, visit.id, 'assistant');
    const state = stateOf(
      await saveVisit(tx, visit, { assistant_id: newAssistantId }),
      await participantsOf(tx.db, visit.id),
    );
    tellParties(tx, patient, state, newAssistantId);
    tx.notify(patient.assistant_id, state);
  }
}
