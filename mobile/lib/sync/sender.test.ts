import { randomUUID } from 'node:crypto';

import { DAY, HOUR, MINUTE, SECOND, toInstant } from '@telehf/domain/time';
import { afterEach, expect, vi } from 'vitest';

import { test } from '@/testing/phone-fixture';

import { Queue } from './queue';
import { sendQueue } from './sender';

afterEach(() => vi.useRealTimers());

test('failed attempts wait 30 s, 2 min, 10 min, and then 30 min each', async ({ phone }) => {
  await phone.record();
  const delays = [];
  for (const fault of ['lost request', '500 before', 'portal', '429', '408', 'proxy 502']) {
    phone.networkFault = () => fault;
    delays.push(await phone.flush());
  }
  expect(delays).toEqual([30 * SECOND, 2 * MINUTE, 10 * MINUTE, 30 * MINUTE, 30 * MINUTE, 30 * MINUTE]);
  expect(await phone.items()).toMatchObject([
    { state: 'pending', attempts: 6, retry_at: toInstant(phone.now() + 30 * MINUTE) },
  ]);
});

test('a 90-day backlog goes in one request, in the order of recording whatever the clock did', async ({ phone }) => {
  const ids = [];
  for (let day = 90; day > 0; day--) {
    phone.clockError = -(day % 7) * SECOND;
    ids.push((await phone.record({ hours_ago: day * 24 })).record_id);
  }
  expect(await phone.flush()).toBeNull();
  expect(phone.requests).toHaveLength(1);
  expect(JSON.parse(phone.requests[0].payload).items.map((item) => item.id)).toEqual(ids);
  expect(await phone.stored()).toHaveLength(90);
});

test('an entry saved while another uploads is still pending when that one is confirmed', async ({ phone }) => {
  await phone.record();
  phone.networkFault = async () => void (phone.requests.length === 1 && (await phone.record()));
  const seen = [];
  await phone.flush(async () => void seen.push(await phone.states()));
  expect(seen).toEqual([
    ['delivered', 'pending'],
    ['delivered', 'delivered'],
  ]);
});

test('an answer that stalls for 16 s leaves the entry pending, and the retry stores nothing twice', async ({
  phone,
  programme,
}) => {
  await phone.record();
  phone.networkFault = async (request) => {
    await programme.app.inject(request);
    vi.advanceTimersByTime(14 * SECOND);
    expect(await phone.items()).toMatchObject([{ attempts: 0 }]);
    vi.advanceTimersByTime(2 * SECOND);
    return new Promise(() => {});
  };
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  expect(await phone.flush()).toBe(30 * SECOND);
  expect(await phone.items()).toMatchObject([{ state: 'pending', last_error: { error: 'timeout' } }]);
  expect(await phone.stored()).toHaveLength(1);

  phone.networkFault = () => undefined;
  await phone.flush();
  expect(await phone.states()).toEqual(['delivered']);
  expect(await phone.stored()).toHaveLength(1);
});

test('an answer that waited while the phone slept counts, but does not set its clock back', async ({ phone }) => {
  await phone.record();
  vi.useFakeTimers({ toFake: ['Date'] });
  phone.networkFault = () => {
    vi.setSystemTime(Date.now() + 20 * HOUR);
    phone.clockError = 20 * HOUR;
  };
  await phone.flush();
  expect(await phone.states()).toEqual(['delivered']);
  expect(phone.known.clockShift).toBe(0);
});

test('a refused entry keeps its reason, is not sent again, and holds up only its own changes', async ({ phone }) => {
  const refused = await phone.record({ hours_ago: -5 });
  await phone.edit(refused, { pulse: 80 });
  await phone.record();
  await phone.flush();
  await phone.flush();
  expect(phone.requests.filter(({ url, payload }) => (url + payload).includes(refused.record_id))).toHaveLength(1);
  expect(await phone.items()).toMatchObject([
    { state: 'refused', last_error: { error: 'in_future' } },
    { state: 'pending' },
    { state: 'delivered' },
  ]);

  await phone.queue.discard(refused);
  expect(await phone.states()).toEqual(['delivered']);
});

