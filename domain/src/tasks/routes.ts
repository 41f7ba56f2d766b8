import * as z from 'zod';

import { routes } from '../route';
import { date, id, requiredText } from '../wire';

export const newTaskBody = z.object({
  id: id.optional().describe('Makes the request safe to repeat'),
  text: requiredText(2000),
  due_on: date.optional().describe('Today, unless given'),
});
export type NewTaskBody = z.infer<typeof newTaskBody>;

const BY_CARE_TEAM = { roles: ['specialist', 'assistant'], about: 'one patient' } as const;

export const TASK_ROUTES = routes({
  addTask: { ...BY_CARE_TEAM, method: 'POST', path: '/patients/:id/tasks', body: newTaskBody, reply: z.object({ id }) },
  moveTask: { ...BY_CARE_TEAM, method: 'PATCH', path: '/tasks/:id', body: z.object({ due_on: date }) },
});
