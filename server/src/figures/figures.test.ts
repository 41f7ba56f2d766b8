import { randomUUID } from 'node:crypto';

import type { Figures, ProgrammeFigures } from '@telehf/domain/figures/schemas';
import { REGIONS } from '@telehf/domain/patients/regions';
import { DAY, HOUR, MINUTE } from '@telehf/domain/time';
import { VISIT_STATUSES } from '@telehf/domain/visits/states';
import fc from 'fast-check';
import { expect } from 'vitest';

import { flag } from '../db/columns';
import { enterStay } from '../hospital-stays/change';
import { lockPatient } from '../patients/access';
import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';
import { type Programme, TEST_START } from '../testing/programme';
import { newVisit } from '../visits/schedule';

const TODAY = '2027-03-10';
const berlin = new Intl.DateTimeFormat('sv', { timeZone: 'Europe/Berlin' });
const dayOf = (at: number): string => berlin.format(at);
const shifted = (day: string, days: number): string =>
  new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);

const some = <Value>(value: fc.Arbitrary<Value>, most: number) => fc.array(value, { maxLength: most, size: 'max' });
const upTo = (max: number, min = 0) => fc.noBias(fc.integer({ min, max }));
/** In the last 160 days, across the end of summer time, and often within an hour of midnight. */
const moment = fc
  .tuple(upTo(160, 1), fc.constantFrom(-690, -660, -630, -601, -600, -570, 0))
  .map(([days, minutes]) => TEST_START - days * DAY + minutes * MINUTE);

/** What truly happened to one patient. */
const life = fc.record({
  region: fc.constantFrom(...REGIONS),
  daysAgo: upTo(200, 100),
  endedAt: fc.option(
    upTo(90, 1).map((days) => TEST_START - days * DAY),
    { freq: 2 },
  ),
  readings: some(fc.record({ at: moment, fate: fc.constantFrom('kept', 'kept', 'kept', 'deleted', 'struck') }), 400),
  alerts: some(
    fc.record({
      at: moment,
      severity: fc.constantFrom('high', 'low'),
      wait: fc.option(upTo(300 * MINUTE, 1), { freq: 4 }),
    }),
    12,
  ),
  visits: some(
    fc.record({
      at: moment,
      status: fc.constantFrom(...VISIT_STATUSES),
      byPhone: fc.boolean(),
      isTentative: upTo(9).map((draw) => draw === 0),
    }),
    20,
  ),
  stays: some(fc.record({ atHome: fc.constantFrom(0, 1, 12, 30, 31), nights: upTo(4), forHeart: fc.boolean() }), 3),
});
type Life = typeof life extends fc.Arbitrary<infer Value> ? Value : never;

function datesOf({ daysAgo, stays, endedAt }: Life) {
  const enrolled = dayOf(TEST_START - daysAgo * DAY);
  let discharged = shifted(enrolled, -2);
  const dated = stays.map((stay) => {
    const admitted = shifted(discharged, stay.atHome);
    discharged = shifted(admitted, stay.nights);
    return { ...stay, admitted, discharged };
  });
  return { enrolled, ended: endedAt ? dayOf(endedAt) : '9999', stays: dated };
}

