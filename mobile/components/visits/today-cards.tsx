import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DueCard } from '@/components/patient/due-card';
import { formatDayAndTime, toLocalDate } from '@/lib/format';
import { isUpcoming, joinRefusal } from '@/lib/visits/joining';
import { visitsSource } from '@/lib/visits/sources';
import { useSource } from '@/store/hooks';

import { JoinButton, VisitCard } from './visit-card';

export function useVisitCards(now: number): ReactElement[] {
  const { t } = useTranslation();
  const upcoming = useSource(visitsSource).data?.filter((visit) => isUpcoming(visit, 'patient', now)) ?? [];
  // The last that can be joined, since an earlier one stays live until its note is written.
  const visit = upcoming.filter((candidate) => !joinRefusal(candidate, 'patient', now)).at(-1) ?? upcoming[0];
  if (!visit) return [];
  if (joinRefusal(visit, 'patient', now) && toLocalDate(visit.starts_at) !== toLocalDate(now)) {
    const when = formatDayAndTime(visit.starts_at, now);
    return [<DueCard key="visit" href="/visits" icon="video" tone="info" title={t('visits.next')} subtitle={when} />];
  }
  return [
    <VisitCard key="visit" visit={visit} now={now} who={t('visits.with', { name: visit.assistant_name })}>
      <JoinButton visit={visit} party="patient" now={now} />
    </VisitCard>,
  ];
}
