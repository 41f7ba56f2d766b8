import { retryDelay } from '@telehf/domain/sync/backoff';
import { DAY, toInstant } from '@telehf/domain/time';
import { MAX_BATCH_SIZE } from '@telehf/domain/vitals/schemas';

import { type Failure, type Send, TIMED_OUT } from '@/lib/api/client';

import { deliver, type Run, type Verdict } from './delivery';
import { isResent, type QueueItem } from './item';
import { nextRun } from './next-run';
import type { Queue } from './queue';
import { readWithClockMarks } from './stamps';

/** After a timeout, a long backlog goes in pieces that a slow link can carry. */
const BATCH_SIZE_AFTER_TIMEOUT = 20;
/** No answer, too slow, too many: none of them is a verdict on what was sent. */
const TRY_LATER = [0, 408, 429];

function afterVerdict(item: QueueItem, verdict: Verdict): Partial<QueueItem> {
  if ('refusal' in verdict) return { state: 'refused', last_error: verdict.refusal, retry_at: null };
  const { highAlert, receipt } = verdict;
  const delivered = { state: 'delivered', last_error: null, retry_at: null } as const;
  // Sending again neither brings back dismissed advice nor changes when the item first arrived.
  return isResent(item)
    ? { ...delivered, restore_id: receipt.restore_id, advice: highAlert && item.advice ? 'confirmed' : null }
    : { ...delivered, ...receipt, advice: highAlert ? 'confirmed' : null };
}

function recordVerdicts(queue: Queue, run: Run, verdicts: Verdict[]): Promise<void> {
  const byId = new Map(run.map(({ id }, index) => [id, verdicts[index]]));
  return queue.revise((item) => {
    const verdict = byId.get(item.id);
    return verdict && item.state === 'pending' ? afterVerdict(item, verdict) : undefined;
  }, run);
}

/** Returns how long to wait before the next attempt. */
async function recordFailure(queue: Queue, run: Run, { error, message }: Failure): Promise<number> {
  const delay = retryDelay(Math.min(...run.map((item) => item.attempts)) + 1);
  const failure = { last_error: { error, message }, retry_at: toInstant(queue.device.now() + delay) };
  await queue.revise(
    (item) => (item.state === 'pending' ? { ...failure, attempts: item.attempts + 1 } : undefined),
    run,
  );
  return delay;
}

/** A staff member's reminder that a restore took never returns, and by now nobody misses the tick. */
function isOldTick({ payload, acted_at }: QueueItem, now: number): boolean {
  return 'mark' in payload && now - Date.parse(acted_at) > DAY;
}

async function sendInOrder(queue: Queue, send: Send, onProgress: () => Promise<void>): Promise<number | null> {
  const failed = new Set<string>();
  let maxSize = MAX_BATCH_SIZE;
  let retryIn: number | null = null;
  // A server that has been restored since refuses the write, which would otherwise overtake the ones that it lost.
  let restoreId = (await queue.restoreIds()).join();

  for (;;) {
    const items = await readWithClockMarks(queue);
    if (items.some((item) => item.last_error?.error === TIMED_OUT.error))
      maxSize = Math.min(maxSize, BATCH_SIZE_AFTER_TIMEOUT);
    const run = nextRun(items, failed, maxSize);
    if (!run) return retryIn;

    const sendUnlessRestored: Send = (route, input) => send(route, input, { restoreId });
    const { data: verdicts, error, meta } = await deliver(run, queue, sendUnlessRestored);
    if (!error) await recordVerdicts(queue, run, verdicts);
    else if (meta && error.error === 'restored') {
      await queue.followRestore(meta);
      failed.clear();
    }
    // The session needs the patient's attention. Signing in sends again.
    else if (error.status === 401 || error.status === 403) return null;
    else if (TRY_LATER.includes(error.status))
      return Math.min(retryIn ?? Infinity, await recordFailure(queue, run, error));
    else if (run.length > 1) maxSize = 1;
    else if (error.status === 404 && isOldTick(run[0], queue.device.now())) await queue.discard(run[0]);
    // Only a restore makes a record unknown, and the device that made it will send it again.
    else if (error.status >= 500 || (error.status === 404 && run[0].op !== 'insert')) {
      failed.add(run[0].id);
      retryIn = Math.min(retryIn ?? Infinity, await recordFailure(queue, run, error));
    } else await recordVerdicts(queue, run, [{ refusal: error }]);

    if (meta && (!error || error.error === 'restored')) restoreId = meta.restoreId;
    await onProgress();
  }
}

/** Sends what is pending, one sender at a time. Returns the delay until the next attempt, if one is needed. */
export function sendQueue(
  queue: Queue,
  send: Send,
  onProgress: () => Promise<void> = async () => {},
): Promise<number | null> {
  return queue.device.withLock('queue-send', () => sendInOrder(queue, send, onProgress));
}

/** Resolves when the sender that is at work, in this tab or another, has finished. */
export function senderFinished(queue: Queue): Promise<void> {
  return queue.device.withLock('queue-send', async () => {});
}
