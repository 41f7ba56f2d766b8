import type { ServerMessage } from '@telehf/domain/socket';
import { SECOND } from '@telehf/domain/time';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { isFailure } from '@/lib/api/client';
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

/** Staff hear of no alert without the socket, and are too few to crowd a server that restarts. */
const STAFF_RECONNECT_DELAY = 4 * SECOND;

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

/** A short cut fails requests but spares the socket, so no reconnection repeats them. The next heartbeat does. */
function repeatFailed({ type }: ServerMessage): void {
  if (type !== 'pong') return;
  const state = store.getState();
  if (!state.connection.isOnline) void checkSession();
  const errors = Object.values(state[api.reducerPath].queries).map((query): unknown => query?.error);
  if (errors.some((error) => isFailure(error) && error.status === 0)) store.dispatch(api.internalActions.onOnline());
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
      liveSocket.onMessage(repeatFailed),
      liveSocket.onMessage(({ type }) => type === 'thresholds.changed' && refreshLimits()),
      onChangeInOtherTab(followOtherTab),
      () => foreground.remove(),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);

  useEffect(() => {
    const url = token && isReady ? `${SERVER_URL.replace(/^http/, 'ws')}/ws?token=${token}` : null;
    liveSocket.connectTo(url, isPatient ? undefined : STAFF_RECONNECT_DELAY);
  }, [token, isReady, isPatient]);

  useEffect(() => void sync(), [token, isReady, language]);

  useEffect(() => {
    // The system may refuse background work. The queue is then sent whenever the app is open.
    if (isPatient) scheduleBackgroundSync().catch(() => undefined);
  }, [isPatient]);
}
