import type { Account } from '@telehf/domain/accounts/session';
import { retryDelay } from '@telehf/domain/sync/backoff';
import { SECOND } from '@telehf/domain/time';

import { remindersSource } from '@/lib/reminders/sources';
import { coalesce } from '@/lib/sync/coalesce';
import type { Send } from '@/lib/sync/delivery';
import { canAlert, type Change } from '@/lib/sync/item';
import type { Queue } from '@/lib/sync/queue';
import { renewCache, watchForRestore } from '@/lib/sync/renew-cache';
import { saveChange, type Saved } from '@/lib/sync/save';
import { senderFinished, sendQueue } from '@/lib/sync/sender';
import type { Source } from '@/lib/sync/sources';
import { todaySource } from '@/lib/vitals/sources';

import { currentCredentials, request, store } from '.';
import { pull, SOURCES } from './pull';
import { currentPatientProfileId, queueOf, showQueue } from './queue';
import { syncChanged } from './slices/sync';

/** How long a patient waits to hear whether the server takes an edit or a deletion. */
const VERDICT_WAIT = 3 * SECOND;

let retryTimer: ReturnType<typeof setTimeout> | undefined;
const staleSources = new Set<Source<unknown>>();

/** Wraps work that needs a patient's session. It never rejects: a disk fault is shown, and tried again. */
function asPatient(work: (queue: Queue, send: Send, account: Account) => Promise<void>): () => Promise<void> {
  return coalesce(async () => {
    const { account, token } = currentCredentials() ?? {};
    if (account?.role !== 'patient') return;
    try {
      const queue = queueOf(account.id);
      if (token) await work(queue, (apiRequest) => request(apiRequest, token), account);
      // A restore ends the sessions that are younger than its backup. "All sent" must not outlast them.
      else await watchForRestore(queue, request)({ url: '/health' });
      await showQueue();
    } catch {
      store.dispatch(syncChanged({ hasDiskFault: true, isSending: false }));
      retryAfter(retryDelay(1));
    }
  });
}

function retryAfter(delay: number | null): void {
  clearTimeout(retryTimer);
  if (delay !== null) retryTimer = setTimeout(() => void sync(), delay);
}

const sendPending = asPatient(async (queue, send) => {
  store.dispatch(syncChanged({ isSending: true }));
  retryAfter(await sendQueue(queue, send, showQueue));
  store.dispatch(syncChanged({ isSending: false }));
});

async function sendAgain(): Promise<void> {
  await showQueue();
  void sync();
}

const loadStaleSources = asPatient((queue, send, account) => {
  const sources = [...staleSources];
  staleSources.clear();
  return renewCache(queue, send, (watched) => pull(account, sources, watched), sendAgain);
});

function refresh(sources: readonly Source<unknown>[]): Promise<void> {
  for (const source of sources) staleSources.add(source);
  return loadStaleSources();
}

/** Loads a patient's cached data again. */
export function refreshSources(): Promise<void> {
  return refresh(SOURCES);
}

export function refreshLimits(): Promise<void> {
  return refresh([todaySource]);
}

/** For news that comes once for every item sent. A whole backlog then costs a load or two. */
function refreshAfterSending(sources: readonly Source<unknown>[]): () => Promise<void> {
  return asPatient((queue) => senderFinished(queue).then(() => refresh(sources)));
}

export const refreshReminders = refreshAfterSending([remindersSource]);
export const refreshAfterOtherTab = refreshAfterSending(SOURCES);

/** Push, then pull. A slow pull never holds up the next push. */
export async function sync(): Promise<void> {
  await sendPending();
  await refreshSources();
}

/** Changes the signed-in patient's queue and shows the result. Rejects if the disk fails. */
export async function changeQueue<Result>(change: (queue: Queue) => Promise<Result>): Promise<Result> {
  const ownerId = currentPatientProfileId();
  if (!ownerId) throw new Error('Only a patient has a queue');
  return change(queueOf(ownerId)).finally(showQueue);
}

function sendNow(isOnDisk: boolean): Promise<unknown> {
  const sending = sendPending();
  if (!isOnDisk) return sending;
  const wait = store.getState().connection.isOnline ? VERDICT_WAIT : 0;
  return Promise.race([sending, new Promise((resolve) => setTimeout(resolve, wait))]);
}

/** Resolves once the change is safe, and rejects with `NotSaved` if it is not. Sending follows by itself. */
export function enqueue(change: Change): Promise<Saved> {
  return changeQueue((queue) => saveChange(queue, change, store.getState().device, sendNow)).finally(
    () => void (canAlert(change) ? sync() : sendPending().then(refreshReminders)),
  );
}
