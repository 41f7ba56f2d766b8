import { expect, onTestFinished } from 'vitest';

import { startSession } from '../accounts/sessions';
import { createFeedToken } from '../handover/tokens';
import { createTestDatabase } from '../testing/database';
import { startDemo } from '../testing/demo-programme';
import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';
import { callAs } from '../testing/programme';
import { storedRows } from '../testing/stored-rows';
import { TABLES_BY_PATIENT } from './patient-tables';

// Written down apart from the erasure's own list. Any other table has to be empty once every patient is erased.
const OUTLIVE_PATIENTS = [
  'audit_events',
  'change_log',
  'covers',
  'disclaimer_editions',
  'profiles',
  'questionnaire_editions',
  'record_changes',
  'sessions',
];

test('the erasure knows every table of the database', async ({ programme }) => {
  expect(Object.keys(await storedRows(programme.store.db)).sort()).toEqual(Object.keys(TABLES_BY_PATIENT).sort());
});

test(
  'the demo’s patients are downloaded whole, and erased one by one until nothing of them is left',
  { timeout: 60_000 },
  async () => {
    const database = await createTestDatabase();
    const { app, store, clock } = await startDemo({ ...database.settings, RATE_LIMIT: '1000000' });
    onTestFinished(() => app.close().then(() => database.drop()));
    const { patients, profiles } = await storedRows(store.db);
    const adminId = profiles.find(({ role }) => role === 'admin').id;
    const call = callAs(app, await store.write((tx) => startSession(tx, adminId, clock.now())));
    for (const { profile_id } of patients) await call('POST', `/admin/accounts/${profile_id}/deactivate`);
    const before = await storedRows(store.db);

    const downloaded = {};
    for (const { id, code } of patients) {
      const { tables } = (await call('GET', `/admin/patients/${id}/data`)).body;
      expect(tables.patients.map((row) => row.code)).toEqual([code]);
      expect(JSON.stringify(tables)).not.toContain('argon2');
      for (const [table, rows] of Object.entries(tables)) downloaded[table] = (downloaded[table] ?? 0) + rows.length;

      expect((await call('POST', `/admin/patients/${id}/erase`, { code })).status).toBe(200);
    }

    // Each download came after the erasures before it, so these also show that none of them took another's rows.
    for (const table of Object.keys(downloaded).filter((name) => name !== 'profiles'))
      expect(downloaded[table], table).toBe(before[table].length);
    const after = await storedRows(store.db);
    expect(Object.keys(after).filter((table) => after[table].length > 0 && !OUTLIVE_PATIENTS.includes(table))).toEqual(
      [],
    );
    const { audit_events, record_changes, ...rest } = after;
    const names = profiles.filter(({ role }) => role === 'patient').map(({ display_name }) => display_name);
    const heldIn = (rows, traces) => traces.filter((trace) => trace && JSON.stringify(rows).includes(trace));
    expect(
      heldIn([audit_events, record_changes, rest], [...names, ...patients.flatMap(({ code, phone }) => [code, phone])]),
    ).toEqual([]);
    expect(
      heldIn(
        rest,
        patients.flatMap(({ id, profile_id }) => [id, profile_id]),
      ),
    ).toEqual([]);
    expect(after.profiles).toHaveLength(profiles.length - patients.length);
    expect(after.record_changes.map((change) => change.record_table)).toEqual(patients.map(() => 'erasure'));
  },
);

test('only an ended patient is erased, by their code, and the trail and the feed tell of it', async ({ programme }) => {
  const { admin, patient, callWith, store, clock } = programme;
  const { raise, act } = monitoring(programme);
  const path = `/admin/patients/${patient.patientId}`;
  await act(await raise(patient, { spo2: 85 }), 'escalate');
  await callWith()('POST', '/auth/login', { user_id: patient.userId, password: 'wrong' });
  const feed = callWith(await createFeedToken(store, 'eHealth', clock.now()));
  const { cursor } = (await feed('GET', '/feed')).body;
  const { staff, tables } = (await admin.call('GET', `${path}/data`)).body;
  expect(tables.vital_entries).toMatchObject([{ spo2: 85, synced_at: expect.stringMatching(/^2027-03-10T/) }]);
  expect(staff.map(({ display_name }) => display_name).sort()).toEqual(['Test assistant', 'Test specialist']);

  const erase = async (code) => (await admin.call('POST', `${path}/erase`, { code })).body;
  expect((await erase('HF-001')).error).toBe('patient_not_ended');
  await admin.call('POST', `/admin/accounts/${patient.id}/deactivate`);
  expect(await erase('HF-002')).toMatchObject({ error: 'wrong_code', field: 'code' });
  expect(await erase(' hf-001 ')).toEqual({ ok: true });

  expect((await storedRows(store.db)).password_failures).toEqual([]);
  const trail = await admin.call('GET', `/admin/audit?patient_id=${patient.patientId}`);
  expect(trail.body.items[0]).toMatchObject({
    action: 'POST /admin/patients/:id/erase',
    status: 200,
    actor: { id: admin.id },
    patient_code: null,
  });
  expect((await feed('GET', `/feed?cursor=${cursor}`)).body.items).toEqual([
    { resourceType: 'Patient', id: patient.patientId, active: false, meta: { tag: [{ code: 'erased' }] } },
  ]);
});
