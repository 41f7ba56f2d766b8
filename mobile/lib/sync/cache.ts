import { merge, type RecordChange } from '@telehf/domain/pull/merge';
import type { HeldRecords, PullReply } from '@telehf/domain/pull/schemas';

import { FIRST_RELEASE_CACHE_KEY, recordsOfFirstRelease } from './first-release-cache';
import type { Device } from './queue';

const KEY_PREFIX = 'telehf.cache.';
/** Says whose records the other keys hold, and up to which token. */
const HEAD_KEY = `${KEY_PREFIX}head`;
const FORMAT = 1;

/** The server's records that a patient's device holds, so that its screens work offline. */
export interface Cache {
  ownerId: string | null;
  /** Without one, the next pull brings everything. */
  token?: string;
  records: HeldRecords;
}

type CacheDevice = Pick<Device, 'storage' | 'withLock'>;

export const EMPTY_CACHE: Cache = { ownerId: null, records: {} };

export function afterPull(cache: Cache, ownerId: string, { token, changes }: PullReply): Cache {
  const held: Partial<Record<string, object[]>> = cache.records;
  const merged = Object.entries<RecordChange<object>>(changes).map(([kind, change]) => [
    kind,
    merge(held[kind], change),
  ]);
  return { ownerId, token, records: { ...held, ...Object.fromEntries(merged) } };
}

async function storedKeys({ storage }: CacheDevice): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX) || key === FIRST_RELEASE_CACHE_KEY);
}

async function readStored(device: CacheDevice, keys: string[]): Promise<Cache> {
  const stored = new Map(await device.storage.multiGet(keys));
  const head = stored.get(HEAD_KEY);
  if (!head) return recordsOfFirstRelease(stored.get(FIRST_RELEASE_CACHE_KEY)) ?? EMPTY_CACHE;
  const { format, ...ownerAndToken } = JSON.parse(head);
  if (format !== FORMAT) return EMPTY_CACHE;
  const kinds = [...stored].filter(([key]) => key !== HEAD_KEY && key !== FIRST_RELEASE_CACHE_KEY);
  const records = kinds.map(([key, value]) => [key.slice(KEY_PREFIX.length), JSON.parse(value ?? '')]);
  return { ...ownerAndToken, records: Object.fromEntries(records) };
}

async function removeStored(device: CacheDevice): Promise<void> {
  // The head first, so that no token outlasts the records that it stands for.
  for (const key of new Set([HEAD_KEY, ...(await storedKeys(device))])) await device.storage.removeItem(key);
}

/** What cannot be read is pulled again. */
export async function readCache(device: CacheDevice, ownerId: string): Promise<Cache> {
  const read = async (): Promise<Cache> => readStored(device, await storedKeys(device));
  const cache = await device.withLock('cache', read).catch(() => EMPTY_CACHE);
  return cache.ownerId === ownerId ? cache : EMPTY_CACHE;
}

/** Each kind has a key, and only those that differ from the disk's are written. Says whether `after` is on disk. */
export function writeCache(device: CacheDevice, before: Cache, after: Cache): Promise<boolean> {
  const { ownerId, token } = after;
  const { storage } = device;

  async function write(): Promise<boolean> {
    const onDisk = await readStored(device, [HEAD_KEY]).catch(() => EMPTY_CACHE);
    if (onDisk.token === token) return true;
    if (onDisk.ownerId !== ownerId) await removeStored(device);
    // Another tab, a failed write or a need for space may have left the disk with something else than `before`.
    const unchanged = onDisk.token && onDisk.token === before.token ? Object.values<unknown>(before.records) : [];

    await storage.setItem(HEAD_KEY, JSON.stringify({ format: FORMAT, ownerId }));
    for (const [kind, records] of Object.entries(after.records))
      if (!unchanged.includes(records)) await storage.setItem(KEY_PREFIX + kind, JSON.stringify(records));
    await storage.setItem(HEAD_KEY, JSON.stringify({ format: FORMAT, ownerId, token }));
    return true;
  }
  return device.withLock('cache', write).catch(() => false);
}

export function dropCache(device: CacheDevice): Promise<void> {
  return device.withLock('cache', () => removeStored(device));
}
