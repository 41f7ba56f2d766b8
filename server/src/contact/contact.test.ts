import { randomUUID } from 'node:crypto';

import { DAY, HOUR, MINUTE, toInstant } from '@telehf/domain/time';
import { expect } from 'vitest';

import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';
import { openSocket } from '../testing/socket';

function contact(programme) {
  const { patient, assistant, specialist } = programme;
  const ofPatient = `/patients/${patient.patientId}`;
  return {
    ...monitoring(programme),
    ask: (body) => patient.call('POST', '/call-requests', { id: randomUUID(), ...body }),
    send: (body) => specialist.call('POST', `${ofPatient}/instructions`, { text: 'Take one tablet less', ...body }),
    receipt: ({ id }, state, body) => patient.call('POST', '/instruction-receipts', { id, state, ...body }),
    tasks: async () => (await assistant.call('GET', '/tasks')).body.items,
    instructions: async () => (await assistant.call('GET', `${ofPatient}/instructions`)).body.items,
    timeline: async () => (await assistant.call('GET', `${ofPatient}/timeline`)).body.items,
    pull: async (token = '') => (await patient.call('GET', `/sync?token=${token}`)).body,
  };
}

test('requests for a call make one task, however often they come, and lose no reason', async ({ programme }) => {
  const { ask, tasks } = contact(programme);
  const socket = await openSocket(programme.app, programme.assistant.token);
  const first = { id: randomUUID(), reason: ' My ankles are swollen ' };
  const answers = await Promise.all([ask(first), ask(first), ask()]);
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
  await socket.next('task.new');
  await ask({ reason: 'After 3 pm, please' });
  expect(await tasks()).toMatchObject([{ kind: 'call_request', text: 'My ankles are swollen\nAfter 3 pm, please' }]);
});

test('the patient learns that it was handled but not what staff wrote, and a repeat reopens nothing', async ({
  programme,
}) => {
  const { assistant, patient, clock, app } = programme;
  const { ask, tasks, pull, wait } = contact(programme);
  const [id, received_at] = [randomUUID(), toInstant(clock.now())];
  await ask({ id });
  const before = await pull();
  expect(before.changes.call_requests.records).toEqual([{ id, received_at, handled_at: null }]);

  await wait(HOUR);
  const socket = await openSocket(app, patient.token);
  await assistant.call('POST', `/tasks/${(await tasks())[0].id}/complete`, { comment: 'Seems confused' });
  await socket.next('patient.changed');
  expect((await pull(before.token)).changes.call_requests.records).toEqual([
    { id, received_at, handled_at: toInstant(clock.now()) },
  ]);
  expect(JSON.stringify(await pull())).not.toContain('confused');

  await ask({ id });
  expect(await tasks()).toEqual([]);
  await ask();
  expect(await tasks()).toHaveLength(1);
});

test('the timeline has a request at the time when it was made, though the phone’s clock is wrong', async ({
  programme,
}) => {
  const { ask, timeline } = contact(programme);
  const now = programme.clock.now();
  const phoneNow = now + 3 * DAY;
  await ask({ reason: 'Dizzy', recorded_at: toInstant(phoneNow - 5 * HOUR), sent_at: toInstant(phoneNow) });
  expect(await timeline()).toMatchObject([
    { type: 'call_request', at: toInstant(now - 5 * HOUR), received_at: toInstant(now), text: 'Dizzy' },
  ]);
});

test('an instruction is delivered and read only on the patient’s word, and stands until then', async ({
  programme,
}) => {
  const { send, receipt, instructions, pull, wait, timeline } = contact(programme);
  const start = programme.clock.now();
  const id = randomUUID();
  const [{ body: sent }] = await Promise.all([send({ id }), send({ id })]);
  const held = await pull();
  expect(held.changes.instructions.records).toEqual([sent]);
  const stranger = await programme.addPatient();
  await stranger.call('POST', '/instruction-receipts', { id, state: 'read' });
  expect((await stranger.call('GET', '/sync')).body.changes.instructions.records).toEqual([]);
  expect(await instructions()).toMatchObject([{ delivered_at: null, read_at: null }]);

  await wait(HOUR);
  await receipt(sent, 'delivered');
  await wait(2 * HOUR);
  await receipt(sent, 'read', { recorded_at: toInstant(start + 2 * HOUR), sent_at: toInstant(start + 3 * HOUR) });
  await receipt(sent, 'read');
  await receipt(sent, 'delivered');
  const times = { delivered_at: toInstant(start + HOUR), read_at: toInstant(start + 2 * HOUR) };
  expect(await instructions()).toMatchObject([times]);
  expect(await timeline()).toMatchObject([{ type: 'instruction', text: 'Take one tablet less', instruction: times }]);
  expect((await pull(held.token)).changes.instructions).toEqual({ replaces: [id], records: [] });
});

test('one unread after a day becomes one task, which reading it completes', async ({ programme }) => {
  const { send, receipt, tasks, wait } = contact(programme);
  const { body: unread } = await send({ text: 'Unread' });
  await receipt(unread, 'delivered');
  await receipt((await send()).body, 'read');
  await programme.assistant.call('DELETE', `/instructions/${(await send()).body.id}`);

  await wait(DAY - 5 * MINUTE);
  expect(await tasks()).toEqual([]);
  await wait(5 * MINUTE);
  await wait(HOUR);
  expect(await tasks()).toMatchObject([{ kind: 'unread_instruction', text: 'Unread' }]);
  await receipt(unread, 'read');
  expect(await tasks()).toEqual([]);
});

test('a withdrawn instruction leaves Today, and staff learn if it was read all the same', async ({ programme }) => {
  const { send, receipt, instructions, pull } = contact(programme);
  const withdraw = ({ id }) => programme.assistant.call('DELETE', `/instructions/${id}`);
  const { body: mistake } = await send();
  expect([(await withdraw(mistake)).status, (await withdraw(mistake)).status]).toEqual([200, 200]);
  expect((await pull()).changes.instructions.records).toEqual([]);
  await receipt(mistake, 'read');
  const at = toInstant(programme.clock.now());
  expect(await instructions()).toMatchObject([{ withdrawn_at: at, read_at: at }]);

  const { body: read } = await send();
  await receipt(read, 'read');
  expect((await withdraw(read)).body.error).toBe('instruction_read');
});

test('bad input is refused with its cause', async ({ programme }) => {
  const { ask, send, receipt } = contact(programme);
  expect((await ask({ reason: 'x'.repeat(301) })).body).toMatchObject({ field: 'reason' });
  expect((await send({ text: ' \n' })).body).toMatchObject({ field: 'text' });
  expect((await receipt({ id: randomUUID() }, 'read')).status).toBe(200);

  const { body: first } = await send();
  expect((await send({ id: first.id, text: 'Take two' })).body.error).toBe('instruction_differs');
  await Promise.all([send(), send()]);
  expect((await send()).body.error).toBe('too_many_unread');
  await programme.admin.call('POST', `/admin/accounts/${programme.patient.id}/deactivate`);
  expect((await send()).body.error).toBe('patient_ended');
});
