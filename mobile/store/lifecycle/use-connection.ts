import { type ServerMessage, SOCKET_PATH } from '@telehf/domain/socket';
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
import { isUnsent } from '@/lib/sync/item';
import { QUEUE_KEY_PREFIX } from '@/lib/sync/queue';
import { refreshAccount, restoreSession } from '@/store/account';
import { endLeftSessions } from '@/store/account/end-sessions';
import { onlineChanged, socketChanged } from '@/store/connection';
import { coalesced, type Thunk, useAppDispatch, useAppSelector } from '@/store/core';
import { api } from '@/store/core/api';
import { selectAccount, selectStage, selectToken } from '@/store/session';
import { planPull, refreshAfterSending, refreshSources, sendPending, sync } from '@/store/sync';
import { showQueue } from '@/store/sync/queue';
import { sendNoteDrafts } from '@/store/visits/note-drafts';

/** Staff hear of no alert without the socket, and are too few to crowd a server that restarts. */
const STAFF_RECONNECT_DELAY = 4 * SECOND;

/** A server that restarts meets the phones' pulls spread over this time. */
const PULL_SPREAD = 10 * SECOND;
/** A start's pull follows the socket's opening, so that nothing is missed between the two, but waits no longer. */
const SOCKET_WAIT = 3 * SECOND;
const TELLS_OF_A_CHANGE: ServerMessage['type'][] = ['patient.changed', 'thresholds.changed', 'vitals.changed'];

const checkSession = coalesced(refreshAccount());

/** A pull says how a patient's session stands, once their account is set up. */
const checkSessionUnlessPulling = (): Thunk<void> => (dispatch, getState) => {
  const { account, token } = getState().session.credentials ?? {};
  const isSetUp = account?.role === 'patient' && !account.must_accept_disclaimer && !account.must_change_password;
  if (!token || !isSetUp) void dispatch(checkSession());
};

const syncAtStart = (): Thunk<void> => (dispatch, getState) => {
  const {
    cache,
    sync: { items },
  } = getState();
  const canWait = selectToken(getState()) && cache.token && !items.some(isUnsent);
  void dispatch(canWait ? planPull(SOCKET_WAIT) : sync());
};

/** Returns its undoing. */
const startListening = (): Thunk<() => void> => (dispatch, getState) => {
  let tokenOfLastSocket: string | null = null;

  function tryNow(): void {
    liveSocket.nudge();
    dispatch(checkSessionUnlessPulling());
    void dispatch(sync());
    void dispatch(endLeftSessions());
  }

  function followSocket(isOpen: boolean): void {
    dispatch(socketChanged(isOpen));
    // A socket never says why it failed. A request does.
    if (!isOpen) return void dispatch(checkSession());
    const isReconnection = selectToken(getState()) === tokenOfLastSocket;
    tokenOfLastSocket = selectToken(getState());
    dispatch(onlineChanged(true));
    dispatch(checkSessionUnlessPulling());
    dispatch(api.internalActions.onOnline());
    void dispatch(sendPending()).then(() => dispatch(planPull(isReconnection ? Math.random() * PULL_SPREAD : 0)));
    void dispatch(sendNoteDrafts());
  }

  /** A short cut fails requests but spares the socket, so no reconnection repeats them. The next heartbeat does. */
  function repeatFailed({ type }: ServerMessage): void {
    if (type !== 'pong') return;
    if (!getState().connection.isOnline) void dispatch(checkSession());
    if (getState().sync.pullFailure?.status === 0) void dispatch(refreshSources());
    const errors = Object.values(getState().api.queries).map((query): unknown => query?.error);
    if (errors.some((error) => isFailure(error) && error.status === 0)) dispatch(api.internalActions.onOnline());
  }

  function followOtherTab(key: string): void {
    if (key === CREDENTIALS_KEY) void dispatch(restoreSession());
    if (key.startsWith(QUEUE_KEY_PREFIX)) void dispatch(showQueue()).then(() => dispatch(refreshAfterSending()));
  }

  // Without a token nothing else calls the server, whose time the app goes by.
  void dispatch(restoreSession()).then(() => (selectToken(getState()) ? undefined : dispatch(checkSession())));
  void dispatch(endLeftSessions());
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && tryNow());
  const stops = [
    onNetworkChange(tryNow),
    liveSocket.onStatus(followSocket),
    liveSocket.onMessage(repeatFailed),
    liveSocket.onMessage(({ type }) => TELLS_OF_A_CHANGE.includes(type) && dispatch(refreshAfterSending())),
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

  useEffect(() => dispatch(startListening()), [dispatch]);

  useEffect(() => {
    const url = token && isReady ? `${SERVER_URL.replace(/^http/, 'ws')}${SOCKET_PATH}?token=${token}` : null;
    liveSocket.connectTo(url, isPatient ? undefined : STAFF_RECONNECT_DELAY);
  }, [token, isReady, isPatient]);

  useEffect(() => dispatch(syncAtStart()), [dispatch, token, isReady]);

  useEffect(() => {
    // The system may refuse background work. The queue is then sent whenever the app is open.
    if (isPatient) scheduleBackgroundSync().catch(() => undefined);
  }, [isPatient]);
}
