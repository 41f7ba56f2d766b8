import type { VitalValues } from '@telehf/domain/vitals/values';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { MEASURE_NAMES, measureText } from '@/lib/vitals/measures';

import { MeasuredValue } from './measured-value';

export function ValueGrid({ values, isStruck }: { values: VitalValues; isStruck?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2">
      {MEASURE_NAMES.filter((name) => name !== 'spo2' || values.spo2 !== null).map((name) => (
        <View key={name} accessible className={`max-w-full ${name === 'spo2' ? 'min-w-16' : 'min-w-24'}`}>
          <Text variant="small" colour="muted">
            {t(`vitals.measures.${name}`)}
          </Text>
          {measureText(name, values) === null ? (
            <Text colour="muted" className="py-1">
              {t('vitals.notMeasured')}
            </Text>
          ) : (
            <MeasuredValue {...{ name, values, isStruck }} />
          )}
        </View>
      ))}
    </View>
  );
}
