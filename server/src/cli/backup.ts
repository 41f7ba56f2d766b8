import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { createBackup } from '../backup/create';
import { restoreBackup } from '../backup/restore';
import { systemClock } from '../clock';
import { type Config, readConfig } from '../config';
import { connect, sqliteFileIn } from '../db/open';
import type { Store } from '../db/store';
import { createLogger } from '../http/logging';

async function withDatabase(config: Config, work: (store: Store) => Promise<number>): Promise<string> {
  const store = connect(config, createLogger(config, process.stderr));
  return (await work(store).finally(() => store.close())).toLocaleString('en');
}

export async function backup(file: string): Promise<void> {
  const config = readConfig(process.env);
  if (!config.DATABASE_URL && !existsSync(sqliteFileIn(config.DATA_DIR))) {
    throw new Error(
      `There is no database in ${resolve(config.DATA_DIR)}. Set DATA_DIR or DATABASE_URL as for the server.`,
    );
  }
  console.log(
    `Wrote ${await withDatabase(config, (store) => createBackup(store, file, systemClock.now()))} rows to ${file}`,
  );
}

export async function restore(file: string): Promise<void> {
  console.log(`Restored ${await withDatabase(readConfig(process.env), (store) => restoreBackup(store, file))} rows`);
}
