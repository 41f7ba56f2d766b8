import { expect } from 'vitest';

import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';

/** Records the readings an hour apart, and returns their ids. */
async function recordInTurn(programme, field, values) {
  const ids = [];
  for (const [index, value] of values.entries()) {
    const reading = { diastolic: 50, [field]: value, hours_ago: values.length - index };
    ids.push(await monitoring(programme).record(programme.patient, reading));
  }
  return ids;
}

/** The one alert as the strip, the row, the record, the list, the review and the task give it. */
async function everySummary(programme) {
  const get = async (path) => (await programme.specialist.call('GET', path)).body;
  const [alert] = (await get('/alerts')).items;
  const summaries = [
    alert,
    ...(await get('/dashboard')).latest_high,
    ...(await get('/patients')).items[0].alerts,
    ...(await get(`/patients/${alert.patient_id}`)).alerts,
    await get(`/alerts/${alert.id}`),
  ];
  await monitoring(programme).act(alert, 'escalate');
  return [...summaries, (await programme.assistant.call('GET', '/tasks')).body.items[0].alert];
}

test.for([
  { field: 'spo2', values: [80, 72, 89], worst: 72 },
  { field: 'spo2', values: [75, 74, 73, 72, 76, 77, 78, 89], worst: 72 },
  { field: 'spo2', values: [89, 72], worst: undefined },
  { field: 'spo2', values: [85, 85], worst: undefined },
  { field: 'systolic', values: [185, 210, 165], worst: 210 },
  { field: 'systolic', values: [70, 84, 88], worst: 70 },
  { field: 'pulse', values: [130, 32, 115], worst: 32 },
  { field: 'pulse', values: [180, 45, 115], worst: 180 },
  { field: 'weight_kg', values: [80, 84.5, 82.1], worst: 84.5 },
])(
  'every summary of $field $values has the latest, and as the worst $worst',
  async ({ field, values, worst }, { programme }) => {
    await recordInTurn(programme, field, values);
    for (const { trigger, worst_trigger } of await everySummary(programme))
      expect([trigger.value, worst_trigger?.value]).toEqual([values.at(-1), worst]);
  },
);

test('84.4 kg corrected to 80.4 is marked in every summary', async ({ programme }) => {
  const [, mistyped] = await recordInTurn(programme, 'weight_kg', [80, 84.4]);
  await programme.patient.call('PATCH', `/vitals/${mistyped}`, { weight_kg: 80.4 });
  const marked = { trigger: { value: 84.4, reading_change: 'edited' } };
  expect(await everySummary(programme)).toMatchObject(Array(6).fill(marked));
});

test.for([
  { field: 'spo2', values: [72, 78, 89], deleted: 0, worst: { value: 78, reading_change: null } },
  { field: 'spo2', values: [85, 72], deleted: 1, worst: { value: 85, reading_change: null } },
  { field: 'spo2', values: [72, 89], deleted: 0, worst: { value: 72, reading_change: 'deleted' } },
  { field: 'systolic', values: [200, 170, 165], deleted: 0, worst: { value: 200, reading_change: 'deleted' } },
])(
  'a withdrawn value hides none that stands, and still explains a high alert: $values',
  async ({ field, values, deleted, worst }, { programme }) => {
    const ids = await recordInTurn(programme, field, values);
    await programme.patient.call('DELETE', `/vitals/${ids[deleted]}`);
    expect(await monitoring(programme).alertsOf(programme.patient)).toMatchObject([{ worst_trigger: worst }]);
  },
);

test('the counts follow the search, and the latest high alerts do not', async ({ programme }) => {
  const { record } = monitoring(programme);
  await record(await programme.addPatient({ code: 'HF-1', display_name: 'Made-up Müller' }), { pulse: 120 });
  await record(await programme.addPatient({ code: 'HF-2', display_name: 'Made-up Weber' }), { spo2: 80 });
  const found = async (q) => (await programme.specialist.call('GET', `/dashboard?q=${q}`)).body;

  expect(await found('mueller')).toMatchObject({
    counts: { high: 0, low: 1 },
    latest_high: [{ patient: { code: 'HF-2' } }],
  });
  expect((await found('made')).counts).toEqual({ high: 1, low: 1, escalated: 0 });
  expect((await found('nobody')).counts).toEqual({ high: 0, low: 0, escalated: 0 });
});
