import type { Outcome } from '@/lib/api/client';

import { isUnsent } from './item';
import type { Queue } from './queue';

/**
 * Leaves only the unsent items on the device. What was sent goes once the server's `answer` shows that no restore has
 * lost it: a patient may well sign out because the server is down. Without an answer it stays, unseen, until it expires.
 */
export async function clearSent(queue: Queue, answer: Promise<Outcome>): Promise<void> {
  await queue.revise((item) => (isUnsent(item) ? undefined : { state: 'cached', advice: null }));
  const { meta, error } = await answer;
  if (!meta || (error && error.status >= 500)) return;
  await queue.followRestore(meta);
  await queue.revise((item) => (isUnsent(item) ? undefined : null));
  await queue.forgetSent();
}
