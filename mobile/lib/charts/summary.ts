import type { VitalValues } from '@telehf/domain/vitals/values';

import { i18n } from '@/lib/i18n';
import { type MeasureName, MEASURES, measureWithUnit } from '@/lib/vitals/measures';

export function readingsWith<Reading extends VitalValues>(
  measure: MeasureName,
  readings: readonly Reading[],
): Reading[] {
  return readings.filter((reading) => reading[MEASURES[measure].fields[0]] !== null);
}

/** Of readings in time order. Undefined if none has the measure. */
export function extremesOf(
  measure: MeasureName,
  readings: readonly VitalValues[],
): Record<'lowest' | 'highest' | 'latest', VitalValues> | undefined {
  const [field] = MEASURES[measure].fields;
  const measured = readingsWith(measure, readings);
  const byValue = [...measured].sort((a, b) => (a[field] ?? 0) - (b[field] ?? 0));
  const [latest, lowest, highest] = [measured.at(-1), byValue[0], byValue.at(-1)];
  return latest && lowest && highest && { lowest, highest, latest };
}

/** What a chart shows, in words. */
export function chartText(measure: MeasureName, readings: readonly VitalValues[], days: number): string {
  const name = i18n.t(`vitals.measures.${measure}`);
  const extremes = extremesOf(measure, readings);
  if (!extremes) return `${name}. ${i18n.t('vitals.chart.empty')}`;
  return i18n.t('vitals.chart.summary', {
    measure: name,
    days,
    count: readingsWith(measure, readings).length,
    lowest: measureWithUnit(measure, extremes.lowest),
    highest: measureWithUnit(measure, extremes.highest),
    latest: measureWithUnit(measure, extremes.latest),
  });
}
