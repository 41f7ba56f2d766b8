import type { Moment } from '../calendar';
import type { Tx } from '../db/store';
import type { TaskRow } from '../db/tables/alerts';
import type { Actor } from '../http/actor';
import { conflict, notFound } from '../http/errors';
import { type LockedPatient, lockPatient, visibleTo } from '../patients/access';
import { completeTask } from './complete';

async function lockTask(tx: Tx, id: string, actor: Actor): Promise<{ task: TaskRow; patient: LockedPatient }> {
  const visible = tx.db
    .selectFrom('tasks')
    .innerJoin('patients', 'patients.id', 'tasks.patient_id')
    .selectAll('tasks')
    .where('tasks.id', '=', id)
    .where(visibleTo(actor));
  const { patient_id } = await visible.executeTakeFirstOrThrow(() => notFound('task'));
  const patient = await lockPatient(tx, patient_id, actor);
  // Read again under the lock: a colleague may have been first.
  return { patient, task: await visible.executeTakeFirstOrThrow() };
}

export async function completeWithComment(
  tx: Tx,
  actor: Actor,
  taskId: string,
  comment: string,
  moment: Moment,
): Promise<void> {
  const { task, patient } = await lockTask(tx, taskId, actor);
  const isRepeat = task.closed_by === actor.id && task.comment === comment;
  if (!isRepeat && !(await completeTask(tx, patient, taskId, { closed_by: actor.id, comment }, moment)))
    throw conflict('task_closed', 'The task has already been closed');
}
