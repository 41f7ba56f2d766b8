import { readConfig } from '../config';
import { describeDatabase, openStore } from '../db/open';
import type { Store } from '../db/store';
import { createLogger } from '../http/logging';

/** Opens the database that the settings name for the time of `work`. The log keeps out of the command's output. */
export async function withStore<Result>(work: (store: Store, database: string) => Promise<Result>): Promise<Result> {
  const config = readConfig(process.env);
  const database = describeDatabase(config);
  const store = await openStore(config, createLogger(config, process.stderr));
  return work(store, database).finally(() => store.close());
}
