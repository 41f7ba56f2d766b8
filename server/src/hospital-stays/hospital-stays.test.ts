import { randomUUID } from 'node:crypto';

import { DAY } from '@telehf/domain/time';
import { expect } from 'vitest';

import { test } from '../testing/fixture';
import { hospitalStays } from '../testing/hospital-stays';
import { monitoring } from '../testing/monitoring';

// The tests start at 10:00 on 10 March in Berlin.
const STAY = { admitted_on: '2027-03-10', expected_until: '2027-03-20' };

function caring(programme) {
  const { patient, specialist } = programme;
  const helpers = { ...monitoring(programme), ...hospitalStays(programme) };
  return {
    ...helpers,
    enter: async (facts) => (await helpers.enterStay(patient, { ...STAY, ...facts })).body,
    onRow: async () => (await specialist.call('GET', '/patients')).body.items[0].hospital_stay,
    alertKinds: async () => (await helpers.alertsOf(patient)).map(({ kind }) => kind),
  };
}

test('a stay shows on the row from its plan to its discharge, and keeps who entered and changed it', async ({
  programme,
}) => {
  const { enter, onRow, wait, changeStay, staysOf } = caring(programme);
  const stay = await enter({ admitted_on: '2027-03-11', expected_until: '2027-03-11' });
  for (const status of ['planned', 'in_hospital', 'past_expected_end']) {
    expect(await onRow()).toMatchObject({ id: stay.id, status });
    await wait(DAY);
  }
  await changeStay(stay, { discharged_on: '2027-03-12', for_heart_failure: true });
  expect(await onRow()).toBeNull();
  expect(await staysOf(programme.patient)).toMatchObject([
    {
      status: 'discharged',
      discharged_on: '2027-03-12',
      for_heart_failure: true,
      created_by: { display_name: 'Test assistant' },
      created_at: '2027-03-10T09:00:00.000Z',
      changed_by: { display_name: 'Test specialist' },
      changed_at: '2027-03-13T09:00:00.000Z',
    },
  ]);
});

test('after an early discharge, the third whole day at home raises missing data', async ({ programme }) => {
  const { enter, wait, changeStay, alertKinds } = caring(programme);
  const stay = await enter();
  await wait(6 * DAY);
  await changeStay(stay, { discharged_on: '2027-03-14' });
  await wait(DAY);
  expect(await alertKinds()).toEqual([]);
  await wait(DAY);
  expect(await alertKinds()).toEqual(['missing_data']);
});

test('a mistaken stay that is removed holds nothing off, and cannot be changed', async ({ programme }) => {
  const { enter, wait, removeStay, changeStay, alertKinds, staysOf } = caring(programme);
  const stay = await enter();
  await wait(3 * DAY);
  for (const _try of [1, 2]) expect((await removeStay(stay)).status).toBe(200);
  await wait(DAY);
  expect(await alertKinds()).toEqual(['missing_data']);
  expect(await staysOf(programme.patient)).toEqual([]);
  expect((await changeStay(stay, { for_heart_failure: true })).body.error).toBe('stay_removed');
});

test('a reading at home ends the pause and still alerts, but one from before the admission ends nothing', async ({
  programme,
}) => {
  const { enter, wait, record, onRow, changeStay, alertKinds } = caring(programme);
  const stay = await enter();
  await wait(DAY);
  await record(programme.patient, { hours_ago: 26 });
  expect(await onRow()).toMatchObject({ status: 'in_hospital' });

  await record(programme.patient, { spo2: 85 });
  expect(await onRow()).toMatchObject({ status: 'recorded_at_home', home_reading_on: '2027-03-11' });
  expect((await changeStay(stay, { still_in_hospital: true })).body.error).toBe('stay_changed');
  await changeStay(await onRow(), { expected_until: '2027-04-20' });
  await wait(4 * DAY);
  expect(await alertKinds()).toEqual(['missing_data', 'spo2']);
});

test('staff can say that a patient who recorded is still in hospital, until the next reading', async ({
  programme,
}) => {
  const { enter, wait, record, onRow, changeStay, alertKinds } = caring(programme);
  await enter();
  await record(programme.patient);
  await changeStay(await onRow(), { still_in_hospital: true });
  await wait(5 * DAY);
  expect(await alertKinds()).toEqual([]);
  await record(programme.patient);
  expect(await onRow()).toMatchObject({ status: 'recorded_at_home', home_reading_on: '2027-03-15' });
});

test('a repeat after a lost reply makes one stay, and undoes no later change', async ({ programme }) => {
  const { enter, changeStay, staysOf, enterStay } = caring(programme);
  const id = randomUUID();
  const [stay, again] = await Promise.all([enter({ id }), enter({ id })]);
  expect(again).toEqual(stay);
  expect((await enter()).error).toBe('stay_overlaps');
  for (const _try of [1, 2]) expect((await changeStay(stay, { expected_until: '2027-03-15' })).body.revision).toBe(2);
  expect((await enter({ id })).error).toBe('stay_changed');
  expect(await staysOf(programme.patient)).toMatchObject([{ id, expected_until: '2027-03-15' }]);
  expect((await enterStay(await programme.addPatient(), { ...STAY, id })).body.error).toBe('id_taken');
});

test('impossible dates are refused by name, and a readmission on the day of discharge is not', async ({
  programme,
}) => {
  const { enter, staysOf } = caring(programme);
  for (const [facts, error, field] of [
    [{ expected_until: null }, 'stay_without_end', 'expected_until'],
    [{ expected_until: '2027-03' }, 'invalid', 'expected_until'],
    [{ expected_until: '2027-03-09' }, 'before_admission', 'expected_until'],
    [{ expected_until: '2027-06-09' }, 'stay_too_far_ahead', 'expected_until'],
    [{ discharged_on: '2027-03-09' }, 'before_admission', 'discharged_on'],
    [{ discharged_on: '2027-03-11' }, 'discharge_in_future', 'discharged_on'],
    [{ admitted_on: '0027-03-10' }, 'admission_too_long_ago', 'admitted_on'],
  ]) {
    expect(await enter(facts)).toMatchObject({ error, field });
  }
  await enter({ admitted_on: '2027-03-01', expected_until: null, discharged_on: '2027-03-05' });
  expect((await enter({ admitted_on: '2027-03-04' })).error).toBe('stay_overlaps');
  await enter({ admitted_on: '2027-03-05', expected_until: '2027-06-08' });
  expect((await staysOf(programme.patient)).map((stay) => stay.admitted_on)).toEqual(['2027-03-05', '2027-03-01']);
});

test('past the expected end, a silent patient stands among those who have not reported', async ({ programme }) => {
  const { enter, wait, listed } = caring(programme);
  await enter({ expected_until: '2027-03-11' });
  await wait(DAY);
  expect(await listed({ view: 'not_reported' })).toEqual([]);
  await wait(DAY);
  expect(await listed({ view: 'not_reported' })).toEqual(['HF-001']);
});
