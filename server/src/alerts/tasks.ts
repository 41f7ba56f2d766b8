import { v7 as timeOrderedId } from 'uuid';

import type { Tx } from '../db/store';
import type { TaskRow } from '../db/tables/alerts';
import type { PatientRow } from '../db/tables/patients';
import { announceChange } from '../patients/access';

type NewTask = Pick<TaskRow, 'text' | 'created_by' | 'created_at'> & ({ alert_id: string } | { visit_id: string });

/** Puts a task on the work list of the patient's assistant. The patient must be locked. */
export async function createTask(tx: Tx, patient: PatientRow, task: NewTask): Promise<void> {
  await tx.db
    .insertInto('tasks')
    .values({ ...task, id: timeOrderedId(), patient_id: patient.id })
    .execute();
  announceChange(tx, patient);
}
