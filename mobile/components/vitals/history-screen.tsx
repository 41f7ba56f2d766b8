import { skipToken } from '@reduxjs/toolkit/query/react';
import { isCounted } from '@telehf/domain/vitals/values';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Advice } from '@/components/advice/advice';
import { Trends } from '@/components/charts/trends';
import { AnsweredLink } from '@/components/questionnaires/answered-link';
import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Screen, SettingsButton } from '@/components/ui/screen';
import { EmptyState, failureText, Loaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { navigate } from '@/lib/navigation';
import { type HistoryEntry, toHistoryEntry } from '@/lib/vitals/history';
import { useAppSelector } from '@/store/core';
import { useNow } from '@/store/device';
import { useAccount } from '@/store/session';
import { useSource } from '@/store/sync';
import { vitalsSource } from '@/store/sync/sources';
import { selectEntries, selectLimits } from '@/store/vitals';
import { useOlderEntriesInfiniteQuery } from '@/store/vitals/endpoints';

import { EntryCard } from './entry-card';

/** What lies before the cached days, fetched a page at a time once `before` is given. */
function useOlderEntries(before: string | undefined): { older: HistoryEntry[]; more: ReactNode } {
  const { t } = useTranslation();
  const id = useAccount().patient_id ?? '';
  const { data, error, hasNextPage, isFetching, fetchNextPage } = useOlderEntriesInfiniteQuery(
    before ? { id, query: { before } } : skipToken,
    { refetchOnMountOrArgChange: false },
  );
  const older = useMemo(() => data?.pages.flatMap((page) => page.items.map(toHistoryEntry)) ?? [], [data]);
  const more = hasNextPage && (
    <>
      <ErrorNotice text={failureText(error)} />
      <Button kind="secondary" label={t('vitals.showOlder')} isBusy={isFetching} onPress={fetchNextPage} />
    </>
  );
  return { older, more };
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { data: cached, error, refetch } = useSource(vitalsSource);
  const history = useAppSelector(selectEntries);
  const thresholds = useAppSelector(selectLimits);
  const [hasReachedEnd, setReachedEnd] = useState(false);
  const { older, more } = useOlderEntries(hasReachedEnd || history.length === 0 ? cached?.since : undefined);

  const entries = (
    <>
      {!cached && <Notice tone="info" text={t('vitals.onlyLocal')} />}
      <Trends entries={history.filter(isCounted)} thresholds={thresholds} now={now} />
      <AnsweredLink />
      <Text variant="heading">{t('vitals.entries')}</Text>
    </>
  );
  const empty = (
    <EmptyState icon="bar-chart-2" title={t('vitals.noEntries')} hint={t('vitals.noEntriesHint')}>
      <Button icon="plus" label={t('vitals.record')} onPress={() => navigate('Record')} />
    </EmptyState>
  );

  return (
    <Screen
      title={t('vitals.history')}
      action={<SettingsButton />}
      onRefresh={refetch}
      list={{
        rows: [...history, ...older],
        keyOf: ({ id }) => id,
        draw: (entry) => <EntryCard entry={entry} now={now} />,
        after: more,
        onEndReached: () => setReachedEnd(true),
      }}
    >
      <Advice />
      {history.length > 0 ? entries : <Loaded query={{ data: cached, error, refetch }}>{() => empty}</Loaded>}
      {history.length === 0 && <AnsweredLink />}
    </Screen>
  );
}
