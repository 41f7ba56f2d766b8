import { retryDelay } from '@telehf/domain/sync/backoff';

import { coalesce } from '@/lib/sync/coalesce';
import type { Change } from '@/lib/sync/item';
import type { Queue } from '@/lib/sync/queue';
import { sendQueue } from '@/lib/sync/sender';

import { currentCredentials, request, store } from '.';
import { pull } from './pull';
import { currentPatientProfileId, queueOf, showQueue } from './queue';
import { syncChanged } from './slices/sync';

let retryTimer: ReturnType<typeof setTimeout> | undefined;

/** Wraps work that needs a patient's session. It never rejects: a disk fault is shown, and tried again. */
function asPatient(work: (session: Parameters<typeof pull>) => Promise<void>): () => Promise<void> {
  return coalesce(async () => {
    const credentials = currentCredentials();
    try {
      if (credentials?.token && credentials.account.role === 'patient')
        await work([credentials.account, credentials.token]);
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

const sendPending = asPatient(async ([account, token]) => {
  store.dispatch(syncChanged({ isSending: true }));
  retryAfter(await sendQueue(queueOf(account.id), (apiRequest) => request(apiRequest, token), showQueue));
  store.dispatch(syncChanged({ isSending: false }));
});

/** Loads a patient's cached data again. */
export const refreshSources = asPatient((session) => pull(...session));

/** Push, then pull. A slow pull never holds up the next push. */
export async function sync(): Promise<void> {
  await sendPending();
  await refreshSources();
}

/** Changes the signed-in patient's queue and shows the result. Rejects if the disk fails. */
export async function changeQueue(change: (queue: Queue) => Promise<unknown>): Promise<void> {
  const ownerId = currentPatientProfileId();
  if (!ownerId) throw new Error('Only a patient has a queue');
  await change(queueOf(ownerId));
  await showQueue();
}

/** Resolves once the change is on disk, and rejects if it is not. Sending follows by itself. */
export async function enqueue(change: Change): Promise<void> {
  await changeQueue((queue) => queue.add(change, store.getState().device));
  void sync();
}
