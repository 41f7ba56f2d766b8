import { skipToken } from '@reduxjs/toolkit/query';
import type { Alert, AlertDetail } from '@telehf/domain/alerts/schemas';
import type { PatientDetail } from '@telehf/domain/dashboard/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Loaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { CallNow } from '@/components/visits/call-now';
import { goBack, navigate, useParams } from '@/lib/navigation';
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
import { ParticipationPill } from './status-pills';

interface Review {
  data?: { alert: AlertDetail; patient: PatientDetail };
  error: unknown;
  refetch(): unknown;
}

function useReview(alertId: string): Review {
  const alert = useAlertQuery({ id: alertId });
  const patient = usePatientQuery(alert.currentData ? { id: alert.currentData.patient_id } : skipToken, KEPT_FRESH);
  return {
    data: alert.currentData && patient.currentData && { alert: alert.currentData, patient: patient.currentData },
    error: alert.error ?? patient.error,
    refetch: alert.error ? alert.refetch : patient.refetch,
  };
}

function PatientHeading({ patient, alert }: { patient: PatientDetail; alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const facts = [patient.clinical_summary && headlineText(patient.clinical_summary), patient.phone]
    .filter(Boolean)
    .join(' · ');
  return (
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
      <View className="shrink grow basis-[200px]">
        <Text variant="heading">{patientTitle(patient)}</Text>
        {facts ? (
          <Text variant="small" colour="muted" selectable>
            {facts}
          </Text>
        ) : null}
        <ParticipationPill status={patient.status} />
      </View>
      <Button
        kind="link"
        icon="user"
        label={t('staff.patient.open')}
        onPress={() => navigate('Patient', { id: patient.id })}
      />
      {patient.status !== 'ended' && <CallNow patientId={patient.id} alertId={alert.id} />}
    </View>
  );
}

interface ReviewPaneProps {
  alertId: string;
  onOpen(alertId: string): void;
  onClose(): void;
  onHandled(alert: Alert): unknown;
}

/** Beside the list, with the actions always in view. */
export function ReviewPane({ alertId, onOpen, onClose, onHandled }: ReviewPaneProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const review = useReview(alertId);
  const { data } = review;
  const acts = useAccount().role === 'specialist';
  // The focus arrives in the comment, so the pane's name is all that tells a screen reader whose alert this is.
  const name = [
    t('staff.review.title'),
    data && patientTitle(data.patient),
    data && t(`staff.kinds.${data.alert.kind}`),
  ];
  return (
    <View role="region" aria-label={name.filter(Boolean).join(', ')} className="flex-1">
      <View className="flex-row items-center justify-end pb-1 pt-2 pl-4 pr-2">
        {data && <PatientHeading {...data} />}
        <IconButton icon="x" label={t('staff.review.close')} onPress={onClose} />
      </View>
      <ScrollView tabIndex={0} contentContainerClassName="gap-3 px-4 pb-4 pt-1">
        <Loaded query={review}>{(loaded) => <AlertEvidence {...loaded} now={now} onOpen={onOpen} />}</Loaded>
      </ScrollView>
      {data && acts && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          className="max-h-[60%] shrink-0 grow-0 border-t border-line bg-surface"
          contentContainerClassName="px-4 py-3"
        >
          <AlertActions {...data} onHandled={onHandled} />
        </ScrollView>
      )}
    </View>
  );
}

/** On a phone, and wherever an alert is opened from outside the dashboard. */
export function AlertScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useParams<'Alert'>();
  const now = useNow();
  const review = useReview(id);
  const acts = useAccount().role === 'specialist';
  return (
    <Screen title={t('staff.review.title')} back="Patients" onRefresh={review.refetch} needsConnection>
      <Loaded query={review}>
        {(loaded) => (
          <>
            <View className="flex-row">
              <PatientHeading {...loaded} />
            </View>
            <AlertEvidence {...loaded} now={now} onOpen={openAlertScreen}>
              {acts && loaded.alert.status !== 'closed' && (
                <Card>
                  <AlertActions key={id} {...loaded} onHandled={() => goBack('Patients')} />
                </Card>
              )}
            </AlertEvidence>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
