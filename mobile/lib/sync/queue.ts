import { toInstant, toOptionalInstant } from '@telehf/domain/time';

import { type Change, isUnsent, type QueueItem, queueItem } from './item';
import type { WithLock } from './locks';

export const QUEUE_KEY_PREFIX = 'telehf.queue.';
const DEVICE_KEY = 'telehf.device';

export interface Device {
  storage: {
    getAllKeys(): Promise<readonly string[]>;
    getItem(key: string): Promise<string | null>;
    multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
  };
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

function parseItem(stored: string): QueueItem | undefined {
  try {
    return queueItem.parse(JSON.parse(stored));
  } catch {
    return undefined;
  }
}

/** One patient's changes on disk, a key for each. Every method rejects if the disk fails. */
export class Queue {
  private readonly prefix: string;

  constructor(
    readonly device: Device,
    ownerId: string,
  ) {
    this.prefix = `${QUEUE_KEY_PREFIX}${ownerId}.`;
  }

  /** Resolves once the item is on disk. */
  add({ looksHigh, ...change }: Change, { lastContact, clockShift }: KnownTime): Promise<QueueItem> {
    return this.exclusively(async () => {
      const sequences = (await this.keys()).map((key) => parseInt(key.slice(this.prefix.length), 10) || 0);
      const item: QueueItem = {
        format: 1,
        id: this.device.newId(),
        sequence: Math.max(0, ...sequences) + 1,
        ...change,
        acted_at: toInstant(this.device.now()),
        last_contact: toOptionalInstant(lastContact),
        clock_shift: clockShift,
        state: 'pending',
        attempts: 0,
        last_error: null,
        retry_at: null,
        advice: looksHigh ? 'unconfirmed' : null,
      };
      await this.write(item);
      return item;
    });
  }

  async read(): Promise<QueueContents> {
    const stored = (await this.device.storage.multiGet(await this.keys())).flatMap(([, value]) => value ?? []);
    const items = stored.flatMap((value) => parseItem(value) ?? []).sort((a, b) => a.sequence - b.sequence);
    return { items, damaged: stored.length - items.length };
  }

  /** Changes the items as they are on disk now. `undefined` leaves one alone, and `null` removes it. */
  revise(change: (item: QueueItem) => Partial<QueueItem> | null | undefined): Promise<void> {
    return this.exclusively(async () => {
      for (const item of (await this.read()).items) {
        const changes = change(item);
        if (changes === undefined) continue;
        const revised = changes && { ...item, ...changes };
        if (!revised || (revised.state === 'cached' && !revised.advice))
          await this.device.storage.removeItem(this.keyOf(item));
        else await this.write(revised);
      }
    });
  }

  /** Without its insert, a record's later changes mean nothing, so they go too. */
  discard(refused: QueueItem): Promise<void> {
    const isDoomed = (item: QueueItem): boolean =>
      item.id === refused.id || (refused.op === 'insert' && item.record_id === refused.record_id);
    return this.revise((item) => (isUnsent(item) && isDoomed(item) ? null : undefined));
  }

  retry({ id }: QueueItem): Promise<void> {
    return this.revise((item) =>
      item.id === id && item.state === 'refused' ? { state: 'pending', last_error: null } : undefined,
    );
  }

  /** Names this installation, so that the server keeps its changes in order whatever its clock does. */
  deviceId(): Promise<string> {
    return this.exclusively(async () => {
      const known = await this.device.storage.getItem(DEVICE_KEY);
      if (known) return known;
      const id = this.device.newId();
      await this.device.storage.setItem(DEVICE_KEY, id);
      return id;
    });
  }

  private exclusively<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.device.withLock('queue-write', work);
  }

  private async keys(): Promise<string[]> {
    return (await this.device.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
  }

  // With the id in the key, two tabs that pick the same number cannot overwrite each other.
  private keyOf({ sequence, id }: QueueItem): string {
    return `${this.prefix}${sequence}.${id}`;
  }

  private write(item: QueueItem): Promise<void> {
    return this.device.storage.setItem(this.keyOf(item), JSON.stringify(item));
  }
}
