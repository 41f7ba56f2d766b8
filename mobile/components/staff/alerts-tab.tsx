import type { PatientDetail } from '@telehf/domain/dashboard/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Paged } from '@/components/ui/paged';
import { EmptyState } from '@/components/ui/states';
import { openAlertScreen } from '@/lib/staff/open-alert';
import { useAlertsInfiniteQuery } from '@/store/alerts/endpoints';
import { useNow } from '@/store/device';

import { AlertCard } from './alert-card';

/** The alerts that are waiting, however old, and then the handled ones, newest first. */
export function AlertsTab({ patient }: { patient: PatientDetail }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const query = useAlertsInfiniteQuery({ query: { patient_id: patient.id } });
  const waiting = new Set(patient.alerts.map((alert) => alert.id));
  const card = (alert: PatientDetail['alerts'][number]): ReactElement => (
    <AlertCard key={alert.id} alert={alert} now={now} onOpen={openAlertScreen} />
  );
  return (
    <Paged
      query={query}
      empty={<EmptyState icon="bell-off" title={t('staff.patient.noAlerts')} hint={t('staff.patient.noAlertsHint')} />}
    >
      {(alerts, newer) => (
        <>
          {patient.alerts.map(card)}
          {newer}
          {alerts.filter((alert) => !waiting.has(alert.id)).map(card)}
        </>
      )}
    </Paged>
  );
}
