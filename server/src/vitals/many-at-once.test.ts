import { DAY } from '@telehf/domain/time';
import { MAX_BATCH_SIZE, MAX_EDITS_PER_ENTRY } from '@telehf/domain/vitals/schemas';
import { sql } from 'kysely';
import { describe, expect, vi } from 'vitest';

import { lockPatient } from '../patients/access';
import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';

const post = (patient, ...items) => patient.call('POST', '/vitals/batch', { items });
const resultsOf = async (sent) => (await Promise.all(sent)).map(({ body }) => body.results[0]);

async function addPatients(programme, count) {
  const patients = [];
  while (patients.length < count) patients.push(await programme.addPatient());
  return patients;
}

describe('readings that arrive together', () => {
  test('share a transaction, and each is judged by its own patient’s history', async ({ programme }) => {
    const { reading, store } = programme;
    const patients = await addPatients(programme, 5);
    for (const [index, patient] of patients.entries())
      await post(patient, reading({ hours_ago: 24, weight_kg: 80 - index }));

    const writes = vi.spyOn(store, 'write');
    const results = await resultsOf(patients.map((patient) => post(patient, reading({ weight_kg: 79.5 }))));
    expect(writes).toHaveBeenCalledTimes(1);
    const gained = [false, false, false, true, true];
    expect(results).toMatchObject(gained.map((high_alert) => ({ status: 201, high_alert })));
    for (const [index, patient] of patients.entries()) {
      expect(await monitoring(programme).alertsOf(patient)).toHaveLength(Number(gained[index]));
      const { items } = (await patient.call('GET', `/patients/${patient.patientId}/vitals`)).body;
      expect(items.map((entry) => entry.weight_kg)).toEqual([79.5, 80 - index]);
    }
  });

  test('from one patient are judged against each other', async ({ programme: { patient, reading } }) => {
    const sent = [post(patient, reading({ hours_ago: 1, weight_kg: 80 })), post(patient, reading({ weight_kg: 83 }))];
    expect((await resultsOf(sent)).filter(({ high_alert }) => high_alert)).toHaveLength(1);
  });

  test('are all stored but the one that cannot be, and alert once', async ({ programme }) => {
    const { reading } = programme;
    const patients = await addPatients(programme, 3);
    const [twice, other] = [reading(), reading({ spo2: 85 })];
    const results = await resultsOf(
      [twice, twice, other].map(async (item, index) => {
        const answer = await post(patients[index], item);
        // On PostgreSQL the two with one id can cross again. The app then repeats its request.
        return answer.status === 500 && item === twice ? post(patients[index], item) : answer;
      }),
    );
    expect(results.map(({ status, error }) => error ?? status).sort()).toEqual([201, 201, 'id_taken']);
    expect(await monitoring(programme).alertsOf(patients[2])).toMatchObject([{ kind: 'spo2', revision: 1 }]);
  });

  test.runIf(process.env.TEST_DATABASE_URL)('do not wait for a patient who is locked', async ({ programme }) => {
    const { patient, reading, store } = programme;
    const other = await programme.addPatient();
    let waiting;
    await store.write(async (tx) => {
      await lockPatient(tx, patient.patientId);
      waiting = post(patient, reading());
      expect(await resultsOf([post(other, reading())])).toMatchObject([{ status: 201 }]);
    });
    expect(await resultsOf([waiting])).toMatchObject([{ status: 201 }]);
  });

  test.skipIf(process.env.TEST_DATABASE_URL)('leave nothing once SQLite has rolled back', async ({ programme }) => {
    const { store } = programme;
    const write = store.write(async ({ db }) => {
      await sql`rollback`.execute(db);
      await db.updateTable('patients').set({ phone: '030 1' }).execute();
    });
    await expect(write).rejects.toThrow();
    expect(await store.db.selectFrom('patients').select('id').where('phone', '=', '030 1').execute()).toEqual([]);
  });
});

test('a flood of readings is held at 1,000 a day, and the rest are taken the next day', async ({ programme }) => {
  const { patient, reading, clock } = programme;
  const batches = Array.from({ length: 4 }, () => Array.from({ length: MAX_BATCH_SIZE }, () => reading()));
  const [first, ...later] = batches;
  await post(patient, ...first);
  // A repeat uses up nothing.
  expect(await resultsOf([post(patient, ...first)])).toMatchObject([{ status: 200 }]);
  const answers = await Promise.all(later.map((items) => post(patient, ...items)));
  expect(answers.map(({ body, status }) => body.error ?? status).sort()).toEqual([
    200,
    'too_many_readings',
    'too_many_readings',
  ]);
  expect((await post(patient, reading())).status).toBe(429);
  expect((await post(await programme.addPatient(), reading())).status).toBe(200);
  const byStaff = await programme.assistant.call('POST', `/patients/${patient.patientId}/vitals`, reading());
  expect(byStaff.body.status).toBe(201);

  await clock.advance(DAY);
  const refused = later.filter((_, index) => answers[index].status === 429);
  expect(await resultsOf(refused.map((items) => post(patient, ...items)))).toMatchObject([
    { status: 201 },
    { status: 201 },
  ]);
});

test('an entry takes 50 edits, and can then still be deleted', async ({ programme }) => {
  const { patient } = programme;
  const path = `/vitals/${await monitoring(programme).record(patient)}`;
  const edit = (number) => patient.call('PATCH', path, { pulse: 60 + (number % 20), change_id: `edit ${number}` });
  for (let number = 1; number <= MAX_EDITS_PER_ENTRY; number++) expect((await edit(number)).status).toBe(200);
  expect(await edit(MAX_EDITS_PER_ENTRY + 1)).toMatchObject({ status: 422, body: { error: 'too_many_edits' } });
  expect((await edit(MAX_EDITS_PER_ENTRY)).status).toBe(200);
  expect((await patient.call('DELETE', path)).status).toBe(200);
});