async function store(programme: Programme, facts: Life): Promise<void> {
  const { patientId: patient_id } = await programme.addPatient({ daysAgo: facts.daysAgo, region: facts.region });
  await programme.store.write(async (tx) => {
    const patient = await lockPatient(tx, patient_id);
    const insert = tx.db.insertInto.bind(tx.db);
    for (const { at, fate } of facts.readings) {
      const marks = { deleted: flag(fate === 'deleted'), struck: flag(fate === 'struck') };
      const rest = { wellbeing: 4, weight_tenths: 800, high_alert: 0, edited: 0, delivered_late: 0 } as const;
      await insert('vital_entries')
        .values({ ...marks, ...rest, id: randomUUID(), patient_id, measured_at: at, synced_at: at })
        .execute();
    }
    for (const { at, severity, wait } of facts.alerts) {
      const alert = { id: randomUUID(), patient_id, severity, created_at: at, triggered_at: at, revision: 3 };
      await insert('alerts')
        .values({ ...alert, kind: 'pulse', status: 'closed' })
        .execute();
      const step = { alert_id: alert.id, status: 'closed', taken_by: wait ? programme.specialist.id : null } as const;
      const times = [at + (wait ?? HOUR), at + DAY];
      await insert('alert_steps')
        .values(times.map((taken_at, index) => ({ ...step, taken_at, revision: index + 2 })))
        .execute();
    }
    for (const { at, status, byPhone, isTentative } of facts.visits) {
      const visit = { ...newVisit(patient, at, 20, at), status, by_phone: flag(byPhone), tentative: flag(isTentative) };
      await insert('televisits').values(visit).execute();
    }
    const write = { tx, actor: programme.specialist, patient, now: TEST_START, timeZone: 'Europe/Berlin' };
    for (const { admitted, discharged, forHeart } of datesOf(facts).stays)
      await enterStay(write, {
        admitted_on: admitted,
        discharged_on: discharged,
        expected_until: null,
        for_heart_failure: forHeart,
      });
    if (facts.endedAt)
      await tx.db
        .updateTable('patients')
        .set({ status: 'ended', ended_at: facts.endedAt })
        .where('id', '=', patient_id)
        .execute();
  });
}

/** Goes through the calendar a day at a time, as somebody would by hand. */
function countByHand(lives: Life[], from: string, to: string): Figures {
  const days: string[] = [];
  for (let day = from; day <= to && day <= TODAY; day = shifted(day, 1)) days.push(day);
  const people = lives
    .map((facts) => ({ ...facts, ...datesOf(facts) }))
    .filter(({ enrolled, ended }) => days.some((day) => day >= enrolled && day <= ended));
  const patientDays = people.flatMap(({ readings, stays, enrolled, ended }) => {
    const read = new Set(readings.filter(({ fate }) => fate === 'kept').map(({ at }) => dayOf(at)));
    return days.map((day) => {
      const isInHospital = stays.some(({ admitted, discharged }) => day >= admitted && day <= discharged);
      return {
        isInHospital,
        hasReading: read.has(day),
        isExpected: !isInHospital && day > enrolled && day < ended && day < TODAY,
      };
    });
  });
  const expected = patientDays.filter((day) => day.isExpected);
  const withReading = expected.filter((day) => day.hasReading).length;
  const alerts = lives.flatMap((facts) => facts.alerts).filter(({ at }) => days.includes(dayOf(at)));
  const visits = lives
    .flatMap((facts) => facts.visits)
    .filter(({ at, isTentative }) => days.includes(dayOf(at)) && !isTentative);
  const stays = people.flatMap((person) => person.stays).filter(({ admitted }) => days.includes(admitted));
  const visitsIn = (...states: string[]) => visits.filter(({ status }) => states.includes(status));

  function minutesUntil(severity: string, percent: number): number | null {
    const waits = alerts.flatMap((alert) => (alert.severity === severity && alert.wait) || []);
    let minutes = 0;
    while (100 * waits.filter((wait) => wait <= minutes * MINUTE).length < percent * waits.length) minutes++;
    return waits.length > 0 ? minutes : null;
  }

  return {
    patients: people.length,
    patients_enrolled: people.filter(({ enrolled }) => days.includes(enrolled)).length,
    patients_ended: people.filter(({ ended }) => days.includes(ended)).length,
    reading_percent: expected.length > 0 ? Number(((100 * withReading) / expected.length).toFixed(1)) : null,
    days_with_reading: withReading,
    days_expected: expected.length,
    alerts: alerts.length,
    alerts_high: alerts.filter(({ severity }) => severity === 'high').length,
    alerts_low: alerts.filter(({ severity }) => severity === 'low').length,
    alerts_open: 0,
    high_median_minutes: minutesUntil('high', 50),
    high_p90_minutes: minutesUntil('high', 90),
    low_median_minutes: minutesUntil('low', 50),
    visits_video: visitsIn('completed').filter(({ byPhone }) => !byPhone).length,
    visits_phone: visitsIn('completed').filter(({ byPhone }) => byPhone).length,
    visits_no_show: visitsIn('no_show').length,
    visits_aborted: visitsIn('aborted').length,
    visits_cancelled: visitsIn('cancelled').length,
    visits_open: visitsIn('scheduled', 'live').length,
    stays: stays.length,
    stays_heart_failure: stays.filter(({ forHeart }) => forHeart).length,
    hospital_days: patientDays.filter((day) => day.isInHospital).length,
    readmissions: stays.filter(({ atHome }) => atHome >= 1 && atHome <= 30).length,
  };
}

