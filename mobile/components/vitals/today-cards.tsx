import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DueCard } from '@/components/ui/due-card';
import { areVitalsDue } from '@/lib/vitals/dues';
import { useAppSelector } from '@/store/core';
import { useSource } from '@/store/sync';
import { todaySource } from '@/store/sync/sources';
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
