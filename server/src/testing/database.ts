import { randomUUID } from 'node:crypto';

import pg from 'pg';

import { IN_MEMORY } from '../db/open';

export interface TestDatabase {
  settings: Record<string, string>;
  drop(): Promise<void>;
}

async function runOnServer(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: a new one on the given PostgreSQL server, or else SQLite in memory. */
export async function createTestDatabase(
  serverUrl = process.env.TEST_DATABASE_URL,
  template = 'template1',
): Promise<TestDatabase> {
  if (!serverUrl) return { settings: { DATA_DIR: IN_MEMORY }, drop: () => Promise.resolve() };
  const name = `telehf_test_${randomUUID().replaceAll('-', '')}`;
  await runOnServer(serverUrl, `create database ${name} template ${template}`);
  return {
    settings: { DATABASE_URL: new URL(name, serverUrl).href },
    drop: () => runOnServer(serverUrl, `drop database ${name} with (force)`),
  };
}
