import { DAY, HOUR } from '@telehf/domain/time';
import { expect } from 'vitest';

import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';

test('an acknowledged patient is watched, and comes back on the day with the values then and now', async ({
  programme,
}) => {
  const { raise, record, act, listed, wait } = monitoring(programme);
  const { patient, specialist } = programme;
  const watched = async () => (await specialist.call('GET', '/patients?view=watching')).body.items;
  const dueCount = async () => (await specialist.call('GET', '/dashboard')).body.rechecks_due;
  await act(await raise(patient, { spo2: 85 }), 'acknowledge', { recheck_on: '2027-03-12' });
  expect(await listed({ view: 'alerts' })).toEqual([]);

  // To a minute before midnight in Berlin, and then past it.
  await wait(DAY + 13.99 * HOUR);
  await record(patient, { spo2: 95 });
  expect([await watched(), await dueCount()]).toMatchObject([[{ rechecks: [{ is_due: false }] }], 0]);
  await wait(0.01 * HOUR);
  const [{ rechecks, last_entry }] = await watched();
  expect([rechecks, last_entry, await dueCount()]).toMatchObject([
    [{ is_due: true, alert_kind: 'spo2', comment: 'Phoned the patient', entry_then: { spo2: 85 } }],
    { spo2: 95 },
    1,
  ]);

  const complete = (id, body) => specialist.call('POST', `/rechecks/${id}/complete`, body);
  const later = { comment: 'Better, not yet sure', recheck_on: '2027-03-15' };
  for (let attempt = 0; attempt < 2; attempt++) expect((await complete(rechecks[0].id, later)).status).toBe(200);
  expect((await complete(rechecks[0].id, { comment: 'Fine' })).body.error).toBe('recheck_closed');
  const [{ rechecks: next }] = await watched();
  expect(next).toMatchObject([{ due_on: '2027-03-15', is_due: false, entry_then: { spo2: 95 } }]);
  await complete(next[0].id, { comment: 'Settled' });
  expect(await watched()).toEqual([]);
});

test('a recheck in the past, or on another step, is refused and changes nothing', async ({ programme }) => {
  const { raise, act, alertsOf } = monitoring(programme);
  const alert = await raise(programme.patient, { spo2: 85 });
  for (const [action, recheck_on, error] of [
    ['acknowledge', '2027-03-09', 'day_in_past'],
    ['acknowledge', '2072-03-12', 'day_too_far_ahead'],
    ['close', '2027-03-12', 'invalid'],
  ]) {
    expect(await act(alert, action, { recheck_on })).toMatchObject({
      status: 422,
      body: { error, field: 'recheck_on' },
    });
  }
  expect(await alertsOf(programme.patient)).toMatchObject([{ status: 'open' }]);
});

test('each view holds its own patients, pages, and is counted within the filters', async ({ programme }) => {
  const { raise, record, act, listed, wait } = monitoring(programme);
  const { specialist, admin, patient: silent } = programme;
  const add = (code, region = 'region_a') => programme.addPatient({ code, region });
  await raise(await add('alert', 'region_b'), { spo2: 85 });
  await act(await raise(await add('later'), { pulse: 120 }), 'acknowledge', { recheck_on: '2027-03-20' });
  await act(await raise(await add('sooner'), { pulse: 120 }), 'acknowledge', { recheck_on: '2027-03-10' });
  await record(await add('worse'), { wellbeing: 1 });
  await record(await add('yesterday'), { hours_ago: 10.5 });
  const stay = { admitted_on: '2027-03-09', expected_until: '2027-03-20' };
  await specialist.call('POST', `/patients/${(await add('ward')).patientId}/hospital-stays`, stay);
  const former = await add('former');
  await record(former, { hours_ago: 30, wellbeing: 1 });
  await admin.call('POST', `/admin/accounts/${former.id}/deactivate`);

  const expected = {
    alerts: ['alert'],
    watching: ['sooner', 'later'],
    worsening: ['worse'],
    not_reported: [silent.userId, 'yesterday'],
    in_hospital: ['ward'],
    all: ['alert', ...(await listed()).slice(1)],
  };
  const { views } = (await specialist.call('GET', '/dashboard')).body;
  expect(views.all).toBe(7);
  for (const [view, codes] of Object.entries(expected)) {
    const paged = [];
    for (let cursor = ''; cursor !== null;) {
      const { body } = await specialist.call('GET', `/patients?view=${view}&limit=1&cursor=${cursor}`);
      paged.push(...body.items.map(({ code }) => code));
      cursor = body.next;
    }
    expect([paged, views[view]], view).toEqual([codes, codes.length]);
  }
  expect((await specialist.call('GET', '/dashboard?region=region_b')).body.views).toMatchObject({
    all: 1,
    watching: 0,
  });
  await wait(DAY);
  expect(await listed({ view: 'not_reported' })).toHaveLength(6);
});

test('a recheck outlasts the end of participation, until a specialist finishes it', async ({ programme }) => {
  const { raise, act, listed } = monitoring(programme);
  const { patient, specialist, admin } = programme;
  await act(await raise(patient, { pulse: 120 }), 'acknowledge', { recheck_on: '2027-03-12' });
  await admin.call('POST', `/admin/accounts/${patient.id}/deactivate`);
  const [row] = (await specialist.call('GET', '/patients?view=watching')).body.items;
  expect(row.status).toBe('ended');
  await specialist.call('POST', `/rechecks/${row.rechecks[0].id}/complete`, { comment: 'Has moved away' });
  expect(await listed({ view: 'watching' })).toEqual([]);
});
