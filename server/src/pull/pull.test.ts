import { randomUUID } from 'node:crypto';
import { brotliDecompressSync } from 'node:zlib';

import { merge } from '@telehf/domain/pull/merge';
import { DAY, HOUR, toInstant } from '@telehf/domain/time';
import { DEFAULT_THRESHOLDS } from '@telehf/domain/vitals/thresholds';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';

import { openChangeLog } from '../changes/log';
import { lockPatient } from '../patients/access';
import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';
import { callAs } from '../testing/programme';
import { duesFor, responseTo } from '../testing/questionnaires';
import { backUp } from '../testing/restored';
import { openSocket } from '../testing/socket';
import { scheduleVisit } from '../testing/visits';
import { storeBatch } from '../vitals/store-batch';
import { KINDS, WATCHED_TABLES } from './kinds';

const REMINDER = { kind: 'medication', title: 'Tablets', times: ['08:00'], days: [3], start_date: '2027-03-01' };
const onPostgres = test.runIf(process.env.TEST_DATABASE_URL);

/** Keeps what it is sent. `pull` returns the changes. */
function deviceOf(user) {
  const device = {
    held: {},
    async pull({ call = user.call, language = 'en' } = {}) {
      const { status, body } = await call('GET', `/sync?language=${language}&token=${device.token ?? ''}`);
      expect(status).toBe(200);
      device.token = body.token;
      for (const [kind, change] of Object.entries(body.changes)) device.held[kind] = merge(device.held[kind], change);
      return body.changes;
    },
    idsOf: (kind) => device.held[kind].map(({ id }) => id).sort(),
  };
  return device;
}

async function record({ reading }, user, values) {
  const item = reading(values);
  await user.call('POST', '/vitals/batch', { items: [item] });
  return item.id;
}

test('the first pull brings every kind, and the next one only what was written', async ({ programme }) => {
  const { patient, assistant, specialist } = programme;
  const [recent] = [await record(programme, patient), await record(programme, patient, { hours_ago: 100 * 24 })];
  const device = deviceOf(patient);
  expect(Object.keys(await device.pull())).toEqual(Object.keys(KINDS));
  expect(device.idsOf('vitals')).toEqual([recent]);

  await record(programme, await programme.addPatient());
  const { token } = device;
  expect(await device.pull()).toEqual({});
  expect(device.token).toBe(token);

  const added = await record(programme, patient, { pulse: 71 });
  expect(await device.pull()).toEqual({
    vitals: { replaces: [added], records: [expect.objectContaining({ pulse: 71 })] },
  });
  await patient.call('PATCH', `/vitals/${added}`, { pulse: 72 });
  await patient.call('DELETE', `/vitals/${recent}`);
  expect(Object.keys(await device.pull())).toEqual(['vitals']);
  expect(device.held.vitals).toMatchObject([{ id: added, pulse: 72 }]);

  const id = randomUUID();
  await assistant.call('POST', '/reminders', { ...REMINDER, id, patient_id: patient.patientId });
  await device.pull();
  for (const done of [true, false, true]) {
    await patient.call('PATCH', `/reminders/${id}`, { mark: { date: '2027-03-10', done } });
    await device.pull();
    expect(device.held.reminders).toMatchObject([{ id, done_dates: done ? ['2027-03-10'] : [] }]);
  }
  const logged = await programme.store.db
    .selectFrom('record_changes')
    .selectAll()
    .where('record_id', '=', id)
    .execute();
  expect(logged, 'the log does not grow with each tick').toHaveLength(2);

  const starts_at = toInstant(programme.clock.now() + HOUR);
  const visit = await assistant.call('POST', '/televisits', {
    patient_id: patient.patientId,
    starts_at,
    duration_min: 15,
  });
  await device.pull();
  await assistant.call('POST', `/televisits/${visit.body.id}/cancel`);
  await specialist.call('PUT', `/patients/${patient.patientId}/thresholds`, { ...DEFAULT_THRESHOLDS, spo2_min: 93 });
  await device.pull();
  expect(device.held.visits).toMatchObject([{ id: visit.body.id, status: 'cancelled' }]);
  expect(device.held.visits[0]).not.toHaveProperty('note');
  expect(device.held.today).toMatchObject([{ thresholds: { spo2_min: 93 } }]);
});

