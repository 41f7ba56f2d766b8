import type { Thresholds } from '@telehf/domain/vitals/thresholds';
import { VITAL_RANGES, type VitalValues } from '@telehf/domain/vitals/values';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MeasuredValue } from '@/components/measurements/measured-value';
import { DetailLine } from '@/components/ui/card';
import { useReveal } from '@/components/ui/reveal';
import { Text } from '@/components/ui/text';
import { axisTicks, periodOf } from '@/lib/charts/geometry';
import { chartText } from '@/lib/charts/summary';
import { formatDayAndTime, formatWeight } from '@/lib/format';
import { type MeasureName, MEASURES } from '@/lib/vitals/measures';

import { type ChartLine, LineChart } from './line-chart';

export interface VitalsChartProps {
  measure: MeasureName;
  entries: readonly (VitalValues & { id: string; measuredAt: number })[];
  thresholds: Thresholds;
  days: number;
  now: number;
}

/** One measure over time, with the patient's limits. It shows the latest value, or the one that was touched. */
export function VitalsChart({ measure, entries, thresholds, days, now }: VitalsChartProps): ReactElement {
  const { t } = useTranslation();
  const [touchedAt, setTouchedAt] = useState(Infinity);
  const [readout, revealReadout] = useReveal();
  const { fields, leastSpan, limits: limitsOf } = MEASURES[measure];
  const { from, to } = periodOf(days, now);
  const shown = entries
    .filter((entry) => entry.measuredAt >= from && entry.measuredAt < to && entry[fields[0]] !== null)
    .sort((a, b) => a.measuredAt - b.measuredAt);
  const latest = shown.at(-1);
  if (!latest)
    return (
      <Text colour="muted" className="py-8 text-center">
        {t('vitals.chart.empty')}
      </Text>
    );

  const distance = ({ measuredAt }: { measuredAt: number }): number => Math.abs(measuredAt - touchedAt);
  const selected = shown.reduce((nearest, entry) => (distance(entry) < distance(nearest) ? entry : nearest), latest);
  const lines = fields.map((field, index): ChartLine => ({
    colour: index === 0 ? 'primary' : 'link',
    isHollow: index > 0,
    points: shown.map((entry) => ({
      at: entry.measuredAt,
      value: entry[field] ?? 0,
    })),
  }));
  const limits = limitsOf(thresholds);
  const values = lines.flatMap((line) => line.points.map((point) => point.value));
  const scale =
    measure === 'wellbeing' ? Object.values(VITAL_RANGES.wellbeing) : measure === 'spo2' ? [VITAL_RANGES.spo2.max] : [];
  const summary = chartText(measure, shown, days);

  return (
    <View className="gap-2">
      <View ref={readout} aria-live="polite" className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <MeasuredValue name={measure} values={selected} />
        <Text variant="small" colour="muted">
          {formatDayAndTime(selected.measuredAt, now)}
        </Text>
      </View>
      <LineChart
        {...{ lines, limits, days, now, summary }}
        ticks={axisTicks([...values, ...limits, ...scale], leastSpan)}
        selectedAt={selected.measuredAt}
        onTouch={setTouchedAt}
        onRelease={revealReadout}
      />
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {measure === 'pressure' && (
          <DetailLine icon="disc" colour="primary">
            {t('vitals.series.systolic')}
          </DetailLine>
        )}
        {measure === 'pressure' && (
          <DetailLine icon="circle" colour="link">
            {t('vitals.series.diastolic')}
          </DetailLine>
        )}
        {limits.length > 0 && (
          <DetailLine icon="minus" colour="danger">
            {t(measure === 'pressure' ? 'vitals.chart.systolicLimits' : 'vitals.chart.limits', {
              limits: limits.join('–'),
            })}
          </DetailLine>
        )}
        {measure === 'weight' && (
          <DetailLine icon="trending-up" colour="danger">
            {t('vitals.chart.weightLimit', { gain: formatWeight(thresholds.weight_gain_3d_kg) })}
          </DetailLine>
        )}
        {measure === 'wellbeing' && <DetailLine icon="smile">{t('vitals.chart.feelings')}</DetailLine>}
      </View>
    </View>
  );
}
