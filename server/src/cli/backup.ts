import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { createBackup } from '../backup/create';
import { restoreBackup } from '../backup/restore';
import { systemClock } from '../clock';
import { type Config, readConfig } from '../config';
import { lockDataFolder } from '../db/folder-lock';
import { connect, sqliteFileIn } from '../db/open';
import { hasRunningServer } from '../db/postgres';
import type { Store } from '../db/store';
import { createLogger } from '../http/logging';

const AFTER_A_MOVE = 'Everyone can sign in as before. Next, start the server: telehf serve';
const AFTER_A_LOSS = `No member of staff can sign in, or see an alert, until an administrator has confirmed them. Next:

  1. telehf create-admin USER_ID   (your own user ID, or a new one)
  2. telehf serve
  3. Sign in with the one-time password. Accounts lists who is waiting, and what else has to be checked.

Tokens for the feed have ended: run "telehf create-token" for each that is still needed.
Patients’ phones send their last 30 days again by themselves.`;

async function withDatabase<Result>(config: Config, work: (store: Store) => Promise<Result>): Promise<Result> {
  const store = connect(config, createLogger(config, process.stderr));
  return work(store).finally(() => store.close());
}

export async function backup(file: string): Promise<void> {
  const config = readConfig(process.env);
  if (!config.DATABASE_URL && !existsSync(sqliteFileIn(config.DATA_DIR))) {
    throw new Error(
      `There is no database in ${resolve(config.DATA_DIR)}. Set DATA_DIR or DATABASE_URL as for the server.`,
    );
  }
  const rows = await withDatabase(config, (store) => createBackup(store, file, systemClock.now()));
  console.log(`Wrote ${rows.toLocaleString('en')} rows to ${file}`);
}

export async function restore(file: string, { unchanged }: { unchanged?: boolean }): Promise<void> {
  const config = readConfig(process.env);
  // A server reads the restore's id at its start, so one that is running would never tell the phones.
  lockDataFolder(config);
  const { rows, backupMadeAt } = await withDatabase(config, async (store) => {
    if (store.dialect === 'postgres' && (await hasRunningServer(store.db))) {
      throw new Error('A TeleHF server is running on this database. Stop it first. Nothing was changed.');
    }
    return restoreBackup(store, file, { isUnchanged: unchanged });
  });
  console.log(`Restored ${rows.toLocaleString('en')} rows`);
  console.log(`The backup was made at ${backupMadeAt}.\n\n${unchanged ? AFTER_A_MOVE : AFTER_A_LOSS}`);
}
