import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { useAppSelector } from '@/store/core';

declare module '@/store/core' {
  interface RootState {
    /** `isOnline` is whether the last request was answered. */
    connection: { isOnline: boolean; isSocketOpen: boolean };
  }
}

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, isSocketOpen: false },
  reducers: {
    onlineChanged: (state, { payload }: PayloadAction<boolean>) => void (state.isOnline = payload),
    socketChanged: (state, { payload }: PayloadAction<boolean>) => void (state.isSocketOpen = payload),
  },
});

export const { onlineChanged, socketChanged } = connectionSlice.actions;

export const useIsOnline = (): boolean => useAppSelector((state) => state.connection.isOnline);