test('a new day brings its dues, a response ends one, and a month or a language brings everything', async ({
  programme,
}) => {
  const { patient, clock } = programme;
  await record(programme, patient, { hours_ago: 80 * 24 });
  const device = deviceOf(patient);
  await device.pull();

  await clock.advance(DAY);
  expect(Object.keys(await device.pull())).toEqual(['today', 'questionnaire_dues', 'questionnaire_history']);
  const [due] = (await duesFor(patient)).items;
  const occasion = { questionnaire_id: due.questionnaire_id, due_date: '2027-03-11' };
  expect(device.held.questionnaire_dues).toContainEqual(expect.objectContaining(occasion));
  await patient.call('POST', '/responses', responseTo(due));
  await device.pull();
  expect(device.held.questionnaire_dues).not.toContainEqual(expect.objectContaining(occasion));
  expect(device.held.questionnaire_history).toContainEqual(
    expect.objectContaining({ ...occasion, status: 'answered' }),
  );

  expect(device.held.vitals).toHaveLength(1);
  await clock.advance(27 * DAY);
  await device.pull();
  expect(device.held.vitals).toEqual([]);
  expect(Object.keys(await device.pull({ language: 'de' }))).toEqual(Object.keys(KINDS));
});

test('a token that is damaged, or another patient’s, brings everything of the caller’s', async ({ programme }) => {
  const id = await record(programme, programme.patient);
  const other = deviceOf(await programme.addPatient());
  await other.pull();
  for (const token of [other.token, 'nonsense']) {
    const device = Object.assign(deviceOf(programme.patient), { token });
    await device.pull();
    expect(device.idsOf('vitals')).toEqual([id]);
  }
});

test('after a restore a device drops what the server lost, and misses nothing new', async ({ programme }) => {
  const { patient } = programme;
  const kept = await record(programme, patient);
  const restore = await backUp(programme);
  for (let count = 0; count < 3; count++) await record(programme, patient);
  const device = deviceOf(patient);
  await device.pull();

  const call = callAs((await restore()).app, patient.token);
  const first = await record(programme, { call });
  await device.pull({ call });
  const second = await record(programme, { call });
  await device.pull({ call });
  expect(device.idsOf('vitals')).toEqual([kept, first, second].sort());
});

onPostgres('a write that began first and commits last is not missed', async ({ programme }) => {
  const { store, patient, clock } = programme;
  const device = deviceOf(patient);
  await device.pull();

  const slow = programme.reading();
  let [hasBegun, commit] = [false];
  const writing = store.write(async (tx) => {
    await sql`select pg_current_xact_id()`.execute(tx.db);
    hasBegun = true;
    await new Promise((resolve) => (commit = resolve));
    const moment = { now: clock.now(), timeZone: 'Europe/Berlin' };
    await storeBatch(tx, await lockPatient(tx, patient.patientId), { items: [slow] }, moment);
  });
  await vi.waitUntil(() => hasBegun);
  const quick = await record(programme, patient);
  await device.pull();
  expect(device.idsOf('vitals')).toEqual([quick]);
  expect(await device.pull(), 'an open transaction has nothing sent twice').toEqual({});

  commit();
  await writing;
  await device.pull();
  expect(device.idsOf('vitals')).toEqual([slow.id, quick].sort());
});

