import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { expect, onTestFinished, test } from 'vitest';

import { TestClock } from '../testing/clock';
import { backupOf, newDatabase, newPath, onSqlite, serverOn, serving } from '../testing/on-disk';
import { callAs, TEST_PASSWORD } from '../testing/programme';

const TELEHF = ['--import', 'tsx', fileURLToPath(new URL('main.ts', import.meta.url))];
const environment = (settings) => ({ env: { ...settings, PORT: '0' } });
const telehf = (settings, ...words) =>
  promisify(execFile)(process.execPath, [...TELEHF, ...words], environment(settings));
const failure = (words) => ({ code: 1, stderr: expect.stringContaining(words) });

async function serveInOwnProcess(settings, startLog = []) {
  const server = spawn(process.execPath, [...TELEHF, 'serve'], environment(settings));
  onTestFinished(() => void server.kill('SIGKILL'));
  for await (const line of createInterface({ input: server.stdout })) {
    if (line.includes('listening')) return server;
    startLog.push(line);
  }
  throw new Error('The server did not start');
}

function kill(server) {
  server.kill('SIGKILL');
  return once(server, 'exit');
}

test.skipIf(process.env.TEST_DATABASE_URL)(
  'a SQLite folder takes one server, other commands beside it, and a new server after a kill',
  async () => {
    const settings = onSqlite();
    const first = await serveInOwnProcess(settings);
    const { one_time_password, database } = JSON.parse(
      (await telehf(settings, 'create-admin', 'admin', '--json')).stdout,
    );
    expect(database).toBe(`${settings.DATA_DIR}/telehf.sqlite`);
    expect((await telehf(settings, 'backup', newPath())).stdout).toContain('Wrote');
    await expect(telehf(settings, 'serve')).rejects.toMatchObject(failure(`is running on ${settings.DATA_DIR}`));

    await kill(first);
    // The command dated the one-time password by the real clock.
    const { app } = await serverOn(settings, new TestClock(Date.now()));
    expect((await callAs(app)('POST', '/auth/login', { user_id: 'admin', password: one_time_password })).status).toBe(
      200,
    );
  },
);

test('without the programme’s number, the operator is warned, and the accounts screen is told', async () => {
  const [settings, startLog] = [{ ...(await newDatabase()), PROGRAMME_PHONE: '' }, []];
  await kill(await serveInOwnProcess(settings, startLog));
  expect(startLog.join()).toContain('PROGRAMME_PHONE is not set');
  const { app } = await serving(settings);
  const { body } = await callAs(app)('POST', '/auth/login', { user_id: 'admin', password: TEST_PASSWORD });
  expect(body.account.programme.phone).toBeNull();
});

test('restore refuses beside a server, says what to do next, and takes --unchanged', async () => {
  const [source, lost, moved] = [onSqlite(), await newDatabase(), await newDatabase()];
  await serving(source);
  const file = await backupOf(source);

  const startedTooEarly = await serveInOwnProcess(lost);
  await expect(telehf(lost, 'restore', file)).rejects.toMatchObject(failure('Stop it first'));
  await kill(startedTooEarly);
  expect((await telehf(lost, 'restore', file)).stdout).toMatch(/2027-03-10T09:00.*telehf create-admin.*telehf serve/s);
  expect((await telehf(moved, 'restore', file, '--unchanged')).stdout).toContain('Everyone can sign in as before');

  const logIn = ({ app }) => callAs(app)('POST', '/auth/login', { user_id: 'specialist', password: TEST_PASSWORD });
  expect((await logIn(await serverOn(lost))).status).toBe(403);
  expect((await logIn(await serverOn(moved))).status).toBe(200);
});

test('a token for the feed is created beside a running server', async () => {
  const settings = await newDatabase();
  const { app } = await serverOn(settings);
  const { token } = JSON.parse((await telehf(settings, 'create-token', ' eHealth ', '--json')).stdout);
  expect((await callAs(app, token)('GET', '/feed')).status).toBe(200);
});
