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
import { QUEUE_KEY_PREFIX } from '@/lib/sync/queue';
import { refreshAccount, restoreSession } from '@/store/account';
import { socketChanged } from '@/store/connection';
import { coalesced, type Thunk, useAppDispatch, useAppSelector } from '@/store/core';
import { api } from '@/store/core/api';
import { selectAccount, selectLanguage, selectStage, selectToken } from '@/store/session';
import { refreshAfterOtherTab, refreshLimits, sync } from '@/store/sync';
import { showQueue } from '@/store/sync/queue';
import { sendNoteDrafts } from '@/store/visits/note-drafts';

/** Staff hear of no alert without the socket, and are too few to crowd a server that restarts. */
const STAFF_RECONNECT_DELAY = 4 * SECOND;

const checkSession = coalesced(refreshAccount());

/** Returns its undoing. */
const startListening = (): Thunk<() => void> => (dispatch, getState) => {
  function tryNow(): void {
    liveSocket.nudge();
    void dispatch(checkSession());
    void dispatch(sync());
  }

  function followSocket(isOpen: boolean): void {
    dispatch(socketChanged(isOpen));
    // A socket never says why it failed. A request does.
    void dispatch(checkSession());
    if (!isOpen) return;
    dispatch(api.internalActions.onOnline());
    void dispatch(sync());
    void dispatch(sendNoteDrafts());
  }

  /** A short cut fails requests but spares the socket, so no reconnection repeats them. The next heartbeat does. */
  function repeatFailed({ type }: ServerMessage): void {
    if (type !== 'pong') return;
    if (!getState().connection.isOnline) void dispatch(checkSession());
    const errors = Object.values(getState().api.queries).map((query): unknown => query?.error);
    if (errors.some((error) => isFailure(error) && error.status === 0)) dispatch(api.internalActions.onOnline());
  }

  function followOtherTab(key: string): void {
    if (key === CREDENTIALS_KEY) void dispatch(restoreSession());
    if (key.startsWith(QUEUE_KEY_PREFIX)) void dispatch(showQueue()).then(() => dispatch(refreshAfterOtherTab()));
  }

  // Without a token nothing else calls the server, whose time the app goes by.
  void dispatch(restoreSession()).then(() => (selectToken(getState()) ? undefined : dispatch(checkSession())));
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && tryNow());
  const stops = [
    onNetworkChange(tryNow),
    liveSocket.onStatus(followSocket),
    liveSocket.onMessage(repeatFailed),
    liveSocket.onMessage(({ type }) => type === 'thresholds.changed' && dispatch(refreshLimits())),
    onChangeInOtherTab(followOtherTab),
    () => foreground.remove(),
  ];
  return () => stops.forEach((stop) => stop());
};

/** Keeps the session, the socket and the queue in step with the server for as long as the app is open. */
export function useConnection(): void {
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  const isReady = useAppSelector((state) => selectStage(state) === 'ready');
  const isPatient = useAppSelector((state) => selectAccount(state)?.role === 'patient');
  const language = useAppSelector(selectLanguage);

  useEffect(() => dispatch(startListening()), [dispatch]);

  useEffect(() => {
    const url = token && isReady ? `${SERVER_URL.replace(/^http/, 'ws')}/ws?token=${token}` : null;
    liveSocket.connectTo(url, isPatient ? undefined : STAFF_RECONNECT_DELAY);
  }, [token, isReady, isPatient]);

  useEffect(() => void dispatch(sync()), [dispatch, token, isReady, language]);

  useEffect(() => {
    // The system may refuse background work. The queue is then sent whenever the app is open.
    if (isPatient) scheduleBackgroundSync().catch(() => undefined);
  }, [isPatient]);
}
