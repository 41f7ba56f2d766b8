import { v7 as timeOrderedId } from 'uuid';

import { dateAt, type Moment } from '../calendar';
import type { Tx } from '../db/store';
import type { TaskRow } from '../db/tables/alerts';
import { announceChange, type LockedPatient } from '../patients/access';

type NewTask = Pick<TaskRow, 'kind' | 'text' | 'created_by'> &
  Partial<Pick<TaskRow, 'id' | 'due_on' | 'alert_id' | 'visit_id'>>;

/** Puts a task on the work list of the patient's assistant, due today unless it says otherwise. Returns its id. */
export async function createTask(tx: Tx, patient: LockedPatient, task: NewTask, moment: Moment): Promise<string> {
  const { id = timeOrderedId(), due_on = dateAt(moment.now, moment.timeZone) } = task;
  await tx.db
    .insertInto('tasks')
    .values({ ...task, id, due_on, patient_id: patient.id, created_at: moment.now })
    .execute();
  announceChange(tx, patient);
  const isOwnNoteToSelf = task.created_by === patient.assistant_id && task.kind !== 'unread_instruction';
  if (!isOwnNoteToSelf) tx.notify(patient.assistant_id, { type: 'task.new', patient_id: patient.id });
  return id;
}
