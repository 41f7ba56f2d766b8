import * as z from 'zod';

import { id, pageQuery } from '../wire';

/** A member of staff, by their profile's id. */
export const person = z.object({ id, display_name: z.string() });
export type Person = z.infer<typeof person>;

/** Without a name, `display_name` is the code. */
export const patientLabel = person.extend({ code: z.string() });
export type PatientLabel = z.infer<typeof patientLabel>;

const clinicalRole = z.enum(['assistant', 'specialist']);
export const staffQuery = pageQuery.extend({ role: clinicalRole.optional() });
export const staffMember = person.extend({ role: clinicalRole, user_id: z.string() });
export type StaffMember = z.infer<typeof staffMember>;
