import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Failure } from '@/lib/api/client';
import { type Cache, EMPTY_CACHE } from '@/lib/sync/cache';
import type { QueueItem } from '@/lib/sync/item';
import type { RootState } from '@/store/core';
import { patientDataCleared, selectAccount } from '@/store/session';

import type { Source } from './sources';

declare module '@/store/core' {
  interface RootState {
    /** Only the profile `ownerId` is shown it. */
    cache: Cache;
    sync: {
      /** A copy of the queue on disk, for the screens. */
      items: QueueItem[];
      hasDiskFault: boolean;
      isSending: boolean;
      /** Why the last pull failed, and how many have failed in a row. */
      pullFailure?: Failure;
      failedPulls: number;
    };
  }
}

const emptySync: RootState['sync'] = { items: [], hasDiskFault: false, isSending: false, failedPulls: 0 };

export const cacheSlice = createSlice({
  name: 'cache',
  initialState: EMPTY_CACHE,
  reducers: {
    cacheChanged: (_state, { payload }: PayloadAction<Cache>) => payload,
  },
  extraReducers: (builder) => builder.addCase(patientDataCleared, () => EMPTY_CACHE),
});

export const syncSlice = createSlice({
  name: 'sync',
  initialState: emptySync,
  reducers: {
    syncChanged: (state, { payload }: PayloadAction<Partial<RootState['sync']>>) => ({ ...state, ...payload }),
    pullEnded(state, { payload }: PayloadAction<Failure | undefined>) {
      state.pullFailure = payload;
      state.failedPulls = payload ? state.failedPulls + 1 : 0;
    },
  },
  extraReducers: (builder) => builder.addCase(patientDataCleared, () => emptySync),
});

export const { cacheChanged } = cacheSlice.actions;
export const { syncChanged, pullEnded } = syncSlice.actions;

export function selectCached<Data>(state: RootState, source: Source<Data>): Data | undefined {
  const isOwner = state.cache.ownerId === selectAccount(state)?.id;
  return isOwner ? source(state.cache.records) : undefined;
}
