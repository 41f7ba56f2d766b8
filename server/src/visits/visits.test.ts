import { createHmac, randomUUID } from 'node:crypto';

import { DAY, MINUTE, SECOND } from '@telehf/domain/time';
import { describe, expect } from 'vitest';

import { readConfig } from '../config';
import { test } from '../testing/fixture';
import { startSecondServer } from '../testing/second-server';
import { openSocket } from '../testing/socket';
import { scheduleVisit, visitStatus } from '../testing/visits';
import { iceServers } from './relay';

const NOTE = { status: 'completed', note: 'Ankles swollen', follow_up: false };

async function join(app, user, visit_id, more = {}) {
  const socket = await openSocket(app, user.token);
  socket.send({ type: 'visit.join', visit_id, ...more });
  await socket.settle();
  return socket;
}

async function inCall(programme) {
  const { id } = (await scheduleVisit(programme)).body;
  return {
    id,
    patient: await join(programme.app, programme.patient, id),
    assistant: await join(programme.app, programme.assistant, id),
  };
}

const seats = ({ store }) => store.db.selectFrom('visit_seats').selectAll().execute();

async function drop(programme, { socket }) {
  socket.terminate();
  await expect.poll(async () => (await seats(programme)).some((seat) => seat.closed), { timeout: 30_000 }).toBe(true);
}

async function passSeconds({ clock }, count, ...answering) {
  for (let second = 0; second < count; second++) {
    await clock.advance(SECOND);
    for (const socket of answering) await socket.settle();
  }
}

