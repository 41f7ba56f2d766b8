import type { PatientSummary } from '@telehf/domain/dashboard/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { periodText, StayPill } from '@/components/hospital-stays/stay-status';
import { Pill } from '@/components/ui/pill';
import { formatShortDate } from '@/lib/format';
import { i18n } from '@/lib/i18n';

import { AlertPill, ParticipationPill } from './status-pills';
import { FollowUpPill, followUpStatus } from './triage/follow-up-status';

/** Each load brings new objects, and drawing a page of rows again takes far longer than comparing them. */
export function isSameRow<Props extends { patient: PatientSummary }>(
  { patient: before, ...a }: Props,
  { patient: after, ...b }: Props,
): boolean {
  return shallowEqual(a, b) && (before === after || JSON.stringify(before) === JSON.stringify(after));
}

/** The most pressing thing about a patient. A row that `hasMoved` is no longer on this page, but is kept in place. */
export function RowStatus({ patient, hasMoved }: { patient: PatientSummary; hasMoved: boolean }): ReactElement {
  const { t } = useTranslation();
  const [alert] = patient.alerts;
  const followUp = followUpStatus(patient);
  if (hasMoved) return <Pill tone="neutral" icon="repeat" label={t('staff.list.moved')} />;
  if (alert) return <AlertPill alert={alert} />;
  if (followUp) return <FollowUpPill status={followUp} />;
  return patient.hospital_stay ? (
    <StayPill stay={patient.hospital_stay} />
  ) : (
    <ParticipationPill status={patient.status} />
  );
}

/** What the status leaves unsaid. */
export function circumstancesOf(patient: PatientSummary): string[] {
  const { alerts, hospital_stay: stay, status } = patient;
  const isPressing = alerts.length > 0 || followUpStatus(patient) !== null;
  return [
    stay && (isPressing ? i18n.t(`hospitalStays.status.${stay.status}`) : periodText(stay, formatShortDate)),
    alerts.length > 1 && i18n.t('staff.list.moreAlerts', { count: alerts.length - 1 }),
    (isPressing || stay) && status !== 'active' && i18n.t(`staff.status.${status}`),
  ].flatMap((text) => text || []);
}
