import type { Account } from '@telehf/domain/accounts/session';
import { HEALTH_ROUTES } from '@telehf/domain/health';
import { pullRetryDelay, retryDelay } from '@telehf/domain/sync/backoff';
import { SECOND } from '@telehf/domain/time';

import type { Failure, Send } from '@/lib/api/client';
import { canAlert, type Change } from '@/lib/sync/item';
import type { Queue } from '@/lib/sync/queue';
import { renewCache, watchForRestore } from '@/lib/sync/renew-cache';
import { saveChange, type Saved } from '@/lib/sync/save';
import { senderFinished, sendQueue } from '@/lib/sync/sender';
import { request } from '@/store/api/request';
import { type AppDispatch, coalesced, runAfter, type Thunk, useAction, useAppSelector } from '@/store/core';
import { selectPatientProfileId, selectToken } from '@/store/session';

import { pull } from './pull';
import { queueOf, showQueue } from './queue';
import { selectCached, syncChanged } from './slices';
import type { Source } from './sources';

/** How long a patient waits to hear whether the server takes an edit or a deletion. */
const VERDICT_WAIT = 3 * SECOND;
/** Lets a reading's request leave before the next screen is drawn, which would hold it up for much longer. */
const HEAD_START = 20;
const SIGNED_OUT: Failure = { status: 401, error: 'expired', message: 'Please sign in' };

const retryAfter = (delay: number | null): Thunk<void> => runAfter('sync', delay, sync());

type PatientWork = (dispatch: AppDispatch, queue: Queue, send: Send, account: Account) => Promise<void>;

/** Wraps work that needs a patient's session. It never rejects: a disk fault is shown, and tried again. */
function asPatient(work: PatientWork): () => Thunk {
  return coalesced(async (dispatch, getState) => {
    const { account, token } = getState().session.credentials ?? {};
    if (account?.role !== 'patient') return;
    const send: Send = (route, input, options) => dispatch(request(route, input, { ...options, token }));
    try {
      const queue = queueOf(account.id);
      if (token) await work(dispatch, queue, send, account);
      // A restore ends the sessions that are younger than its backup. "All sent" must not outlast them.
      else await watchForRestore(queue, send)(HEALTH_ROUTES.checkHealth, {});
      await dispatch(showQueue());
    } catch {
      dispatch(syncChanged({ hasDiskFault: true, isSending: false }));
      dispatch(retryAfter(retryDelay(1)));
    }
  });
}

export const sendPending = asPatient(async (dispatch, queue, send) => {
  dispatch(syncChanged({ isSending: true }));
  dispatch(retryAfter(await sendQueue(queue, send, () => dispatch(showQueue()))));
  dispatch(syncChanged({ isSending: false }));
});

/** Brings a patient's cached data up to date. After a failure it tries again by itself. */
export const refreshSources: () => Thunk = asPatient(async (dispatch, queue, send, account) => {
  dispatch(planPull(null));
  const sendAgain = (): Promise<void> => dispatch(showQueue()).then(() => void dispatch(sync()));
  await renewCache(queue, send, (watched) => dispatch(pull(account.id, watched)), sendAgain);
  dispatch(retryFailedPull());
});

/** Any pull that begins before then takes its place. */
export const planPull = (delay: number | null): Thunk<void> => runAfter('pull', delay, refreshSources());

const retryFailedPull = (): Thunk<void> => (dispatch, getState) => {
  const { pullFailure, failedPulls } = getState().sync;
  // A refused session needs the patient's attention, after which the app pulls anyway.
  if (pullFailure && ![401, 403].includes(pullFailure.status))
    dispatch(planPull(pullRetryDelay(failedPulls, Math.random())));
};

/** For news that comes once for every item sent. A whole backlog then costs a pull or two. */
export const refreshAfterSending = asPatient((dispatch, queue) =>
  senderFinished(queue).then(() => dispatch(refreshSources())),
);

/** Push, then pull. A slow pull never holds up the next push. */
export const sync = (): Thunk => async (dispatch) => {
  await dispatch(sendPending());
  await dispatch(refreshSources());
};

/** Changes the signed-in patient's queue and shows the result. Rejects if the disk fails. */
export const changeQueue =
  <Result>(change: (queue: Queue) => Promise<Result>): Thunk<Promise<Result>> =>
  async (dispatch, getState) => {
    const ownerId = selectPatientProfileId(getState());
    if (!ownerId) throw new Error('Only a patient has a queue');
    return change(queueOf(ownerId)).finally(() => dispatch(showQueue()));
  };

/** Resolves once the change is safe, and rejects with `NotSaved` if it is not. Sending follows by itself. */
export const enqueue =
  (change: Change): Thunk<Promise<Saved>> =>
  (dispatch, getState) => {
    function atMost(wait: number, work: Promise<void>): Promise<unknown> {
      return Promise.race([
        work,
        new Promise((resolve) => setTimeout(resolve, getState().connection.isOnline ? wait : 0)),
      ]);
    }
    function sendNow(isOnDisk: boolean): Promise<unknown> {
      const sending = dispatch(sendPending());
      return isOnDisk ? atMost(VERDICT_WAIT, sending) : sending;
    }
    const startSync = (): Promise<unknown> => atMost(canAlert(change) ? HEAD_START : 0, dispatch(sync()));
    return dispatch(changeQueue((queue) => saveChange(queue, change, getState().device, sendNow).finally(startSync)));
  };

/** A patient's cached data, without the unsent changes, in the shape of a query. */
export function useSource<Data>(source: Source<Data>): { data?: Data; error?: Failure; refetch(): Promise<void> } {
  const data = useAppSelector((state) => selectCached(state, source));
  const failure = useAppSelector((state) => state.sync.pullFailure);
  const token = useAppSelector(selectToken);
  return { data, error: failure ?? (token ? undefined : SIGNED_OUT), refetch: useAction(sync) };
}
