import type { Account } from '@telehf/domain/accounts/session';

import { type Failure, isFailure, UNREACHABLE } from '@/lib/api/client';
import { articlesSource } from '@/lib/articles/sources';
import { questionnairesSource } from '@/lib/questionnaires/sources';
import { remindersSource } from '@/lib/reminders/sources';
import type { Source, SourceContext } from '@/lib/sync/sources';
import { visitsSource } from '@/lib/visits/sources';
import { todaySource, vitalsSource } from '@/lib/vitals/sources';

import { persistor, request, serverNow, store } from '.';
import { currentPatientProfileId, queueOf } from './queue';
import { selectLanguage } from './selectors';
import { sourceLoaded } from './slices/cache';
import { syncChanged } from './slices/sync';

const SOURCES: Source<unknown>[] = [
  todaySource,
  vitalsSource,
  questionnairesSource,
  remindersSource,
  visitsSource,
  articlesSource,
];

/** Renews a patient's cached data, and lets go of the delivered queue items that it now includes. */
export async function pull(account: Account, token: string): Promise<void> {
  const queue = queueOf(account.id);
  const delivered = new Set(
    (await queue.read()).items.filter((item) => item.state === 'delivered').map((item) => item.id),
  );
  const context: SourceContext = {
    account,
    language: selectLanguage(store.getState()),
    now: serverNow(),
    async get<Data>(url: string, params?: object) {
      const outcome = await request<Data>({ url, params }, token);
      return outcome.error ? Promise.reject(outcome.error) : outcome.data;
    },
  };

  const loadFailures: Record<string, Failure> = {};
  async function load(source: Source<unknown>): Promise<void> {
    try {
      const data = await source.load(context);
      if (currentPatientProfileId() === account.id)
        store.dispatch(sourceLoaded({ ownerId: account.id, name: source.name, data }));
    } catch (error) {
      loadFailures[source.name] = isFailure(error) ? error : UNREACHABLE;
    }
  }
  await Promise.all(SOURCES.map(load));
  if (currentPatientProfileId() !== account.id) return;
  store.dispatch(syncChanged({ loadFailures }));

  await persistor.flush();
  const renewed = new Set(SOURCES.filter(({ name }) => !loadFailures[name]).map(({ table }) => table));
  await queue.revise((item) => (delivered.has(item.id) && renewed.has(item.table) ? { state: 'cached' } : undefined));
}
