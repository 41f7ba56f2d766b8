import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { FastifyBaseLogger } from 'fastify';

import type { Config } from '../config';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Store } from './store';

/** As `DATA_DIR`, keeps the database in memory. */
export const IN_MEMORY = ':memory:';

export function sqliteFileIn(dataDir: string): string {
  return join(dataDir, 'telehf.sqlite');
}

function ownerOnlySqliteFile(dataDir: string): string {
  if (dataDir === IN_MEMORY) return IN_MEMORY;
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = sqliteFileIn(dataDir);
  // SQLite gives its other files this one's mode.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  return file;
}

/** The database as it is, without migrating it. */
export function connect(config: Config, log: FastifyBaseLogger): Store {
  return config.DATABASE_URL
    ? openPostgres(config.DATABASE_URL, log)
    : openSqlite(ownerOnlySqliteFile(config.DATA_DIR));
}

/** Migrates all the way or not at all. Kysely sees to that itself only on PostgreSQL. */
export function migrateStore(store: Store, version?: string): Promise<void> {
  return store.dialect === 'postgres' ? migrate(store.db, version) : store.write(({ db }) => migrate(db, version));
}

export async function openStore(config: Config, log: FastifyBaseLogger): Promise<Store> {
  const store = connect(config, log);
  try {
    await migrateStore(store);
  } catch (error) {
    await store.close();
    throw error;
  }
  return store;
}
