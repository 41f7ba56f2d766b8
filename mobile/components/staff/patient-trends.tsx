import type { AlertDetail } from '@telehf/domain/alerts/schemas';
import type { PatientDetail } from '@telehf/domain/dashboard/schemas';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Choice } from '@/components/ui/choice';
import { Notice } from '@/components/ui/notice';
import { Loaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { chartCourse } from '@/lib/charts/course';
import { signedWeight } from '@/lib/staff/alert-texts';
import { measureText } from '@/lib/vitals/measures';
import { KEPT_FRESH } from '@/store/patients/live';
import { useCourseQuery } from '@/store/timeline/endpoints';

import { StackedCharts } from './course/stacked-charts';

const PERIODS = [7, 30, 90];
const YEAR = 365;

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
  firstDays?: number;
  alert?: AlertDetail;
  stretch?: number;
}

function TrendsOfOne({ patient, firstDays = 30, ...charts }: PatientTrendsProps): ReactElement {
  const { t } = useTranslation();
  const [days, setDays] = useState(firstDays);
  // While another period loads, `data` still holds the last one.
  const { data, error, refetch } = useCourseQuery({ id: patient.id, query: { days } }, KEPT_FRESH);
  const shown = error && data?.days !== days ? undefined : data;
  const charted = useMemo(() => shown && chartCourse(shown, patient.thresholds), [shown, patient.thresholds]);
  const periods = [
    ...PERIODS.map((count) => ({ value: count, label: t('vitals.days', { count }) })),
    { value: YEAR, label: t('course.year') },
  ];
  return (
    <Loaded query={{ data: charted, error, refetch }}>
      {(course) => (
        <Card>
          <StackedCharts {...charts} course={course} target={patient.clinical_summary?.target_weight_kg}>
            <View className="max-w-full">
              <Choice isLabelHidden label={t('vitals.period')} options={periods} value={days} onChange={setDays} />
            </View>
          </StackedCharts>
          {shown?.is_cut && <Notice tone="warning" text={t('course.cut')} />}
        </Card>
      )}
    </Loaded>
  );
}

/** Starts afresh for each patient, so that one's charts never stand under another's name. */
export function PatientTrends(props: PatientTrendsProps): ReactElement {
  return <TrendsOfOne key={props.patient.id} {...props} />;
}
