import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, DetailLine } from '@/components/ui/card';
import { Loaded } from '@/components/ui/states';
import { isFailure } from '@/lib/api/client';
import { useNow } from '@/store/device';
import { usePatientQuery } from '@/store/patients/endpoints';

import { AlertCard } from './alert-card';
import { SummaryCard } from './clinical-summary/summary-card';
import { Figures, PatientTrends } from './patient-trends';
import { Timeline } from './timeline/timeline';

/**
 * A patient's summary and open alerts, then `children`, then the trends and the timeline, kept live. Nothing in it
 * leads elsewhere, so it can stand beside a call.
 */
export function PatientOverview({ patientId, children }: { patientId: string; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const query = usePatientQuery({ id: patientId });
  const isGone = isFailure(query.error) && query.error.status === 404;
  const patient = isGone ? undefined : query.data;
  return (
    <View className="gap-3">
      {patient && <SummaryCard patient={patient} isReadOnly />}
      <Loaded query={query}>
        {({ alerts }) =>
          alerts.length > 0 ? (
            alerts.map((alert) => <AlertCard key={alert.id} alert={alert} now={now} />)
          ) : (
            <Card>
              <DetailLine icon="bell-off">{t('staff.list.noAlerts')}</DetailLine>
            </Card>
          )
        }
      </Loaded>
      {children}
      {patient && (
        <>
          <Figures patient={patient} />
          <PatientTrends patient={patient} now={now} />
          <Timeline patient={patient} pageSize={4} isReadOnly />
        </>
      )}
    </View>
  );
}
