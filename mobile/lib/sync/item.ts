import { errorBody, instant, NEVER_RESTORED } from '@telehf/domain/wire';
import * as z from 'zod';

const weighing = z.object({ entry_id: z.string(), weight_kg: z.number() });

/** A value that raises a high alert, and for a weight gain the weight that it is measured from. */
const highValue = z.object({
  entry_id: z.string(),
  field: z.enum(['weight_kg', 'systolic', 'spo2']),
  value: z.number(),
  baseline: weighing.optional(),
});
export type HighValue = z.infer<typeof highValue>;

/** The stored form of a queue item. Every later release has to read it. */
export const queueItem = z.object({
  format: z.literal(1),
  /** Sent as `change_id` with an update or a deletion. */
  id: z.string(),
  sequence: z.int(),
  table: z.enum(['vitals', 'responses', 'reminders', 'call_requests', 'instruction_receipts']),
  op: z.enum(['insert', 'update', 'delete']),
  record_id: z.string(),
  payload: z.record(z.string(), z.unknown()),
  /** By the phone's clock. */
  acted_at: instant,
  /** The last server time seen before that. */
  last_contact: instant.nullable(),
  /** What was then known to be needed to correct the phone's clock. */
  clock_shift: z.number(),
  /** The queue has shown that the phone's clock was set since that contact. */
  clock_was_set: z.boolean().optional(),
  /** A delivered item stays until the cached data includes it, and its advice has been dismissed. */
  state: z.enum(['pending', 'refused', 'delivered', 'cached']),
  attempts: z.int(),
  last_error: errorBody.nullable(),
  retry_at: instant.nullable(),
  /** `unconfirmed` is the app's own finding; `confirmed` is the server's high alert. */
  advice: z.enum(['unconfirmed', 'confirmed']).nullable(),
  /** What the app's own run of the rules found when the item was saved. */
  high_values: z.array(highValue).optional(),
  /** When the server first took it, by the server's clock, and what the phone's clock then needed. */
  delivered_at: instant.optional(),
  delivered_clock_shift: z.number().optional(),
  /** The server's restore id when it last took it. */
  restore_id: z.string().optional(),
});
export type QueueItem = z.infer<typeof queueItem>;

export type Change = Pick<QueueItem, 'table' | 'op' | 'record_id' | 'payload' | 'high_values'> & {
  /** The app's own run of the rules found a high alert. */
  looksHigh?: boolean;
};

export function parseItem(stored: string): QueueItem | undefined {
  try {
    return queueItem.parse(JSON.parse(stored));
  } catch {
    return undefined;
  }
}

/** Staff may have to act on it, so it goes first, and directly if the disk is full. */
export function canAlert({ table }: Pick<QueueItem, 'table'>): boolean {
  return table !== 'reminders' && table !== 'instruction_receipts';
}

export function restoreIdOf({ restore_id }: QueueItem): string {
  return restore_id ?? NEVER_RESTORED;
}

/** The server had it once, and has been restored since. */
export function isResent(item: QueueItem): boolean {
  return isUnsent(item) && item.restore_id !== undefined;
}

export function isUnsent({ state }: QueueItem): boolean {
  return state === 'pending' || state === 'refused';
}
