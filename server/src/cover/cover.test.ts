import { randomUUID } from 'node:crypto';

import { DAY, HOUR, toInstant } from '@telehf/domain/time';
import { expect } from 'vitest';

import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';
import { openSocket } from '../testing/socket';
import { joinOnSocket, scheduleVisit } from '../testing/visits';

/** It is 10:00 on 10 March 2027. */
async function setScene(programme) {
  const standIn = await programme.addStaff('assistant');
  const helpers = monitoring(programme);
  return {
    ...helpers,
    standIn,
    arrange: (body) =>
      programme.specialist.call('POST', '/covers', {
        absent_id: programme.assistant.id,
        stand_in_id: standIn.id,
        until: '2027-03-12',
        ...body,
      }),
    async wait(duration) {
      await helpers.wait(duration);
      await standIn.renew();
    },
    async held() {
      const lists = await Promise.all(['/patients', '/tasks', '/televisits'].map((url) => standIn.call('GET', url)));
      return lists.map(({ body }) => body.items.length);
    },
  };
}

test('a stand-in has the patients, tasks and visits from the first midnight to the last', async ({ programme }) => {
  const { patient, assistant, clock } = programme;
  const { arrange, raise, act, wait, held, listed } = await setScene(programme);
  await act(await raise(patient, { spo2: 85 }), 'escalate');
  const visit = { patient_id: patient.patientId, starts_at: toInstant(clock.now() + 2 * DAY), duration_min: 15 };
  await assistant.call('POST', '/televisits', visit);
  expect((await arrange({ from: '2027-03-11' })).body).toMatchObject({
    from: '2027-03-11',
    until: '2027-03-12',
    status: 'planned',
  });

  await wait(14 * HOUR - 1);
  expect(await held()).toEqual([0, 0, 0]);
  await wait(1);
  expect(await held()).toEqual([1, 1, 1]);
  expect(await listed({}, assistant)).toHaveLength(1);
  await wait(2 * DAY - 1);
  expect(await held()).toEqual([1, 1, 1]);
  await wait(1);
  expect(await held()).toEqual([0, 0, 0]);
  expect((await programme.specialist.call('GET', '/covers')).body.items).toEqual([]);
});

test.for(['called off', 'run out'])('a stand-in hears of alerts until the cover has %s', async (how, { programme }) => {
  const { app, patient, specialist } = programme;
  const { standIn, arrange, raise, wait } = await setScene(programme);
  const before = await openSocket(app, standIn.token);
  await wait(14 * HOUR - 1000);
  const { body: cover } = await arrange({ until: '2027-03-10' });
  await before.closed;

  const during = await openSocket(app, standIn.token);
  const alert = await raise(patient, { spo2: 85 });
  expect((await during.next('alert.new')).alert.id).toBe(alert.id);
  await programme.assistant.call('POST', '/auth/logout');
  await during.settle();

  if (how === 'run out') await wait(5000);
  else await specialist.call('DELETE', `/covers/${cover.id}`);
  expect(await during.closed).toEqual([1012, 'reconnect']);
  const after = await openSocket(app, standIn.token);
  await raise(patient, { systolic: 190 });
  await after.settle();
  expect(after.inbox).toEqual([]);
});

test('a stand-in finishes a call that outlasts the cover, and keeps nothing else', async ({ programme }) => {
  const { app, patient, assistant, specialist } = programme;
  const { standIn, arrange, held } = await setScene(programme);
  const { body: cover } = await arrange();
  const [{ body: visit }, { body: later }] = [await scheduleVisit(programme), await scheduleVisit(programme, 60)];
  const rung = await openSocket(app, standIn.token);
  await joinOnSocket(app, patient, visit.id);
  expect(await rung.next('visit.state')).toMatchObject({ visit_id: visit.id, arrived: 'patient' });
  const join = { join_id: randomUUID() };
  const inCall = await joinOnSocket(app, standIn, visit.id, join);

  await specialist.call('DELETE', `/covers/${cover.id}`);
  await inCall.closed;
  const resumed = await joinOnSocket(app, standIn, visit.id, { ...join, resume: true });
  expect(await resumed.next('visit.state')).toMatchObject({ status: 'live' });
  expect((await standIn.call('GET', `/televisits/${later.id}`)).status).toBe(404);
  const note = { status: 'completed', note: 'Weigh again tomorrow', follow_up: true };
  expect((await standIn.call('POST', `/televisits/${visit.id}/note`, note)).body).toMatchObject({
    assistant_id: standIn.id,
  });
  expect(await held()).toEqual([0, 0, 0]);
  expect((await assistant.call('GET', '/tasks')).body.items).toMatchObject([{ text: note.note }]);
});

