import type { Thresholds } from '@telehf/domain/vitals/thresholds';
import { toKilograms, toTenths } from '@telehf/domain/vitals/weight';

import type { ThresholdColumns } from '../db/tables/patients';

export function toThresholdColumns({ weight_gain_3d_kg, ...wholeLimits }: Thresholds): ThresholdColumns {
  return { ...wholeLimits, weight_gain_tenths: toTenths(weight_gain_3d_kg) };
}

export function thresholdsOf(row: ThresholdColumns): Thresholds {
  const { sys_min, sys_max, pulse_min, pulse_max, spo2_min } = row;
  return { weight_gain_3d_kg: toKilograms(row.weight_gain_tenths), sys_min, sys_max, pulse_min, pulse_max, spo2_min };
}
