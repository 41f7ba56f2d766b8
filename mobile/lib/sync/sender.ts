import { retryDelay } from '@telehf/domain/sync/backoff';
import { toInstant } from '@telehf/domain/time';
import { MAX_BATCH_SIZE } from '@telehf/domain/vitals/schemas';

import { type Failure, TIMED_OUT } from '@/lib/api/client';

import { deliver, isBatchable, type Run, type Send, type Verdict } from './delivery';
import type { QueueItem } from './item';
import type { Queue } from './queue';

/** After a timeout, a long backlog goes in pieces that a slow link can carry. */
const BATCH_SIZE_AFTER_TIMEOUT = 20;
/** No answer, too slow, too many: none of them is a verdict on what was sent. */
const TRY_LATER = [0, 408, 429];

/** The next items to send together. A refused or `failed` item holds up only later changes to its own record. */
function nextRun(items: readonly QueueItem[], failed: ReadonlySet<string>, maxSize: number): Run | undefined {
  const heldRecords = new Set<string>();
  const [first, ...rest] = items.filter((item) => {
    if (item.state === 'refused' || failed.has(item.id)) heldRecords.add(item.record_id);
    return item.state === 'pending' && !heldRecords.has(item.record_id);
  });
  if (!first) return undefined;
  const run: Run = [first];
  for (const item of rest) {
    if (run.length === maxSize || !isBatchable(first) || !isBatchable(item)) break;
    run.push(item);
  }
  return run;
}

function recordVerdicts(queue: Queue, run: Run, verdicts: Verdict[]): Promise<void> {
  const byId = new Map(run.map(({ id }, index) => [id, verdicts[index]]));
  return queue.revise((item) => {
    const verdict = byId.get(item.id);
    if (!verdict || item.state !== 'pending') return undefined;
    return 'refusal' in verdict
      ? { state: 'refused', last_error: verdict.refusal, retry_at: null }
      : { state: 'delivered', last_error: null, retry_at: null, advice: verdict.highAlert ? 'confirmed' : null };
  });
}

/** Returns how long to wait before the next attempt. */
async function recordFailure(queue: Queue, run: Run, { error, message }: Failure): Promise<number> {
  const delay = retryDelay(Math.min(...run.map((item) => item.attempts)) + 1);
  const failure = { last_error: { error, message }, retry_at: toInstant(queue.device.now() + delay) };
  const ids = new Set(run.map((item) => item.id));
  await queue.revise((item) =>
    ids.has(item.id) && item.state === 'pending' ? { ...failure, attempts: item.attempts + 1 } : undefined,
  );
  return delay;
}

async function sendInOrder(queue: Queue, send: Send, onProgress: () => Promise<void>): Promise<number | null> {
  const failed = new Set<string>();
  let maxSize = MAX_BATCH_SIZE;
  let retryIn: number | null = null;

  for (;;) {
    const { items } = await queue.read();
    if (items.some((item) => item.last_error?.error === TIMED_OUT.error))
      maxSize = Math.min(maxSize, BATCH_SIZE_AFTER_TIMEOUT);
    const run = nextRun(items, failed, maxSize);
    if (!run) return retryIn;

    const { data: verdicts, error } = await deliver(run, queue, send);
    if (!error) await recordVerdicts(queue, run, verdicts);
    // The session needs the patient's attention. Signing in sends again.
    else if (error.status === 401 || error.status === 403) return null;
    else if (TRY_LATER.includes(error.status))
      return Math.min(retryIn ?? Infinity, await recordFailure(queue, run, error));
    else if (run.length > 1) maxSize = 1;
    else if (error.status < 500) await recordVerdicts(queue, run, [{ refusal: error }]);
    else {
      failed.add(run[0].id);
      retryIn = Math.min(retryIn ?? Infinity, await recordFailure(queue, run, error));
    }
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
