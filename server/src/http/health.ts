import { randomUUID } from 'node:crypto';

import { HEALTH_ROUTES } from '@telehf/domain/health';
import { sql } from 'kysely';

import type { Tx } from '../db/store';
import type { Services } from '../services';
import type { App } from './app';
import { unavailable } from './errors';
import { implement } from './implement';

/** Leaves nothing behind, but has to reach the disk. A full or read-only database still answers a read. */
async function writeAndErase({ db }: Tx): Promise<void> {
  const id = randomUUID();
  await sql`insert into unannounced_commits (id) values (${id})`.execute(db);
  await sql`delete from unannounced_commits where id = ${id}`.execute(db);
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
