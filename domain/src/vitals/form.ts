import * as z from 'zod';

import { type NumberField, typedNumber } from '../typed-number';
import {
  hasMeasuredValue,
  isPressureOrdered,
  NOTHING_MEASURED,
  PRESSURE_ORDER,
  VITAL_RANGES,
  vitalFields,
} from './values';
import { toTenths } from './weight';

const SURPRISING_WEIGHT_CHANGE_TENTHS = 50;

/** A whole number this close to its range may be a real measurement, and then it is an emergency. */
function measurement(
  { min, max }: { min: number; max: number },
  couldBeReal: [number, number],
  units: string[],
): NumberField {
  const [lowest, highest] = couldBeReal;
  const rangeProblem = (value: number): string | undefined =>
    value >= lowest && value <= highest ? 'out_of_range_get_help' : undefined;
  return { min, max, decimals: 0, units, rangeProblem };
}

const typedVitals = z.object({
  weight_kg: z.string(),
  systolic: z.string(),
  diastolic: z.string(),
  pulse: z.string(),
  spo2: z.string(),
  wellbeing: z.number().nullable(),
  /** "Could not measure". What was typed stays, for a change of mind. */
  is_without_scale: z.boolean(),
  is_without_cuff: z.boolean(),
});
export type TypedVitals = z.infer<typeof typedVitals>;

const pressures = z.object({ systolic: z.number(), diastolic: z.number() });

const measuredValues = z
  .object({
    weight_kg: typedNumber({ ...VITAL_RANGES.weight_kg, decimals: 1, units: ['kg'] }).nullable(),
    systolic: typedNumber(measurement(VITAL_RANGES.systolic, [40, 300], ['mmhg'])).nullable(),
    diastolic: typedNumber(measurement(VITAL_RANGES.diastolic, [20, 200], ['mmhg'])).nullable(),
    pulse: typedNumber(measurement(VITAL_RANGES.pulse, [20, 300], ['bpm', '/min'])).nullable(),
    spo2: typedNumber(measurement(VITAL_RANGES.spo2, [40, 100], ['%'])).nullable(),
    wellbeing: z.number().nullable().pipe(vitalFields.shape.wellbeing),
  })
  // Checked as soon as both pressures are there, whatever else is missing.
  .refine(isPressureOrdered, { ...PRESSURE_ORDER, when: ({ value }) => pressures.safeParse(value).success })
  .refine(hasMeasuredValue, { ...NOTHING_MEASURED, path: ['pulse'] });

/** Without the cuff the pulse is optional, since an oximeter may still show it. */
export const vitalsForm = typedVitals
  .transform(({ is_without_scale, is_without_cuff, ...typed }) => ({
    ...typed,
    ...(is_without_scale && { weight_kg: null }),
    ...(is_without_cuff && { systolic: null, diastolic: null, pulse: typed.pulse.trim() || null }),
    spo2: typed.spo2.trim() || null,
  }))
  .pipe(measuredValues);

/** A jump this large is more often a slip of the finger than a real weight. */
export function isSurprisingWeight(kilograms: number, lastKilograms: number): boolean {
  return Math.abs(toTenths(kilograms) - toTenths(lastKilograms)) >= SURPRISING_WEIGHT_CHANGE_TENTHS;
}