function readFigures({ specialist }: Programme, from: string, to: string) {
  return specialist.call<ProgrammeFigures>('GET', `/figures?from=${from}&to=${to}`);
}

test('every figure equals a count by hand, in each region and period', async ({ programme }) => {
  const generated = fc.sample(life, { seed: 7, numRuns: 14 });
  for (const facts of generated) await store(programme, facts);
  const enrolledToday: Life = {
    region: 'region_a',
    daysAgo: 0,
    endedAt: null,
    readings: [],
    alerts: [],
    visits: [],
    stays: [],
  };
  const lives = [...generated, enrolledToday];

  for (const [from, to] of [
    ['2026-08-01', '2027-12-31'],
    ['2026-10-25', '2026-10-25'],
    ['2026-10-10', '2026-12-20'],
    ['2027-01-01', '2027-01-31'],
    ['2027-04-01', '2027-04-30'],
  ] as const) {
    const inRegion = (name: string) =>
      countByHand(
        lives.filter(({ region }) => region === name),
        from,
        to,
      );
    expect((await readFigures(programme, from, to)).body, `${from} to ${to}`).toEqual({
      all: countByHand(lives, from, to),
      region_a: inRegion('region_a'),
      region_b: inRegion('region_b'),
    });
  }
  const { alerts_open: _none, ...exercised } = countByHand(lives, '2026-08-01', TODAY);
  expect(Object.values(exercised).filter((figure) => !figure)).toEqual([]);
});

test('an open alert and a running stay count up to today, and a removed stay nowhere', async ({ programme }) => {
  const { raise, act, wait } = monitoring(programme);
  const patient = await programme.addPatient({ daysAgo: 10 });
  const first = await raise(patient, { spo2: 85 });
  await wait(12 * MINUTE);
  await act(first, 'escalate');
  await raise(patient, { pulse: 130 });
  const enter = (stay: object) =>
    programme.specialist.call<{ id: string }>('POST', `/patients/${patient.patientId}/hospital-stays`, stay);
  const mistake = await enter({ admitted_on: '2027-03-02', discharged_on: '2027-03-04' });
  await programme.specialist.call('DELETE', `/hospital-stays/${mistake.body.id}`);
  await enter({ admitted_on: '2027-03-08', expected_until: '2027-03-20' });

  expect((await readFigures(programme, '2027-03-01', '2027-03-31')).body.all).toMatchObject({
    ...{ alerts: 2, alerts_open: 1, high_median_minutes: 12, low_median_minutes: null },
    ...{ stays: 1, hospital_days: 3, readmissions: 1, days_expected: 7 },
  });
});

test('a period that runs backwards or over three years is refused', async ({ programme }) => {
  expect(await readFigures(programme, '2027-03-02', '2027-03-01')).toMatchObject({
    status: 422,
    body: { error: 'ends_before_start' },
  });
  expect(await readFigures(programme, '2020-01-01', TODAY)).toMatchObject({
    status: 422,
    body: { error: 'period_too_long' },
  });
});
