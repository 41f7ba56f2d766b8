import type { Account } from '@telehf/domain/accounts/session';

import { type Failure, isFailure, UNREACHABLE } from '@/lib/api/client';
import { articlesSource } from '@/lib/articles/sources';
import { questionnairesSource } from '@/lib/questionnaires/sources';
import { remindersSource } from '@/lib/reminders/sources';
import type { Send } from '@/lib/sync/delivery';
import type { QueueItem } from '@/lib/sync/item';
import type { Source, SourceContext } from '@/lib/sync/sources';
import { visitsSource } from '@/lib/visits/sources';
import { todaySource, vitalsSource } from '@/lib/vitals/sources';

import { persistor, serverNow, store } from '.';
import { cacheStorage } from './cache-storage';
import { currentPatientProfileId } from './queue';
import { selectLanguage } from './selectors';
import { sourceLoaded } from './slices/cache';
import { syncChanged } from './slices/sync';

export const SOURCES: Source<unknown>[] = [
  todaySource,
  vitalsSource,
  questionnairesSource,
  remindersSource,
  visitsSource,
  articlesSource,
];

/** Loads some of a patient's cached data again. Returns the queue tables whose fresh data has reached the disk. */
export async function pull(
  account: Account,
  sources: readonly Source<unknown>[],
  send: Send,
): Promise<QueueItem['table'][]> {
  const context: SourceContext = {
    account,
    language: selectLanguage(store.getState()),
    now: serverNow(),
    async get<Data>(url: string, params?: object) {
      const outcome = await send({ url, params });
      return outcome.error ? Promise.reject(outcome.error) : (outcome.data as Data);
    },
  };

  const loadFailures: Record<string, Failure | undefined> = { ...store.getState().sync.loadFailures };
  async function load(source: Source<unknown>): Promise<void> {
    try {
      const data = await source.load(context);
      loadFailures[source.name] = undefined;
      if (currentPatientProfileId() === account.id)
        store.dispatch(sourceLoaded({ ownerId: account.id, name: source.name, data }));
    } catch (error) {
      loadFailures[source.name] = isFailure(error) ? error : UNREACHABLE;
    }
  }
  await Promise.all(sources.map(load));
  if (currentPatientProfileId() !== account.id) return [];
  store.dispatch(syncChanged({ loadFailures }));

  await persistor.flush();
  if (!(await cacheStorage.isWritten())) return [];
  return sources.flatMap(({ name, table }) => (table && !loadFailures[name] ? table : []));
}
