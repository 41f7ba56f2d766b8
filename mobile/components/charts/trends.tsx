import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Choice } from '@/components/ui/choice';
import { Select } from '@/components/ui/select';
import { useIsCramped } from '@/components/ui/text-scale';
import { MEASURE_NAMES, type MeasureName } from '@/lib/vitals/measures';

import { VitalsChart, type VitalsChartProps } from './vitals-chart';

const PERIODS = [7, 30, 90];

/** A chart with a choice of measure and period. */
export function Trends(chart: Omit<VitalsChartProps, 'measure' | 'days'>): ReactElement {
  const { t } = useTranslation();
  const [measure, setMeasure] = useState<MeasureName>('weight');
  const [days, setDays] = useState(30);
  const measures = MEASURE_NAMES.map((name) => ({ value: name, label: t(`vitals.measures.${name}`) }));
  const periods = PERIODS.map((count) => ({ value: count, label: t('vitals.days', { count }) }));

  // Enlarged, the options would fill the screen and push the chart out of sight.
  const isCramped = useIsCramped();
  const Options = isCramped ? Select : Choice;
  return (
    <Card>
      <Options isLabelHidden label={t('vitals.measure')} options={measures} value={measure} onChange={setMeasure} />
      <VitalsChart {...chart} measure={measure} days={days} />
      <Options isLabelHidden label={t('vitals.period')} options={periods} value={days} onChange={setDays} />
    </Card>
  );
}
