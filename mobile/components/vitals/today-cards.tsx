import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { DueCard } from '@/components/ui/due-card';
import { formatTime } from '@/lib/format';
import { resumeDraft } from '@/lib/vitals/draft';
import { areVitalsDue } from '@/lib/vitals/dues';
import { useAction, useAppSelector } from '@/store/core';
import { useSource } from '@/store/sync';
import { todaySource } from '@/store/sync/sources';
import { selectHistory } from '@/store/vitals';
import { keepDraft, selectRoutine } from '@/store/vitals/routine';

export function useVitalsCards(now: number): ReactElement[] {
  const { t } = useTranslation();
  const dues = useSource(todaySource).data?.vitals_dues;
  const history = useAppSelector(selectHistory);
  const kept = useAppSelector(selectRoutine).draft;
  const draft = resumeDraft(kept, now);
  const keep = useAction(keepDraft);
  useEffect(() => {
    if (kept && !draft) keep();
  }, [kept, draft, keep]);

  if (draft) {
    const texts = t('vitals.draft.card', { returnObjects: true, time: formatTime(draft.startedAt) });
    return [<DueCard key="vitals" to="Record" icon="edit-2" {...texts} />];
  }
  if (!dues || !areVitalsDue(dues, history, now)) return [];
  return [
    <DueCard key="vitals" to="Record" icon="activity" title={t('today.vitals')} subtitle={t('today.vitalsHint')} />,
  ];
}
