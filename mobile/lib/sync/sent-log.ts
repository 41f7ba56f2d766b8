import { DAY } from '@telehf/domain/time';

import type { Disk } from './disk';
import { parseItem, type QueueItem, restoreIdOf } from './item';

const SENT_KEY_PREFIX = 'telehf.sent.';
const LAST_SEQUENCE_KEY = 'telehf.sequence';
const KEPT_DAYS = 30;

/** What was delivered on one day, an item on each line. */
interface Page {
  key: string;
  /** Counted from 1970, by the server's clock. */
  day: number;
  restoreId: string;
}

function toPage(key: string): Page {
  const [, day, restoreId = ''] = key.slice(SENT_KEY_PREFIX.length).split('.');
  return { key, day: Number(day), restoreId };
}

/**
 * The items that have left one patient's queue, kept in case the server is restored from a backup that lacks them.
 * A page's key says all that is needed to notice a restore, so neither saving nor starting reads a page.
 */
export class SentLog {
  private readonly prefix: string;

  constructor(
    private readonly disk: Disk,
    ownerId: string,
  ) {
    this.prefix = `${SENT_KEY_PREFIX}${ownerId}.`;
  }

  /** New items are numbered above it, so that kept ones go back in front of them. */
  async lastSequence(): Promise<number> {
    const [stored] = await this.disk.read([LAST_SEQUENCE_KEY]);
    return Number(stored) || 0;
  }

  async append(items: readonly QueueItem[]): Promise<void> {
    const last = Math.max(await this.lastSequence(), ...items.map((item) => item.sequence));
    await this.disk.write(LAST_SEQUENCE_KEY, String(last));
    for (const key of new Set(items.map((item) => this.keyOf(item)))) {
      const lines = items.filter((item) => this.keyOf(item) === key).map((item) => JSON.stringify(item));
      await this.disk.write(key, [...(await this.disk.read([key])), ...lines].join('\n'));
    }
  }

  async pages(): Promise<Page[]> {
    return (await this.disk.keys(this.prefix)).map(toPage);
  }

  async itemsOn({ key }: Page): Promise<QueueItem[]> {
    const [lines = ''] = await this.disk.read([key]);
    return lines.split('\n').flatMap((line) => parseItem(line) ?? []);
  }

  async clear(): Promise<void> {
    for (const { key } of await this.pages()) await this.disk.remove(key);
  }

  /** Of every account on this device, since one that has signed out may never return. */
  async dropExpired(serverTime: number): Promise<void> {
    for (const { key, day } of (await this.disk.keys(SENT_KEY_PREFIX)).map(toPage))
      if ((day + 1 + KEPT_DAYS) * DAY <= serverTime) await this.disk.remove(key);
  }

  private keyOf(item: QueueItem): string {
    const day = Math.floor(Date.parse(item.delivered_at ?? item.acted_at) / DAY);
    return `${this.prefix}${day}.${restoreIdOf(item)}`;
  }
}
