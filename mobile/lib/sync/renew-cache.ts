import type { Send } from '@/lib/api/client';

import { isUnsent, type QueueItem, restoreIdOf } from './item';
import type { Queue } from './queue';

/** A `send` that puts back what a restore may have lost, and calls `onRestore`, before it hands the answer on. */
export function watchForRestore(queue: Queue, send: Send, onRestore: () => Promise<void> = async () => {}): Send {
  const checks = new Map<string, Promise<void>>();
  return async (route, input, options) => {
    const outcome = await send(route, input, options);
    const { meta } = outcome;
    if (!meta) return outcome;
    const check =
      checks.get(meta.restoreId) ?? queue.followRestore(meta).then((isNews) => (isNews ? onRestore() : undefined));
    checks.set(meta.restoreId, check);
    await check;
    return outcome;
  };
}

/** Lets go of the delivered items that a fresh cache includes. `pull` says whether that is now on disk. */
export async function renewCache(
  queue: Queue,
  send: Send,
  pull: (send: Send) => Promise<boolean>,
  onRestore?: () => Promise<void>,
): Promise<void> {
  const delivered = (await queue.read()).items.filter((item) => !isUnsent(item));
  const restoreIds = new Map(delivered.map((item) => [item.id, restoreIdOf(item)]));
  if (!(await pull(watchForRestore(queue, send, onRestore)))) return;
  const isIncluded = (item: QueueItem): boolean => !isUnsent(item) && restoreIds.get(item.id) === restoreIdOf(item);
  await queue.revise(
    (item) => (isIncluded(item) && !(item.state === 'cached' && item.advice) ? { state: 'cached' } : undefined),
    delivered,
  );
}
