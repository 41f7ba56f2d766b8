import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, DetailLine } from '@/components/ui/card';
import { Loaded } from '@/components/ui/states';
import { usePatientQuery } from '@/store/endpoints/patients';
import { useNow } from '@/store/hooks';
import { useLivePatients } from '@/store/live-patients';

import { AlertCard } from './alert-card';
import { Figures, PatientTrends } from './patient-trends';

/** A patient's open alerts and trends, kept live. Nothing in it leads elsewhere, so it can stand beside a call. */
export function PatientOverview({ patientId }: { patientId: string }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const query = usePatientQuery(patientId);
  useLivePatients();
  return (
    <Loaded query={query}>
      {(patient) => (
        <View className="gap-3">
          {patient.alerts.map((alert) => (
            <AlertCard key={alert.id} alert={alert} now={now} />
          ))}
          {patient.alerts.length === 0 && (
            <Card>
              <DetailLine icon="bell-off">{t('staff.list.noAlerts')}</DetailLine>
            </Card>
          )}
          <Figures patient={patient} />
          <PatientTrends patient={patient} now={now} />
        </View>
      )}
    </Loaded>
  );
}
