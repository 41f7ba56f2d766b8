import { requireActiveStaff } from '../accounts/profiles';
import type { Tx } from '../db/store';
import type { Actor } from '../http/actor';
import { announceChange, type LockedPatient, lockPatient, requirePatient } from '../patients/access';
import { handOverVisits } from '../visits/patient-changes';

/**
 * Locks a patient and sees to it that they have an active assistant: the one named, or else the one they have.
 * Visits that have not been begun move along. Tasks and access follow by themselves, since both are read from the patient.
 */
export async function lockAndAssign(
  tx: Tx,
  actor: Actor,
  patientId: string,
  assistantId: string | null | undefined,
): Promise<LockedPatient> {
  const { assistant_id: presentId } = await requirePatient(tx.db, patientId, actor);
  await requireActiveStaff(tx, assistantId ?? presentId, 'assistant', 'assistant_id');
  const before = await lockPatient(tx, patientId, actor);
  if (!assistantId || assistantId === before.assistant_id) return before;

  await handOverVisits(tx, before, before.assistant_id, assistantId);
  await tx.db.updateTable('patients').set({ assistant_id: assistantId }).where('id', '=', patientId).execute();
  const after = { ...before, assistant_id: assistantId };
  announceChange(tx, after);
  tx.notify(before.assistant_id, { type: 'patient.changed', patient_id: patientId });
  return after;
}
