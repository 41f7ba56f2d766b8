import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Failure } from '@/lib/api/client';
import type { QueueItem } from '@/lib/sync/item';
import type { RootState } from '@/store/core';
import { patientDataCleared, selectAccount } from '@/store/session';

import type { Source } from './sources';

declare module '@/store/core' {
  interface RootState {
    /** What each source last loaded, by its name. Only the profile `ownerId` is shown it. */
    cache: { ownerId: string | null; data: Record<string, unknown> };
    sync: {
      /** A copy of the queue on disk, for the screens. */
      items: QueueItem[];
      hasDiskFault: boolean;
      isSending: boolean;
      /** Why a source's last load failed, by its name. */
      loadFailures: Record<string, Failure | undefined>;
    };
  }
}

const emptyCache: RootState['cache'] = { ownerId: null, data: {} };
const emptySync: RootState['sync'] = { items: [], hasDiskFault: false, isSending: false, loadFailures: {} };

export const cacheSlice = createSlice({
  name: 'cache',
  initialState: emptyCache,
  reducers: {
    sourceLoaded: (state, { payload }: PayloadAction<{ ownerId: string; name: string; data: unknown }>) => ({
      ownerId: payload.ownerId,
      data: { ...(state.ownerId === payload.ownerId && state.data), [payload.name]: payload.data },
    }),
  },
  extraReducers: (builder) => builder.addCase(patientDataCleared, () => emptyCache),
});

export const syncSlice = createSlice({
  name: 'sync',
  initialState: emptySync,
  reducers: {
    syncChanged: (state, { payload }: PayloadAction<Partial<RootState['sync']>>) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) => builder.addCase(patientDataCleared, () => emptySync),
});

export const { sourceLoaded } = cacheSlice.actions;
export const { syncChanged } = syncSlice.actions;

export function selectCached<Data>(state: RootState, source: Source<Data>): Data | undefined {
  const isOwner = state.cache.ownerId === selectAccount(state)?.id;
  return isOwner ? (state.cache.data[source.name] as Data | undefined) : undefined;
}
