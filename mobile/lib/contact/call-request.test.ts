import { randomUUID } from 'node:crypto';

import { DAY, HOUR, toInstant } from '@telehf/domain/time';
import { expect } from 'vitest';

import { test } from '@/testing/phone-fixture';

import { backUp } from '../../../server/src/testing/restored';
import { callRequestStatus } from './overlay';

const ask = (phone) =>
  phone.queue.add(
    { table: 'call_requests', op: 'insert', record_id: randomUUID(), payload: { reason: 'Dizzy' } },
    phone.known,
  );
const tasksAt = (phone) => phone.programme.store.db.selectFrom('tasks').selectAll().execute();

async function statusOn(phone) {
  return callRequestStatus(phone.cache.records.call_requests ?? [], await phone.items(), phone.programme.clock.now());
}

test('a request has arrived only on the server’s word, and is shown as dealt with for a day', async ({
  phone,
  programme: { clock, assistant },
}) => {
  await ask(phone);
  expect(await statusOn(phone)).toEqual({ state: 'pending' });
  const arrived = { state: 'arrived', at: toInstant(clock.now()) };
  await phone.flush();
  expect(await statusOn(phone)).toEqual(arrived);
  await phone.pull();
  expect([await phone.items(), await statusOn(phone)]).toEqual([[], arrived]);

  await assistant.call('POST', `/tasks/${(await tasksAt(phone))[0].id}/complete`, { comment: 'Phoned' });
  await phone.pull();
  expect((await statusOn(phone)).state).toBe('handled');
  await clock.advance(DAY);
  expect(await statusOn(phone)).toBeUndefined();
});

test('a request that a restore has lost is shown as not arrived, and is sent again', async ({ phone, programme }) => {
  const restore = await backUp(programme);
  const { body: lost } = await programme.assistant.call(
    'POST',
    `/patients/${programme.patient.patientId}/instructions`,
    { text: 'Rest' },
  );
  await phone.queue.add(
    { table: 'instruction_receipts', op: 'insert', record_id: lost.id, payload: { state: 'read' } },
    phone.known,
  );
  await ask(phone);
  await phone.sync();
  await programme.clock.advance(HOUR);

  phone.programme = { ...programme, ...(await restore()) };
  await phone.pull();
  expect([await tasksAt(phone), await statusOn(phone)]).toEqual([[], { state: 'pending' }]);
  await phone.sync();
  expect(await tasksAt(phone)).toMatchObject([{ kind: 'call_request', text: 'Dizzy' }]);
  expect([await phone.items(), (await statusOn(phone)).state]).toEqual([[], 'arrived']);
});

test('however often a patient has asked, a reading goes first', async ({ phone }) => {
  await ask(phone);
  await ask(phone);
  await phone.record({ systolic: 80, diastolic: 50 });
  await phone.flush();
  expect(phone.requests.map(({ url }) => url)).toEqual(['/vitals/batch', '/call-requests', '/call-requests']);
});
