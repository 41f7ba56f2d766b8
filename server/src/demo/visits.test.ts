import { step } from '@telehf/domain/visits/states';
import { expect, onTestFinished, test } from 'vitest';

import { readConfig } from '../config';
import { createServer } from '../server';
import { TestClock } from '../testing/clock';
import { createTestDatabase } from '../testing/database';
import { TEST_START } from '../testing/programme';
import { factsOfRow } from '../visits/change';
import { seedDemo } from './seed';

test('the demo’s first patient has earlier notes, and a visit to join at once', async () => {
  const database = await createTestDatabase();
  const config = readConfig({ LOG_LEVEL: 'error', ...database.settings });
  const server = await createServer(config, { clock: new TestClock(TEST_START + 1) });
  onTestFinished(() => server.app.close().then(database.drop));
  await seedDemo(server);
  const visits = await server.store.db
    .selectFrom('televisits')
    .innerJoin('patients', 'patients.id', 'patient_id')
    .selectAll('televisits')
    .where('code', '=', 'HF-001')
    .execute();
  expect(visits.filter((visit) => visit.note).length).toBeGreaterThan(12);
  expect(
    visits.filter((visit) => step(factsOfRow(visit), { type: 'join', party: 'patient' }, server.clock.now()).status),
  ).toHaveLength(1);
});
