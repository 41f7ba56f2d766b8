import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';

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

/** Creates the file and its folder where they are missing. */
export function ownerOnlyFile(file: string): string {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  // SQLite gives its other files this one's mode.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  return file;
}

/** For the operator, without the password. Ask before opening it, which creates a missing file. */
export function describeDatabase({ DATA_DIR, DATABASE_URL }: Config): string {
  if (DATABASE_URL) {
    const url = URL.parse(DATABASE_URL);
    return url ? `PostgreSQL at ${url.host}${url.pathname}` : 'PostgreSQL, as in DATABASE_URL';
  }
  const file = resolve(sqliteFileIn(DATA_DIR));
  return existsSync(file) ? file : `${file} (new: if the programme has one already, check DATA_DIR)`;
}

/** The database as it is, without migrating it. */
export function connect({ DATA_DIR, DATABASE_URL }: Config, log: FastifyBaseLogger): Store {
  if (DATABASE_URL) return openPostgres(DATABASE_URL, log);
  return openSqlite(DATA_DIR === IN_MEMORY ? IN_MEMORY : ownerOnlyFile(sqliteFileIn(DATA_DIR)), log);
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
