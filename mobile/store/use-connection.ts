import { useEffect } from 'react';
import { AppState } from 'react-native';

import { scheduleBackgroundSync } from '@/lib/platform/background-task';
import { onNetworkChange } from '@/lib/platform/network';
import { SERVER_URL } from '@/lib/platform/server-address';
import { onChangeInOtherTab } from '@/lib/platform/shared-storage';
import { liveSocket } from '@/lib/realtime/live-socket';
import { CREDENTIALS_KEY } from '@/lib/session/credentials';
import { coalesce } from '@/lib/sync/coalesce';
import { QUEUE_KEY_PREFIX } from '@/lib/sync/queue';

import { store } from '.';
import { api } from './api';
import { useAppSelector } from './hooks';
import { showQueue } from './queue';
import { selectAccount, selectLanguage, selectStage, selectToken } from './selectors';
import { refreshAccount, restoreSession } from './session';
import { liveChanged } from './slices/connection';
import { refreshAfterOtherTab, refreshLimits, sync } from './sync';

const checkSession = coalesce(refreshAccount);

function tryNow(): void {
  liveSocket.nudge();
  void checkSession();
  void sync();
}

function followSocket(isOpen: boolean): void {
  store.dispatch(liveChanged(isOpen));
  // A socket never says why it failed. A request does.
  void checkSession();
  if (!isOpen) return;
  store.dispatch(api.internalActions.onOnline());
  void sync();
}

function followOtherTab(key: string): void {
  if (key === CREDENTIALS_KEY) void restoreSession();
  if (key.startsWith(QUEUE_KEY_PREFIX)) void showQueue().then(refreshAfterOtherTab);
}

/** Keeps the session, the socket and the queue in step with the server for as long as the app is open. */
export function useConnection(): void {
  const token = useAppSelector(selectToken);
  const isReady = useAppSelector((state) => selectStage(state) === 'ready');
  const isPatient = useAppSelector((state) => selectAccount(state)?.role === 'patient');
  const language = useAppSelector(selectLanguage);

  useEffect(() => {
    // Without a token nothing else calls the server, whose time the app goes by.
    void restoreSession().then(() => (selectToken(store.getState()) ? undefined : checkSession()));
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && tryNow());
    const stops = [
      onNetworkChange(tryNow),
      liveSocket.onStatus(followSocket),
      liveSocket.onMessage(({ type }) => type === 'thresholds.changed' && refreshLimits()),
      onChangeInOtherTab(followOtherTab),
      () => foreground.remove(),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);

  useEffect(() => {
    liveSocket.connectTo(token && isReady ? `${SERVER_URL.replace(/^http/, 'ws')}/ws?token=${token}` : null);
  }, [token, isReady]);

  useEffect(() => void sync(), [token, isReady, language]);

  useEffect(() => {
    // The system may refuse background work. The queue is then sent whenever the app is open.
    if (isPatient) scheduleBackgroundSync().catch(() => undefined);
  }, [isPatient]);
}
