import { randomUUID } from 'node:crypto';

import { MINUTE } from '@telehf/domain/time';
import { expect } from 'vitest';

import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';
import { MOST_SPARKLINE_POINTS } from './weights';

test('a flood of readings leaves a row its latest weights, and other rows all of theirs', async ({ programme }) => {
  const { patient, specialist, store, clock } = programme;
  const { record } = monitoring(programme);
  const other = await programme.addPatient();
  await record(other, { hours_ago: 15 * 24, weight_kg: 69 });
  await record(other, { hours_ago: 14 * 24, weight_kg: 70 });
  await record(other, { weight_kg: 71 });
  const id = await record(patient, { hours_ago: 7 * 24, weight_kg: 50 });
  const entry = await store.db.selectFrom('vital_entries').selectAll().where('id', '=', id).executeTakeFirst();
  const flood = Array.from({ length: 300 }, (_, index) => ({
    ...entry,
    id: randomUUID(),
    measured_at: clock.now() - (300 - index) * MINUTE,
    weight_tenths: 600 + index,
  }));
  await store.write(({ db }) => db.insertInto('vital_entries').values(flood).execute());

  const { items } = (await specialist.call('GET', '/patients')).body;
  expect(items.map((row) => row.recent_weights.map(({ weight_kg }) => weight_kg))).toEqual([
    flood.slice(-MOST_SPARKLINE_POINTS).map(({ weight_tenths }) => weight_tenths / 10),
    [70, 71],
  ]);
  const { body } = await specialist.call('GET', `/patients/${patient.patientId}`);
  expect(body.weight_change_kg).toEqual({ days_7: 39.9, days_28: null });
});
