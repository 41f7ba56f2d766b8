import { DAY, HOUR } from '@telehf/domain/time';
import { expect } from 'vitest';

import { test } from '../testing/fixture';
import { TEST_PASSWORD } from '../testing/programme';
import { updateProfile } from './profiles';

const logIn = ({ callWith }, { userId }, password) => callWith()('POST', '/auth/login', { user_id: userId, password });
const reset = async ({ admin }, { id }) =>
  (await (await admin.renew()).call('POST', `/admin/accounts/${id}/reset`)).body.one_time_password;
const issue = ({ store }, { id }, at) => store.write((tx) => updateProfile(tx, id, { password_issued_at: at }));

test('a one-time password expires after 14 days, also in a session that it opened, and a new one works', async ({
  programme,
}) => {
  const { patient, specialist, admin, clock } = programme;
  for (const user of [patient, specialist]) await issue(programme, user, clock.now() - 100 * DAY);
  const password = await reset(programme, patient);
  expect((await logIn(programme, patient, password)).status).toBe(200);
  await issue(programme, patient, clock.now() - 14 * DAY + HOUR);
  const { token } = (await logIn(programme, patient, password)).body;
  await clock.advance(HOUR);

  const expired = { status: 403, body: { error: 'password_expired', message: expect.stringContaining('new one') } };
  expect(await logIn(programme, patient, password)).toEqual(expired);
  expect(
    await programme.callWith(token)('POST', '/auth/password', {
      current_password: password,
      new_password: TEST_PASSWORD,
    }),
  ).toEqual(expired);
  expect((await logIn(programme, patient, 'a guess')).body.error).toBe('not_recognised');
  const { items } = (await (await admin.renew()).call('GET', '/admin/accounts')).body;
  expect(items.filter((account) => account.password_expired).map(({ id }) => id)).toEqual([patient.id]);
  expect((await logIn(programme, specialist, TEST_PASSWORD)).status).toBe(200);
  expect((await logIn(programme, patient, await reset(programme, patient))).status).toBe(200);
});

test('a one-time password from an earlier release has its 14 days from the upgrade', async ({ programme }) => {
  const { patient, clock, store } = programme;
  const password = await reset(programme, patient);
  await issue(programme, patient, null);
  await clock.advance(HOUR);
  expect((await logIn(programme, patient, password)).status).toBe(200);
  const profile = await store.db.selectFrom('profiles').selectAll().where('id', '=', patient.id).executeTakeFirst();
  expect(profile.password_issued_at).toBe(clock.now());
});

test('blank and very common passwords are refused', async ({ programme: { patient } }) => {
  const change = async (new_password) =>
    (await patient.call('POST', '/auth/password', { current_password: TEST_PASSWORD, new_password })).body;
  for (const blank of [' '.repeat(10), '\u200B\u00A0'.repeat(5)])
    expect((await change(blank)).error).toBe('password_blank');
  for (const common of ['1234567890', 'Password123', ' qwertyuiop ', 'öööööööööö'])
    expect(await change(common), common).toMatchObject({ error: 'password_common', field: 'new_password' });
  expect(await change('meine katze schläft')).toEqual({ ok: true });
});

test('deactivated staff are not told of a participation', async ({ programme }) => {
  const user = await programme.addStaff('assistant');
  await programme.admin.call('POST', `/admin/accounts/${user.id}/deactivate`);
  const body = { error: 'ended', audience: 'staff', message: 'Your account has been deactivated' };
  expect(await logIn(programme, user, TEST_PASSWORD)).toEqual({ status: 403, body });
  expect(await user.call('GET', '/patients')).toEqual({ status: 403, body });
});
