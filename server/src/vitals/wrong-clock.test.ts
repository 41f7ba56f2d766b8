import { DAY, HOUR, MINUTE, toInstant } from '@telehf/domain/time';
import { expect } from 'vitest';

import { test as serverTest } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';

const test = serverTest.extend({
  phone: async ({ programme }, provide) => {
    const { patient, clock, reading } = programme;
    const start = clock.now();
    const ago = (duration) => toInstant(start - duration);
    await provide({
      ago,
      /** Saved offline, five days after the last contact at most. */
      recorded: (age, weight_kg, { wrongBy = 0, savingTook = 0, ...rest } = {}) =>
        reading({
          weight_kg,
          measured_at: ago(age - wrongBy),
          recorded_at: ago(age - wrongBy - savingTook),
          last_contact: ago(5 * DAY),
          clock_shift: 0,
          ...rest,
        }),
      send: (items, wrongBy = 0) =>
        patient.call('POST', '/vitals/batch', { items, sent_at: toInstant(clock.now() + wrongBy) }),
      entries: async () => (await patient.call('GET', `/patients/${patient.patientId}/vitals`)).body.items,
      alerts: () => monitoring(programme).alertsOf(patient),
    });
  },
});
const GAIN = [{ kind: 'weight_gain', severity: 'high' }];

test.for([0, undefined])(
  'a gain recorded before the clock was set back keeps its times and alerts (clock_shift %s)',
  async (clock_shift, { phone }) => {
    const low = phone.recorded(DAY + HOUR, 70, { savingTook: 2, clock_shift });
    await phone.send([low, phone.recorded(HOUR, 72.6, { savingTook: 9, clock_shift })], -400 * DAY);
    expect(await phone.entries()).toMatchObject([
      { weight_kg: 72.6, measured_at: phone.ago(HOUR), clock_adjusted: true },
      {
        measured_at: phone.ago(DAY + HOUR),
        earliest_measured_at: phone.ago(5 * DAY),
        latest_measured_at: phone.ago(0),
      },
    ]);
    expect(await phone.alerts()).toMatchObject(GAIN);
  },
);

test.for([
  { weights: [70, 72.6], alerts: GAIN },
  { weights: [72.6, 70], alerts: [] },
])('of unknown time, $weights count in queue order', async ({ weights, alerts }, { phone }) => {
  await phone.send(
    weights.map((weight, day) => phone.recorded((1 - day) * DAY, weight, { wrongBy: -400 * DAY, savingTook: day * 9 })),
  );
  expect((await phone.entries()).map((entry) => entry.weight_kg).reverse()).toEqual(weights);
  expect(await phone.alerts()).toMatchObject(alerts);
});

test('a queue that arrives in pieces keeps its order', async ({ phone }) => {
  await phone.send([phone.recorded(5 * HOUR, 70)], -3 * HOUR);
  await phone.send([phone.recorded(4 * HOUR, 72.6, { wrongBy: -3 * HOUR })], -3 * HOUR);
  expect((await phone.entries()).map((entry) => entry.measured_at)).toEqual([phone.ago(4 * HOUR), phone.ago(5 * HOUR)]);
  expect(await phone.alerts()).toMatchObject(GAIN);
});

test('an entry of uncertain time is a baseline for as long as it can be one', async ({ phone, programme }) => {
  await phone.send([phone.recorded(2 * DAY, 70, { wrongBy: -2 * DAY })], -2 * DAY);
  await phone.send([programme.reading({ weight_kg: 72.6 })]);
  expect(await phone.alerts()).toMatchObject(GAIN);
});

test('a slow clock that is corrected before sending does not move the entry', async ({ phone }) => {
  await phone.send([phone.recorded(123 * MINUTE, 70, { wrongBy: -HOUR, clock_shift: HOUR })]);
  expect(await phone.entries()).toMatchObject([{ measured_at: '2027-03-10T06:57:00.000Z', clock_adjusted: true }]);
});

test('what is sent again after a restore is timed by its first delivery', async ({ phone, programme }) => {
  const delivery = { delivered_at: phone.ago(4 * DAY - 2 * HOUR), delivered_clock_shift: -2 * DAY };
  const entry = phone.recorded(4 * DAY, 70, { wrongBy: 2 * DAY, ...delivery });
  await phone.send([entry]);
  const { last_contact, clock_shift } = entry;
  const stamp = { changed_at: phone.ago(2 * DAY - HOUR), last_contact, clock_shift, ...delivery };
  await programme.patient.call('PATCH', `/vitals/${entry.id}`, { pulse: 66, ...stamp });
  expect(await phone.entries()).toMatchObject([{ measured_at: phone.ago(4 * DAY), pulse: 66, delivered_late: false }]);
});
