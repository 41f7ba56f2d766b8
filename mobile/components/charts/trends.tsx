import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Choice } from '@/components/ui/choice';
import { Select } from '@/components/ui/select';
import { useIsCramped } from '@/components/ui/text-scale';
import { MEASURE_NAMES, type MeasureName } from '@/lib/vitals/measures';

import { VitalsChart, type VitalsChartProps } from './vitals-chart';

const PERIODS = [7, 30, 90];

interface TrendsProps extends Omit<VitalsChartProps, 'measure' | 'days'> {
  firstMeasure?: MeasureName;
  /** Puts both choices below the chart, where the measure is already the right one. */
  isChartFirst?: boolean;
}

/** A chart with a choice of measure and period. */
export function Trends({ firstMeasure = 'weight', isChartFirst, ...chart }: TrendsProps): ReactElement {
  const { t } = useTranslation();
  const [measure, setMeasure] = useState(firstMeasure);
  const [days, setDays] = useState(30);
  const measures = MEASURE_NAMES.map((name) => ({ value: name, label: t(`vitals.measures.${name}`) }));
  const periods = PERIODS.map((count) => ({ value: count, label: t('vitals.days', { count }) }));

  // Enlarged, the options would fill the screen and push the chart out of sight.
  const isCramped = useIsCramped();
  const Options = isCramped ? Select : Choice;
  const measureChoice = (
    <Options isLabelHidden label={t('vitals.measure')} options={measures} value={measure} onChange={setMeasure} />
  );
  return (
    <Card>
      {!isChartFirst && measureChoice}
      <VitalsChart {...chart} measure={measure} days={days} />
      <View className={isCramped ? 'gap-2' : 'flex-row flex-wrap justify-between gap-x-4 gap-y-2'}>
        {isChartFirst && measureChoice}
        <Options isLabelHidden label={t('vitals.period')} options={periods} value={days} onChange={setDays} />
      </View>
    </Card>
  );
}
