import { readConfig } from '../config';
import { openStore } from '../db/open';
import type { Store } from '../db/store';
import { createLogger } from '../http/logging';

/** Opens the database that the settings name for the time of `work`. The log keeps out of the command's output. */
export async function withStore<Result>(work: (store: Store) => Promise<Result>): Promise<Result> {
  const config = readConfig(process.env);
  const store = await openStore(config, createLogger(config, process.stderr));
  return work(store).finally(() => store.close());
}
