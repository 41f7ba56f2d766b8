import type { PatientSummary } from '@telehf/domain/dashboard/schemas';
import { memo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { periodText, StayPill } from '@/components/hospital-stays/stay-status';
import { DetailLine, PressableCard } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useIsCramped } from '@/components/ui/text-scale';
import { formatDay, formatDayAndTime, formatShortDate } from '@/lib/format';
import { patientTitle, reasonText, valuesText, waitingText } from '@/lib/staff/alert-texts';
import { measureText } from '@/lib/vitals/measures';

import { Sparkline } from './sparkline';
import { AlertPill, ParticipationPill } from './status-pills';
import { FollowUpPill, FollowUpReasons, followUpStatus } from './triage/follow-up-status';

interface PatientRowProps {
  patient: PatientSummary;
  now: number;
  isSelected: boolean;
  selectedRow: Ref<View>;
  /** No longer on this page, but kept in place while the list is held still. */
  hasMoved: boolean;
  showsVisit: boolean;
  /** Cuts the words short rather than wrap them, so that an update does not change the row's height. */
  isDense: boolean;
  onOpen(patient: PatientSummary): void;
}

/** Each load brings new objects, and drawing a page of rows again takes far longer than comparing them. */
function isSameRow({ patient: before, ...a }: PatientRowProps, { patient: after, ...b }: PatientRowProps): boolean {
  return shallowEqual(a, b) && JSON.stringify(before) === JSON.stringify(after);
}

export const PatientRow = memo(function PatientRow(props: PatientRowProps): ReactElement {
  const { patient, now, isSelected, selectedRow, hasMoved, showsVisit, isDense, onOpen } = props;
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const { last_entry: entry, next_visit_at: visitAt, hospital_stay: stay } = patient;
  const [alert, ...others] = patient.alerts;
  const followUp = followUpStatus(patient);
  const line = { numberOfLines: isDense ? 1 : undefined };
  const circumstances = [
    stay && ((alert ?? followUp) ? t(`hospitalStays.status.${stay.status}`) : periodText(stay, formatShortDate)),
    alert && waitingText(alert.created_at, now),
    others.length > 0 && t('staff.list.moreAlerts', { count: others.length }),
    (alert ?? followUp ?? stay) && patient.status !== 'active' && t(`staff.status.${patient.status}`),
  ].filter(Boolean);

  return (
    <PressableCard
      ref={isSelected ? selectedRow : null}
      isSelected={isSelected}
      aria-current={isSelected}
      className="!py-3"
      onPress={() => onOpen(patient)}
    >
      <View className={`min-h-7 flex-row items-center justify-between gap-x-3 ${isCramped ? 'flex-wrap' : ''}`}>
        <Text variant="strong" colour={isSelected ? 'link' : 'ink'} {...line}>
          {patientTitle(patient)}
        </Text>
        <View className="max-w-full shrink-0">
          {hasMoved ? (
            <Pill tone="neutral" icon="repeat" label={t('staff.list.moved')} />
          ) : alert ? (
            <AlertPill alert={alert} />
          ) : followUp ? (
            <FollowUpPill status={followUp} />
          ) : stay ? (
            <StayPill stay={stay} />
          ) : (
            <ParticipationPill status={patient.status} />
          )}
        </View>
      </View>
      <Text variant="small" colour="muted" {...line}>
        {alert ? <Text variant="label">{reasonText(alert)}</Text> : t('staff.list.noAlerts')}
        {circumstances.map((text) => ` · ${text}`).join('')}
      </Text>
      <FollowUpReasons patient={patient} now={now} />
      <View className="flex-row items-center gap-3">
        <Text className="flex-1" variant="small" colour="muted" {...line}>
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
