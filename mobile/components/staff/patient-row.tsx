import type { PatientSummary } from '@telehf/domain/dashboard/schemas';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailLine, PressableCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useIsCramped } from '@/components/ui/text-scale';
import { formatDay, formatDayAndTime } from '@/lib/format';
import { patientTitle, reasonText, valuesText, waitingText } from '@/lib/staff/alert-texts';
import { followUpLines } from '@/lib/staff/follow-up-texts';
import { measureText } from '@/lib/vitals/measures';

import { circumstancesOf, isSameRow, RowStatus } from './row-parts';
import { Sparkline } from './sparkline';

interface PatientRowProps {
  patient: PatientSummary;
  now: number;
  hasMoved: boolean;
  showsVisit: boolean;
  onOpen(patient: PatientSummary): void;
}

/** A patient as a card, on a phone. */
export const PatientRow = memo(function PatientRow(props: PatientRowProps): ReactElement {
  const { patient, now, hasMoved, showsVisit, onOpen } = props;
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const { last_entry: entry, next_visit_at: visitAt } = patient;
  const [alert] = patient.alerts;
  const circumstances = [...(alert ? [waitingText(alert.created_at, now)] : []), ...circumstancesOf(patient)];
  const followUp = followUpLines(patient, now).join('\n');

  return (
    <PressableCard className="!py-3" onPress={() => onOpen(patient)}>
      <View className={`min-h-7 flex-row items-center justify-between gap-x-3 ${isCramped ? 'flex-wrap' : ''}`}>
        <Text variant="strong">{patientTitle(patient)}</Text>
        <View className="max-w-full shrink-0">
          <RowStatus {...{ patient, hasMoved }} />
        </View>
      </View>
      <Text variant="small" colour="muted">
        {alert ? <Text variant="label">{reasonText(alert)}</Text> : t('staff.list.noAlerts')}
        {circumstances.map((text) => ` · ${text}`).join('')}
      </Text>
      {followUp ? <Text variant="label">{followUp}</Text> : null}
      <View className="flex-row items-center gap-3">
        <Text className="flex-1" variant="small" colour="muted">
          {entry
            ? t('staff.list.lastEntry', {
                day: formatDay(entry.measured_at, now),
                feeling: measureText('wellbeing', entry)?.toLowerCase(),
              })
            : t('staff.list.noVitals')}
        </Text>
        {!isCramped && <Sparkline weights={patient.recent_weights} now={now} />}
      </View>
      {/* Never cut short: half a number misleads. */}
      <Text variant="small">{entry ? valuesText(entry, { withWellbeing: false }) : '\u00A0'}</Text>
      {showsVisit && (
        <DetailLine icon="video">
          {visitAt ? t('staff.list.nextVisit', { time: formatDayAndTime(visitAt, now) }) : t('staff.list.noVisit')}
        </DetailLine>
      )}
    </PressableCard>
  );
}, isSameRow);
