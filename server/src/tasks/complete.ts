import { takeStep } from '../alerts/steps';
import type { Moment } from '../calendar';
import type { Tx } from '../db/store';
import { announceChange, type LockedPatient } from '../patients/access';

/** Null where the server closes a task that has settled itself. */
interface Outcome {
  closed_by: string | null;
  comment: string | null;
}

/** Completing an alert's task closes the alert. False if the patient has no such open task. */
export async function completeTask(
  tx: Tx,
  patient: LockedPatient,
  taskId: string,
  outcome: Outcome,
  moment: Moment,
): Promise<boolean> {
  const task = await tx.db
    .updateTable('tasks')
    .set({ ...outcome, closed_at: moment.now })
    .where('id', '=', taskId)
    .where('patient_id', '=', patient.id)
    .where('closed_at', 'is', null)
    .returning(['alert_id', 'kind'])
    .executeTakeFirst();
  if (task?.alert_id) {
    const alert = await tx.db
      .selectFrom('alerts')
      .selectAll()
      .where('id', '=', task.alert_id)
      .executeTakeFirstOrThrow();
    const step = { status: 'closed', taken_by: outcome.closed_by, comment: outcome.comment } as const;
    await takeStep(tx, patient, alert, step, moment);
  } else if (task) announceChange(tx, patient);
  if (task?.kind === 'call_request') tx.notify(patient.profile_id, { type: 'patient.changed', patient_id: patient.id });
  return task !== undefined;
}
