import { randomUUID } from 'node:crypto';

import { DAY, HOUR, MINUTE, toInstant } from '@telehf/domain/time';
import { expect } from 'vitest';

import { test } from '../testing/fixture';
import { joinOnSocket, scheduleVisit, visitStatus } from '../testing/visits';
import { visitsForPatientsApp } from './patients-own';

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

test('“now” takes the patient’s own visit, or the time up to the next one', async ({ programme }) => {
  const { assistant, patient, clock } = programme;
  const callNow = async ({ patientId }) =>
    (await assistant.call('POST', '/televisits/now', { patient_id: patientId })).body;
  const [other, third] = [await programme.addPatient(), await programme.addPatient()];
  const next = (await scheduleVisit(programme, 8.5)).body;
  expect((await callNow(patient)).id).toBe(next.id);

  const short = await callNow(other);
  expect(short).toMatchObject({ patient_id: other.patientId, status: 'scheduled', duration_min: 8 });
  await joinOnSocket(programme.app, assistant, short.id);
  expect([(await callNow(other)).id, (await callNow(third)).error]).toEqual([short.id, 'visit_overlap']);
  await clock.advance(8 * MINUTE);
  expect((await callNow(third)).error).toBe('visit_overlap');
  await assistant.call('POST', `/televisits/${next.id}/cancel`);
  expect((await callNow(third)).duration_min).toBe(15);
});

test('lets either a join or a cancel win', async ({ programme }) => {
  const { id } = (await scheduleVisit(programme)).body;
  const [socket, cancel] = await Promise.all([
    joinOnSocket(programme.app, programme.patient, id),
    programme.assistant.call('POST', `/televisits/${id}/cancel`),
  ]);
  const outcome = [await visitStatus(programme, id), cancel.status, socket.inbox.some(({ type }) => type === 'error')];
  expect([
    ['live', 409, false],
    ['cancelled', 200, true],
  ]).toContainEqual(outcome);
});

test('cancels the visits of a patient who leaves, also a call that was only prepared', async ({ programme }) => {
  const { app, admin, assistant, patient } = programme;
  const later = (await scheduleVisit(programme, 60)).body;
  const prepared = (await assistant.call('POST', '/televisits/now', { patient_id: patient.patientId })).body;
  await admin.call('POST', `/admin/accounts/${patient.id}/deactivate`, {});
  expect(await visitStatus(programme, later.id)).toBe('cancelled');
  expect(await (await joinOnSocket(app, assistant, prepared.id)).next('error')).toMatchObject({ error: 'visit_over' });
});

test('a patient who has left gets no visit: none scheduled, called or moved', async ({ programme }) => {
  const { admin, assistant, specialist, patient, clock } = programme;
  const { id } = (await scheduleVisit(programme, 60)).body;
  await admin.call('POST', `/admin/accounts/${patient.id}/deactivate`, {});
  const refused = { status: 422, body: { error: 'visit_patient_ended' } };
  expect(await scheduleVisit(programme, 120)).toMatchObject(refused);
  for (const host of [assistant, specialist])
    expect(await host.call('POST', '/televisits/now', { patient_id: patient.patientId })).toMatchObject(refused);
  const tomorrow = { starts_at: toInstant(clock.now() + DAY) };
  expect((await assistant.call('POST', `/televisits/${id}/move`, tomorrow)).status).toBe(409);
});

test('a call that its host never starts blocks nothing, and leaves no no-show', async ({ programme }) => {
  const { app, assistant, patient, clock, store } = programme;
  const { id } = (await assistant.call('POST', '/televisits/now', { patient_id: patient.patientId })).body;
  expect(await (await joinOnSocket(app, patient, id)).next('error')).toMatchObject({ error: 'not_found' });
  const other = (await programme.addPatient()).patientId;
  expect((await assistant.call('POST', '/televisits/now', { patient_id: other })).body.duration_min).toBe(15);
  await clock.advance(HOUR);
  for (const user of [patient, await assistant.renew()])
    expect((await user.call('GET', '/televisits')).body.items).toEqual([]);
  await clock.advance(DAY);
  expect(await store.db.selectFrom('televisits').selectAll().execute()).toEqual([]);
});

