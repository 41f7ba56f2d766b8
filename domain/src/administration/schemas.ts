import * as z from 'zod';

import { ROLES, STAFF_ROLES } from '../accounts/roles';
import { person } from '../patients/people';
import { isRegion } from '../patients/regions';
import { id, instant, pageQuery, problem, recentDate, requiredText, text } from '../wire';

/** Line breaks and invisible marks come with pasted text. Nobody can type them back, and some reverse a whole line. */
function printable(field: z.ZodString): z.ZodString {
  return field.refine(
    (value) => !/[\p{Cc}\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069]/u.test(value),
    problem('invisible_character', 'Contains an invisible character'),
  );
}

const userId = printable(requiredText(64));

export const staffBody = z.object({
  user_id: userId,
  display_name: printable(requiredText(120)),
  role: z.enum(STAFF_ROLES),
});
export type StaffBody = z.infer<typeof staffBody>;

/** Without a name, the user ID stands in for it. Only patients have a phone number. */
export const contactBody = z.object({ display_name: printable(text(120)).nullish(), phone: text(40).nullish() });
export type ContactBody = z.infer<typeof contactBody>;

export const enrolmentBody = z.object({
  code: userId,
  region: z.string().refine(isRegion, problem('region_not_participating', 'Not a participating region')),
  diagnosis_date: recentDate,
  diagnosing_specialist_id: id,
  assistant_id: id,
  discharge_date: recentDate,
  ...contactBody.shape,
});
export type EnrolmentBody = z.infer<typeof enrolmentBody>;

export const enrolmentCorrection = enrolmentBody.partial();
export type EnrolmentCorrection = z.infer<typeof enrolmentCorrection>;

export const erasureBody = z.object({ code: requiredText(200).describe('The patient’s code, as a confirmation') });

export const patientData = z.object({
  exported_at: instant,
  staff: z.array(person),
  tables: z.record(z.string(), z.array(z.record(z.string(), z.unknown()))).describe('The stored rows, by table'),
});
export type PatientData = z.infer<typeof patientData>;

export const issuedAccess = z.object({ id, user_id: z.string(), one_time_password: z.string() });
export type IssuedAccess = z.infer<typeof issuedAccess>;

export const enrolmentReply = issuedAccess.extend({ profile_id: id });
export type EnrolmentReply = z.infer<typeof enrolmentReply>;

export const accountsQuery = pageQuery.extend({
  q: text(200).optional(),
  role: z.enum([...ROLES, 'staff']).optional(),
});
export type AccountsQuery = z.infer<typeof accountsQuery>;

export const listedAccount = z.object({
  id,
  user_id: z.string(),
  display_name: z.string(),
  role: z.enum(ROLES),
  active: z.boolean(),
  /** The one-time password has not been replaced yet. */
  must_change_password: z.boolean(),
  password_expired: z.boolean(),
  /** A restore brought it back, and no administrator has confirmed it yet. */
  awaits_confirmation: z.boolean(),
  patient_id: id.nullable(),
  phone: z.string().nullable(),
  created_at: instant,
});
export type ListedAccount = z.infer<typeof listedAccount>;

/** How many patients are named for each kind of held work. */
export const HELD_WORK_CODES = 10;

const heldItems = z.object({
  kind: z.enum(['patients', 'visits', 'tasks']),
  count: z.int(),
  patient_codes: z.array(z.string()).describe(`The first ${HELD_WORK_CODES}`),
  has_more_patients: z.boolean(),
});
export type HeldItems = z.infer<typeof heldItems>;

/** What a member of staff has to finish or hand over before they can be deactivated. */
export const heldWork = z.object({ held: z.array(heldItems) });
