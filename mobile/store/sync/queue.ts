import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { withLock } from '@/lib/platform/shared-storage';
import { dropCache } from '@/lib/sync/cache';
import { type Device, Queue } from '@/lib/sync/queue';
import type { Thunk } from '@/store/core';
import { selectPatientProfileId } from '@/store/session';

import { syncChanged } from './slices';

export const device: Device = {
  storage: AsyncStorage,
  dropCaches: () => dropCache(device),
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

/** The action that copies a queue to the screens. A failed read keeps the last copy: it is not an empty queue. */
export function readQueue(ownerId: string): Promise<ReturnType<typeof syncChanged>> {
  return queueOf(ownerId)
    .readSaved()
    .then(
      ({ items, damaged }) => syncChanged({ items, hasDiskFault: damaged > 0 }),
      () => syncChanged({ hasDiskFault: true }),
    );
}

export const showQueue = (): Thunk => (dispatch, getState) =>
  // In turn, so that an older read never replaces a newer one.
  withLock('queue-show', async () => {
    const ownerId = selectPatientProfileId(getState());
    if (!ownerId) return;
    const copy = await readQueue(ownerId);
    if (ownerId === selectPatientProfileId(getState())) dispatch(copy);
  });
