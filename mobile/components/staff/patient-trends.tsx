import type { AlertTrigger } from '@telehf/domain/alerts/schemas';
import type { PatientDetail } from '@telehf/domain/dashboard/schemas';
import { DAY, toInstant } from '@telehf/domain/time';
import { isCounted } from '@telehf/domain/vitals/values';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Trends } from '@/components/charts/trends';
import { Loaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { signedWeight } from '@/lib/staff/alert-texts';
import { toHistoryEntry } from '@/lib/vitals/history';
import { type MeasureName, measureText } from '@/lib/vitals/measures';
import { KEPT_FRESH } from '@/store/patients/live';
import { useTrendQuery } from '@/store/vitals/endpoints';

const TREND_DAYS = 90;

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
  // In whole days, so that the query stays the same while the clock runs.
  const since = toInstant((Math.floor(chart.now / DAY) - TREND_DAYS) * DAY);
  const trend = useTrendQuery({ id: patient.id, query: { since } }, KEPT_FRESH);
  const items = trend.currentData?.items;
  const data = useMemo(() => items?.filter(isCounted).map(toHistoryEntry), [items]);
  const markedIds = triggers.flatMap((trigger) => trigger.source_id ?? []);
  return (
    <Loaded query={{ ...trend, data }}>
      {(entries) => (
        <Trends
          {...{ ...chart, entries, markedIds }}
          thresholds={patient.thresholds}
          targetWeight={patient.clinical_summary?.target_weight_kg}
        />
      )}
    </Loaded>
  );
}
