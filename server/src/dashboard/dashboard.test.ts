import { expect, vi } from 'vitest';

import { test } from '../testing/fixture';
import { monitoring } from '../testing/monitoring';
import { sharedRead } from './shared-reads';

test('a caller who names the rows it has gets the new order, and only the other rows', async ({ programme }) => {
  const { specialist, patient } = programme;
  const [second, third] = [await programme.addPatient({ code: 'HF-2' }), await programme.addPatient({ code: 'HF-3' })];
  await monitoring(programme).raise(third, { spo2: 80 });

  const { body } = await specialist.call('GET', `/patients?known=${patient.patientId},${second.patientId}`);
  expect(body.order).toEqual([third.patientId, patient.patientId, second.patientId]);
  expect(body.items).toMatchObject([{ code: 'HF-3', alerts: [{ kind: 'spo2' }] }]);
  expect((await specialist.call('GET', '/patients')).body).not.toHaveProperty('order');
});

test('those who ask at once each get only their own patients', async ({ programme }) => {
  const colleague = await programme.addStaff('assistant', 'colleague');
  await programme.addPatient({ code: 'HF-2', assistant_id: colleague.id });
  const users = [programme.specialist, programme.assistant, colleague];
  const pages = await Promise.all(users.map((user) => user.call('GET', '/patients')));
  expect(pages.map(({ body }) => body.items.map(({ code }) => code))).toEqual([
    ['HF-001', 'HF-2'],
    ['HF-001'],
    ['HF-2'],
  ]);
});

test('20 dashboards that wait with one question cost one read, and nobody joins a read that has begun', async () => {
  const specialist = (id) => ({ id, role: 'specialist' });
  let latecomer;
  const read = vi.fn(async () => {
    latecomer ??= shared(specialist('late'), {});
    return read.mock.calls.length;
  });
  const shared = sharedRead(read);
  const answers = await Promise.all(Array.from({ length: 20 }, (_, index) => shared(specialist(`${index}`), {})));
  expect(answers).toEqual(Array(20).fill(1));
  expect(await latecomer).toBe(2);
});
