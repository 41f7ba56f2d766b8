import * as z from 'zod';

import { ALERT_KINDS, ALERT_STATUSES, alertSummary } from '../alerts/schemas';
import { clinicalFact, clinicalSummary } from '../clinical-summary/schemas';
import { instruction } from '../contact/schemas';
import { hospitalStay } from '../hospital-stays/schemas';
import { note } from '../notes/schemas';
import { person } from '../patients/people';
import { TASK_KINDS } from '../tasks/schemas';
import { VISIT_STATUSES } from '../visits/states';
import { thresholdChange } from '../vitals/thresholds';
import { date, id, instant } from '../wire';
import { worseningSigns } from '../worsening/schemas';

const entry = z.object({
  id: id.describe('Of the record. With `step`, it is unique'),
  step: z.int(),
  at: instant,
  by: person.nullable().describe('Null where the server acted'),
  text: z.string().describe('What a person wrote, if anything'),
});

export const timelineEntry = z.discriminatedUnion('type', [
  entry.extend({ type: z.literal('note'), ...note.pick({ kind: true, amendments: true }).shape }),
  entry.extend({ type: z.literal('alert'), alert: alertSummary }),
  entry.extend({
    type: z.literal('alert_step'),
    kind: z.enum(ALERT_KINDS),
    status: z.enum(ALERT_STATUSES),
    assistant: person.nullable(),
    recheck_on: date.nullable(),
  }),
  entry.extend({ type: z.literal('recheck'), kind: z.enum(ALERT_KINDS), recheck_on: date.nullable() }),
  entry.extend({ type: z.literal('task'), kind: z.enum(TASK_KINDS), due_on: date }),
  entry.extend({ type: z.literal('task_closed'), kind: z.enum(TASK_KINDS), task_text: z.string() }),
  entry.extend({ type: z.literal('visit'), status: z.enum(VISIT_STATUSES), by_phone: z.boolean() }),
  entry.extend({ type: z.literal('visit_addendum'), visit_at: instant }),
  entry.extend({ type: z.literal('call_request'), received_at: instant }),
  entry.extend({ type: z.literal('instruction'), instruction }),
  entry.extend({ type: z.literal('hospital_stay'), stay: hospitalStay }),
  entry.extend({
    type: z.literal('limit'),
    ...thresholdChange.pick({ field: true, old_value: true, new_value: true }).shape,
  }),
  entry.extend({ type: z.literal('clinical_summary'), changed: z.array(clinicalFact), summary: clinicalSummary }),
  entry.extend({ type: z.literal('worsening_seen'), signs: worseningSigns }),
]);
export type TimelineEntry = z.infer<typeof timelineEntry>;
