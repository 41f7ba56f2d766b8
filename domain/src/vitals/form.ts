import * as z from 'zod';

import { type NumberField, typedNumber } from '../typed-number';
import { isPressureOrdered, PRESSURE_ORDER, VITAL_RANGES, vitalFields } from './values';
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

const spo2 = typedNumber(measurement(VITAL_RANGES.spo2, [40, 100], ['%']));
const pressures = z.object({ systolic: z.number(), diastolic: z.number() });

export const vitalsForm = z
  .object({
    weight_kg: typedNumber({ ...VITAL_RANGES.weight_kg, decimals: 1, units: ['kg'] }),
    systolic: typedNumber(measurement(VITAL_RANGES.systolic, [40, 300], ['mmhg'])),
    diastolic: typedNumber(measurement(VITAL_RANGES.diastolic, [20, 200], ['mmhg'])),
    pulse: typedNumber(measurement(VITAL_RANGES.pulse, [20, 300], ['bpm', '/min'])),
    spo2: z
      .string()
      .transform((typed) => typed.trim() || null)
      .pipe(spo2.nullable()),
    wellbeing: z.number().nullable().pipe(vitalFields.shape.wellbeing),
  })
  // Checked as soon as both pressures are there, whatever else is missing.
  .refine(isPressureOrdered, { ...PRESSURE_ORDER, when: ({ value }) => pressures.safeParse(value).success });
export type TypedVitals = z.input<typeof vitalsForm>;

/** A jump this large is more often a slip of the finger than a real weight. */
export function isSurprisingWeight(kilograms: number | null, lastKilograms: number | null): boolean {
  if (kilograms === null || lastKilograms === null) return false;
  return Math.abs(toTenths(kilograms) - toTenths(lastKilograms)) >= SURPRISING_WEIGHT_CHANGE_TENTHS;
}
