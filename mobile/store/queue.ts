import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { withLock } from '@/lib/platform/shared-storage';
import { type Device, Queue } from '@/lib/sync/queue';

import { currentCredentials, store } from '.';
import { cacheStorage } from './cache-storage';
import { syncChanged } from './slices/sync';

const device: Device = {
  storage: AsyncStorage,
  dropCaches: cacheStorage.removeItem,
  withLock,
  now: () => Date.now(),
  newId: randomUUID,
};
const queues = new Map<string, Queue>();

export function queueOf(ownerId: string): Queue {
  const queue = queues.get(ownerId) ?? new Queue(device, ownerId);
  queues.set(ownerId, queue);
  return queue;
}

export function currentPatientProfileId(): string | undefined {
  const account = currentCredentials()?.account;
  return account?.role === 'patient' ? account.id : undefined;
}

/** The action that copies a queue to the screens. A failed read keeps the last copy: it is not an empty queue. */
export function readQueue(ownerId: string): Promise<ReturnType<typeof syncChanged>> {
  return queueOf(ownerId)
    .readSaved()
    .then(
      ({ items, damaged }) => syncChanged({ items, hasDiskFault: damaged > 0 }),
      () => syncChanged({ hasDiskFault: true }),
    );
}

export function showQueue(): Promise<void> {
  // In turn, so that an older read never replaces a newer one.
  return withLock('queue-show', async () => {
    const ownerId = currentPatientProfileId();
    if (!ownerId) return;
    const copy = await readQueue(ownerId);
    if (ownerId === currentPatientProfileId()) store.dispatch(copy);
  });
}
