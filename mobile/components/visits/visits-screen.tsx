import { SECOND } from '@telehf/domain/time';
import type { Visit } from '@telehf/domain/visits/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { EmptyState, Loaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { isUpcoming, joinRefusal } from '@/lib/visits/joining';
import { visitsSource } from '@/lib/visits/sources';
import { useNow, useSource } from '@/store/hooks';
import { refreshSources } from '@/store/sync';

import { JoinButton, VisitCard } from './visit-card';

export function VisitsScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow(5 * SECOND);
  const source = useSource(visitsSource);
  // A cancelled visit stays among the coming ones, where the patient will look for it.
  const isAhead = (visit: Visit): boolean =>
    isUpcoming(visit, 'patient', now) || (visit.status === 'cancelled' && Date.parse(visit.starts_at) > now);
  const next = source.data?.find((visit) => isUpcoming(visit, 'patient', now));

  const card = (visit: Visit): ReactElement => (
    <VisitCard key={visit.id} visit={visit} now={now} who={t('visits.with', { name: visit.assistant_name })}>
      {(visit === next || !joinRefusal(visit, 'patient', now)) && (
        <JoinButton visit={visit} party="patient" now={now} />
      )}
    </VisitCard>
  );

  return (
    <Screen title={t('visits.title')} needsConnection onRefresh={refreshSources}>
      <Loaded query={{ ...source, refetch: refreshSources }}>
        {(visits) => {
          const past = visits.filter((visit) => !isAhead(visit)).reverse();
          return (
            <>
              <Text variant="heading">{t('visits.upcoming')}</Text>
              {!next && <EmptyState icon="video" title={t('visits.none')} hint={t('visits.noneHint')} />}
              {visits.filter(isAhead).map(card)}
              {past.length > 0 && <Text variant="heading">{t('visits.past')}</Text>}
              {past.map(card)}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
