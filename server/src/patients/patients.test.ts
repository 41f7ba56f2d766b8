import { MINUTE } from '@telehf/domain/time';
import { DEFAULT_THRESHOLDS } from '@telehf/domain/vitals/thresholds';
import { expect } from 'vitest';

import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';
import { openSocket } from '../testing/socket';

test('the list ranks open high, open low, escalated, none, each by the longest wait', async ({ programme }) => {
  const { raise, act, wait, listed } = monitoring(programme);
  const { specialist, patient } = programme;
  const added = {};
  for (const [code, values] of Object.entries({
    escalated: { spo2: 80 },
    'low-old': { pulse: 120 },
    'high-old': { spo2: 89 },
    'low-new': { systolic: 170 },
    'high-new': { systolic: 200 },
  })) {
    added[code] = await programme.addPatient({ code, region: code.endsWith('old') ? 'region_b' : 'region_a' });
    const alert = await raise(added[code], values);
    if (code === 'escalated') await act(alert, 'escalate');
    await wait(MINUTE);
  }
  await raise(added['high-old'], { spo2: 87 });

  const order = ['high-old', 'high-new', 'low-old', 'low-new', 'escalated', patient.userId];
  expect(await listed({ q: '', region: '', assistant_id: '' })).toEqual(order);
  expect(await listed({ region: 'region_b' })).toEqual(['high-old', 'low-old']);
  expect(await listed({ assistant_id: specialist.id })).toEqual([]);

  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await specialist.call('GET', `/patients?limit=4&cursor=${cursor}`);
    paged.push(...body.items.map(({ code }) => code));
    cursor = body.next;
  }
  expect(paged).toEqual(order);

  expect((await specialist.call('GET', '/dashboard?region=region_a')).body).toMatchObject({
    counts: { high: 1, low: 1, escalated: 1 },
    latest_high: [{ patient: { code: 'high-old' }, trigger: { value: 87 } }, { patient: { code: 'high-new' } }],
  });
});

test('a row says why it is there, and the detail adds the weight change', async ({ programme }) => {
  const { record } = monitoring(programme);
  const { patient, assistant } = programme;
  for (const [days, weight_kg] of [
    [28, 76.4],
    [8, 79],
    [2, 80],
    [0, 82.4],
  ]) {
    await record(patient, { hours_ago: days * 24, weight_kg, pulse: days === 8 ? 120 : 70 });
  }
  await patient.call('DELETE', `/vitals/${await record(patient, { weight_kg: 81, hours_ago: 1 })}`);

  const [row] = (await assistant.call('GET', '/patients')).body.items;
  expect(row).toMatchObject({
    alerts: [{ kind: 'weight_gain', trigger: { value: 82.4, baseline_value: 80, limit_value: 2 } }, { kind: 'pulse' }],
    last_entry: { weight_kg: 82.4 },
    recent_weights: [79, 80, 82.4].map((weight_kg) => ({ weight_kg })),
  });
  expect((await assistant.call('GET', `/patients/${patient.patientId}`)).body).toMatchObject({
    ...row,
    assistant: { id: assistant.id },
    weight_change_kg: { days_7: 3.4, days_28: 6 },
  });
});

test('a former participant stays listed until their alerts are handled, and can still be found', async ({
  programme,
}) => {
  const { raise, act, listed } = monitoring(programme);
  const { patient, admin } = programme;
  const alert = await raise(patient, { spo2: 85 });
  await admin.call('POST', `/admin/accounts/${patient.id}/deactivate`);
  expect(await listed()).toEqual([patient.userId]);
  await act(alert, 'close');
  expect([await listed(), await listed({ q: patient.userId })]).toEqual([[], [patient.userId]]);
});

test('a search finds codes and names as people type them', async ({ programme }) => {
  const { listed } = monitoring(programme);
  await programme.addPatient({ code: 'HF-00123', display_name: 'Jürgen Müller-Weiß' });
  await programme.addPatient({ code: 'HF-00456', display_name: 'Ayşe Yılmaz Obermueller' });
  const [first, second] = [['HF-00123'], ['HF-00456']];
  const cases = [
    ...['123', 'hf-00123', 'HF 123', 'HF-123', '１２３', 'weiss', 'Müller-Weiß, Juergen'].map((q) => [q, first]),
    ...['yilmaz ayse', 'obermüller'].map((q) => [q, second]),
    ...['muller', 'MÜLLER', 'Mu\u0308ller', ' mueller '].map((q) => [q, [...first, ...second]]),
    ...['%', '_', "'; --", 'müller 789', 'obermuellerin'].map((q) => [q, []]),
  ];
  for (const [q, codes] of cases) expect([q, await listed({ q })]).toEqual([q, codes]);
});

