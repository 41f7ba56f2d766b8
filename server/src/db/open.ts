import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import type { FastifyBaseLogger } from 'fastify';

import type { Config } from '../config';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Store } from './store';

/** As `DATA_DIR`, keeps the database in memory. */
export const IN_MEMORY = ':memory:';

function sqliteFile(dataDir: string): string {
  if (dataDir === IN_MEMORY) return IN_MEMORY;
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return join(dataDir, 'telehf.sqlite');
}

export async function openStore(config: Config, log: FastifyBaseLogger): Promise<Store> {
  const store = config.DATABASE_URL ? openPostgres(config.DATABASE_URL, log) : openSqlite(sqliteFile(config.DATA_DIR));
  try {
    await migrate(store.db);
  } catch (error) {
    await store.close();
    throw error;
  }
  return store;
}