onPostgres('the log outlives a restart, but not a dump’s move to a younger cluster', async ({ programme }) => {
  const { store, restoreId, changeLogId } = programme;
  expect(await openChangeLog(store, WATCHED_TABLES, restoreId)).toBe(changeLogId);
  await sql`update record_changes set position = position + 1000000000`.execute(store.db);
  expect(await openChangeLog(store, WATCHED_TABLES, restoreId)).not.toBe(changeLogId);
});

test('a large answer is compressed for a client that takes it so', async ({ programme: { app, patient } }) => {
  const headers = { authorization: `Bearer ${patient.token}`, 'accept-encoding': 'gzip, br' };
  const answer = await app.inject({ url: '/sync', headers });
  expect(answer.headers['content-encoding']).toBe('br');
  expect(JSON.parse(brotliDecompressSync(answer.rawPayload)).changes.account.records[0].id).toBe(patient.id);
});

test('a moved or cancelled visit is announced to the patient’s app, and comes with its next pull', async ({
  programme,
}) => {
  const { app, patient, assistant, clock } = programme;
  const { body: visit } = await scheduleVisit(programme, 60);
  const [device, socket] = [deviceOf(patient), await openSocket(app, patient.token)];
  await device.pull();

  const starts_at = toInstant(clock.now() + DAY);
  await assistant.call('POST', `/televisits/${visit.id}/move`, { starts_at });
  expect(await socket.next('visit.state')).toMatchObject({ visit_id: visit.id, status: 'scheduled' });
  await device.pull();
  expect(device.held.visits).toMatchObject([{ starts_at, moved_from: visit.starts_at }]);

  await assistant.call('POST', `/televisits/${visit.id}/cancel`, {});
  expect(await socket.next('visit.state')).toMatchObject({ status: 'cancelled' });
  await device.pull();
  expect(device.held.visits).toMatchObject([{ starts_at, status: 'cancelled' }]);
});

test('nothing that staff write for each other reaches the patient, by a pull or the socket', async ({ programme }) => {
  const { app, patient, specialist, assistant } = programme;
  const { raise, act } = monitoring(programme);
  const secret = 'For staff alone';
  const [device, socket] = [deviceOf(patient), await openSocket(app, patient.token)];
  await device.pull();
  async function write(user, method, url, body) {
    const answer = await user.call(method, url, body);
    expect(answer.status, url).toBe(200);
    return answer.body;
  }

  const ofPatient = `/patients/${patient.patientId}`;
  await act(await raise(patient, { spo2: 85 }), 'escalate', { comment: secret });
  await write(assistant, 'POST', `/vitals/${await record(programme, patient)}/strike`, { reason: secret });
  await write(assistant, 'POST', `${ofPatient}/notes`, { kind: 'phone', text: secret });
  await write(patient, 'POST', '/call-requests', { id: randomUUID() });
  for (const { id } of (await write(assistant, 'GET', '/tasks')).items)
    await write(assistant, 'POST', `/tasks/${id}/complete`, { comment: secret });
  const prepared = await write(specialist, 'POST', '/televisits/now', { patient_id: patient.patientId });
  const note = { status: 'completed', by_phone: true, note: secret, follow_up: true };
  await write(specialist, 'PUT', `/televisits/${prepared.id}/draft`, note);
  const pulled = [await device.pull()];
  expect(device.held.visits).toEqual([]);
  await write(specialist, 'POST', `/televisits/${prepared.id}/note`, note);
  await write(specialist, 'POST', `/televisits/${prepared.id}/addenda`, { text: secret });

  pulled.push(await device.pull(), await deviceOf(patient).pull());
  await socket.settle();
  expect(device.held).toMatchObject({
    visits: [{ status: 'completed' }],
    call_requests: [{ handled_at: expect.any(String) }],
  });
  expect(JSON.stringify([pulled, socket.inbox])).not.toContain(secret);
  expect(new Set(socket.inbox.map(({ type }) => type))).toEqual(
    new Set(['vitals.changed', 'patient.changed', 'visit.state']),
  );
});
