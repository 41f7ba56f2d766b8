import { DAY, MINUTE } from '@telehf/domain/time';
import { describe, expect } from 'vitest';

import { createOrResetAdmin } from '../administration/issue-access';
import { test } from '../testing/fixture';
import { TEST_PASSWORD } from '../testing/programme';
import { openSocket } from '../testing/socket';

const NEW_PASSWORD = 'grüne Wiese am See';
const login = (programme, user_id, password = TEST_PASSWORD) =>
  programme.callWith()('POST', '/auth/login', { user_id, password });
const enrol = ({ admin, specialist, assistant }, changes) =>
  admin.call('POST', '/admin/patients', {
    code: 'Müller-7',
    region: 'region_b',
    diagnosis_date: '2027-03-10',
    discharge_date: '2027-03-01',
    diagnosing_specialist_id: specialist.id,
    assistant_id: assistant.id,
    ...changes,
  });

describe('signing in', () => {
  test('leads through the new password and the disclaimer, which the server enforces', async ({ programme }) => {
    const { one_time_password } = (await enrol(programme)).body;
    for (const dash of ['', ' ', ' – ']) {
      expect((await login(programme, 'Müller-7', one_time_password.replaceAll('-', dash))).status).toBe(200);
    }
    const { body } = await login(programme, '  MÜLLER-7 ', `${one_time_password.toUpperCase()} `);
    expect(body).toMatchObject({ role: 'patient', must_change_password: true });
    const call = programme.callWith(body.token);
    const record = () => call('POST', '/vitals/batch', { items: [programme.reading()] });
    const change = (current_password, new_password) =>
      call('POST', '/auth/password', { current_password, new_password });

    expect((await record()).body.error).toBe('password_change_required');
    expect((await change('a wrong one', NEW_PASSWORD)).body).toMatchObject({
      error: 'wrong_password',
      field: 'current_password',
    });
    expect((await change(one_time_password, 'nine long')).body.error).toBe('password_length');
    expect((await change(one_time_password, one_time_password)).body.error).toBe('password_unchanged');
    await change(one_time_password, NEW_PASSWORD);
    expect((await record()).body.error).toBe('disclaimer_required');
    expect((await call('POST', '/auth/disclaimer', { version: 99 })).status).toBe(422);
    await call('POST', '/auth/disclaimer', { version: (await call('GET', '/auth/disclaimer')).body.version });
    expect((await record()).status).toBe(200);
    expect((await login(programme, 'müller-7', NEW_PASSWORD.normalize('NFD'))).status).toBe(200);
  });

  test('gives nothing away without the right password', async ({ programme }) => {
    const { patient, admin } = programme;
    await admin.call('POST', `/admin/accounts/${patient.id}/deactivate`);
    expect(await login(programme, patient.userId, 'wrong')).toEqual(await login(programme, 'nobody', 'wrong'));
    expect((await login(programme, patient.userId, 'wrong')).status).toBe(401);
    expect(await login(programme, patient.userId)).toMatchObject({ status: 403, body: { error: 'ended' } });
  });

  test('is slowed after five wrong passwords, even sent at once, for that user alone', async ({ programme }) => {
    const guesses = await Promise.all(Array.from({ length: 8 }, () => login(programme, 'assistant', 'wrong')));
    expect(guesses.map(({ status }) => status).sort()).toEqual([401, 401, 401, 401, 401, 429, 429, 429]);
    expect((await login(programme, 'assistant')).status).toBe(429);
    expect((await login(programme, 'specialist')).status).toBe(200);
    await programme.clock.advance(MINUTE);
    expect((await login(programme, 'assistant')).status).toBe(200);
  });

  test('stores only hashes', async ({ programme }) => {
    const { token } = (await login(programme, 'admin')).body;
    await login(programme, TEST_PASSWORD, 'typed into the wrong field');
    const rows = await Promise.all(
      ['profiles', 'sessions', 'password_failures'].map((table) =>
        programme.store.db.selectFrom(table).selectAll().execute(),
      ),
    );
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${token}|${TEST_PASSWORD}`));
    expect(rows[0][0].password_hash).toMatch(/^\$argon2id\$/);
  });
});

describe('a session', () => {
  test('lasts 30 days, and so does its socket', async ({ programme: { patient, clock, app } }) => {
    const { closed } = await openSocket(app, patient.token);
    await clock.advance(30 * DAY - MINUTE);
    expect((await patient.call('GET', '/today')).status).toBe(200);
    await clock.advance(MINUTE);
    expect(await patient.call('GET', '/today')).toMatchObject({ status: 401, body: { error: 'expired' } });
    expect(await closed).toEqual([4401, 'expired']);
  });

  test('goes on after a password change, which ends the account’s others', async ({ programme }) => {
    const { patient, app } = programme;
    const other = (await login(programme, patient.userId)).body.token;
    const [own, others] = [await openSocket(app, patient.token), await openSocket(app, other)];
    await patient.call('POST', '/auth/password', { current_password: TEST_PASSWORD, new_password: NEW_PASSWORD });
    expect((await patient.call('GET', '/today')).status).toBe(200);
    expect((await programme.callWith(other)('GET', '/today')).status).toBe(401);
    await Promise.all([others.closed, own.settle()]);
  });

  test.for([
    ['reset', 401, 'expired'],
    ['deactivate', 403, 'ended'],
  ])('ends at once on %s, with its socket', async ([action, status, error], { programme }) => {
    const { patient, admin, app } = programme;
    const { closed } = await openSocket(app, patient.token);
    await admin.call('POST', `/admin/accounts/${patient.id}/${action}`);
    expect(await patient.call('GET', '/today')).toMatchObject({ status, body: { error } });
    expect(await closed).toEqual([4401, error]);
  });

  test('ends on signing out', async ({ programme: { patient } }) => {
    await patient.call('POST', '/auth/logout');
    expect((await patient.call('GET', '/today')).status).toBe(401);
  });

  test('is asked to accept a newer disclaimer, which never blocks the queue', async ({ programme }) => {
    programme.disclaimer.version += 1;
    expect((await programme.patient.call('GET', '/today')).body.error).toBe('disclaimer_required');
    expect(
      (await programme.patient.call('POST', '/vitals/batch', { items: [programme.reading()] })).body.results,
    ).toMatchObject([{ status: 201 }]);
  });
});

describe('administration', () => {
  test.for([
    ['region', 'other'],
    ['diagnosis_date', '2027-03-11'],
    ['diagnosis_date', undefined],
    ['code', ' hf-001'],
    ['assistant_id', '00000000-0000-4000-8000-000000000000'],
  ])('refuses to enrol with %s %s, and names the field', async ([field, value], { programme }) => {
    expect(await enrol(programme, { [field]: value })).toMatchObject({ status: 422, body: { field } });
    expect(await programme.store.db.selectFrom('profiles').select('id').execute()).toHaveLength(4);
  });

  test('the command line creates or resets an administrator, and nobody else', async ({ programme }) => {
    const { store, clock } = programme;
    for (const userId of ['ADMIN', 'new-admin']) {
      const { one_time_password } = await createOrResetAdmin(store, userId, clock.now());
      expect((await login(programme, userId, one_time_password)).body).toMatchObject({
        role: 'admin',
        must_change_password: true,
      });
    }
    await expect(createOrResetAdmin(store, 'specialist', clock.now())).rejects.toThrow(/not an administrator/);
  });
});
