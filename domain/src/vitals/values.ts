import * as z from 'zod';

import { HOUR } from '../time';
import { problem } from '../wire';

export const EDIT_WINDOW = 24 * HOUR;

export const VITAL_RANGES = {
  weight_kg: { min: 30, max: 250 },
  systolic: { min: 60, max: 250 },
  diastolic: { min: 30, max: 150 },
  pulse: { min: 30, max: 220 },
  spo2: { min: 70, max: 100 },
  wellbeing: { min: 1, max: 5 },
} as const;

function wholeNumberIn({ min, max }: { min: number; max: number }): z.ZodInt {
  return z.int().min(min).max(max);
}

export const vitalFields = z.object({
  weight_kg: z.number().min(VITAL_RANGES.weight_kg.min).max(VITAL_RANGES.weight_kg.max),
  systolic: wholeNumberIn(VITAL_RANGES.systolic),
  diastolic: wholeNumberIn(VITAL_RANGES.diastolic),
  pulse: wholeNumberIn(VITAL_RANGES.pulse),
  spo2: wholeNumberIn(VITAL_RANGES.spo2).nullable(),
  wellbeing: wholeNumberIn(VITAL_RANGES.wellbeing),
});
export type VitalValues = z.infer<typeof vitalFields>;

export function isPressureOrdered({ systolic, diastolic }: Pick<VitalValues, 'systolic' | 'diastolic'>): boolean {
  return diastolic < systolic;
}

export const PRESSURE_ORDER = problem('diastolic_not_lower', 'Must be lower than systolic', 'diastolic');

export const vitalValues = vitalFields.refine(isPressureOrdered, PRESSURE_ORDER);

export function isEditable(measuredAt: number, at: number): boolean {
  return at - measuredAt <= EDIT_WINDOW;
}
