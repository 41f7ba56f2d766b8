import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@telehf/domain/accounts/session';
import { clockShift } from '@telehf/domain/sync/phone-clock';

interface DeviceState {
  /** Null follows the account's language, and then the system's. */
  language: Language | null;
  /** The last server time seen. */
  lastContact: number | null;
  /** The server's clock minus this device's, as of then. */
  clockOffset: number;
  /** The same, but 0 while the server would leave this device's times alone. */
  clockShift: number;
}

const initialState: DeviceState = { language: null, lastContact: null, clockOffset: 0, clockShift: 0 };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    languageChosen: (state, { payload }: PayloadAction<Language>) => void (state.language = payload),
    serverHeard(
      state,
      { payload: { serverTime, deviceTime } }: PayloadAction<{ serverTime: number; deviceTime: number }>,
    ) {
      state.lastContact = serverTime;
      state.clockOffset = serverTime - deviceTime;
      state.clockShift = clockShift(deviceTime, serverTime);
    },
  },
});

export const { languageChosen, serverHeard } = deviceSlice.actions;
