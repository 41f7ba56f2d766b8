import { isBatchable, type Run } from './delivery';
import { canAlert, isResent, type QueueItem } from './item';

/** Requests for a call, and a month of responses that is sent again, go singly and must not stand before a reading. */
function urgency(item: QueueItem): number {
  if (!canAlert(item)) return 0;
  return item.table === 'vitals' || (item.table === 'responses' && !isResent(item)) ? 2 : 1;
}

/**
 * The next items to send together: readings and responses first, in their own order.
 * A refused or `failed` item holds up only later changes to its own record.
 */
export function nextRun(items: readonly QueueItem[], failed: ReadonlySet<string>, maxSize: number): Run | undefined {
  const heldRecords = new Set<string>();
  const [first, ...rest] = items
    .filter((item) => {
      if (item.state === 'refused' || failed.has(item.id)) heldRecords.add(item.record_id);
      return item.state === 'pending' && !heldRecords.has(item.record_id);
    })
    .sort((a, b) => urgency(b) - urgency(a) || a.sequence - b.sequence);
  if (!first) return undefined;
  const run: Run = [first];
  for (const item of rest) {
    if (run.length === maxSize || !isBatchable(first) || !isBatchable(item)) break;
    run.push(item);
  }
  return run;
}
