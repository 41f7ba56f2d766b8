import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  /** `isOnline` is whether the last request was answered; `isLive` is whether the socket is open. */
  initialState: { isOnline: true, isLive: false },
  reducers: {
    onlineChanged: (state, { payload }: PayloadAction<boolean>) => void (state.isOnline = payload),
    liveChanged: (state, { payload }: PayloadAction<boolean>) => void (state.isLive = payload),
  },
});

export const { onlineChanged, liveChanged } = connectionSlice.actions;
