import { HOUR, toInstant } from '@telehf/domain/time';
import { expect, onTestFinished } from 'vitest';

import { test } from '../testing/fixture';
import { startProgramme } from '../testing/programme';
import { scheduleVisit } from '../testing/visits';

test('staff see a patient’s latest test on that patient’s visits, and the patient’s app does not', async ({
  programme,
}) => {
  const { patient, assistant, clock } = programme;
  const result = { microphone: true, speaker: false, camera: true, relay: 'unreached' };
  await patient.call('PUT', '/call-test', { ...result, microphone: false });
  await clock.advance(1000);
  await patient.call('PUT', '/call-test', result);
  expect((await patient.call('PUT', '/call-test', { ...result, relay: true })).status).toBe(422);

  await scheduleVisit(programme, 60);
  await scheduleVisit(programme, 120, { patient_id: (await programme.addPatient()).patientId });
  const { items } = (await assistant.call('GET', '/televisits')).body;
  expect(items.map((visit) => visit.call_test)).toEqual([{ ...result, tested_at: toInstant(clock.now()) }, null]);
  expect((await patient.call('GET', '/televisits')).body.items[0]).not.toHaveProperty('call_test');
});

test('the test’s access to the relay names nobody, and soon runs out', async () => {
  const programme = await startProgramme({ settings: { TURN_URLS: 'turn:127.0.0.1:3478', TURN_SECRET: 'made-up' } });
  onTestFinished(() => programme.close());
  const [server] = (await programme.patient.call('GET', '/call-test/relay')).body.ice_servers;
  const [expiry, name] = server.username.split(':');
  expect(name).toBe('test');
  expect(expiry * 1000 - programme.clock.now()).toBeLessThan(HOUR / 2);
});
