import type { NewTaskBody } from '@telehf/domain/tasks/schemas';

import type { Moment } from '../calendar';
import type { Tx } from '../db/store';
import type { Actor } from '../http/actor';
import { type ApiError, conflict, idTaken } from '../http/errors';
import { announceChange, type LockedPatient } from '../patients/access';
import { lockOwnerOf } from '../patients/lock-owner';
import { completeTask } from './complete';
import { createTask } from './create';
import { checkDueDate } from './due-date';

function taskClosed(): ApiError {
  return conflict('task_closed', 'The task has already been closed');
}

/** Returns the task's id. A repeat may correct the first try while the task is open. */
export async function addTask(
  tx: Tx,
  patient: LockedPatient,
  { id, ...task }: NewTaskBody & { created_by: string },
  moment: Moment,
): Promise<string> {
  if (task.due_on) checkDueDate(task.due_on, 'due_on', moment);
  const stored = id && (await tx.db.selectFrom('tasks').selectAll().where('id', '=', id).executeTakeFirst());
  if (!stored) return createTask(tx, patient, { ...task, id, kind: 'manual' }, moment);

  if (stored.patient_id !== patient.id || stored.created_by !== task.created_by || stored.kind !== 'manual')
    throw idTaken();
  await tx.db.updateTable('tasks').set(task).where('id', '=', stored.id).where('closed_at', 'is', null).execute();
  announceChange(tx, patient);
  return stored.id;
}

export async function moveTask(tx: Tx, actor: Actor, taskId: string, due_on: string, moment: Moment): Promise<void> {
  const patient = await lockOwnerOf(tx, 'tasks', taskId, actor);
  checkDueDate(due_on, 'due_on', moment);
  await tx.db
    .updateTable('tasks')
    .set({ due_on })
    .where('id', '=', taskId)
    .where('closed_at', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(taskClosed);
  announceChange(tx, patient);
}

export async function completeWithComment(
  tx: Tx,
  actor: Actor,
  taskId: string,
  comment: string,
  moment: Moment,
): Promise<void> {
  const patient = await lockOwnerOf(tx, 'tasks', taskId, actor);
  const outcome = { closed_by: actor.id, comment };
  if (await completeTask(tx, patient, taskId, outcome, moment)) return;
  // Only a repeat of the request that closed it is answered as done.
  await tx.db
    .selectFrom('tasks')
    .select('id')
    .where((task) => task.and({ ...outcome, id: taskId }))
    .executeTakeFirstOrThrow(taskClosed);
}
