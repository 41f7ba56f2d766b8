import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { createBackup } from '../backup/create';
import { restoreBackup } from '../backup/restore';
import { readConfig } from '../config';
import { connect } from '../db/open';
import { createServer, type Server } from '../server';

/** Backs a server up. Each call of the result restores that backup into a new server on the same clock. */
export async function backUp({ store, clock, log }: Server): Promise<() => Promise<Server>> {
  const folder = await mkdtemp(join(tmpdir(), 'telehf-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = join(folder, 'backup');
  await createBackup(store, file, clock.now());

  return async () => {
    const config = readConfig({ LOG_LEVEL: 'error', DATA_DIR: join(folder, randomUUID()) });
    const target = connect(config, log);
    await restoreBackup(target, file).finally(() => target.close());
    const server = await createServer(config, { clock });
    onTestFinished(() => server.app.close());
    return server;
  };
}
