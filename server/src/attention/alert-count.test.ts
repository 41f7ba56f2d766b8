import { ALL_ROUTES } from '@telehf/domain/all-routes';
import { routeName } from '@telehf/domain/route';
import { HOUR, MINUTE, toInstant } from '@telehf/domain/time';
import { expect } from 'vitest';

import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';
import { openSocket } from '../testing/socket';

async function lockScreenToken(user) {
  return (await user.call('POST', '/alert-count/token')).body.token;
}

test('a locked screen goes on counting the open high alerts of its user’s patients', async ({ programme }) => {
  const { specialist, assistant, patient, callWith, clock } = programme;
  const { raise, act } = monitoring(programme);
  const tokens = [await lockScreenToken(specialist), await lockScreenToken(assistant)];
  const counts = () => Promise.all(tokens.map(async (token) => (await callWith(token)('GET', '/alert-count')).body));
  await act(await raise(patient, { systolic: 190 }), 'acknowledge');
  await raise(patient, { pulse: 130 });
  await raise(await programme.addPatient({ assistant_id: (await programme.addStaff('assistant')).id }), { spo2: 85 });
  const raisedAt = toInstant(clock.now());

  await assistant.call('POST', '/auth/logout');
  await clock.advance(HOUR);
  expect(await counts()).toEqual([
    { open_high: 1, last_triggered_at: raisedAt },
    { open_high: 0, last_triggered_at: null },
  ]);
});

test('the lock screen’s token opens no other call and no socket, and keeps no session awake', async ({ programme }) => {
  const { specialist, patient, callWith, clock, app } = programme;
  const token = await lockScreenToken(specialist);
  await clock.advance(10 * MINUTE);
  const others = ALL_ROUTES.filter(
    (route) => route.roles !== 'public' && !['GET /alert-count', 'POST /auth/logout'].includes(routeName(route)),
  );
  for (const { method, path } of others)
    expect((await callWith(token)(method, path.replace(':id', patient.patientId))).status, path).toBe(403);
  await expect(openSocket(app, token)).rejects.toThrow('403');

  await callWith(token)('GET', '/alert-count');
  await clock.advance(5 * MINUTE);
  expect((await specialist.call('GET', '/patients')).body.error).toBe('locked');
});

test.for(['logout', 'reset', 'deactivate'])('the token ends with a %s', async (how, { programme }) => {
  const user = await programme.addStaff('specialist');
  const call = programme.callWith(await lockScreenToken(user));
  if (how === 'logout') await call('POST', '/auth/logout');
  else await programme.admin.call('POST', `/admin/accounts/${user.id}/${how}`);
  expect((await call('GET', '/alert-count')).body.error).toBe(how === 'deactivate' ? 'ended' : 'expired');
});
