import { randomUUID } from 'node:crypto';

import { HEALTH_ROUTES } from '@telehf/domain/health';

import type { Tx } from '../db/store';
import type { App } from '../http/app';
import { unavailable } from '../http/errors';
import { implement } from '../http/implement';
import type { Services } from '../services';

/** Leaves nothing behind, but has to reach the disk. A full or read-only database still answers a read. */
async function writeAndErase({ db }: Tx): Promise<void> {
  const id = randomUUID();
  await db.insertInto('health_probes').values({ id }).execute();
  await db.deleteFrom('health_probes').where('id', '=', id).execute();
}

export function registerHealth(app: App, { store }: Services): void {
  // Shared, since anyone may call.
  let probe: Promise<void> | undefined;

  implement(app, HEALTH_ROUTES, {
    async checkHealth() {
      if (!store.bus.isListening) throw unavailable();
      probe ??= store.write(writeAndErase).finally(() => (probe = undefined));
      await probe.catch(() => Promise.reject(unavailable()));
    },
  });
}
