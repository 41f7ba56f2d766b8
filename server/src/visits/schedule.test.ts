import { DAY, MINUTE } from '@telehf/domain/time';
import { expect } from 'vitest';

import { test } from '../testing/fixture';
import { inCall, joinOnSocket, scheduleVisit, visitStatus } from '../testing/visits';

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
