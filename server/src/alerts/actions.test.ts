import { HOUR, MINUTE } from '@telehf/domain/time';
import { expect } from 'vitest';

import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';
import { openSocket } from '../testing/socket';

const detailOf = async ({ specialist }, alert) => (await specialist.call('GET', `/alerts/${alert.id}`)).body;
const tasksOf = async (user) => (await user.call('GET', '/tasks')).body.items;

test('acknowledging takes an alert out of the ranking, and the next trigger opens a new one', async ({ programme }) => {
  const { raise, act, listed, alertsOf } = monitoring(programme);
  const { patient, specialist } = programme;
  const alert = await raise(patient, { spo2: 85 });

  expect(await act(alert, 'acknowledge', { comment: '  Known, on oxygen ' })).toMatchObject({
    status: 200,
    body: { status: 'acknowledged', revision: 2, handled_by: specialist.id, comment: 'Known, on oxygen' },
  });
  expect(await listed({ urgency: 'high' })).toEqual([]);

  await raise(patient, { spo2: 84 });
  expect((await alertsOf(patient)).map(({ status }) => status)).toEqual(['open', 'acknowledged']);
});

test('an alert keeps every trigger with its limit, the one measured last first', async ({ programme }) => {
  const { raise, wait } = monitoring(programme);
  const first = await raise(programme.patient, { systolic: 190 });
  await wait(HOUR);
  await raise(programme.patient, { systolic: 165 });
  const last = await raise(programme.patient, { systolic: 170, hours_ago: 5 });

  expect(last).toMatchObject({ id: first.id, severity: 'high', created_at: first.created_at, trigger: { value: 165 } });
  expect(await detailOf(programme, last)).toMatchObject({
    trigger_count: 3,
    triggers: [165, 190, 170].map((value) => ({ value, limit_value: 160 })),
  });
});

test('an edit or a deletion leaves the alert open, and shows on its trigger', async ({ programme }) => {
  const { record, alertsOf } = monitoring(programme);
  const { patient } = programme;
  const baseline = await record(patient, { weight_kg: 70, hours_ago: 20 });
  const source = await record(patient, { weight_kg: 80 });
  const change = async () => (await alertsOf(patient)).map(({ status, trigger }) => [status, trigger.reading_change]);

  await patient.call('PATCH', `/vitals/${source}`, { pulse: 71 });
  expect(await change()).toEqual([['open', null]]);
  await patient.call('PATCH', `/vitals/${baseline}`, { weight_kg: 80 });
  expect(await change()).toEqual([['open', 'edited']]);
  await patient.call('DELETE', `/vitals/${source}`);
  expect(await change()).toEqual([['open', 'deleted']]);
});

test('an escalated alert is a task until the assistant completes it, and every step is kept', async ({ programme }) => {
  const { raise, act, listed } = monitoring(programme);
  const { app, patient, specialist, assistant } = programme;
  const socket = await openSocket(app, assistant.token);
  const alert = await raise(patient, { spo2: 85 });
  await act(alert, 'escalate', { comment: 'Call today' });

  expect(await socket.next('task.new')).toEqual({ type: 'task.new', patient_id: patient.patientId });
  expect(await listed({ urgency: 'escalated' })).toEqual([patient.userId]);
  const [task] = await tasksOf(assistant);
  expect(task).toMatchObject({ text: 'Call today', patient: { code: patient.userId }, alert: { kind: 'spo2' } });

  const complete = (comment) => assistant.call('POST', `/tasks/${task.id}/complete`, { comment });
  expect((await complete(' ')).status).toBe(422);
  expect((await complete('Cold fingers, now 96')).status).toBe(200);
  expect(await complete('Again')).toMatchObject({ status: 409, body: { error: 'task_closed' } });
  expect(await tasksOf(assistant)).toEqual([]);
  expect(await listed({ urgency: 'escalated' })).toEqual([]);
  expect((await detailOf(programme, alert)).history).toMatchObject([
    { status: 'open', by: null },
    { status: 'escalated', by: { id: specialist.id }, assistant: { id: assistant.id }, comment: 'Call today' },
    { status: 'closed', by: { id: assistant.id }, comment: 'Cold fingers, now 96' },
  ]);
});

test('closing an escalated alert closes its task, and no other', async ({ programme }) => {
  const { raise, act } = monitoring(programme);
  const { body: escalated } = await act(await raise(programme.patient, { spo2: 85 }), 'escalate');
  await act(await raise(programme.patient, { pulse: 130 }), 'escalate');

  expect((await act(escalated, 'close')).status).toBe(200);
  expect(await tasksOf(programme.assistant)).toMatchObject([{ alert: { kind: 'pulse' } }]);
});

