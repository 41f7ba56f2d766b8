import type { CallRequest, Instruction } from '@telehf/domain/contact/schemas';
import { DAY } from '@telehf/domain/time';

import { isUnsent, type QueueItem } from '@/lib/sync/item';

/** How long Today says that a request has been dealt with. */
const HANDLED_SHOWN_FOR = DAY;

export type CallRequestStatus = { state: 'pending' | 'refused' } | { state: 'arrived' | 'handled'; at: string };

/** How the patient's last request stands. It has arrived only on the server's word. */
export function callRequestStatus(
  held: readonly CallRequest[],
  queue: readonly QueueItem[],
  now: number,
): CallRequestStatus | undefined {
  const queued = queue
    .filter(({ table, record_id }) => table === 'call_requests' && !held.some(({ id }) => id === record_id))
    .at(-1);
  if (queued && isUnsent(queued)) return { state: queued.state === 'refused' ? 'refused' : 'pending' };
  if (queued) return { state: 'arrived', at: queued.delivered_at ?? queued.acted_at };

  const latest = [...held].sort((a, b) => b.received_at.localeCompare(a.received_at))[0];
  if (!latest?.handled_at) return latest && { state: 'arrived', at: latest.received_at };
  return now - Date.parse(latest.handled_at) < HANDLED_SHOWN_FOR
    ? { state: 'handled', at: latest.handled_at }
    : undefined;
}

/** Oldest first. One that was confirmed offline is gone at once. */
export function unconfirmedInstructions(held: readonly Instruction[], queue: readonly QueueItem[]): Instruction[] {
  return held
    .filter(({ id }) => !queue.some(({ table, record_id }) => table === 'instruction_receipts' && record_id === id))
    .sort((a, b) => a.created_at.localeCompare(b.created_at));
}