test('a host who is over 30 minutes late gets through to the patient, waiting or not', async ({ programme }) => {
  const { app, assistant, patient, clock } = programme;
  const { id } = (await scheduleVisit(programme, 0, { duration_min: 60 })).body;
  const waiting = await joinOnSocket(app, patient, id);
  await clock.advance(31 * MINUTE);
  const callNow = async () =>
    (await (await assistant.renew()).call('POST', '/televisits/now', { patient_id: patient.patientId })).body;
  expect((await callNow()).id).toBe(id);

  waiting.send({ type: 'visit.leave', visit_id: id });
  await waiting.settle();
  expect(await (await joinOnSocket(app, assistant, id)).next('error')).toMatchObject({ error: 'join_closed' });
  expect(await callNow()).toMatchObject({ tentative: true, duration_min: 15 });

  await joinOnSocket(app, patient, id);
  expect(await (await joinOnSocket(app, assistant, id)).next('visit.state')).toMatchObject({ arrived: 'assistant' });
});

test('a repeated request makes one series', async ({ programme }) => {
  const request = { id: randomUUID(), weeks: 4 };
  for (let attempt = 0; attempt < 2; attempt++)
    expect((await scheduleVisit(programme, 60, request)).body.id).toBe(request.id);
  expect((await scheduleVisit(programme, 120, request)).body.error).toBe('already_scheduled');
  expect((await programme.patient.call('GET', '/televisits')).body.items).toHaveLength(4);
});

test('moves the rest of a series, across a clock change, wholly or not at all', async ({ programme }) => {
  const { assistant, patient, clock } = programme;
  await scheduleVisit(programme, 60, { weeks: 4 });
  const list = async () => (await patient.call('GET', '/televisits')).body.items;
  const before = await list();
  const move = async (starts_at) =>
    (await assistant.call('POST', `/televisits/${before[1].id}/move`, { starts_at, following: true })).body;
  const other = { patient_id: (await programme.addPatient()).patientId, starts_at: '2027-03-25T13:00:00Z' };
  await scheduleVisit(programme, 0, other);

  expect(await move('2027-03-18T13:10:00Z')).toMatchObject({ error: 'visit_overlap', field: 'weeks.1' });
  expect((await move('2027-03-09T10:00:00Z')).error).toBe('start_in_past');
  expect(await list()).toEqual(before);

  // A week on, into the series' own slots, and then again as after a lost reply.
  for (let attempt = 0; attempt < 2; attempt++) await move('2027-03-24T10:00:00Z');
  const changed_at = toInstant(clock.now());
  expect(await list()).toMatchObject([
    { starts_at: '2027-03-10T10:00:00.000Z', moved_from: null },
    { starts_at: '2027-03-24T10:00:00.000Z', moved_from: '2027-03-17T10:00:00.000Z', changed_at },
    { starts_at: '2027-03-31T09:00:00.000Z', moved_from: '2027-03-24T10:00:00.000Z', changed_at },
    { starts_at: '2027-04-07T09:00:00.000Z', moved_from: '2027-03-31T09:00:00.000Z', changed_at },
  ]);
});

test('two cancelled series crowd neither tomorrow’s cancellation nor the past out of a patient’s app', async ({
  programme,
}) => {
  const { assistant, patient, clock, store } = programme;
  const cancel = async (inMinutes, weeks) => {
    const { id } = (await scheduleVisit(programme, inMinutes, { weeks })).body;
    await assistant.call('POST', `/televisits/${id}/cancel`, { following: true });
    return id;
  };
  const missed = (await scheduleVisit(programme, 0)).body;
  for (let series = 0; series < 2; series++) await cancel((3 * DAY) / MINUTE, 26);
  const tomorrow = await cancel(DAY / MINUTE, 1);
  await clock.advance(HOUR);
  const actor = { id: patient.id, role: 'patient', standsInFor: [] };
  const held = await visitsForPatientsApp(store.db, actor, clock.now());
  expect(held.map(({ id }) => id)).toEqual(expect.arrayContaining([missed.id, tomorrow]));
});
