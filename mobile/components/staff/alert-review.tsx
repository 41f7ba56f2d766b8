import { skipToken } from '@reduxjs/toolkit/query';
import type { Alert, AlertDetail } from '@telehf/domain/alerts/schemas';
import type { PatientDetail } from '@telehf/domain/dashboard/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Screen, useIsDesk } from '@/components/ui/screen';
import { Loaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { goBack, useParams } from '@/lib/navigation';
import { patientTitle } from '@/lib/staff/alert-texts';
import { headlineText } from '@/lib/staff/follow-up-texts';
import { openAlertScreen } from '@/lib/staff/open-alert';
import { useAlertQuery } from '@/store/alerts/endpoints';
import { useNow } from '@/store/device';
import { usePatientQuery } from '@/store/patients/endpoints';
import { KEPT_FRESH } from '@/store/patients/live';
import { useAccount } from '@/store/session';

import { AlertActions } from './alert-actions';
import { AlertEvidence } from './alert-evidence';
import { OpenPatient, PatientActions } from './patient-actions';
import { ParticipationPill } from './status-pills';

interface Review {
  data?: { alert: AlertDetail; patient: PatientDetail };
  error: unknown;
  refetch(): unknown;
}

export function useReview(alertId: string): Review {
  const alert = useAlertQuery({ id: alertId });
  const patient = usePatientQuery(alert.currentData ? { id: alert.currentData.patient_id } : skipToken, KEPT_FRESH);
  return {
    data: alert.currentData && patient.currentData && { alert: alert.currentData, patient: patient.currentData },
    error: alert.error ?? patient.error,
    refetch: alert.error ? alert.refetch : patient.refetch,
  };
}

export function PatientHeading({ patient, alert }: { patient: PatientDetail; alert: Alert }): ReactElement {
  const facts = [
    patient.clinical_summary && headlineText(patient.clinical_summary),
    patient.phone?.replaceAll(' ', '\u00A0'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
      <View className="shrink grow basis-[200px]">
        <Text variant="heading">{patientTitle(patient)}</Text>
        {facts ? (
          <Text variant="small" colour="muted" selectable>
            {facts}
          </Text>
        ) : null}
        <ParticipationPill status={patient.status} />
      </View>
      <View className="max-w-full flex-row flex-wrap gap-2">
        <OpenPatient id={patient.id} />
        <PatientActions patient={patient} alertId={alert.id} />
      </View>
    </View>
  );
}

/** On a phone, and wherever an alert is opened from outside the dashboard. */
export function AlertScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useParams<'Alert'>();
  const now = useNow();
  const review = useReview(id);
  const isDesk = useIsDesk();
  const acts = useAccount().role === 'specialist';
  return (
    <Screen
      title={t('staff.review.title')}
      back="Patients"
      onRefresh={review.refetch}
      column={isDesk ? 'full' : 'reading'}
      needsConnection
    >
      <Loaded query={review}>
        {(loaded) => (
          <>
            <View className="flex-row">
              <PatientHeading {...loaded} />
            </View>
            <AlertEvidence {...loaded} now={now} onOpen={openAlertScreen}>
              {acts && loaded.alert.status !== 'closed' && (
                <Card>
                  <AlertActions key={id} {...loaded} focus={isDesk ? 1 : 0} onHandled={() => goBack('Patients')} />
                </Card>
              )}
            </AlertEvidence>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
