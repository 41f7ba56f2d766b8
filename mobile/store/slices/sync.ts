import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Failure } from '@/lib/api/client';
import type { QueueItem } from '@/lib/sync/item';

import { patientDataCleared } from './session';

interface SyncState {
  /** A copy of the queue on disk, for the screens. */
  items: QueueItem[];
  hasDiskFault: boolean;
  isSending: boolean;
  /** Why a source's last load failed, by its name. */
  loadFailures: Record<string, Failure | undefined>;
}

const initialState: SyncState = { items: [], hasDiskFault: false, isSending: false, loadFailures: {} };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncChanged: (state, { payload }: PayloadAction<Partial<SyncState>>) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) => builder.addCase(patientDataCleared, () => initialState),
});

export const { syncChanged } = syncSlice.actions;
