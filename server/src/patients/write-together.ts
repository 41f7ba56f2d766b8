import { setTimeout as sleep } from 'node:timers/promises';

import DataLoader from 'dataloader';

import type { Tx } from '../db/store';
import type { Actor } from '../http/actor';
import type { Services } from '../services';
import { type LockedPatient, lockIfFree, lockOwnPatient, ownPatientId } from './access';

const MOST_PER_GROUP = 64;
/** Writes gather while the group before them is stored, but do not wait for one that is stuck. */
const LONGEST_GATHERING = 100;

type Work<Result> = (tx: Tx, patient: LockedPatient) => Promise<Result>;

interface Write<Result> {
  patientId: string;
  work: Work<Result>;
}

/** Undefined for a write that has to go alone. */
type Outcome<Result> = { result: Result } | undefined;

async function runGroup<Result>(tx: Tx, writes: readonly Write<Result>[]): Promise<Outcome<Result>[]> {
  const taken = new Set<string>();
  const running = writes.map(async ({ patientId, work }) => {
    if (taken.has(patientId)) return undefined;
    taken.add(patientId);
    const patient = await lockIfFree(tx, patientId);
    return patient && patient.status !== 'ended' ? { result: await work(tx, patient) } : undefined;
  });
  // Nothing may still be at work when a failure rolls the transaction back.
  await Promise.allSettled(running);
  return Promise.all(running);
}

/**
 * Patients' own writes that arrive together run side by side in one transaction, and so share their queries. A write
 * goes alone afterwards if its patient is locked, or if anything in the group fails, so `work` may run twice.
 */
export function writesTogether<Result>({
  store,
  log,
}: Services): (actor: Actor, work: Work<Result>) => Promise<Result> {
  let lastGroup: Promise<unknown> = Promise.resolve();

  function writeGroup(writes: readonly Write<Result>[]): Promise<Outcome<Result>[]> {
    const group = store
      .write((tx) => runGroup(tx, writes))
      .catch((error: unknown) => {
        log.warn({ err: error }, 'A group of writes failed, so each is tried alone');
        return writes.map(() => undefined);
      });
    lastGroup = group;
    return group;
  }

  const groups = new DataLoader(writeGroup, {
    cache: false,
    maxBatchSize: MOST_PER_GROUP,
    batchScheduleFn: (dispatch) =>
      void Promise.race([lastGroup, sleep(LONGEST_GATHERING, undefined, { ref: false })]).then(() =>
        setImmediate(dispatch),
      ),
  });

  return async (actor, work) => {
    const outcome = await groups.load({ patientId: ownPatientId(actor), work });
    return outcome ? outcome.result : store.write(async (tx) => work(tx, await lockOwnPatient(tx, actor)));
  };
}
