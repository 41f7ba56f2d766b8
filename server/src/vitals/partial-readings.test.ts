import { DAY } from '@telehf/domain/time';
import { expect } from 'vitest';

import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';

const NO_CUFF = { systolic: null, diastolic: null, pulse: null };

test('null is "could not measure", while a value that is left out is an error', async ({ programme }) => {
  const { patient, reading } = programme;
  const items = [
    NO_CUFF,
    { weight_kg: null },
    { ...NO_CUFF, weight_kg: null },
    { weight_kg: undefined },
    { systolic: null },
    { ...NO_CUFF, weight_kg: null, spo2: null },
  ].map(reading);
  const { results } = (await patient.call('POST', '/vitals/batch', { items })).body;
  expect(results.map(({ status, error }) => error ?? status)).toEqual([
    201,
    201,
    201,
    'invalid',
    'half_a_pressure',
    'nothing_measured',
  ]);
  expect(await monitoring(programme).alertsOf(patient)).toEqual([]);
});

test('the rules and the figures judge what is there', async ({ programme }) => {
  const { patient, specialist } = programme;
  const { record, alertsOf } = monitoring(programme);
  await record(patient, { hours_ago: 8 * 24, weight_kg: 79 });
  await record(patient, { hours_ago: 48, weight_kg: 80 });
  await record(patient, { hours_ago: 36, weight_kg: null });
  await record(patient, { hours_ago: 24, weight_kg: 82, ...NO_CUFF });
  await record(patient, { weight_kg: null, systolic: 190 });

  expect(await alertsOf(patient)).toMatchObject([
    { kind: 'bp_high' },
    { kind: 'weight_gain', trigger: { value: 82, baseline_value: 80 } },
  ]);
  expect((await specialist.call('GET', `/patients/${patient.patientId}`)).body).toMatchObject({
    last_entry: { weight_kg: null, systolic: 190 },
    recent_weights: [{ weight_kg: 79 }, { weight_kg: 80 }, { weight_kg: 82 }],
    weight_change_kg: { days_7: 3 },
  });
});

test('three days without a weight are missing data, until an edit adds one', async ({ programme }) => {
  const { patient } = programme;
  const { record, wait, alertsOf } = monitoring(programme);
  await record(patient);
  let last;
  for (let day = 1; day <= 4; day++) {
    expect(await alertsOf(patient)).toEqual([]);
    await wait(DAY);
    last = await record(patient, { weight_kg: null });
  }
  expect(await alertsOf(patient)).toMatchObject([{ kind: 'missing_data', status: 'open', trigger: { value: 3 } }]);
  await patient.call('PATCH', `/vitals/${last}`, { weight_kg: 80 });
  expect(await alertsOf(patient)).toMatchObject([{ kind: 'missing_data', status: 'closed' }]);
});

test('an edit that changes nothing leaves the entry unmarked', async ({ programme }) => {
  const { patient, specialist } = programme;
  const id = await monitoring(programme).record(patient, { weight_kg: 80 });
  expect((await patient.call('PATCH', `/vitals/${id}`, { weight_kg: 80, change_id: 'same' })).status).toBe(200);
  const [entry] = (await specialist.call('GET', `/patients/${patient.patientId}/vitals`)).body.items;
  expect(entry.edited).toBe(false);
  expect(entry).not.toHaveProperty('versions');
});
