import { HOUR } from '@telehf/domain/time';
import { expect } from 'vitest';

import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';
import { inCall, joinOnSocket, scheduleVisit } from '../testing/visits';

const deactivate = (admin, { id }) => admin.call('POST', `/admin/accounts/${id}/deactivate`);
const refusal = (error, words = '') => ({ status: 409, body: { error, message: expect.stringContaining(words) } });

test('an administrator cannot deactivate their own account', async ({ programme: { admin, addStaff } }) => {
  expect(await deactivate(admin, admin)).toEqual(refusal('last_admin'));
  const other = await addStaff('admin');
  expect(await deactivate(admin, admin)).toEqual(refusal('own_account'));
  expect((await deactivate(other, admin)).status).toBe(200);
});

test('the last specialist stays until there is another', async ({ programme: { admin, specialist, addStaff } }) => {
  expect(await deactivate(admin, specialist)).toEqual(refusal('last_specialist'));
  const successor = await addStaff('specialist');
  expect((await deactivate(admin, specialist)).status).toBe(200);
  expect((await deactivate(admin, specialist)).status, 'a repeat').toBe(200);
  expect(await deactivate(admin, successor)).toEqual(refusal('last_specialist'));
});

test.for(['admin', 'specialist'])(
  'of the last two in the role %s, deactivated at once, one stays',
  async (role, { programme }) => {
    const { admin, store } = programme;
    const second = await programme.addStaff(role);
    await Promise.all([deactivate(admin, second), deactivate(role === 'admin' ? second : admin, programme[role])]);
    const members = store.db.selectFrom('profiles').select('id').where('role', '=', role);
    expect(await members.where('active', '=', 1).execute()).toHaveLength(1);
  },
);

test('an assistant stays for as long as they have patients', async ({ programme: { admin, assistant, patient } }) => {
  expect(await deactivate(admin, assistant)).toEqual(refusal('assistant_has_patients', 'Patients: 1 (HF-001).'));
  await deactivate(admin, patient);
  expect((await deactivate(admin, assistant)).status).toBe(200);
});

test('a refusal counts all patients, and names ten', async ({ programme: { admin, assistant, addPatient } }) => {
  for (let added = 0; added < 11; added++) await addPatient();
  expect((await deactivate(admin, assistant)).body.message).toMatch(/^Patients: 12 \(HF-001, .*HF-010, …\)/);
  expect((await admin.call('GET', `/admin/accounts/${assistant.id}/work`)).body.held).toMatchObject([
    { kind: 'patients', count: 12, has_more_patients: true },
  ]);
});

test.for([
  {
    work: 'an open task',
    words: 'Open tasks: 1 (HF-001).',
    async make(programme) {
      const { act, raise } = monitoring(programme);
      await act(await raise(programme.patient, { spo2: 85 }), 'escalate');
    },
  },
  {
    work: 'an unwritten note',
    words: 'Visits without their note: 1 (HF-001).',
    make: async (programme) => joinOnSocket(programme.app, programme.patient, (await scheduleVisit(programme)).body.id),
  },
  {
    work: 'a begun note on a no-show',
    words: 'Visits without their note: 1 (HF-001).',
    async make(programme) {
      const { id } = (await scheduleVisit(programme)).body;
      await programme.assistant.call('PUT', `/televisits/${id}/draft`, { status: null, note: 'Rang', follow_up: true });
      await monitoring(programme).wait(HOUR);
    },
  },
])('$work of an ended patient keeps its assistant until it is handed over', async ({ make, words }, { programme }) => {
  const { admin, specialist, assistant, patient } = programme;
  await make(programme);
  await deactivate(admin, patient);
  expect(await deactivate(admin, assistant)).toEqual(refusal('work_not_handed_over', words));

  const successor = await programme.addStaff('assistant');
  await specialist.call('PUT', `/patients/${patient.patientId}/assistant`, { assistant_id: successor.id });
  expect((await deactivate(admin, assistant)).status).toBe(200);
  expect(await deactivate(admin, successor)).toEqual(refusal('work_not_handed_over', words));
});

test('no task is made for an assistant who has left', async ({ programme }) => {
  const { admin, specialist, assistant, patient } = programme;
  const ofPatient = `/patients/${patient.patientId}`;
  const addTask = () => specialist.call('POST', `${ofPatient}/tasks`, { text: 'Collect the scale' });
  await deactivate(admin, patient);
  await deactivate(admin, assistant);
  expect(await addTask()).toMatchObject({ status: 422, body: { error: 'not_an_active_assistant' } });

  const successor = await programme.addStaff('assistant');
  await specialist.call('PUT', `${ofPatient}/assistant`, { assistant_id: successor.id });
  await addTask();
  expect((await successor.call('GET', '/tasks')).body.items).toMatchObject([{ text: 'Collect the scale' }]);
});

test('a visit that was held stays with its host, and the refusal says how it is finished', async ({ programme }) => {
  const { admin, specialist, assistant, patient } = programme;
  const call = await inCall(programme);
  for (const socket of [call.assistant, call.patient]) {
    socket.send({ type: 'visit.leave', visit_id: call.id });
    await socket.settle();
  }
  const successor = await programme.addStaff('assistant');
  await specialist.call('PUT', `/patients/${patient.patientId}/assistant`, { assistant_id: successor.id });
  expect(await deactivate(admin, assistant)).toEqual(
    refusal('work_not_handed_over', 'by a specialist once it is overdue'),
  );

  await monitoring(programme).wait(HOUR);
  await specialist.call('POST', `/televisits/${call.id}/note`, { status: 'completed', note: 'Well', follow_up: false });
  expect((await deactivate(admin, assistant)).status).toBe(200);
});
