import { isCounted } from '@telehf/domain/vitals/values';
import { type ReactElement, useState } from 'react';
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
import { toHistoryEntry } from '@/lib/vitals/history';
import { useAppSelector } from '@/store/core';
import { useNow } from '@/store/device';
import { useAccount } from '@/store/session';
import { useSource } from '@/store/sync';
import { vitalsSource } from '@/store/sync/sources';
import { selectEntries, selectLimits } from '@/store/vitals';
import { useEntriesInfiniteQuery } from '@/store/vitals/endpoints';

import { EntryCard } from './entry-card';

const ENTRIES_PER_STEP = 10;

/** What lies before the cached days, fetched a page at a time. */
function OlderEntries({ before, now }: { before: string; now: number }): ReactElement {
  const { t } = useTranslation();
  const id = useAccount().patient_id ?? '';
  const [query] = useState({ before });
  const { data, error, hasNextPage, isFetching, fetchNextPage } = useEntriesInfiniteQuery({ id, query });
  return (
    <>
      {data?.pages
        .flatMap((page) => page.items)
        .map((entry) => (
          <EntryCard key={entry.id} entry={toHistoryEntry(entry)} now={now} />
        ))}
      {hasNextPage && <ErrorNotice text={failureText(error)} />}
      {hasNextPage && (
        <Button kind="secondary" label={t('vitals.showOlder')} isBusy={isFetching} onPress={fetchNextPage} />
      )}
    </>
  );
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { data: cached, error, refetch } = useSource(vitalsSource);
  const history = useAppSelector(selectEntries);
  const thresholds = useAppSelector(selectLimits);
  const [shown, setShown] = useState(ENTRIES_PER_STEP);

  const entries = (
    <>
      {!cached && <Notice tone="info" text={t('vitals.onlyLocal')} />}
      <Trends entries={history.filter(isCounted)} thresholds={thresholds} now={now} />
      <AnsweredLink />
      <Text variant="heading">{t('vitals.entries')}</Text>
      {history.slice(0, shown).map((entry) => (
        <EntryCard key={entry.id} entry={entry} now={now} />
      ))}
    </>
  );
  const empty = (
    <EmptyState icon="bar-chart-2" title={t('vitals.noEntries')} hint={t('vitals.noEntriesHint')}>
      <Button icon="plus" label={t('vitals.record')} onPress={() => navigate('Record')} />
    </EmptyState>
  );

  return (
    <Screen title={t('vitals.history')} action={<SettingsButton />} onRefresh={refetch}>
      <Advice />
      {history.length > 0 ? entries : <Loaded query={{ data: cached, error, refetch }}>{() => empty}</Loaded>}
      {history.length === 0 && <AnsweredLink />}
      {shown < history.length ? (
        <Button kind="secondary" label={t('common.showMore')} onPress={() => setShown(shown + 2 * ENTRIES_PER_STEP)} />
      ) : (
        cached && <OlderEntries before={cached.since} now={now} />
      )}
    </Screen>
  );
}
