import * as z from 'zod';

import { VITAL_RANGES } from '../vitals/values';

export const WORSENING_REASONS = ['weight_trend', 'weight_3_days', 'wellbeing'] as const;

const kilograms = z.number().min(VITAL_RANGES.weight_kg.min).max(VITAL_RANGES.weight_kg.max);
const gain = z.object({ weight_kg: kilograms, baseline_kg: kilograms });

/** A reason with its figures. */
export const worseningSign = z.discriminatedUnion('reason', [
  gain.extend({ reason: z.literal('weight_trend') }).describe('The baseline is the usual weight'),
  gain.extend({ reason: z.literal('weight_3_days'), days: z.int().min(1).max(3) }),
  z.object({ reason: z.literal('wellbeing'), wellbeing: z.int().min(1).max(2), days: z.int().min(1).max(2) }),
]);
export type WorseningSign = z.infer<typeof worseningSign>;
export const worseningSigns = z.array(worseningSign).max(WORSENING_REASONS.length);