describe('scheduling', () => {
  test('refuses a past start, a wrong length and an overlap, but not a visit straight after', async ({ programme }) => {
    const other = { patient_id: (await programme.addPatient()).patientId };
    expect((await scheduleVisit(programme, -3)).body.error).toBe('start_in_past');
    expect((await scheduleVisit(programme, 5, { duration_min: 61 })).status).toBe(422);
    expect((await scheduleVisit(programme, 60)).body.status).toBe('scheduled');
    expect((await scheduleVisit(programme, 79, other)).body.error).toBe('visit_overlap');
    expect((await scheduleVisit(programme, 80, other)).status).toBe(200);
  });

  test('gives one slot to one of two requests at once', async ({ programme }) => {
    const other = { patient_id: (await programme.addPatient()).patientId };
    const answers = await Promise.all([scheduleVisit(programme), scheduleVisit(programme, 5, other)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  test('keeps a weekly time across a clock change, and makes all of a series or none', async ({ programme }) => {
    await scheduleVisit(programme, (7 * DAY) / MINUTE + 120);
    expect((await scheduleVisit(programme, 120, { weeks: 4 })).body.field).toBe('weeks.1');
    await scheduleVisit(programme, 0, { weeks: 4 });
    const { items } = (await programme.patient.call('GET', '/televisits')).body;
    expect(items.map((visit) => visit.starts_at.slice(5, 16))).toEqual([
      '03-10T09:00',
      '03-17T09:00',
      '03-17T11:00',
      '03-24T09:00',
      '03-31T08:00',
    ]);
  });

  test('lets either a join or a cancel win', async ({ programme }) => {
    const { id } = (await scheduleVisit(programme)).body;
    const [socket, cancel] = await Promise.all([
      join(programme.app, programme.patient, id),
      programme.assistant.call('POST', `/televisits/${id}/cancel`),
    ]);
    const outcome = [
      await visitStatus(programme, id),
      cancel.status,
      socket.inbox.some(({ type }) => type === 'error'),
    ];
    expect([
      ['live', 409, false],
      ['cancelled', 200, true],
    ]).toContainEqual(outcome);
  });

  test('moves visits with a reassignment, and cancels them on deactivation', async ({ programme }) => {
    const { id, assistant } = await inCall(programme);
    const later = (await scheduleVisit(programme, 60)).body;
    const successor = await programme.addStaff('assistant');
    await programme.specialist.call('PUT', `/patients/${programme.patient.patientId}/assistant`, {
      assistant_id: successor.id,
    });
    assistant.send({ type: 'signal', visit_id: id, data: {} });
    expect(await assistant.next('error')).toMatchObject({ error: 'not_found' });
    expect((await successor.call('GET', '/televisits')).body.items).toMatchObject([
      { assistant_id: successor.id },
      { assistant_id: successor.id },
    ]);
    await programme.admin.call('POST', `/admin/accounts/${programme.patient.id}/deactivate`, {});
    expect(await visitStatus(programme, later.id)).toBe('cancelled');
  });
});

describe('a call', () => {
  test('can be joined only inside its window, and rejoined after it', async ({ programme }) => {
    const { app, patient, assistant, clock } = programme;
    const { id } = (await scheduleVisit(programme, 11)).body;
    expect(await (await join(app, patient, id)).next('error')).toMatchObject({ error: 'join_not_open' });
    await clock.advance(MINUTE);
    expect(await (await join(app, patient, id)).next('visit.state')).toMatchObject({ status: 'live', ice_servers: [] });
    await clock.advance(41 * MINUTE);
    expect(await (await join(app, await assistant.renew(), id)).next('error')).toMatchObject({ error: 'join_closed' });
    expect(await (await join(app, patient, id)).next('visit.state')).toMatchObject({ status: 'live' });
  });

  test('passes any signal on, and answers a bad or foreign one only to its sender', async ({ programme }) => {
    const { id, patient, assistant } = await inCall(programme);
    const stranger = await join(programme.app, await programme.addPatient(), id);
    stranger.send({ type: 'signal', visit_id: id, data: 'foreign' });
    await stranger.settle();
    patient.send({ type: 'signal', visit_id: id, data: 'x'.repeat(70_000) });
    patient.send({ type: 'signal', visit_id: id });
    patient.send({ type: 'signal', visit_id: id, data: [1, { any: null }] });
    expect(await assistant.next('signal')).toEqual({ type: 'signal', visit_id: id, data: [1, { any: null }] });
    await patient.settle();
    const errors = ({ inbox }) => inbox.flatMap(({ error }) => error ?? []);
    expect([stranger, patient, assistant].map(errors)).toEqual([
      ['not_found', 'not_found'],
      ['too_large', 'invalid'],
      [],
    ]);
  });

  test('goes to a second device, and not back when the first reconnects', async ({ programme }) => {
    const { app, patient } = programme;
    const { id } = (await scheduleVisit(programme)).body;
    const stay_id = randomUUID();
    const first = await join(app, patient, id, { stay_id });
    await join(app, patient, id);
    expect(await first.next('error')).toMatchObject({ error: 'replaced' });
    expect(await (await join(app, patient, id, { stay_id, resume: true })).next('error')).toMatchObject({
      error: 'replaced',
    });
  });

  test('is aborted 15 seconds after a socket closed, and then takes one note', async ({ programme }) => {
    const { id, patient, assistant } = await inCall(programme);
    await drop(programme, patient);
    await passSeconds(programme, 14, assistant);
    expect(await visitStatus(programme, id)).toBe('live');
    await passSeconds(programme, 1);
    expect(await visitStatus(programme, id)).toBe('aborted');
    const note = () => programme.assistant.call('POST', `/televisits/${id}/note`, NOTE);
    expect([(await note()).status, (await note()).status]).toEqual([200, 409]);
  });

  test('is aborted when a socket only looks open', async ({ programme }) => {
    const { id, patient, assistant } = await inCall(programme);
    patient.socket.pause();
    await passSeconds(programme, 19, assistant);
    expect(await visitStatus(programme, id)).toBe('aborted');
    patient.socket.terminate();
  });

  test('stays live when someone who waited alone drops out, until its note is overdue', async ({ programme }) => {
    const { id } = (await scheduleVisit(programme, 0)).body;
    await drop(programme, await join(programme.app, programme.patient, id));
    const overdue = async () =>
      (await (await programme.specialist.renew()).call('GET', '/televisits?only=overdue')).body.items;
    await programme.clock.advance(49 * MINUTE);
    expect(await overdue()).toEqual([]);
    await programme.clock.advance(MINUTE);
    expect(await overdue()).toMatchObject([{ id, status: 'live', present: [], note_overdue: true }]);
  });

  test.runIf(process.env.TEST_DATABASE_URL)(
    'outlives another server’s start, but not a server that died',
    async ({ programme }) => {
      const { id, patient, assistant } = await inCall(programme);
      const second = await startSecondServer(programme);
      try {
        await passSeconds(programme, 20, patient, assistant);
        expect(await visitStatus(programme, id)).toBe('live');
        // What a dead server leaves behind: a seat that nobody renews or closes.
        await programme.store.db
          .updateTable('visit_seats')
          .set({ connection_id: 'gone' })
          .where('party', '=', 'patient')
          .execute();
        await passSeconds(programme, 16, assistant);
        expect(await visitStatus(programme, id)).toBe('aborted');
      } finally {
        await second.app.close();
      }
    },
  );
});

test('a note and its draft never reach the patient, and the follow-up flag makes a task', async ({ programme }) => {
  const { id, patient } = await inCall(programme);
  const { call } = programme.assistant;
  const seenByPatient = async () => JSON.stringify([await programme.patient.call('GET', '/televisits'), patient.inbox]);
  await call('PUT', `/televisits/${id}/draft`, NOTE);
  expect((await call('GET', `/televisits/${id}`)).body.draft).toEqual(NOTE);
  expect(await seenByPatient()).not.toContain('Ankles');
  expect((await call('POST', `/televisits/${id}/note`, { ...NOTE, status: 'no_show' })).body.error).toBe(
    'patient_joined',
  );
  await call('POST', `/televisits/${id}/note`, { ...NOTE, follow_up: true });
  expect(await seenByPatient()).not.toContain('Ankles');
  expect((await call('GET', '/tasks')).body.items).toMatchObject([{ text: NOTE.note }]);
});

test('relay credentials expire and are signed with the secret, and bad relay settings stop the start', () => {
  const config = readConfig({ TURN_URLS: 'turn:127.0.0.1:3478, turns:127.0.0.1:5349', TURN_SECRET: 'secret' });
  const credential = createHmac('sha1', 'secret').update('7200:visit').digest('base64');
  expect(iceServers(config, 'visit', 0)).toEqual([{ urls: config.TURN_URLS, username: '7200:visit', credential }]);
  expect(() => readConfig({ TURN_URLS: 'turn:127.0.0.1' })).toThrow(/TURN_SECRET/);
  expect(() => readConfig({ STUN_URLS: '127.0.0.1' })).toThrow(/STUN_URLS/);
});
