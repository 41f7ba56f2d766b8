import { DAY, HOUR, MINUTE } from '@telehf/domain/time';
import { DEFAULT_THRESHOLDS } from '@telehf/domain/vitals/thresholds';
import fc from 'fast-check';
import { expect } from 'vitest';

import { momentOf } from '../calendar';
import { fillInRecentDays } from '../patients/recent-days';
import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';

const detailOf = async ({ specialist }, { patientId }) => (await specialist.call('GET', `/patients/${patientId}`)).body;

/** Three weeks at 80 kg, and then 3.6 kg in six days. Returns the ids of those six. */
async function gainSlowly(programme, patient) {
  const items = Array.from({ length: 27 }, (_, day) =>
    programme.reading({ hours_ago: (26 - day) * 24, weight_kg: 80 + (Math.max(0, day - 20) * 6) / 10 }),
  );
  await patient.call('POST', '/vitals/batch', { items });
  return items.slice(-6).map(({ id }) => id);
}

test('a gain of 3.6 kg in six days raises no alert, and stands under Worsening with its figures', async ({
  programme,
}) => {
  const { listed, alertsOf } = monitoring(programme);
  const { patient, specialist } = programme;
  await gainSlowly(programme, patient);
  expect(await alertsOf(patient)).toEqual([]);
  expect(await listed({ view: 'alerts' })).toEqual([]);
  expect((await specialist.call('GET', '/patients?view=worsening')).body.items).toMatchObject([
    { worsening: ['weight_trend'], worsening_signs: [{ weight_kg: 83.6, baseline_kg: 80 }] },
  ]);
  expect(await listed({ view: 'worsening' }, await programme.addStaff('assistant'))).toEqual([]);
});

test('a minute’s difference in weighing time hides nothing, and an alert is not told twice', async ({ programme }) => {
  const { record, alertsOf } = monitoring(programme);
  const { patient, specialist } = programme;
  await record(patient, { hours_ago: 72 + MINUTE / HOUR });
  const id = await record(patient, { weight_kg: 82 });
  const reasons = async () => (await detailOf(programme, patient)).worsening;
  expect([await reasons(), await alertsOf(patient)]).toEqual([['weight_3_days'], []]);

  const limit = (weight_gain_3d_kg) =>
    specialist.call('PUT', `/patients/${patient.patientId}/thresholds`, { ...DEFAULT_THRESHOLDS, weight_gain_3d_kg });
  await limit(2.1);
  expect(await reasons()).toEqual([]);
  await limit(2);
  expect(await reasons()).toEqual(['weight_3_days']);

  await record(patient, { hours_ago: 24 });
  expect(await alertsOf(patient)).toMatchObject([{ kind: 'weight_gain', trigger: { source_id: id } }]);
  expect(await reasons()).toEqual([]);
});

test('it follows edits, deletions and strikes', async ({ programme }) => {
  const { record, listed } = monitoring(programme);
  const { patient, specialist } = programme;
  const isListed = async () => (await listed({ view: 'worsening' })).length === 1;
  await record(patient, { hours_ago: 40 * 24, wellbeing: 2 });
  const id = await record(patient, { wellbeing: 2 });
  expect(await isListed()).toBe(true);
  await patient.call('PATCH', `/vitals/${id}`, { wellbeing: 3 });
  expect(await isListed()).toBe(false);
  await patient.call('PATCH', `/vitals/${id}`, { wellbeing: 2 });
  expect(await isListed()).toBe(true);
  await specialist.call('POST', `/vitals/${id}/strike`, { reason: 'A visitor’s' });
  expect([await isListed(), await listed({ view: 'not_reported' })]).toEqual([false, [patient.userId]]);
  await specialist.call('DELETE', `/vitals/${id}/strike`);
  expect([await isListed(), await listed({ view: 'not_reported' })]).toEqual([true, []]);
  await patient.call('DELETE', `/vitals/${id}`);
  expect(await isListed()).toBe(false);
});

test('"seen" holds until the patient worsens further, or for a week', async ({ programme }) => {
  const { record, listed, wait } = monitoring(programme);
  const { patient, specialist } = programme;
  const markSeen = (body = {}) => specialist.call('POST', `/patients/${patient.patientId}/worsening/seen`, body);
  await gainSlowly(programme, patient);
  const { worsening_signs: signs } = await detailOf(programme, patient);
  await markSeen({ signs, comment: 'Diuretic raised' });
  await wait(DAY);
  await record(patient, { weight_kg: 84 });
  expect(await listed({ view: 'worsening' })).toEqual([]);
  expect(await detailOf(programme, patient)).toMatchObject({
    worsening: ['weight_trend'],
    worsening_seen_until: '2027-03-17T09:00:00.000Z',
  });

  await wait(DAY);
  await record(patient, { weight_kg: 84.1 });
  expect(await listed({ view: 'worsening' })).toEqual([patient.userId]);
  expect(await markSeen({ signs })).toMatchObject({ status: 409, body: { error: 'worsened_further' } });

  await markSeen();
  await wait(7 * DAY - MINUTE);
  await markSeen();
  expect(await listed({ view: 'worsening' })).toEqual([]);
  await wait(MINUTE);
  expect(await listed({ view: 'worsening' })).toEqual([patient.userId]);
});

test('readings that an earlier release stored are judged at the start, as they would be on arrival', async ({
  programme,
}) => {
  const reading = fc.record({
    hours_ago: fc.noBias(fc.nat(26 * 24)),
    weight_kg: fc.constantFrom(80, 80.2, 80.4, null),
    wellbeing: fc.constantFrom(1, 2, 2, 4),
  });
  for (const readings of fc.sample(fc.array(reading, { minLength: 8, maxLength: 16 }), { numRuns: 12, seed: 1 })) {
    const patient = await programme.addPatient({ daysAgo: 30 });
    for (const { weight_kg, ...values } of readings) {
      const gain = values.hours_ago < 9 * 24 ? 1.7 : 0;
      await monitoring(programme).record(patient, { ...values, weight_kg: weight_kg && weight_kg + gain });
    }
  }
  const list = async () => (await programme.specialist.call('GET', '/patients')).body.items;
  const onArrival = await list();
  expect(new Set(onArrival.flatMap(({ worsening }) => worsening)).size).toBeGreaterThan(1);

  const unjudged = { recent_days: null, worsening_signs: null, worsening_from: null, reported_on: '' };
  await programme.store.write(({ db }) => db.updateTable('patients').set(unjudged).execute());
  await fillInRecentDays(programme.store, momentOf(programme));
  expect(await list()).toEqual(onArrival);
});
