import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Actions } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/states';
import { navigate } from '@/lib/navigation';
import { useAccount } from '@/store/session';

import { CallNow } from './call-now';
import { StaffVisitList } from './staff-visit-list';

export function VisitsTab({ patientId }: { patientId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      {useAccount().role === 'assistant' && (
        <Actions>
          <Button
            icon="calendar"
            label={t('visits.schedule.title')}
            onPress={() => navigate('Schedule', { patientId })}
          />
          <CallNow patientId={patientId} label={t('visits.now.call')} />
        </Actions>
      )}
      <StaffVisitList
        heading={t('visits.upcoming')}
        query={{ patient_id: patientId, only: 'open', limit: 4 }}
        empty={<EmptyState icon="video" title={t('visits.none')} />}
      />
      <StaffVisitList
        heading={t('visits.past')}
        query={{ patient_id: patientId, only: 'over', order: 'desc', limit: 10 }}
      />
    </View>
  );
}
