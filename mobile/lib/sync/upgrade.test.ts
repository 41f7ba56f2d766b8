import { expect } from 'vitest';

// Made-up entries, as the queue of release e5c31f9 wrote them. Never write this file anew.
import storage from '@/testing/first-release-queue.json';
import { test } from '@/testing/phone-fixture';

import { backUp } from '../../../server/src/testing/restored';
import { Queue, QUEUE_KEY_PREFIX } from './queue';

test('a queue written by the first release opens whole, is sent, and is sent again after a restore', async ({
  phone,
  programme,
}) => {
  const restore = await backUp(programme);
  const written = Object.entries(storage).filter(([key]) => key.startsWith(QUEUE_KEY_PREFIX));
  for (const [key, value] of Object.entries(storage)) phone.disk.set(key, value);
  phone.queue = new Queue(phone.queue.device, written[0][0].split('.')[2]);
  expect(written).toHaveLength(11);
  expect(await phone.queue.read()).toEqual({ items: written.map(([, value]) => JSON.parse(value)), damaged: 0 });

  await phone.sync();
  const pending = [
    { weight_tenths: 705, pulse: 64, edited: 1, measured_at: Date.parse('2027-03-10T06:00:00Z') },
    { weight_tenths: 706, deleted: 1 },
    { weight_tenths: 707, systolic: 80, high_alert: 1 },
  ];
  expect(await phone.stored()).toMatchObject(pending);
  expect((await programme.patient.call('GET', '/reminders')).body.items).toMatchObject([
    { title: 'Wassertablette früh', done_dates: ['2027-03-10'] },
  ]);
  expect(await programme.store.db.selectFrom('questionnaire_responses').select('id').execute()).toHaveLength(1);
  expect(await phone.items()).toMatchObject([
    { state: 'cached', advice: 'confirmed' },
    { state: 'refused', last_error: { error: 'in_future' } },
    { state: 'cached', advice: 'confirmed' },
  ]);

  phone.programme = { ...programme, ...(await restore()) };
  await phone.pull();
  await phone.sync();
  expect(await phone.stored()).toMatchObject([{ weight_tenths: 700, spo2: 86 }, { weight_tenths: 702 }, ...pending]);
});
