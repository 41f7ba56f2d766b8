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

/** Null means that the value could not be measured. SpO₂ is optional anyway. */
export const vitalFields = z.object({
  weight_kg: z.number().min(VITAL_RANGES.weight_kg.min).max(VITAL_RANGES.weight_kg.max).nullable(),
  systolic: wholeNumberIn(VITAL_RANGES.systolic).nullable(),
  diastolic: wholeNumberIn(VITAL_RANGES.diastolic).nullable(),
  pulse: wholeNumberIn(VITAL_RANGES.pulse).nullable(),
  spo2: wholeNumberIn(VITAL_RANGES.spo2).nullable(),
  wellbeing: wholeNumberIn(VITAL_RANGES.wellbeing),
});
export type VitalValues = z.infer<typeof vitalFields>;

export function isPressureOrdered({ systolic, diastolic }: Pick<VitalValues, 'systolic' | 'diastolic'>): boolean {
  return systolic === null || diastolic === null || diastolic < systolic;
}

export const PRESSURE_ORDER = problem('diastolic_not_lower', 'Must be lower than systolic', 'diastolic');

export function hasMeasuredValue({ weight_kg, systolic, pulse, spo2 }: VitalValues): boolean {
  return [weight_kg, systolic, pulse, spo2].some((value) => value !== null);
}

export const NOTHING_MEASURED = problem('nothing_measured', 'At least one value must be measured', 'weight_kg');

/** Adds the rules that span several values. */
export function withValueRules<Schema extends z.ZodType<VitalValues>>(schema: Schema): Schema {
  return schema
    .refine(isPressureOrdered, PRESSURE_ORDER)
    .refine(
      ({ systolic, diastolic }) => (systolic === null) === (diastolic === null),
      problem('half_a_pressure', 'Both pressures must be given, or both be null', 'diastolic'),
    )
    .refine(hasMeasuredValue, NOTHING_MEASURED);
}

export const vitalValues = withValueRules(vitalFields);

export function haveSameValues(a: VitalValues, b: VitalValues): boolean {
  return vitalFields.keyof().options.every((field) => a[field] === b[field]);
}

/** Whether an entry has a part in rules, charts and trends. */
export function isCounted({ deleted, struck }: { deleted?: boolean; struck?: boolean }): boolean {
  return !deleted && !struck;
}

export function isEditable(measuredAt: number, at: number): boolean {
  return at - measuredAt <= EDIT_WINDOW;
}
