import * as z from 'zod';

import { person } from '../patients/people';
import { VITAL_RANGES } from '../vitals/values';
import { instant, text } from '../wire';

/** By ejection fraction: reduced, mildly reduced, preserved, improved. */
export const HEART_FAILURE_TYPES = ['hfref', 'hfmref', 'hfpef', 'hfimpef'] as const;
export type HeartFailureType = (typeof HEART_FAILURE_TYPES)[number];

const clinicalFacts = z.object({
  heart_failure_type: z.enum(HEART_FAILURE_TYPES).nullable().default(null),
  nyha_class: z.int().min(1).max(4).nullable().default(null),
  target_weight_kg: z.number().min(VITAL_RANGES.weight_kg.min).max(VITAL_RANGES.weight_kg.max).nullable().default(null),
  medication: text(2000).default(''),
  family_doctor: text(120).default(''),
  family_doctor_phone: text(40).default(''),
  relative: text(120).default(''),
  relative_phone: text(40).default(''),
});
export type ClinicalFacts = z.infer<typeof clinicalFacts>;

export const clinicalFact = clinicalFacts.keyof();
export type ClinicalFact = z.infer<typeof clinicalFact>;

export const clinicalSummaryBody = clinicalFacts.extend({
  revision: z.int().min(0).describe('Of the summary that was edited; 0 for the first'),
});
export type ClinicalSummaryBody = z.infer<typeof clinicalSummaryBody>;

export const clinicalSummary = clinicalFacts.extend({ revision: z.int(), changed_by: person, changed_at: instant });
export type ClinicalSummary = z.infer<typeof clinicalSummary>;
