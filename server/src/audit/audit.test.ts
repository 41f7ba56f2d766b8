import { MINUTE } from '@telehf/domain/time';
import { DEFAULT_THRESHOLDS } from '@telehf/domain/vitals/thresholds';
import { expect, vi } from 'vitest';

import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';

async function trail({ admin }, query) {
  const { body } = await admin.call('GET', `/admin/audit?${new URLSearchParams(query)}`);
  return body.items.reverse().map(({ actor, action, status }) => `${actor.display_name}: ${action} ${status}`);
}

test('staff reads, writes and refused attempts are on the patient’s trail, and the patient’s own are not', async ({
  programme,
}) => {
  const { raise, act } = monitoring(programme);
  const { patient, specialist, assistant, admin } = programme;
  const stranger = await programme.addStaff('assistant', 'stranger');
  const path = `/patients/${patient.patientId}`;

  await act(await raise(patient, { spo2: 85 }), 'escalate');
  await patient.call('GET', `${path}/vitals`);
  for (const url of ['/patients?q=hf', '/tasks', `${path}/vitals`]) await assistant.call('GET', url);
  for (const url of ['/patients', path]) await stranger.call('GET', url);
  await specialist.call('PUT', `${path}/thresholds`, DEFAULT_THRESHOLDS);
  await admin.call('POST', `/admin/accounts/${patient.id}/reset`);

  expect(await trail(programme, { patient_id: patient.patientId })).toEqual([
    'Test specialist: GET /alerts 200',
    'Test specialist: POST /alerts/:id/escalate 200',
    'Test assistant: GET /patients 200',
    'Test assistant: GET /tasks 200',
    'Test assistant: GET /patients/:id/vitals 200',
    'Test stranger: GET /patients/:id 404',
    'Test specialist: PUT /patients/:id/thresholds 200',
    'Test admin: POST /admin/accounts/:id/reset 200',
  ]);
});

test('a repeated read counts once in five minutes, a repeated write every time, a keep-alive never', async ({
  programme,
}) => {
  const { patient, specialist, clock } = programme;
  const path = `/patients/${patient.patientId}`;
  for (const minutes of [0, 4, 1]) {
    await clock.advance(minutes * MINUTE);
    await specialist.call('GET', '/auth/account');
    await specialist.call('GET', path);
    await specialist.call('PUT', `${path}/thresholds`, DEFAULT_THRESHOLDS);
  }
  const methods = (await trail(programme, { actor_id: specialist.id })).map((line) => line.split(' ')[2]);
  expect(methods).toEqual(['GET', 'PUT', 'PUT', 'GET', 'PUT']);
});

test('when the trail cannot be written, no data is handed out and none is changed', async ({ programme }) => {
  const { patient, specialist, store, log } = programme;
  const path = `/patients/${patient.patientId}`;
  log.level = 'silent';
  await store.db.schema.dropTable('audit_events').execute();

  const refused = { status: 500, body: { error: 'server_error', message: expect.any(String) } };
  expect(await specialist.call('GET', path)).toEqual(refused);
  expect(await specialist.call('PUT', `${path}/thresholds`, { ...DEFAULT_THRESHOLDS, sys_max: 200 })).toEqual(refused);
  expect(await store.db.selectFrom('threshold_changes').selectAll().execute()).toEqual([]);
});

test('a write stays on the patient’s trail although nothing can be stored after its commit', async ({ programme }) => {
  const { raise, act } = monitoring(programme);
  const { patient, store, log } = programme;
  const alert = await raise(patient, { spo2: 85 });
  log.level = 'silent';
  const { write } = store;
  const failing = vi.spyOn(store, 'write').mockImplementation(async (work) => {
    const { status } = await store.db.selectFrom('alerts').select('status').executeTakeFirstOrThrow();
    if (status === 'acknowledged') throw new Error('The server has gone');
    return write(work);
  });

  expect((await act(alert, 'acknowledge')).status).toBe(200);
  failing.mockRestore();
  expect((await trail(programme, { patient_id: patient.patientId })).at(-1)).toBe(
    'Test specialist: POST /alerts/:id/acknowledge 0',
  );
});
