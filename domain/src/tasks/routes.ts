import * as z from 'zod';

import { STAFF_ROLES } from '../accounts/roles';
import { commentBody } from '../alerts/schemas';
import { routes } from '../route';
import { id, pageOf } from '../wire';
import { dueDateBody, newTaskBody, task, tasksQuery } from './schemas';

const BY_CARE_TEAM = { roles: ['specialist', 'assistant'], about: 'one patient' } as const;

export const TASK_ROUTES = routes({
  listTasks: {
    method: 'GET',
    path: '/tasks',
    roles: STAFF_ROLES,
    about: 'patients',
    query: tasksQuery,
    reply: pageOf(task),
  },
  addTask: { ...BY_CARE_TEAM, method: 'POST', path: '/patients/:id/tasks', body: newTaskBody, reply: z.object({ id }) },
  moveTask: { ...BY_CARE_TEAM, method: 'PATCH', path: '/tasks/:id', body: dueDateBody },
  completeTask: { ...BY_CARE_TEAM, method: 'POST', path: '/tasks/:id/complete', body: commentBody },
});
