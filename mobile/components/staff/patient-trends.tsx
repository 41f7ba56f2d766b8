import type { AlertTrigger } from '@telehf/domain/alerts/schemas';
import type { PatientDetail } from '@telehf/domain/dashboard/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Trends } from '@/components/charts/trends';
import { Loaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { signedWeight } from '@/lib/staff/alert-texts';
import { type MeasureName, measureText } from '@/lib/vitals/measures';
import { useTrendQuery } from '@/store/endpoints/patients';
import { KEPT_FRESH } from '@/store/live-patients';

/** The slow changes that the 72-hour weight rule does not see. */
export function Figures({ patient: { weight_change_kg, last_entry } }: { patient: PatientDetail }): ReactElement {
  const { t } = useTranslation();
  const figures = [
    ...(['days_7', 'days_28'] as const).map((period) => {
      const change = weight_change_kg[period];
      return { label: t(`staff.figures.${period}`), value: change === null ? null : signedWeight(change) };
    }),
    { label: t('vitals.measures.wellbeing'), value: last_entry && measureText('wellbeing', last_entry) },
  ];
  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          className="max-w-full grow flex-row flex-wrap items-center justify-between gap-x-2 rounded-[12px] bg-subtle px-2.5 py-2"
        >
          <Text variant="small" colour="muted">
            {label}
          </Text>
          <Text variant="label" colour={value ? 'ink' : 'muted'}>
            {value ?? t('staff.figures.unknown')}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface PatientTrendsProps {
  patient: PatientDetail;
  now: number;
  firstMeasure?: MeasureName;
  isChartFirst?: boolean;
  /** Their readings are ringed. */
  triggers?: readonly AlertTrigger[];
}

export function PatientTrends({ patient, triggers = [], ...chart }: PatientTrendsProps): ReactElement {
  const trend = useTrendQuery(patient.id, KEPT_FRESH);
  const markedIds = triggers.flatMap((trigger) => trigger.source_id ?? []);
  return (
    <Loaded query={{ ...trend, data: trend.currentData }}>
      {(entries) => <Trends {...{ ...chart, entries, markedIds }} thresholds={patient.thresholds} />}
    </Loaded>
  );
}
