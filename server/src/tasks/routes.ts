import { TASK_ROUTES } from '@telehf/domain/tasks/routes';

import { requireActiveStaff } from '../accounts/profiles';
import { momentOf } from '../calendar';
import type { App } from '../http/app';
import { implement } from '../http/implement';
import { lockPatient, requirePatient } from '../patients/access';
import type { Services } from '../services';
import { addTask, completeWithComment, moveTask } from './change';
import { listTasks } from './list';

export function registerTasks(app: App, services: Services): void {
  const { store } = services;

  implement(app, TASK_ROUTES, {
    listTasks: ({ actor, query }) => listTasks(store.db, actor, query, momentOf(services)),
    addTask: ({ actor, params, body }) =>
      store.write(async (tx) => {
        // A former participant's assistant may have left since, and nobody would hold the task.
        const { assistant_id } = await requirePatient(tx.db, params.id, actor);
        await requireActiveStaff(tx, assistant_id, 'assistant', 'assistant_id');
        const patient = await lockPatient(tx, params.id, actor);
        return { id: await addTask(tx, patient, { ...body, created_by: actor.id }, momentOf(services)) };
      }),
    moveTask: ({ actor, params, body }) =>
      store.write((tx) => moveTask(tx, actor, params.id, body.due_on, momentOf(services))),
    completeTask: ({ actor, params, body }) =>
      store.write((tx) => completeWithComment(tx, actor, params.id, body.comment, momentOf(services))),
  });
}
