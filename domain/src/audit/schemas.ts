import * as z from 'zod';

import { person } from '../patients/people';
import { id, instant, pageQuery, recentDate } from '../wire';

/** The status of a write that is under way, or during which the server stopped. */
export const UNANSWERED = 0;

export const auditQuery = pageQuery.extend({
  patient_id: id.optional(),
  actor_id: id.optional(),
  day: recentDate.optional().describe('In the programme’s time zone'),
});
export type AuditQuery = z.infer<typeof auditQuery>;

export const auditEvent = z.object({
  id,
  at: instant,
  actor: person.extend({ user_id: z.string() }),
  action: z.string().describe('The method and the route, such as GET /patients/:id'),
  target_id: id.nullable().describe('The id in the address, or of what was created'),
  patient_id: id.nullable(),
  patient_code: z.string().nullable().describe('Null once the patient has been erased'),
  status: z.int().describe('The HTTP status of the answer, or 0 for a write that has none: it may have taken effect'),
});
export type AuditEvent = z.infer<typeof auditEvent>;
