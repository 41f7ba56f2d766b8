import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';

import { DAY } from '@telehf/domain/time';
import { describe, expect, test } from 'vitest';

import { migrateStore, sqliteFileIn } from '../db/open';
import { TestClock } from '../testing/clock';
import { connectTo, newDatabase, onSqlite, serverOn } from '../testing/on-disk';
import { callAs } from '../testing/programme';
import { readLines } from './file';
import { restoreBackup } from './restore';
import { listTables } from './tables';

// Release 0.1.0 (commit e5c31f9) wrote both fixtures, from one made-up programme that was used through its API from
// 10 to 16 March 2027. They have rows in every table. Never write them anew: the tests expect what was sent then.

const fixture = (name) => fileURLToPath(new URL(`fixtures/0.1.0-${name}.gz`, import.meta.url));
const WRITTEN_AT = Date.parse('2027-03-16T10:00:00Z');
const PASSWORD = 'correct horse battery';
const PHONE_SESSION = 'MzoWPN-AlY5dH6q7Tcvr6zp1XalNYVxzyKt7-iu0QjE';

const SOURCES = {
  database() {
    const settings = onSqlite();
    mkdirSync(settings.DATA_DIR);
    writeFileSync(sqliteFileIn(settings.DATA_DIR), gunzipSync(readFileSync(fixture('database.sqlite'))));
    return settings;
  },
  async backup() {
    const settings = await newDatabase();
    await restoreBackup(connectTo(settings), fixture('backup'), { isUnchanged: true });
    return settings;
  },
};

async function open(settings) {
  const clock = new TestClock(WRITTEN_AT);
  const { app } = await serverOn(settings, clock);
  const logIn = async (user_id) => (await callAs(app)('POST', '/auth/login', { user_id, password: PASSWORD })).body;
  async function readerFor(userId) {
    const call = callAs(app, (await logIn(userId)).token);
    // The shipped disclaimer may have moved on since.
    await call('POST', '/auth/disclaimer', (await call('GET', '/auth/disclaimer')).body);
    return async (url) => (await call('GET', url)).body;
  }
  const read = await readerFor('specialist');
  const idOf = async (code) => (await read(`/patients?q=${code}`)).items[0].id;
  return { clock, logIn, readerFor, read, idOf, phone: callAs(app, PHONE_SESSION) };
}

