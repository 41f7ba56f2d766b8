import { pino } from 'pino';

import { readConfig } from '../config';
import { openStore } from '../db/open';
import { createTestDatabase } from './database';

/** Vitest's global setup. On PostgreSQL, copying a migrated database is much quicker than migrating one for each test. */
export default async function migratedTemplate(): Promise<() => Promise<void>> {
  const { settings, drop } = await createTestDatabase();
  const store = await openStore(readConfig(settings), pino({ level: 'error' }));
  await store.close();
  process.env.TEST_DATABASE_TEMPLATE = settings.DATABASE_URL?.split('/').at(-1);
  return drop;
}
