import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { readConfig } from '../config';
import { migrateStore, openStore } from '../db/open';
import { createServer } from '../server';
import { startDemo } from '../testing/demo-programme';
import { backupOf, connectTo, newDatabase, newPath, onSqlite, serving, silentLog } from '../testing/on-disk';
import { TEST_PASSWORD } from '../testing/programme';
import { createBackup } from './create';
import { restoreBackup } from './restore';
import { listTables } from './tables';

const AS_A_MOVE = { isUnchanged: true };

async function contentsOf(settings) {
  const { db } = connectTo(settings);
  const contents = {};
  for (const { table } of await listTables(db)) {
    if (table === 'restores') continue;
    const rows = await db.selectFrom(table).selectAll().execute();
    contents[table] = rows.map((row) => JSON.stringify(row, Object.keys(row).sort())).sort();
  }
  return contents;
}

function rewritten(file, change) {
  const copy = newPath();
  writeFileSync(copy, gzipSync(change(gunzipSync(readFileSync(file)).toString())));
  return copy;
}

test('a restore equals its source row for row, from SQLite and back to it', async () => {
  const [source, middle, end] = [onSqlite(), await newDatabase(), onSqlite()];
  const demo = await startDemo(source);
  const display_name = 'Zoë "O\'Neil"\\ \n\r\u2028 🫀 007';
  await demo.store.write(({ db }) =>
    db.updateTable('profiles').set({ display_name }).where('role', '=', 'admin').execute(),
  );
  await demo.app.close();

  await restoreBackup(connectTo(middle), await backupOf(source), AS_A_MOVE);
  await restoreBackup(connectTo(end), await backupOf(middle), AS_A_MOVE);

  const original = await contentsOf(source);
  expect(original.vital_entries.length).toBeGreaterThan(1000);
  expect(await contentsOf(middle)).toEqual(original);
  expect(await contentsOf(end)).toEqual(original);
});

test('a restored programme serves its users, and still checks references', async () => {
  const [source, target] = [onSqlite(), await newDatabase()];
  const { patient, clock } = await serving(source);
  const store = connectTo(target);
  await restoreBackup(store, await backupOf(source), AS_A_MOVE);

  const { app } = await createServer(readConfig({ ...target, LOG_LEVEL: 'error' }), { clock });
  onTestFinished(() => app.close());
  const payload = { user_id: patient.userId, password: TEST_PASSWORD };
  expect((await app.inject({ method: 'POST', url: '/auth/login', payload })).statusCode).toBe(200);
  await expect(sql`update sessions set profile_id = 'nobody'`.execute(store.db)).rejects.toThrow(/foreign key/i);
});

test('a backup taken while readings arrive is one snapshot', async () => {
  const [source, target] = [await newDatabase(), onSqlite()];
  const { patient, reading } = await serving(source);
  const store = connectTo(source);
  let sent = 0;
  // After every query of the backup, another reading with its alert is committed.
  const db = store.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      sent += (await patient.call('POST', '/vitals/batch', { items: [reading({ spo2: 85 })] })).body.results.length;
      return result;
    },
  });
  await patient.call('POST', '/vitals/batch', { items: [reading({ spo2: 85 })] });
  const file = newPath();
  await createBackup({ ...store, db }, file, 0);
  await restoreBackup(connectTo(target), file, AS_A_MOVE);

  const { vital_entries, alert_triggers } = await contentsOf(target);
  expect(sent).toBeGreaterThan(3);
  expect([vital_entries.length, alert_triggers.length]).toEqual([1, 1]);
});

test('restore refuses a database that holds data', async () => {
  const settings = await newDatabase();
  await serving(settings);
  const before = await contentsOf(settings);
  await expect(restoreBackup(connectTo(settings), await backupOf(settings))).rejects.toThrow('holds data');
  expect(await contentsOf(settings)).toEqual(before);
});

test('restore accepts a database on which the server was only started', async () => {
  const [source, target] = [onSqlite(), await newDatabase()];
  await serving(source);
  await (await createServer(readConfig(target))).app.close();
  await restoreBackup(connectTo(target), await backupOf(source), AS_A_MOVE);
  expect(await contentsOf(target)).toEqual(await contentsOf(source));
});

