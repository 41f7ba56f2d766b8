import * as z from 'zod';

import { typedNumber } from '../typed-number';
import { VITAL_RANGES } from '../vitals/values';
import { clinicalSummaryBody } from './schemas';

const typedWeight = typedNumber({ ...VITAL_RANGES.weight_kg, decimals: 1, units: ['kg'] });

export const clinicalSummaryForm = clinicalSummaryBody.omit({ revision: true }).extend({
  target_weight_kg: z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(typedWeight.nullable()),
});
