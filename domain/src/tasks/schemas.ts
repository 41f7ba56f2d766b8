import * as z from 'zod';

import { alertSummary } from '../alerts/schemas';
import { patientLabel, person } from '../patients/people';
import { date, id, instant, pageQuery, requiredText } from '../wire';

/** Where a task came from. The app words it, so a task's `text` holds only what a person wrote, and may be empty. */
export const TASK_KINDS = ['alert', 'visit', 'manual', 'call_request', 'unread_instruction'] as const;
export type TaskKind = (typeof TASK_KINDS)[number];

export const task = z.object({
  id,
  patient_id: id,
  patient: patientLabel,
  has_patient_ended: z.boolean(),
  kind: z.enum(TASK_KINDS),
  due_on: date,
  alert: alertSummary.nullable(),
  visit_id: id.nullable(),
  text: z.string(),
  created_by: person,
  created_at: instant,
  assistant: person,
  is_overdue: z.boolean(),
  not_reached: z.object({ count: z.int(), last_at: instant }).nullable(),
  closed_by: person.nullable(),
  closed_at: instant.nullable(),
  comment: z.string().nullable().describe('How it ended'),
});
export type Task = z.infer<typeof task>;

export const tasksQuery = pageQuery.extend({
  status: z.enum(['open', 'closed']).default('open'),
  patient_id: id.optional(),
  created_by: id.optional(),
});
export type TasksQuery = z.infer<typeof tasksQuery>;

export const newTaskBody = z.object({
  id: id.optional().describe('Makes the request safe to repeat'),
  text: requiredText(2000),
  due_on: date.optional().describe('Today, unless given'),
});
export type NewTaskBody = z.infer<typeof newTaskBody>;

export const dueDateBody = z.object({ due_on: date });
