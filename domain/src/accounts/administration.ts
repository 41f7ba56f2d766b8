import * as z from 'zod';

import { isRegion } from '../patients/regions';
import { date, id, problem, requiredText, text } from '../wire';
import { STAFF_ROLES } from './roles';

export const userId = requiredText(64);

export const staffBody = z.object({ user_id: userId, display_name: requiredText(120), role: z.enum(STAFF_ROLES) });
export type StaffBody = z.infer<typeof staffBody>;

export const enrolmentBody = z.object({
  code: userId,
  region: z.string().refine(isRegion, problem('region_not_participating', 'Not a participating region')),
  diagnosis_date: date,
  diagnosing_specialist_id: id,
  assistant_id: id,
  discharge_date: date,
  display_name: text(120).nullish(),
  phone: text(40).nullish(),
});
export type EnrolmentBody = z.infer<typeof enrolmentBody>;

export const issuedAccess = z.object({ id, user_id: z.string(), one_time_password: z.string() });
export type IssuedAccess = z.infer<typeof issuedAccess>;

export const enrolmentReply = issuedAccess.extend({ profile_id: id });
export type EnrolmentReply = z.infer<typeof enrolmentReply>;
