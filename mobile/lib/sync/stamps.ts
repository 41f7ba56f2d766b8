import { type Arrival, CLOCK_TOLERANCE, timeStamps } from '@telehf/domain/sync/phone-clock';

import { canAlert, isResent, type QueueItem } from './item';
import type { Queue } from './queue';

export type Stamped = Pick<QueueItem, 'acted_at' | 'last_contact' | 'clock_shift'>;

export interface DeviceClock {
  deviceNow: number;
  /** What had to be added to it at the last contact. */
  clockShift: number;
}

/** The queue's arrival if it were sent now, as well as this device can tell. */
export function expectedArrival(queue: readonly Stamped[], { deviceNow, clockShift }: DeviceClock): Arrival {
  const lastContact = queue.reduce((last, item) => Math.max(last, Date.parse(item.last_contact ?? '') || 0), 0);
  const now = deviceNow + clockShift;
  if (now >= lastContact - CLOCK_TOLERANCE) return { sentAt: deviceNow, now };
  // The clock was set back to before the last contact, so the queue's own times are the better guide.
  const lastActedAt = queue.reduce((last, item) => Math.max(last, Date.parse(item.acted_at) + item.clock_shift), 0);
  return { sentAt: deviceNow, now: Math.max(lastContact, lastActedAt) };
}

/** The items, marked where the clock was set. The server sees a request at a time, and would miss a sign in another. */
export async function readWithClockMarks(queue: Queue): Promise<QueueItem[]> {
  const { items } = await queue.read();
  const clock = { deviceNow: queue.device.now(), clockShift: items.at(-1)?.clock_shift ?? 0 };
  const unmarked = timeStamps(items, expectedArrival(items, clock))
    .flatMap(({ stamp, span }) => (span && !stamp.clock_was_set ? stamp : []))
    .filter((item) => item.state === 'pending' && canAlert(item) && !isResent(item));
  if (unmarked.length === 0) return items;
  await queue.revise(() => ({ clock_was_set: true }), unmarked);
  return (await queue.read()).items;
}