test('the patient’s trail shows the cover, what the stand-in read, and its end', async ({ programme }) => {
  const { patient, specialist, admin } = programme;
  const { standIn, arrange } = await setScene(programme);
  const { body: cover } = await arrange();
  await standIn.call('GET', `/patients/${patient.patientId}`);
  await specialist.call('DELETE', `/covers/${cover.id}`);
  const { body } = await admin.call('GET', `/admin/audit?patient_id=${patient.patientId}`);
  expect(body.items.map(({ actor, action, target_id }) => [actor.id, action, target_id])).toEqual([
    [specialist.id, 'DELETE /covers/:id', cover.id],
    [standIn.id, 'GET /patients/:id', patient.patientId],
    [specialist.id, 'POST /covers', cover.id],
  ]);
});

test('cover that cannot work is refused with the field at fault', async ({ programme }) => {
  const { assistant, specialist } = programme;
  const { standIn, arrange } = await setScene(programme);
  const third = await programme.addStaff('assistant');
  const refusal = async (body) => {
    const answer = await arrange(body);
    return [answer.status, answer.body.error, answer.body.field];
  };
  expect(await refusal({ stand_in_id: assistant.id })).toEqual([422, 'cover_by_oneself', 'stand_in_id']);
  expect(await refusal({ stand_in_id: specialist.id })).toEqual([422, 'not_an_active_assistant', 'stand_in_id']);
  expect(await refusal({ absent_id: randomUUID() })).toEqual([422, 'not_an_active_assistant', 'absent_id']);
  expect(await refusal({ until: '2027-03-09' })).toEqual([422, 'cover_in_past', 'until']);
  expect(await refusal({ until: '2072-03-12' })).toEqual([422, 'cover_too_far', 'until']);
  expect(await refusal({ from: '2027-03-13' })).toEqual([422, 'cover_ends_before_start', 'until']);

  const { body: first } = await arrange({ from: '2027-03-12' });
  expect(await refusal({ stand_in_id: third.id })).toEqual([422, 'cover_overlaps', 'absent_id']);
  expect(await refusal({ absent_id: third.id, stand_in_id: assistant.id })).toEqual([
    422,
    'stand_in_absent',
    'stand_in_id',
  ]);
  expect(await refusal({ absent_id: standIn.id, stand_in_id: third.id })).toEqual([
    422,
    'absent_stands_in',
    'absent_id',
  ]);
  expect((await arrange({ from: '2027-03-13', until: '2027-03-14' })).status).toBe(200);
  await specialist.call('DELETE', `/covers/${first.id}`);
  expect((await arrange({ stand_in_id: third.id })).status).toBe(200);
});

test('a repeated request makes one cover, and of two at once one wins', async ({ programme }) => {
  const { standIn, arrange } = await setScene(programme);
  const id = randomUUID();
  const repeats = await Promise.all([arrange({ id }), arrange({ id })]);
  expect(repeats.map(({ body }) => body.id)).toEqual([id, id]);
  expect((await arrange({ id, until: '2027-03-11' })).body.error).toBe('cover_differs');

  const april = { from: '2027-04-01', until: '2027-04-02' };
  const swapped = { ...april, absent_id: standIn.id, stand_in_id: programme.assistant.id };
  const rivals = await Promise.all([arrange(april), arrange(swapped)]);
  expect(rivals.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect((await standIn.call('GET', '/covers')).body.items).toHaveLength(2);
  expect((await (await programme.addStaff('assistant')).call('GET', '/covers')).body.items).toEqual([]);
});

test('a stand-in cannot be deactivated while patients depend on them', async ({ programme }) => {
  const { admin, specialist } = programme;
  const { standIn, arrange } = await setScene(programme);
  const { body: cover } = await arrange();
  const deactivate = () => admin.call('POST', `/admin/accounts/${standIn.id}/deactivate`);
  expect((await deactivate()).body.message).toContain('Patients: 1 (HF-001)');
  await specialist.call('DELETE', `/covers/${cover.id}`);
  expect((await deactivate()).status).toBe(200);
});

test('all of a leaver’s patients move in one step, with their tasks and visits', async ({ programme }) => {
  const { patient, assistant: leaver, specialist, admin, clock } = programme;
  const { standIn: successor, raise, act, held, listed } = await setScene(programme);
  const former = await programme.addPatient();
  await act(await raise(former, { spo2: 85 }), 'escalate');
  await admin.call('POST', `/admin/accounts/${former.id}/deactivate`);
  const visit = { patient_id: patient.patientId, starts_at: toInstant(clock.now() + DAY), duration_min: 15 };
  await leaver.call('POST', '/televisits', visit);
  const moveTo = ({ id }) => specialist.call('POST', `/staff/${leaver.id}/move-patients`, { assistant_id: id });

  expect((await moveTo(leaver)).body).toMatchObject({ error: 'same_assistant', field: 'assistant_id' });
  expect((await moveTo(admin)).body).toMatchObject({ error: 'not_an_active_assistant', field: 'assistant_id' });
  expect((await moveTo(successor)).body).toEqual({ moved: 2 });
  expect((await moveTo(successor)).body).toEqual({ moved: 0 });
  expect(await held()).toEqual([2, 1, 1]);
  expect(await listed({}, leaver)).toEqual([]);
  expect((await admin.call('POST', `/admin/accounts/${leaver.id}/deactivate`)).status).toBe(200);
});
