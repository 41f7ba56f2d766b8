import { toInstant, toOptionalInstant } from '@telehf/domain/time';

import type { Contact } from '@/lib/api/client';
import type { WithLock } from '@/lib/platform/locks';

import { Disk, type Storage } from './disk';
import { type Change, isResent, isUnsent, parseItem, type QueueItem, restoreIdOf } from './item';
import { SentLog } from './sent-log';

export const QUEUE_KEY_PREFIX = 'telehf.queue.';
const DEVICE_KEY = 'telehf.device';
const NOT_TRIED = { state: 'pending', attempts: 0, last_error: null, retry_at: null } as const;

export interface Device {
  storage: Storage;
  /** Frees the storage of what can be fetched again. */
  dropCaches(): Promise<void>;
  withLock: WithLock;
  now(): number;
  newId(): string;
}

export interface KnownTime {
  lastContact: number | null;
  clockShift: number;
}

export interface QueueContents {
  items: QueueItem[];
  /** Stored items that cannot be understood. They are left on disk, and hold up nothing. */
  damaged: number;
}

/** One patient's changes on disk, a key for each. Make one for each patient: it holds what a full disk did not take. */
export class Queue {
  private readonly prefix: string;
  private readonly disk: Disk;
  private readonly sent: SentLog;
  /** The ids of items that the disk did not take. */
  private readonly unsaved = new Set<string>();

  constructor(
    readonly device: Device,
    ownerId: string,
  ) {
    this.prefix = `${QUEUE_KEY_PREFIX}${ownerId}.`;
    this.disk = new Disk(device.storage, () => device.dropCaches());
    this.sent = new SentLog(this.disk, ownerId);
  }

  /** Resolves once the item is on disk, and rejects if it is not. */
  add(change: Change, known: KnownTime): Promise<QueueItem> {
    return this.exclusively(async () => {
      const item = await this.newItem(change, known);
      await this.disk.write(this.keyOf(item), JSON.stringify(item));
      return item;
    });
  }

  /** Like `add`, but an item that the disk does not take is held in memory, from where it can be sent. */
  addOrHold(change: Change, known: KnownTime): Promise<{ item: QueueItem; isOnDisk: boolean }> {
    return this.exclusively(async () => {
      const item = await this.newItem(change, known);
      return { item, isOnDisk: await this.saveOrHold(item) };
    });
  }

  /** The last resort for a held item: the server most likely has what was sent, and certainly lacks this. */
  storeInPlaceOfSent(item: QueueItem): Promise<boolean> {
    return this.exclusively(async () => {
      const oldestFirst = (await this.sent.pages()).sort((a, b) => a.day - b.day);
      for (const { key } of oldestFirst) {
        await this.disk.remove(key);
        if (await this.saveOrHold(item)) return true;
      }
      return false;
    });
  }

  /** Rejects if the disk fails: that is not an empty queue. */
  async read(among?: readonly QueueItem[]): Promise<QueueContents> {
    const stored = await this.disk.read(among?.map((item) => this.keyOf(item)) ?? (await this.disk.keys(this.prefix)));
    const items = stored.flatMap((value) => parseItem(value) ?? []).sort((a, b) => a.sequence - b.sequence);
    return { items, damaged: stored.length - items.length };
  }

  /** Without an item that is neither on disk nor delivered, which must not pass for saved. */
  async readSaved(): Promise<QueueContents> {
    const { items, damaged } = await this.read();
    return { items: items.filter((item) => !this.unsaved.has(item.id) || !isUnsent(item) || isResent(item)), damaged };
  }

  /** Changes the items as they are now. `undefined` leaves one alone, and `null` removes it. */
  revise(
    change: (item: QueueItem) => Partial<QueueItem> | null | undefined,
    among?: readonly QueueItem[],
  ): Promise<void> {
    return this.exclusively(async () => {
      const finished: QueueItem[] = [];
      // On disk these are as they were. Their later changes stay too, or a restart would show a deleted entry again.
      const heldRecords = new Set<string>();
      for (const item of (await this.read(among)).items) {
        const [key, changes] = [this.keyOf(item), change(item)];
        const revised = { ...item, ...changes };
        const isFinished = changes && revised.state === 'cached' && !revised.advice;
        if (changes === null) await this.disk.remove(key);
        else if (isFinished && heldRecords.has(item.record_id)) this.disk.hold(key, JSON.stringify(revised));
        else if (isFinished) finished.push(revised);
        else if (changes) await this.writeOrHold(revised);
        if (!isFinished && this.disk.isHeld(key)) heldRecords.add(item.record_id);
      }
      if (finished.length > 0) await this.moveToSent(finished);
    });
  }