test('changed limits apply from then on, and are kept with who and when', async ({ programme }) => {
  const { raise, record, alertsOf } = monitoring(programme);
  const { patient, specialist, assistant } = programme;
  const path = `/patients/${patient.patientId}`;
  await record(patient, { systolic: 150, hours_ago: 2 });

  const limits = { ...DEFAULT_THRESHOLDS, sys_max: 140, weight_gain_3d_kg: 1.5 };
  expect((await specialist.call('PUT', `${path}/thresholds`, limits)).body).toEqual(limits);
  await specialist.call('PUT', `${path}/thresholds`, limits);
  expect(await alertsOf(patient)).toEqual([]);
  expect((await raise(patient, { systolic: 150 })).trigger.limit_value).toBe(140);

  const stamp = { changed_by: { id: specialist.id }, changed_at: '2027-03-10T09:00:00.000Z' };
  expect((await assistant.call('GET', `${path}/threshold-changes`)).body.items).toMatchObject([
    { ...stamp, field: 'sys_max', old_value: 160, new_value: 140 },
    { ...stamp, field: 'weight_gain_3d_kg', old_value: 2, new_value: 1.5 },
  ]);
});

test('impossible limits are refused by name', async ({ programme: { patient, specialist } }) => {
  const put = (body) => specialist.call('PUT', `/patients/${patient.patientId}/thresholds`, body);
  const faults = [
    { sys_min: 170 },
    { pulse_min: 110 },
    { spo2_min: 101 },
    { weight_gain_3d_kg: 0 },
    { sys_max: 150.5 },
  ];
  for (const fault of [...faults, { pulse_max: undefined }]) {
    expect(await put({ ...DEFAULT_THRESHOLDS, ...fault })).toMatchObject({
      status: 422,
      body: { field: Object.keys(fault)[0] },
    });
  }
  expect((await put(undefined)).status).toBe(422);
});

test('a reassignment moves tasks and visits, ends the old access and tells both assistants', async ({ programme }) => {
  const { raise, act } = monitoring(programme);
  const { app, patient, specialist, assistant } = programme;
  const colleague = await programme.addStaff('assistant');
  await act(await raise(patient, { spo2: 85 }), 'escalate');
  const starts_at = '2027-03-11T09:00:00.000Z';
  await assistant.call('POST', '/televisits', { patient_id: patient.patientId, starts_at, duration_min: 15 });
  const [before, after] = [await openSocket(app, assistant.token), await openSocket(app, colleague.token)];

  await specialist.call('PUT', `/patients/${patient.patientId}/assistant`, { assistant_id: colleague.id });
  await Promise.all([before.next('patient.changed'), after.next('patient.changed')]);
  expect((await assistant.call('GET', `/patients/${patient.patientId}`)).status).toBe(404);
  expect((await colleague.call('GET', '/tasks')).body.items).toHaveLength(1);
  expect((await colleague.call('GET', '/televisits')).body.items).toMatchObject([{ assistant_id: colleague.id }]);
  expect((await colleague.call('GET', '/patients')).body.items).toMatchObject([{ next_visit_at: starts_at }]);

  await raise(patient, { pulse: 130 });
  await after.next('alert.new');
  await before.settle();
  expect(before.inbox.filter(({ type }) => type === 'alert.new')).toEqual([]);
});

test('the staff list has the active ones by name, across pages', async ({ programme }) => {
  const { admin, assistant } = programme;
  const [first, gone] = [await programme.addStaff('assistant', 'adam'), await programme.addStaff('assistant')];
  await admin.call('POST', `/admin/accounts/${gone.id}/deactivate`);
  const { body } = await admin.call('GET', '/staff?role=assistant&limit=1');
  expect(body.items).toEqual([{ id: first.id, user_id: 'adam', display_name: 'Test adam', role: 'assistant' }]);
  expect((await admin.call('GET', `/staff?role=assistant&cursor=${body.next}`)).body.items).toMatchObject([
    { id: assistant.id },
  ]);
});
