import type { VitalValues } from '@telehf/domain/vitals/values';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { MEASURE_NAMES, MEASURES, measureText } from '@/lib/vitals/measures';

export function ValueGrid({ values }: { values: VitalValues }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2">
      {MEASURE_NAMES.map((name) => {
        const text = measureText(name, values);
        return (
          text && (
            <View key={name} accessible className="min-w-[112px] max-w-full">
              <Text variant="small" colour="muted">
                {t(`vitals.measures.${name}`)}
              </Text>
              <Text variant="value">
                {text}{' '}
                <Text variant="small" colour="muted">
                  {MEASURES[name].unit}
                </Text>
              </Text>
            </View>
          )
        );
      })}
    </View>
  );
}
