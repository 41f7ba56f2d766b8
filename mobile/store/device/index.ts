import { NavigationContext } from '@react-navigation/native';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@telehf/domain/accounts/session';
import { clockShift } from '@telehf/domain/sync/phone-clock';
import { SECOND } from '@telehf/domain/time';
import { useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { type RootState, type Thunk, useAction, useAppSelector } from '@/store/core';

declare module '@/store/core' {
  interface RootState {
    device: {
      /** Null follows the account's language, and then the system's. */
      language: Language | null;
      isChimeMuted?: boolean;
      /** For those who dictate or use a screen reader, whose words and commands would set them off. */
      areSingleKeysOff?: boolean;
      /** The last server time seen. */
      lastContact: number | null;
      /** The server's clock minus this device's, as of then. */
      clockOffset: number;
      /** The same, but 0 while the server would leave this device's times alone. */
      clockShift: number;
      hasSeenInstallTip?: boolean;
    };
  }
}

const initialState: RootState['device'] = { language: null, lastContact: null, clockOffset: 0, clockShift: 0 };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    chimeMuted: (state, { payload }: PayloadAction<boolean>) => void (state.isChimeMuted = payload),
    languageChosen: (state, { payload }: PayloadAction<Language>) => void (state.language = payload),
    singleKeysSwitched: (state, { payload }: PayloadAction<{ areOff: boolean }>) =>
      void (state.areSingleKeysOff = payload.areOff),
    installTipSeen: (state) => void (state.hasSeenInstallTip = true),
    serverHeard(state, { payload }: PayloadAction<{ serverTime: number; deviceTime: number }>) {
      state.lastContact = payload.serverTime;
      state.clockOffset = payload.serverTime - payload.deviceTime;
      state.clockShift = clockShift(payload.deviceTime, payload.serverTime);
    },
  },
});

export const { chimeMuted, installTipSeen, languageChosen, serverHeard, singleKeysSwitched } = deviceSlice.actions;

/** The server's time, as well as this device can tell. */
export const readServerTime = (): Thunk<number> => (_dispatch, getState) => Date.now() + getState().device.clockOffset;

/**
 * The server's time, renewed every `interval`, on returning to the app, and when the clocks turn out to differ.
 * On a hidden screen it stands still, and catches up when that is shown again.
 */
export function useNow(interval = 15 * SECOND): number {
  const offsetSeconds = useAppSelector((state) => Math.round(state.device.clockOffset / (5 * SECOND)));
  const serverNow = useAction(readServerTime);
  const screen = useContext(NavigationContext);
  const [now, setNow] = useState(serverNow);
  const [shownOffset, setShownOffset] = useState(offsetSeconds);
  if (shownOffset !== offsetSeconds) {
    setShownOffset(offsetSeconds);
    setNow(serverNow);
  }
  useEffect(() => {
    let isBehind = false;
    function renew(): void {
      isBehind = screen?.isFocused() === false;
      if (!isBehind) setNow(serverNow());
    }
    const timer = setInterval(renew, interval);
    const subscription = AppState.addEventListener('change', renew);
    const stopWatching = screen?.addListener('focus', () => isBehind && renew());
    return () => {
      stopWatching?.();
      clearInterval(timer);
      subscription.remove();
    };
  }, [interval, screen, serverNow]);
  return now;
}