test('the work list has the tasks of high alerts first, then the oldest, across pages', async ({ programme }) => {
  const { raise, act, wait } = monitoring(programme);
  for (const values of [{ pulse: 130 }, { systolic: 165 }, { spo2: 85 }]) {
    await act(await raise(programme.patient, values), 'escalate');
    await wait(MINUTE);
  }
  const first = (await programme.assistant.call('GET', '/tasks?limit=2')).body;
  const second = (await programme.assistant.call('GET', `/tasks?limit=2&cursor=${first.next}`)).body;
  expect([...first.items, ...second.items].map((task) => task.alert.kind)).toEqual(['spo2', 'pulse', 'bp_high']);
});

test('escalating can reassign in the same step, and a refusal undoes both', async ({ programme }) => {
  const { raise, act, listed } = monitoring(programme);
  const { patient, assistant, specialist } = programme;
  const colleague = await programme.addStaff('assistant');
  const alert = await raise(patient, { spo2: 85 });

  expect((await act(alert, 'escalate', { assistant_id: specialist.id })).body.error).toBe('not_an_active_assistant');
  expect((await act({ ...alert, revision: 9 }, 'escalate', { assistant_id: colleague.id })).status).toBe(409);
  expect(await listed({}, assistant)).toEqual([patient.userId]);

  await act(alert, 'escalate', { assistant_id: colleague.id });
  expect([await tasksOf(assistant), await listed({}, assistant)]).toEqual([[], []]);
  expect(await tasksOf(colleague)).toHaveLength(1);
});

test('bad input and a changed alert are refused, and change nothing', async ({ programme }) => {
  const { raise, act, alertsOf } = monitoring(programme);
  const seen = await raise(programme.patient, { spo2: 88 });
  const current = await raise(programme.patient, { spo2: 80 });

  expect(await act(seen, 'acknowledge')).toMatchObject({ status: 409, body: { error: 'alert_changed' } });
  for (const body of [{ comment: '' }, { comment: ' \n' }, { comment: 'a\0' }, { paused_until: '2027-03-20' }]) {
    expect(await act(current, 'acknowledge', body)).toMatchObject({
      status: 422,
      body: { field: Object.keys(body)[0] },
    });
  }
  expect(await alertsOf(programme.patient)).toEqual([current]);

  const { body: closed } = await act(current, 'close');
  expect(await act(closed, 'escalate')).toMatchObject({ status: 409, body: { error: 'alert_handled' } });
});

test('of two specialists acting on one alert at once, one wins', async ({ programme }) => {
  const { raise, act } = monitoring(programme);
  const colleague = await programme.addStaff('specialist');
  let escalations = 0;
  for (let round = 0; round < 15; round++) {
    const alert = await raise(programme.patient, { spo2: 85 });
    const [escalation, acknowledgement] = await Promise.all([
      act(alert, 'escalate'),
      colleague.call('POST', `/alerts/${alert.id}/acknowledge`, { comment: 'Seen', revision: alert.revision }),
    ]);
    expect([escalation.status, acknowledgement.status].sort()).toEqual([200, 409]);
    const outcome = escalation.status === 200 ? 'escalated' : 'acknowledged';
    expect((await detailOf(programme, alert)).history.map(({ status }) => status)).toEqual(['open', outcome]);
    if (outcome === 'escalated') escalations++;
  }
  expect(await tasksOf(programme.assistant)).toHaveLength(escalations);
});

test('readings that arrive at once make one open alert, with all their triggers', async ({ programme }) => {
  const { record, alertsOf } = monitoring(programme);
  await Promise.all(Array.from({ length: 12 }, (_, index) => record(programme.patient, { spo2: 75 + index })));
  const alerts = await alertsOf(programme.patient);
  expect(alerts).toMatchObject([{ status: 'open', revision: 12 }]);
  expect((await detailOf(programme, alerts[0])).trigger_count).toBe(12);
});

test('a reading that crosses an acknowledgement is never acknowledged unseen', async ({ programme }) => {
  const { raise, record, act, alertsOf } = monitoring(programme);
  for (let round = 0; round < 10; round++) {
    const patient = await programme.addPatient();
    const alert = await raise(patient, { spo2: 88, hours_ago: 1 });
    await Promise.all([record(patient, { spo2: 75 }), act(alert, 'acknowledge')]);
    expect((await alertsOf(patient)).filter(({ status }) => status === 'open')).toMatchObject([
      { trigger: { value: 75 } },
    ]);
  }
});