test('a batch that fails whole is sent item by item, and the one that fails holds up only its own changes', async ({
  phone,
}) => {
  const poisoned = await phone.record();
  await phone.record();
  await phone.edit(poisoned, { pulse: 80 });
  await phone.record();
  phone.networkFault = ({ payload }) => (payload.includes(poisoned.record_id) ? '500 before' : undefined);
  expect(await phone.flush()).toBe(30 * SECOND);
  expect(await phone.states()).toEqual(['pending', 'delivered', 'pending', 'delivered']);
});

test('an expired session pauses the queue and drops nothing', async ({ phone, programme }) => {
  await phone.record();
  await programme.clock.advance(30 * DAY);
  expect(await phone.flush()).toBeNull();
  expect(await phone.items()).toMatchObject([{ state: 'pending', attempts: 0 }]);
  await programme.patient.renew();
  await phone.flush();
  expect(await phone.stored()).toMatchObject([{ delivered_late: 1 }]);
});

test('an edit made in time is accepted after the phone’s clock was set back', async ({ phone, programme }) => {
  const entry = await phone.record();
  await phone.flush();
  await programme.clock.advance(20 * HOUR);
  await phone.edit(entry, { pulse: 81 });
  await programme.clock.advance(10 * HOUR);
  phone.clockError = -6 * HOUR;
  await phone.flush();
  expect(await phone.stored()).toMatchObject([{ pulse: 81, delivered_late: 1 }]);
});

test('the server’s answer replaces the local advice, in both directions', async ({ phone }) => {
  await phone.record({}, true);
  await phone.record({ spo2: 85 }, false);
  expect((await phone.items()).map((item) => item.advice)).toEqual(['unconfirmed', null]);
  await phone.flush();
  expect((await phone.items()).map((item) => item.advice)).toEqual([null, 'confirmed']);

  await phone.queue.revise(() => ({ state: 'cached' }));
  expect(await phone.items()).toMatchObject([{ advice: 'confirmed' }]);
  await phone.queue.revise(() => ({ advice: null }));
  expect(await phone.items()).toEqual([]);
});

test('another account on the phone neither sees nor sends the queue', async ({ phone }) => {
  await phone.record();
  const other = new Queue(phone.queue.device, randomUUID());
  await sendQueue(other, phone.send);
  expect(await other.read()).toEqual({ items: [], damaged: 0 });
  expect(phone.requests).toEqual([]);
});

test('a failed read is an error, and a damaged item is kept and holds up nothing', async ({ phone, programme }) => {
  phone.disk.set(`telehf.queue.${programme.patient.id}.1.cut-off`, '{"format":1,"id":"cut');
  await phone.record();
  await phone.flush();
  expect(await phone.queue.read()).toMatchObject({ items: [{ sequence: 2, state: 'delivered' }], damaged: 1 });
  phone.diskFault = () => 'fails';
  await expect(phone.queue.read()).rejects.toThrow();
});

test('readings and responses go ahead of ticks, and each keep their own order', async ({ phone }) => {
  const reminder = await phone.addReminder();
  for (let count = 0; count < 27; count++) await phone.tick(reminder, count % 2 === 0);
  const entry = await phone.record({ systolic: 80, diastolic: 50 });
  await phone.respond();
  await phone.edit(entry, { pulse: 80 });
  await phone.flush();
  expect(phone.requests.map(({ url }) => url)).toEqual([
    '/vitals/batch',
    '/responses',
    `/vitals/${entry.record_id}`,
    '/reminders',
    ...Array(27).fill(`/reminders/${reminder.record_id}`),
  ]);
  expect(await phone.states()).toEqual(Array(31).fill('delivered'));
});

test('a reading saved while ticks are being sent is the next request', async ({ phone }) => {
  const reminder = await phone.addReminder();
  for (let count = 0; count < 5; count++) await phone.tick(reminder);
  phone.networkFault = async () => void (phone.requests.length === 2 && (await phone.record()));
  await phone.flush();
  expect(phone.requests[2].url).toBe('/vitals/batch');
});