  /** Without its insert, a record's later changes mean nothing, so they go too. */
  discard(unwanted: QueueItem): Promise<void> {
    const isDoomed = (item: QueueItem): boolean =>
      item.id === unwanted.id || (unwanted.op === 'insert' && item.record_id === unwanted.record_id);
    return this.revise((item) => (isUnsent(item) && isDoomed(item) ? null : undefined));
  }

  retry({ id }: QueueItem): Promise<void> {
    return this.revise((item) =>
      item.id === id && item.state === 'refused' ? { state: 'pending', last_error: null } : undefined,
    );
  }

  /** The restore ids under which the server took what this queue calls sent. All being well, there is one at most. */
  restoreIds(): Promise<string[]> {
    return this.exclusively(async () => {
      const delivered = (await this.read()).items.filter((item) => !isUnsent(item));
      const kept = await this.sent.pages();
      return [...new Set([...delivered.map(restoreIdOf), ...kept.map((page) => page.restoreId)])];
    });
  }

  /** Makes pending again whatever was sent before the server's last restore, and says whether there was any. */
  followRestore({ restoreId, serverTime }: Contact): Promise<boolean> {
    return this.exclusively(async () => {
      const { items } = await this.read();
      const delivered = items.filter((item) => !isUnsent(item) && restoreIdOf(item) !== restoreId);
      await this.putBack(delivered);

      const queued = new Set(items.map((item) => item.id));
      const pages = (await this.sent.pages()).filter((page) => page.restoreId !== restoreId);
      for (const page of pages) {
        const areOnDisk = await this.putBack((await this.sent.itemsOn(page)).filter(({ id }) => !queued.has(id)));
        if (areOnDisk) await this.disk.remove(page.key);
        else this.disk.hold(page.key, null);
      }
      await this.sent.dropExpired(serverTime);
      return delivered.length + pages.length > 0;
    });
  }

  forgetSent(): Promise<void> {
    return this.exclusively(() => this.sent.clear());
  }

  /** Names this installation, so that the server keeps its changes in order whatever its clock does. */
  deviceId(): Promise<string> {
    return this.exclusively(async () => {
      const [known] = await this.disk.read([DEVICE_KEY]);
      if (known) return known;
      const id = this.device.newId();
      await this.disk.writeOrHold(DEVICE_KEY, id);
      return id;
    });
  }

  private async newItem({ looksHigh, ...change }: Change, { lastContact, clockShift }: KnownTime): Promise<QueueItem> {
    const keys = await this.disk.keys(this.prefix);
    const sequences = keys.map((key) => parseInt(key.slice(this.prefix.length), 10) || 0);
    return {
      format: 1,
      id: this.device.newId(),
      sequence: Math.max(await this.sent.lastSequence(), ...sequences) + 1,
      ...change,
      acted_at: toInstant(this.device.now()),
      last_contact: toOptionalInstant(lastContact),
      clock_shift: clockShift,
      ...NOT_TRIED,
      advice: looksHigh ? 'unconfirmed' : null,
    };
  }

  private async saveOrHold(item: QueueItem): Promise<boolean> {
    this.unsaved.add(item.id);
    return (await this.writeOrHold(item)) && this.unsaved.delete(item.id);
  }

  /** Without room for the move they stay, unseen, and are moved with a later one. */
  private async moveToSent(items: readonly QueueItem[]): Promise<void> {
    const isKept = await this.sent.append(items).then(
      () => true,
      () => false,
    );
    for (const item of items) await (isKept ? this.disk.remove(this.keyOf(item)) : this.writeOrHold(item));
  }

  /** Says whether all of them reached the disk. */
  private async putBack(items: readonly QueueItem[]): Promise<boolean> {
    const stored: boolean[] = [];
    for (const item of items)
      stored.push(
        await this.writeOrHold({
          ...item,
          ...NOT_TRIED,
          restore_id: restoreIdOf(item),
          advice: item.advice && 'unconfirmed',
        }),
      );
    return stored.every(Boolean);
  }

  private exclusively<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.device.withLock('queue-write', work);
  }

  // With the id in the key, two tabs that pick the same number cannot overwrite each other.
  private keyOf({ sequence, id }: QueueItem): string {
    return `${this.prefix}${sequence}.${id}`;
  }

  private writeOrHold(item: QueueItem): Promise<boolean> {
    return this.disk.writeOrHold(this.keyOf(item), JSON.stringify(item));
  }
}
