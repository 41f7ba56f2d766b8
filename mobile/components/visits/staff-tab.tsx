import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Actions } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/states';
import { navigate } from '@/lib/navigation';
import { usePatientQuery } from '@/store/patients/endpoints';
import { useAccount } from '@/store/session';

import { StaffVisitList } from './staff-visit-list';

export function VisitsTab({ patientId }: { patientId: string }): ReactElement {
  const { t } = useTranslation();
  const { role } = useAccount();
  const patient = usePatientQuery({ id: patientId }, { refetchOnMountOrArgChange: false }).data;
  const [hasCancelled, setHasCancelled] = useState(false);
  return (
    <View className="gap-3">
      {role !== 'admin' && patient && patient.status !== 'ended' && (
        <Actions>
          <Button
            icon="calendar"
            label={t('hosting.schedule.title')}
            onPress={() => navigate('Schedule', { patientId })}
          />
        </Actions>
      )}
      <StaffVisitList
        heading={t('visits.upcoming')}
        query={{ patient_id: patientId, only: 'open', limit: 4 }}
        empty={<EmptyState icon="video" title={t('visits.none')} />}
      />
      <StaffVisitList
        heading={t('visits.past')}
        query={{ patient_id: patientId, only: 'past', order: 'desc', limit: 10 }}
      />
      {hasCancelled ? (
        <StaffVisitList
          heading={t('visits.status.cancelled')}
          query={{ patient_id: patientId, status: 'cancelled', order: 'desc', limit: 10 }}
          empty={<EmptyState icon="calendar" title={t('hosting.cancel.none')} />}
        />
      ) : (
        <Button kind="link" label={t('hosting.cancel.show')} onPress={() => setHasCancelled(true)} />
      )}
    </View>
  );
}
