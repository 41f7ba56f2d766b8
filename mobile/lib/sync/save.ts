import { canAlert, type Change, isUnsent } from './item';
import type { KnownTime, Queue } from './queue';

/** `undecided` is on the device, but the server may yet refuse it: another phone may have deleted the entry. */
export type Saved = 'saved' | 'undecided';

/** The change is neither on the device nor at the server. */
export class NotSaved extends Error {
  constructor(
    /** An error code. */
    readonly reason: string,
    /** The patient needs advice all the same. */
    readonly looksHigh = false,
  ) {
    super(reason);
  }

  static from(error: unknown, looksHigh?: boolean): NotSaved {
    return error instanceof NotSaved ? error : new NotSaved('not_saved', looksHigh);
  }
}

/** Sends the queue. For an item that is safe on disk it may resolve early, so as not to keep the patient waiting. */
type SendNow = (isOnDisk: boolean) => Promise<unknown>;

async function saveOrSend(queue: Queue, change: Change, known: KnownTime, sendNow: SendNow): Promise<Saved> {
  const { item: added, isOnDisk } = await queue.addOrHold(change, known);
  if (isOnDisk && change.op === 'insert') return 'saved';

  await sendNow(isOnDisk);
  const [item] = (await queue.read([added]).catch(() => ({ items: [added] }))).items;
  if (!item || !isUnsent(item)) return 'saved';
  if (item.state === 'pending' && (isOnDisk || (await queue.storeInPlaceOfSent(item))))
    return change.op === 'insert' ? 'saved' : 'undecided';

  // A form stays open and says why. A deletion has none, so its refusal stays on the list.
  if (item.op !== 'delete' || !isOnDisk) await queue.discard(item);
  throw new NotSaved((item.state === 'refused' && item.last_error?.error) || 'not_saved', change.looksHigh);
}

/**
 * Resolves once a change is on disk. A reading or a response that the disk does not take is sent directly.
 * Rejects with `NotSaved`.
 */
export async function saveChange(queue: Queue, change: Change, known: KnownTime, sendNow: SendNow): Promise<Saved> {
  try {
    if (canAlert(change)) return await saveOrSend(queue, change, known, sendNow);
    await queue.add(change, known);
    return 'saved';
  } catch (error) {
    throw NotSaved.from(error, change.looksHigh);
  }
}