test('restore refuses a file that is cut off, damaged, foreign or newer, and changes nothing', async () => {
  const [source, target] = [onSqlite(), await newDatabase()];
  await serving(source);
  const file = await backupOf(source);
  const bytes = readFileSync(file);
  const store = connectTo(target);
  const flipped = (at) => bytes.map((byte, index) => (index === at ? byte ^ 0x55 : byte));
  const damaged = [0, 5, bytes.length >> 1, bytes.length - 1].map((length) => bytes.subarray(0, length));
  damaged.push(...[0, 40, bytes.length >> 1, bytes.length - 6].map(flipped), Buffer.from('SQLite format 3'));

  for (const content of damaged) {
    const copy = newPath();
    writeFileSync(copy, content);
    await expect(restoreBackup(store, copy)).rejects.toThrow('cut off, damaged or not a TeleHF backup');
  }
  await expect(
    restoreBackup(
      store,
      rewritten(file, (text) => text.replace(/^\[.*\n/m, '')),
    ),
  ).rejects.toThrow('cut off');
  const newer = rewritten(file, (text) => text.replace(/"schema":"[^"]*"/, '"schema":"9999-future"'));
  await expect(restoreBackup(store, newer)).rejects.toThrow('newer release');
  await expect(restoreBackup(store, newPath())).rejects.toThrow('There is no file');
  expect(await contentsOf(target)).toEqual({});
});

test('a restore that fails midway leaves no rows, and can be run again', async () => {
  const [source, target] = [onSqlite(), await newDatabase()];
  const { assistant } = await serving(source);
  const file = await backupOf(source);
  const store = connectTo(target);

  const dangling = rewritten(file, (text) => text.replace(assistant.id, randomUUID()));
  await expect(restoreBackup(store, dangling)).rejects.toThrow(/refer to missing|foreign key/);
  expect(Object.values(await contentsOf(target)).flat()).toEqual([]);
  await restoreBackup(store, file, AS_A_MOVE);
  expect(await contentsOf(target)).toEqual(await contentsOf(source));
});

test('a backup from an older release is restored and migrated', async () => {
  const [source, target] = [onSqlite(), await newDatabase()];
  await migrateStore(connectTo(source), '0001-accounts');
  await sql`insert into password_failures values ('key', 'user', 1, 2)`.execute(connectTo(source).db);
  await restoreBackup(connectTo(target), await backupOf(source), AS_A_MOVE);
  expect(await contentsOf(target)).toMatchObject({ password_failures: [expect.any(String)], vital_entries: [] });
});

test('backup overwrites nothing, and leaves no file when it fails', async () => {
  const settings = await newDatabase();
  const file = newPath();
  await expect(createBackup(connectTo(settings), file, 0)).rejects.toThrow('holds no TeleHF programme');
  expect(existsSync(file)).toBe(false);
  await serving(settings);
  writeFileSync(file, 'precious');
  await expect(createBackup(connectTo(settings), file, 0)).rejects.toThrow('exists already');
  expect(readFileSync(file, 'utf8')).toBe('precious');
});

test('data files and backups are readable by their owner only', async () => {
  const settings = onSqlite();
  await serving(settings);
  const files = readdirSync(settings.DATA_DIR).map((name) => join(settings.DATA_DIR, name));
  expect(files).toHaveLength(3);
  for (const path of [settings.DATA_DIR, ...files, await backupOf(settings)])
    expect(statSync(path).mode & 0o077, path).toBe(0);
});

test('a database from a newer release is refused, untouched', async () => {
  const settings = await newDatabase();
  const store = await openStore(readConfig(settings), silentLog);
  await sql`update kysely_migration set name = '9999-future' where name = '0009-bus'`.execute(store.db);
  await store.close();
  const state = () =>
    settings.DATA_DIR ? readFileSync(join(settings.DATA_DIR, 'telehf.sqlite'), 'base64') : contentsOf(settings);
  const before = await state();

  await expect(createServer(readConfig(settings))).rejects.toThrow(
    'from a newer release of TeleHF (schema 9999-future)',
  );
  expect(await state()).toEqual(before);
});
