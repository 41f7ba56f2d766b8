import * as z from 'zod';

import { person } from '../patients/people';
import { type NumberField, typedNumber } from '../typed-number';
import { instant, problem } from '../wire';
import { VITAL_RANGES } from './values';

export const thresholds = z.object({
  weight_gain_3d_kg: z.number(),
  sys_min: z.int(),
  sys_max: z.int(),
  pulse_min: z.int(),
  pulse_max: z.int(),
  spo2_min: z.int(),
});
export type Thresholds = z.infer<typeof thresholds>;

export const DEFAULT_THRESHOLDS: Thresholds = {
  weight_gain_3d_kg: 2,
  sys_min: 90,
  sys_max: 160,
  pulse_min: 50,
  pulse_max: 110,
  spo2_min: 90,
};

export const THRESHOLD_FIELDS = thresholds.keyof().options;

const LIMITS = {
  weight_gain_3d_kg: { min: 0.1, max: 10, decimals: 1, units: ['kg'] },
  systolic: { ...VITAL_RANGES.systolic, decimals: 0, units: ['mmhg'] },
  pulse: { ...VITAL_RANGES.pulse, decimals: 0, units: ['bpm', '/min'] },
  spo2: { ...VITAL_RANGES.spo2, decimals: 0, units: ['%'] },
};

function limitsAs<Typed>(
  field: (limit: NumberField) => z.ZodType<number, Typed>,
): z.ZodType<Thresholds, Record<keyof Thresholds, Typed>> {
  const ordered = (min: keyof Thresholds, max: keyof Thresholds) =>
    z.refine<Thresholds>((limits) => limits[min] < limits[max], {
      ...problem('minimum_not_lower', `Must be lower than ${max}`, min),
      // Checked as soon as both ends are right, whatever else is wrong.
      when: ({ issues }) => issues.every(({ path = [] }) => path.length > 0 && path[0] !== min && path[0] !== max),
    });
  return z
    .object({
      weight_gain_3d_kg: field(LIMITS.weight_gain_3d_kg),
      sys_min: field(LIMITS.systolic),
      sys_max: field(LIMITS.systolic),
      pulse_min: field(LIMITS.pulse),
      pulse_max: field(LIMITS.pulse),
      spo2_min: field(LIMITS.spo2),
    })
    .check(ordered('sys_min', 'sys_max'), ordered('pulse_min', 'pulse_max'));
}

export const thresholdsBody = limitsAs(({ min, max, decimals }) =>
  (decimals > 0 ? z.number() : z.int()).min(min).max(max),
);
export const thresholdsForm = limitsAs(typedNumber);

export const thresholdChange = z.object({
  field: z.enum(THRESHOLD_FIELDS),
  old_value: z.number(),
  new_value: z.number(),
  changed_by: person,
  changed_at: instant,
});
export type ThresholdChange = z.infer<typeof thresholdChange>;
