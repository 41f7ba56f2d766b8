import { PULL_ROUTES } from '@telehf/domain/pull/routes';

import type { Send } from '@/lib/api/client';
import { afterPull, EMPTY_CACHE, writeCache } from '@/lib/sync/cache';
import type { Thunk } from '@/store/core';
import { accountHeard, selectLanguage, selectPatientProfileId } from '@/store/session';

import { device } from './queue';
import { cacheChanged, pullEnded } from './slices';

/** Fetches what has changed at the server. Says whether all of it has reached the disk. */
export const pull =
  (ownerId: string, send: Send): Thunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const { cache, session } = getState();
    const before = cache.ownerId === ownerId ? cache : EMPTY_CACHE;
    const query = { token: before.token, language: selectLanguage(getState()) };
    const { data, error } = await send(PULL_ROUTES.pull, { query });
    if (selectPatientProfileId(getState()) !== ownerId) return false;
    dispatch(pullEnded(error));
    if (error) return false;

    const after = data.token === before.token ? before : afterPull(before, ownerId, data);
    dispatch(cacheChanged(after));
    const isWritten = writeCache(device, before, after);
    await dispatch(accountHeard(session.credentials, data.changes.account?.records[0]));
    return isWritten;
  };