describe.for(process.env.TEST_DATABASE_URL ? ['backup'] : ['database', 'backup'])('a %s of 0.1.0', (source) => {
  const opened = async () => open(await SOURCES[source]());

  test('loses no row of a table that is still there', async () => {
    const written = new Map();
    let table;
    for await (const lines of readLines(fixture('backup'))) {
      for (const line of lines) {
        if (Array.isArray(line)) written.set(table, (written.get(table) ?? 0) + 1);
        else table = line.table;
      }
    }
    expect(written.size).toBe(20);
    const store = connectTo(await SOURCES[source]());
    await migrateStore(store);
    for ({ table } of await listTables(store.db)) {
      const rows = await store.db.selectFrom(table).selectAll().execute();
      expect(rows.length, table).toBeGreaterThanOrEqual(written.get(table) ?? 0);
    }
  });

  test('keeps its accounts, limits and audit trail', async () => {
    const { read, readerFor, idOf, logIn } = await opened();
    const id = await idOf('muessig');
    expect(await read(`/patients/${id}`)).toMatchObject({
      code: 'HF-001',
      display_name: 'Zoë Müßig (made up)',
      phone: '+49 30 23125 001',
      discharge_date: '2027-03-08',
      thresholds: { weight_gain_3d_kg: 2, spo2_min: 92 },
    });
    expect((await read(`/patients/${id}/threshold-changes`)).items).toMatchObject([
      { field: 'spo2_min', old_value: 90, new_value: 92 },
    ]);
    for (const userId of ['former', 'HF-003']) expect((await logIn(userId)).error).toBe('ended');
    const trail = await (await readerFor('admin'))(`/admin/audit?patient_id=${id}`);
    expect(trail.items.map(({ action }) => action)).toContain('PUT /patients/:id/thresholds');
  });

  test('keeps every entry with its versions and corrected times, and judges a new one by them', async () => {
    const { read, idOf, phone } = await opened();
    const entries = async () => (await read(`/patients/${await idOf('HF-001')}/vitals`)).items;
    const expected = [
      { weight_kg: 80.4, clock_adjusted: true, phone_measured_at: '2020-01-01T00:00:00.000Z' },
      { weight_kg: 80.3, clock_adjusted: true, measured_at: '2027-03-15T08:00:00.000Z' },
      { weight_kg: 79, deleted: true },
      { weight_kg: 80.2, pulse: 72, edited: true, versions: [{ pulse: 77 }, { pulse: 72 }] },
      { weight_kg: 80.1, spo2: 91, deleted: false, edited: false, clock_adjusted: false },
      { weight_kg: 80, systolic: 120, diastolic: 75, wellbeing: 4, measured_at: '2027-03-10T09:00:00.000Z' },
    ];
    expect(await entries()).toMatchObject(expected);
    const repeat = await phone('PATCH', `/vitals/${(await entries())[3].id}`, { pulse: 72, change_id: 'edit-1' });
    expect(repeat.status).toBe(200);
    expect(await entries()).toMatchObject(expected);

    const values = { weight_kg: 82.2, systolic: 120, diastolic: 75, pulse: 70, wellbeing: 4 };
    const gain = await phone('POST', '/vitals/batch', {
      items: [{ ...values, id: randomUUID(), measured_at: '2027-03-16T10:00:00Z' }],
    });
    expect(gain.body.results).toMatchObject([{ status: 201, high_alert: true }]);
  });

  test('keeps its alerts, tasks and responses', async () => {
    const { read, idOf } = await opened();
    const id = await idOf('HF-001');
    expect((await read(`/alerts?patient_id=${id}`)).items).toMatchObject([
      { kind: 'questionnaire', severity: 'high', status: 'open' },
      { kind: 'spo2', status: 'escalated', trigger: { value: 91, limit_value: 92 } },
    ]);
    expect((await read('/patients')).items.map(({ code }) => code)).toEqual(['HF-001', 'HF-002']);
    expect((await read('/tasks')).items.map(({ text }) => text)).toEqual(['Please phone today', 'Ankles swollen']);
    expect((await read(`/patients/${id}/questionnaires`)).items).toMatchObject([
      { due_date: '2027-03-11', response: { high_alert: true, answers: { chest_pain_or_fainting: true, pillows: 1 } } },
    ]);
  });

  test('keeps a pause until 31 March, and watches the patient again after it', async () => {
    const { readerFor, idOf, clock } = await opened();
    const id = await idOf('HF-002');
    const alerts = async () => (await (await readerFor('specialist'))(`/alerts?patient_id=${id}`)).items;
    const paused = { kind: 'missing_data', comment: 'In hospital' };
    await clock.advance(15 * DAY);
    expect(await alerts()).toMatchObject([paused]);
    await clock.advance(4 * DAY);
    expect(await alerts()).toMatchObject([{ kind: 'missing_data', status: 'open' }, paused]);
  });

  test('keeps its reminders with their marks, and its visits with notes and drafts', async () => {
    const { readerFor, idOf } = await opened();
    const [id, read] = [await idOf('HF-001'), await readerFor('assistant')];
    const reminders = (await read(`/reminders?patient_id=${id}`)).items.sort((a, b) => a.title.localeCompare(b.title));
    expect(reminders).toMatchObject([
      { title: 'Short walk', days: [1, 4], from_staff: true, done_dates: [] },
      { title: 'Water tablet', times: ['08:00', '20:00'], done_dates: ['2027-03-15'] },
    ]);
    // On the 16th, only the morning's tablet was ticked.
    expect(reminders[1].done_times).toEqual({ '2027-03-15': ['08:00', '20:00'], '2027-03-16': ['08:00'] });
    expect((await read(`/televisits?patient_id=${id}`)).items).toMatchObject([
      { status: 'completed', note: 'Ankles swollen', follow_up: true },
      { status: 'live', joined: ['patient'], draft: { note: 'Sleeps on three pillows' } },
      { status: 'scheduled', starts_at: '2027-03-18T10:00:00.000Z', series_id: expect.any(String) },
      { status: 'scheduled', starts_at: '2027-03-25T10:00:00.000Z' },
    ]);
  });
});

test('staff also wait after the restore of a backup of 0.1.0', async () => {
  const settings = await newDatabase();
  await restoreBackup(connectTo(settings), fixture('backup'));
  const { logIn } = await open(settings);
  expect((await logIn('admin')).error).toBe('awaiting_confirmation');
  expect((await logIn('HF-001')).role).toBe('patient');
});
