import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DueCard } from '@/components/ui/due-card';
import { formatDayAndTime } from '@/lib/format';
import { visitNews } from '@/lib/visits/news';
import { useSource } from '@/store/sync';
import { visitsSource } from '@/store/sync/sources';

/** More would push what is due today out of sight. The Televisits tab has them all. */
const MOST_SHOWN = 2;

/** Tells the patient on Today that a visit was moved or cancelled. */
export function VisitNews({ now }: { now: number }): ReactElement[] {
  const { t } = useTranslation();
  const news = visitNews(useSource(visitsSource).data ?? [], now).slice(0, MOST_SHOWN);
  return news.map(({ visit: { id, status, starts_at, moved_from }, hasFollowing }) => {
    const when = formatDayAndTime(starts_at, now);
    const change = status === 'cancelled' ? 'cancelled' : 'moved';
    const lines = [
      ...(change === 'moved' && moved_from
        ? [t('visits.news.newTime', { when }), t('visits.news.formerTime', { when: formatDayAndTime(moved_from, now) })]
        : [when]),
      ...(hasFollowing ? [t(`visits.news.following.${change}`)] : []),
    ];
    return (
      <DueCard
        key={id}
        to="Visits"
        icon={change === 'moved' ? 'calendar' : 'x-circle'}
        tone="warning"
        title={t(`visits.news.${change}`)}
        subtitle={lines.join('\n')}
      />
    );
  });
}
