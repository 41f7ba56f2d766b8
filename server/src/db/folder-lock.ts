import { join, resolve } from 'node:path';

import { SECOND } from '@telehf/domain/time';
import Sqlite from 'better-sqlite3';

import type { Config } from '../config';
import { IN_MEMORY, ownerOnlyFile } from './open';

/**
 * Keeps a SQLite folder to this process. The lock is SQLite's own, on an empty file beside the database, so the
 * system lifts it however the process ends, and a backup does not meet it.
 */
export function lockDataFolder({ DATA_DIR, DATABASE_URL }: Config): void {
  if (DATABASE_URL || DATA_DIR === IN_MEMORY) return;
  // The short wait decides between two that start together.
  const lock = new Sqlite(ownerOnlyFile(join(DATA_DIR, 'server.lock')), { timeout: SECOND });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (cause) {
    lock.close();
    if (!(cause instanceof Sqlite.SqliteError) || cause.code !== 'SQLITE_BUSY') throw cause;
    throw new Error(
      `Another TeleHF server, or a restore, is running on ${resolve(DATA_DIR)}. Stop it first. ` +
        'Two servers on one SQLite folder would not hear each other’s alerts: to run several, set DATABASE_URL.',
      { cause },
    );
  }
  // Also keeps the connection, and so the lock, from being garbage-collected.
  process.once('exit', () => lock.close());
}
