import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DueCard } from '@/components/patient/due-card';
import { areVitalsDue } from '@/lib/vitals/dues';
import { todaySource } from '@/lib/vitals/sources';
import { useAppSelector, useSource } from '@/store/hooks';
import { selectHistory } from '@/store/vitals';

export function useVitalsCards(now: number): ReactElement[] {
  const { t } = useTranslation();
  const dues = useSource(todaySource).data?.vitals_dues;
  const history = useAppSelector(selectHistory);
  if (!dues || !areVitalsDue(dues, history, now)) return [];
  return [
    <DueCard key="vitals" to="Record" icon="activity" title={t('today.vitals')} subtitle={t('today.vitalsHint')} />,
  ];
}
