import { createHmac, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { MINUTE, SECOND } from '@telehf/domain/time';
import { describe, expect, onTestFinished } from 'vitest';

import { readConfig } from '../config';
import { test } from '../testing/fixture';
import { startProgramme } from '../testing/programme';
import { startSecondServer } from '../testing/second-server';
import { inCall, joinOnSocket, scheduleVisit, visitStatus } from '../testing/visits';
import { iceServers } from './relay';

const NOTE = { status: 'completed', note: 'Ankles swollen', follow_up: false };

const participants = ({ store }) => store.db.selectFrom('call_participants').selectAll().execute();

async function drop(programme, { socket }) {
  socket.terminate();
  await expect
    .poll(async () => (await participants(programme)).some((participant) => participant.closed), { timeout: 30_000 })
    .toBe(true);
}

async function passSeconds({ clock }, count, ...answering) {
  for (let second = 0; second < count; second++) {
    await clock.advance(SECOND);
    for (const socket of answering) await socket.settle();
  }
}

describe('a call', () => {
  test('can be joined only inside its window, and rejoined after it', async ({ programme }) => {
    const { app, patient, assistant, clock } = programme;
    const { id } = (await scheduleVisit(programme, 11)).body;
    expect(await (await joinOnSocket(app, patient, id)).next('error')).toMatchObject({ error: 'join_not_open' });
    await clock.advance(MINUTE);
    expect(await (await joinOnSocket(app, assistant, id)).next('visit.state')).toMatchObject({
      status: 'live',
      ice_servers: [],
    });
    await clock.advance(41 * MINUTE);
    expect(await (await joinOnSocket(app, patient, id)).next('error')).toMatchObject({ error: 'join_closed' });
    expect(await (await joinOnSocket(app, await assistant.renew(), id)).next('visit.state')).toMatchObject({
      status: 'live',
    });
  });

  test('passes any signal on, and answers a bad or foreign one only to its sender', async ({ programme }) => {
    const { id, patient, assistant } = await inCall(programme);
    const stranger = await joinOnSocket(programme.app, await programme.addPatient(), id);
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
    const join_id = randomUUID();
    const first = await joinOnSocket(app, patient, id, { join_id });
    await joinOnSocket(app, patient, id);
    expect(await first.next('error')).toMatchObject({ error: 'replaced' });
    expect(await (await joinOnSocket(app, patient, id, { join_id, resume: true })).next('error')).toMatchObject({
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

  test('stays live after a hang-up, and is not aborted when the one left behind drops out', async ({ programme }) => {
    const { id, patient, assistant } = await inCall(programme);
    assistant.send({ type: 'visit.leave', visit_id: id });
    await assistant.settle();
    await drop(programme, patient);
    await passSeconds(programme, 16);
    expect([await visitStatus(programme, id), await participants(programme)]).toEqual(['live', []]);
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
    await drop(programme, await joinOnSocket(programme.app, programme.patient, id));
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
        // What a dead server leaves behind: a participant whose lease nobody renews.
        await programme.store.db
          .updateTable('call_participants')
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

test('a no-show is noted only once the window has closed, and only once', async ({ programme }) => {
  const { app, assistant, clock } = programme;
  const waitedIn = (await scheduleVisit(programme, 0, { duration_min: 15 })).body;
  const unjoined = (await scheduleVisit(programme, 15)).body;
  const note = async ({ id }) =>
    (await (await assistant.renew()).call('POST', `/televisits/${id}/note`, { ...NOTE, status: 'no_show' })).body;
  await joinOnSocket(app, assistant, waitedIn.id);
  expect([(await note(waitedIn)).error, (await note(unjoined)).error]).toEqual(['join_still_open', 'takes_no_note']);
  await clock.advance(46 * MINUTE);
  for (const visit of [waitedIn, unjoined]) {
    expect(await note(visit)).toMatchObject({ status: 'no_show', note: NOTE.note });
    expect((await note(visit)).error).toBe('takes_no_note');
  }
});

test('a start finds the no-shows of the downtime, and gives a call its 15 seconds anew', async () => {
  const DATA_DIR = mkdtempSync(`${tmpdir()}/telehf-visits-`);
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  const programme = await startProgramme({ settings: { DATA_DIR } });
  const { id } = await inCall(programme);
  const missed = (await scheduleVisit(programme, 25)).body;
  await programme.close();
  await programme.clock.advance(56 * MINUTE);

  const restarted = await startSecondServer(programme);
  onTestFinished(() => restarted.app.close());
  await restarted.app.ready();
  expect(await visitStatus(restarted, missed.id)).toBe('no_show');
  await passSeconds(programme, 14);
  expect(await visitStatus(restarted, id)).toBe('live');
  await passSeconds(programme, 1);
  expect(await visitStatus(restarted, id)).toBe('aborted');
});

test('relay credentials expire and are signed with the secret, and bad relay settings stop the start', () => {
  const config = readConfig({ TURN_URLS: 'turn:127.0.0.1:3478, turns:127.0.0.1:5349', TURN_SECRET: 'secret' });
  const credential = createHmac('sha1', 'secret').update('7200:visit').digest('base64');
  expect(iceServers(config, 'visit', 0)).toEqual([{ urls: config.TURN_URLS, username: '7200:visit', credential }]);
  expect(() => readConfig({ TURN_URLS: 'turn:127.0.0.1' })).toThrow(/TURN_SECRET/);
  expect(() => readConfig({ STUN_URLS: '127.0.0.1' })).toThrow(/STUN_URLS/);
});
