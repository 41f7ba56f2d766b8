import type { Account } from '@telehf/domain/accounts/session';

import { type Failure, isFailure, type Send, UNREACHABLE } from '@/lib/api/client';
import type { QueueItem } from '@/lib/sync/item';
import type { Thunk } from '@/store/core';
import { readServerTime } from '@/store/device';
import { selectLanguage, selectPatientProfileId } from '@/store/session';

import { cacheStorage } from './cache-storage';
import { sourceLoaded, syncChanged } from './slices';
import type { Source, SourceContext } from './sources';

/** Loads some of a patient's cached data again. Returns the queue tables whose fresh data has reached the disk. */
export const pull =
  (account: Account, sources: readonly Source<unknown>[], send: Send): Thunk<Promise<QueueItem['table'][]>> =>
  async (dispatch, getState, services) => {
    const isSignedIn = (): boolean => selectPatientProfileId(getState()) === account.id;
    const context: SourceContext = {
      patientId: account.patient_id ?? '',
      language: selectLanguage(getState()),
      now: dispatch(readServerTime()),
      get: (route, input) => send(route, input).then((outcome) => outcome.data ?? Promise.reject(outcome.error)),
    };

    const loadFailures: Record<string, Failure | undefined> = { ...getState().sync.loadFailures };
    async function load(source: Source<unknown>): Promise<void> {
      try {
        const data = await source.load(context);
        loadFailures[source.name] = undefined;
        if (isSignedIn()) dispatch(sourceLoaded({ ownerId: account.id, name: source.name, data }));
      } catch (error) {
        loadFailures[source.name] = isFailure(error) ? error : UNREACHABLE;
      }
    }
    await Promise.all(sources.map(load));
    if (!isSignedIn()) return [];
    dispatch(syncChanged({ loadFailures }));

    await services.writeStateNow();
    if (!(await cacheStorage.isWritten())) return [];
    return sources.flatMap(({ name, table }) => (table && !loadFailures[name] ? table : []));
  };
