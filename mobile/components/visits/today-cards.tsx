import type { Visit } from '@telehf/domain/visits/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DueCard } from '@/components/ui/due-card';
import { Text } from '@/components/ui/text';
import { formatDayAndTime, toLocalDate } from '@/lib/format';
import { isUpcoming, joinRefusal } from '@/lib/visits/joining';
import { useSource } from '@/store/sync';
import { visitsSource } from '@/store/sync/sources';

import { PatientVisitCard } from './patient-visit-card';

function useNextVisit(now: number): { visit: Visit; isToday: boolean } | undefined {
  const upcoming = useSource(visitsSource).data?.filter((visit) => isUpcoming(visit, 'patient', now)) ?? [];
  // The last that can be joined, since an earlier one stays live until its note is written.
  const joinable = upcoming.filter((candidate) => !joinRefusal(candidate, 'patient', now)).at(-1);
  const visit = joinable ?? upcoming[0];
  return visit && { visit, isToday: visit === joinable || toLocalDate(visit.starts_at) === toLocalDate(now) };
}

export function useVisitCards(now: number): ReactElement[] {
  const next = useNextVisit(now);
  return next?.isToday ? [<PatientVisitCard key="visit" hasJoin visit={next.visit} now={now} />] : [];
}

/** The next visit, if it is on another day. */
export function LaterVisit({ now }: { now: number }): ReactElement | null {
  const { t } = useTranslation();
  const next = useNextVisit(now);
  if (!next || next.isToday) return null;
  const when = formatDayAndTime(next.visit.starts_at, now);
  return (
    <>
      <Text variant="heading">{t('visits.comingUp')}</Text>
      <DueCard to="Visits" icon="video" tone="info" title={t('visits.next')} subtitle={when} />
    </>
  );
}
