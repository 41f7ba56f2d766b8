import { HOUR, MINUTE } from '@telehf/domain/time';
import { expect } from 'vitest';

import { test } from '../testing/fixture';
import { inCall, joinOnSocket, scheduleVisit, visitStatus } from '../testing/visits';
import { startSession } from './sessions';

const NOTE = { status: 'completed', note: 'Well.', follow_up: false };
const refusal = async (user) => (await user.call('GET', '/televisits')).body.error;

test('a new disclaimer waits for the two in a visit until its note is saved, and for nobody else', async ({
  programme,
}) => {
  const { app, patient, assistant, specialist } = programme;
  const { id } = await inCall(programme);
  const expected = await programme.addPatient();
  await scheduleVisit(programme, 30, { patient_id: expected.patientId });
  programme.disclaimer.version += 1;

  for (const user of [patient, assistant]) {
    await joinOnSocket(app, user, id);
    expect(await refusal(user)).toBeUndefined();
  }
  for (const user of [expected, specialist]) expect(await refusal(user)).toBe('disclaimer_required');

  await assistant.call('POST', `/televisits/${id}/note`, NOTE);
  expect(await visitStatus(programme, id)).toBe('completed');
  for (const user of [patient, assistant]) expect(await refusal(user)).toBe('disclaimer_required');
});

test('a note that is never written does not put it off for good', async ({ programme }) => {
  const { app, assistant, clock } = programme;
  await joinOnSocket(app, assistant, (await scheduleVisit(programme)).body.id);
  programme.disclaimer.version += 1;
  expect(await refusal(assistant)).toBeUndefined();
  await clock.advance(3 * HOUR + 5 * MINUTE);
  expect(await refusal(await assistant.renew())).toBe('disclaimer_required');
});

test('staff who signed in before the start can save for an hour, and read nothing', async ({ programme }) => {
  const { admin, clock, store } = programme;
  const earlier = programme.callWith(await store.write((tx) => startSession(tx, admin.id, clock.now() - MINUTE)));
  const save = async (call, user_id) =>
    (await call('POST', '/admin/staff', { user_id, display_name: 'Made up', role: 'assistant' })).body.error;
  programme.disclaimer.version += 1;

  expect(await save(admin.call, 'after-start')).toBe('disclaimer_required');
  for (let minutes = 0; minutes < 60; minutes += 10) {
    expect(await save(earlier, `at-${minutes}`)).toBeUndefined();
    await clock.advance(10 * MINUTE);
    expect(await refusal({ call: earlier })).toBe('disclaimer_required');
  }
  expect(await save(earlier, 'too-late')).toBe('disclaimer_required');
});
