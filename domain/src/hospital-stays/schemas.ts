import * as z from 'zod';

import { person } from '../patients/people';
import { date, id, instant, problem } from '../wire';

/** So that a mistyped year cannot silence a patient's missing-data alerts for good. */
export const LONGEST_PAUSE_DAYS = 90;

const STAY_STATUSES = ['planned', 'in_hospital', 'past_expected_end', 'recorded_at_home', 'discharged'] as const;
export type HospitalStayStatus = (typeof STAY_STATUSES)[number];

export const hospitalStayFacts = z
  .object({
    admitted_on: date,
    expected_until: date.nullable().default(null).describe('Needed until there is a discharge date'),
    discharged_on: date.nullable().default(null),
    for_heart_failure: z.boolean().nullable().default(null).describe('Null while it is not known'),
  })
  .refine(
    (stay) => stay.expected_until !== null || stay.discharged_on !== null,
    problem('stay_without_end', 'Needed unless discharged_on is given', 'expected_until'),
  )
  .refine(
    (stay) => !stay.expected_until || stay.discharged_on !== null || stay.expected_until >= stay.admitted_on,
    problem('before_admission', 'Must not be before admitted_on', 'expected_until'),
  )
  .refine(
    (stay) => !stay.discharged_on || stay.discharged_on >= stay.admitted_on,
    problem('before_admission', 'Must not be before admitted_on', 'discharged_on'),
  );
export type HospitalStayFacts = z.infer<typeof hospitalStayFacts>;

export const newHospitalStayBody = hospitalStayFacts.safeExtend({
  id: id.optional().describe('Makes the request safe to repeat'),
});
export type NewHospitalStayBody = z.infer<typeof newHospitalStayBody>;

export const hospitalStayChangeBody = hospitalStayFacts.safeExtend({
  revision: z.int(),
  still_in_hospital: z.boolean().optional().describe('Takes up a pause again that a reading has ended'),
});
export type HospitalStayChangeBody = z.infer<typeof hospitalStayChangeBody>;

export const hospitalStay = z.object({
  id,
  patient_id: id,
  status: z.enum(STAY_STATUSES),
  admitted_on: date,
  expected_until: date.nullable(),
  discharged_on: date.nullable(),
  for_heart_failure: z.boolean().nullable(),
  home_reading_on: date.nullable().describe('The day of the reading that ended the pause'),
  revision: z.int(),
  created_by: person,
  created_at: instant,
  changed_by: person.nullable(),
  changed_at: instant.nullable(),
});
export type HospitalStay = z.infer<typeof hospitalStay>;
