import type { Thresholds } from '@telehf/domain/vitals/thresholds';
import type { VitalValues } from '@telehf/domain/vitals/values';

import { formatNumber } from '@/lib/format';
import { i18n } from '@/lib/i18n';

export const MEASURE_NAMES = ['weight', 'pressure', 'pulse', 'spo2', 'wellbeing'] as const;
export type MeasureName = (typeof MEASURE_NAMES)[number];

export const FEELINGS = [1, 2, 3, 4, 5] as const;

interface Measure {
  /** One line in a chart for each. */
  fields: [keyof VitalValues, ...(keyof VitalValues)[]];
  unit: string;
  decimals: number;
  /** The least that a chart's axis spans, so that noise does not look like a trend. */
  leastSpan: number;
  limits(thresholds: Thresholds): number[];
}

export const MEASURES: Record<MeasureName, Measure> = {
  weight: { fields: ['weight_kg'], unit: 'kg', decimals: 1, leastSpan: 3, limits: () => [] },
  pressure: {
    fields: ['systolic', 'diastolic'],
    unit: 'mmHg',
    decimals: 0,
    leastSpan: 40,
    limits: ({ sys_min, sys_max }) => [sys_min, sys_max],
  },
  pulse: {
    fields: ['pulse'],
    unit: '/min',
    decimals: 0,
    leastSpan: 20,
    limits: ({ pulse_min, pulse_max }) => [pulse_min, pulse_max],
  },
  spo2: { fields: ['spo2'], unit: '%', decimals: 0, leastSpan: 4, limits: ({ spo2_min }) => [spo2_min] },
  wellbeing: { fields: ['wellbeing'], unit: '', decimals: 0, leastSpan: 0, limits: () => [] },
};

/** "82.5", "120/80" or "Good", without the unit. Null if it was not measured. */
export function measureText(name: MeasureName, values: VitalValues): string | null {
  const feeling = FEELINGS.find((level) => level === values.wellbeing);
  if (name === 'wellbeing' && feeling) return i18n.t(`vitals.feelings.level${feeling}`);
  const { fields, decimals } = MEASURES[name];
  const numbers = fields.flatMap((field) => values[field] ?? []);
  return numbers.length > 0 ? numbers.map((value) => formatNumber(value, decimals)).join('/') : null;
}

export function measureWithUnit(name: MeasureName, values: VitalValues): string {
  return `${measureText(name, values) ?? '–'}\u00A0${MEASURES[name].unit}`.trim();
}
