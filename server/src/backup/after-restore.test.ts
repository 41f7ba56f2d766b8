import { HOUR } from '@telehf/domain/time';
import { expect, test } from 'vitest';

import { createOrResetAdmin } from '../administration/issue-access';
import { backupOf, connectTo, newDatabase, onSqlite, serverOn, serving } from '../testing/on-disk';
import { callAs, TEST_PASSWORD, TEST_START } from '../testing/programme';
import { openSocket } from '../testing/socket';
import { restoreBackup } from './restore';

const logIn = ({ app }, user_id, password = TEST_PASSWORD) => callAs(app)('POST', '/auth/login', { user_id, password });
const restoreIdOf = async ({ app }, url = '/health') => (await app.inject(url)).headers['x-restore-id'];

async function restored(file, options) {
  const settings = await newDatabase();
  await restoreBackup(connectTo(settings), file, { now: TEST_START + HOUR, ...options });
  return { ...(await serverOn(settings)), settings };
}

async function throughCreateAdmin(server, userId) {
  const { one_time_password } = await createOrResetAdmin(server.store, userId, TEST_START);
  const call = callAs(server.app, (await logIn(server, userId, one_time_password)).body.token);
  await call('POST', '/auth/password', { current_password: one_time_password, new_password: TEST_PASSWORD });
  await call('POST', '/auth/disclaimer', { version: server.disclaimer.version });
  return call;
}

async function backedUpProgramme() {
  const source = onSqlite();
  const before = await serving(source);
  const leaver = await before.addStaff('assistant', 'leaver');
  const former = await before.addStaff('assistant', 'former');
  await before.admin.call('POST', `/admin/accounts/${former.id}/deactivate`);
  return { ...before, leaver, file: await backupOf(source) };
}

test('every restore, even of one file and as a move, gives every answer a new id', async () => {
  const before = await backedUpProgramme();
  const servers = [before, await restored(before.file), await restored(before.file, { isUnchanged: true })];
  servers.push(await restored(await backupOf(servers[2].settings), { isUnchanged: true, now: 0 }));
  const ids = await Promise.all(servers.map((server) => restoreIdOf(server)));
  expect(ids[0]).toBe('none');
  expect(new Set(ids).size).toBe(4);

  await servers[1].app.close();
  const restarted = await serverOn(servers[1].settings);
  for (const url of ['/health', '/today', '/nowhere', '/%zz']) expect(await restoreIdOf(restarted, url)).toBe(ids[1]);
});

test('after a restore, staff are out and are told why, while phones deliver and raise alerts', async () => {
  const { admin, specialist, assistant, leaver, patient, reading, file } = await backedUpProgramme();
  await admin.call('POST', `/admin/accounts/${leaver.id}/deactivate`);
  const server = await restored(file);

  for (const { userId, token } of [admin, specialist, assistant, leaver]) {
    expect(await logIn(server, userId)).toMatchObject({ status: 403, body: { error: 'awaiting_confirmation' } });
    expect((await callAs(server.app, token)('GET', '/patients')).status).toBe(401);
    await expect(openSocket(server.app, token)).rejects.toThrow('401');
  }
  expect((await logIn(server, 'specialist', 'a guess')).body.error).toBe('not_recognised');
  expect((await logIn(server, 'former')).body.error).toBe('ended');
  expect((await logIn(server, patient.userId)).status).toBe(200);
  const sent = await callAs(server.app, patient.token)('POST', '/vitals/batch', { items: [reading({ spo2: 85 })] });
  expect(sent.body.results).toMatchObject([{ status: 201, high_alert: true }]);
});

test('an administrator from the command line confirms, resets or deactivates each account', async () => {
  const { admin, specialist, assistant, leaver, file } = await backedUpProgramme();
  const server = await restored(file);
  const call = await throughCreateAdmin(server, 'rescuer');
  const review = async () => (await call('GET', '/admin/restore')).body.review;
  expect(await review()).toMatchObject({
    backup_made_at: '2027-03-10T09:00:00.000Z',
    restored_at: '2027-03-10T10:00:00.000Z',
    waiting: ['admin', 'assistant', 'leaver', 'specialist'].map((user_id) => ({ user_id, awaits_confirmation: true })),
  });

  await call('POST', `/admin/accounts/${leaver.id}/deactivate`);
  await call('POST', '/admin/restore/confirm', { account_ids: [specialist.id, assistant.id, leaver.id] });
  expect((await logIn(server, 'specialist')).status).toBe(200);
  expect((await callAs(server.app, specialist.token)('GET', '/patients')).status, 'the old session').toBe(401);
  expect((await logIn(server, 'leaver')).body.error).toBe('ended');
  expect((await call('POST', '/admin/restore/finish')).body.error).toBe('accounts_waiting');

  const { one_time_password } = (await call('POST', `/admin/accounts/${admin.id}/reset`)).body;
  expect((await logIn(server, 'admin', one_time_password)).status).toBe(200);
  expect((await review()).waiting).toEqual([]);
  await call('POST', '/admin/restore/finish');
  expect(await review()).toBeNull();
});

test('a specialist who is still waiting is no successor for the last one', async () => {
  const server = await restored((await backedUpProgramme()).file);
  const call = await throughCreateAdmin(server, 'admin');
  const { id } = (await call('POST', '/admin/staff', { user_id: 'new', display_name: 'New', role: 'specialist' })).body;
  expect((await call('POST', `/admin/accounts/${id}/deactivate`)).body.error).toBe('last_specialist');
});

test('a move makes nobody wait, and does not end the wait of an earlier restore', async () => {
  const { admin, file } = await backedUpProgramme();
  const moved = await restored(file, { isUnchanged: true });
  expect((await callAs(moved.app, admin.token)('GET', '/admin/restore')).body).toEqual({ review: null });

  const unreviewed = await backupOf((await restored(file)).settings, TEST_START + 2 * HOUR);
  for (const isUnchanged of [true, false]) {
    const server = await restored(unreviewed, { isUnchanged });
    expect((await logIn(server, 'leaver')).body.error).toBe('awaiting_confirmation');
    const { review } = (await (await throughCreateAdmin(server, 'admin'))('GET', '/admin/restore')).body;
    expect(review.backup_made_at).toBe('2027-03-10T09:00:00.000Z');
  }
});
