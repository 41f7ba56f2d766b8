import type { VitalValues } from '@telehf/domain/vitals/values';
import { toKilograms, toTenths } from '@telehf/domain/vitals/weight';

import type { ValueColumns } from './tables/vitals';

export function toValueColumns({ weight_kg, systolic, diastolic, pulse, spo2, wellbeing }: VitalValues): ValueColumns {
  return { weight_tenths: weight_kg && toTenths(weight_kg), systolic, diastolic, pulse, spo2, wellbeing };
}

export function valuesOf({ weight_tenths, systolic, diastolic, pulse, spo2, wellbeing }: ValueColumns): VitalValues {
  return { weight_kg: weight_tenths && toKilograms(weight_tenths), systolic, diastolic, pulse, spo2, wellbeing };
}
