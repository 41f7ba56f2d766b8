import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { createBackup } from '../backup/create';
import { readConfig } from '../config';
import { connect } from '../db/open';
import type { Store } from '../db/store';
import { createLogger } from '../http/logging';
import { createServer, type Server } from '../server';
import { TestClock } from './clock';
import { createTestDatabase } from './database';
import { type Programme, startProgramme, TEST_START } from './programme';

// Databases that a second connection can reach. All that is opened here is closed and removed after the test.

type Settings = Record<string, string>;

export const silentLog = createLogger(readConfig({ LOG_LEVEL: 'silent' }));

export function newPath(): string {
  const folder = mkdtempSync(join(tmpdir(), 'telehf-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return join(folder, 'new');
}

export function onSqlite(): Settings {
  return { DATA_DIR: newPath() };
}

/** Of the kind under test. */
export async function newDatabase(): Promise<Settings> {
  if (!process.env.TEST_DATABASE_URL) return onSqlite();
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  return database.settings;
}

export function connectTo(settings: Settings): Store {
  const store = connect(readConfig(settings), silentLog);
  onTestFinished(() => store.close());
  return store;
}

export async function serving(settings: Settings): Promise<Programme> {
  const programme = await startProgramme({ settings });
  onTestFinished(() => programme.close());
  return programme;
}

/** A server on whatever the database holds already. */
export async function serverOn(settings: Settings, clock = new TestClock(TEST_START)): Promise<Server> {
  const server = await createServer(readConfig({ LOG_LEVEL: 'error', ...settings }), { clock });
  onTestFinished(() => server.app.close());
  return server;
}

export async function backupOf(settings: Settings, now = TEST_START): Promise<string> {
  const file = newPath();
  await createBackup(connectTo(settings), file, now);
  return file;
}
