import * as z from 'zod';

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
