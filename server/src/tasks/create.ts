import { v7 as timeOrderedId } from 'uuid';

import type { Tx } from '../db/store';
import type { TaskRow } from '../db/tables/alerts';
import { announceChange, type LockedPatient } from '../patients/access';

type NewTask = Pick<TaskRow, 'text' | 'created_by' | 'created_at'> & ({ alert_id: string } | { visit_id: string });

/** Puts a task on the work list of the patient's assistant. */
export async function createTask(tx: Tx, patient: LockedPatient, task: NewTask): Promise<void> {
  await tx.db
    .insertInto('tasks')
    .values({ ...task, id: timeOrderedId(), patient_id: patient.id })
    .execute();
  announceChange(tx, patient);
  if (task.created_by !== patient.assistant_id)
    tx.notify(patient.assistant_id, { type: 'task.new', patient_id: patient.id });
}
