import { SECOND } from '@telehf/domain/time';
import type { Visit } from '@telehf/domain/visits/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Advice } from '@/components/advice/advice';
import { Button } from '@/components/ui/button';
import { Screen, SettingsButton } from '@/components/ui/screen';
import { EmptyState, Loaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { navigate } from '@/lib/navigation';
import { isUpcoming, joinRefusal } from '@/lib/visits/joining';
import { cancelledAhead } from '@/lib/visits/news';
import { useAction } from '@/store/core';
import { useNow } from '@/store/device';
import { refreshSources, useSource } from '@/store/sync';
import { visitsSource } from '@/store/sync/sources';

import { PatientVisitCard } from './patient-visit-card';

/** A weekly series can be half a year long. */
const SHOWN_AHEAD = 4;

export function VisitsScreen(): ReactElement {
  const { t } = useTranslation();
  const refetch = useAction(refreshSources);
  const now = useNow(5 * SECOND);
  const source = useSource(visitsSource);
  const [isExpanded, setExpanded] = useState(false);
  const visits = source.data ?? [];
  const next = visits.find((visit) => isUpcoming(visit, 'patient', now));
  // A cancelled visit stays among the coming ones, where the patient will look for it.
  const cancelled = cancelledAhead(visits, now);
  const ahead = visits.filter((visit) => isUpcoming(visit, 'patient', now) || cancelled.includes(visit));
  const shownAhead = ahead.filter((visit, index) => isExpanded || index < SHOWN_AHEAD || visit === next);
  const past = visits.filter((visit) => visit.status !== 'cancelled' && !ahead.includes(visit)).reverse();

  const card = (visit: Visit): ReactElement => (
    <PatientVisitCard
      key={visit.id}
      visit={visit}
      now={now}
      hasJoin={visit === next || !joinRefusal(visit, 'patient', now)}
    />
  );

  return (
    <Screen
      title={t('visits.title')}
      action={<SettingsButton />}
      needsConnection
      onRefresh={refetch}
      list={{ rows: past, keyOf: ({ id }) => id, draw: card }}
    >
      <Advice />
      <Loaded query={{ ...source, refetch }}>
        {() => (
          <>
            <Text variant="heading">{t('visits.upcoming')}</Text>
            {!next && <EmptyState icon="video" title={t('visits.none')} hint={t('visits.noneHint')} />}
            {shownAhead.map(card)}
            {shownAhead.length < ahead.length && (
              <Button kind="link" label={t('common.showMore')} onPress={() => setExpanded(true)} />
            )}
            <Button kind="secondary" icon="mic" label={t('call.test.title')} onPress={() => navigate('CallTest')} />
            {past.length > 0 && <Text variant="heading">{t('visits.past')}</Text>}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
