import * as z from 'zod';

import { ALERT_KINDS, commentBody } from '../alerts/schemas';
import { person } from '../patients/people';
import { vitalFields } from '../vitals/values';
import { date, id, instant, text } from '../wire';
import { worseningSigns } from '../worsening/schemas';

export const recheck = z.object({
  id,
  alert_id: id,
  alert_kind: z.enum(ALERT_KINDS),
  due_on: date,
  is_due: z.boolean(),
  comment: z.string(),
  created_by: person,
  created_at: instant,
  entry_then: vitalFields.extend({ measured_at: instant }).nullable().describe('The last one when the day was set'),
});
export type Recheck = z.infer<typeof recheck>;

export const recheckOutcomeBody = commentBody.extend({ recheck_on: date.nullish().describe('To look again later') });
export type RecheckOutcomeBody = z.infer<typeof recheckOutcomeBody>;

export const seenBody = z.object({
  signs: worseningSigns.optional().describe('As they were shown. 409 if the patient has worsened since'),
  comment: text(2000).default(''),
});
