import { DAY, MINUTE } from '@telehf/domain/time';
import { expect } from 'vitest';

import { PatientPhone, test } from '@/testing/phone-fixture';

import { renewCache } from './renew-cache';
import { saveChange } from './save';

const LOW = { systolic: 80, diastolic: 50 };

const save = (phone, change = phone.reading(LOW, true)) =>
  saveChange(phone.queue, change, phone.known, () => phone.flush());
const changeOf = ({ record_id }, op, payload = {}) => ({ table: 'vitals', op, record_id, payload });

function fill(phone) {
  phone.capacity = phone.usedSpace();
}

test('on a full disk the cache gives way to a reading, which then outlives a restart', async ({ phone }) => {
  phone.disk.set('telehf.cache.vitals', 'x'.repeat(2000));
  fill(phone);
  expect(await save(phone)).toBe('saved');
  phone.launch();
  expect(await phone.items()).toMatchObject([{ state: 'pending', advice: 'unconfirmed', payload: LOW }]);
});

test('with no room at all it is sent directly, and its advice shows until it is dismissed', async ({ phone }) => {
  fill(phone);
  expect(await save(phone)).toBe('saved');
  expect(await phone.stored()).toMatchObject([{ ...LOW, high_alert: 1 }]);
  await renewCache(phone.queue, phone.send, async () => false);
  expect((await phone.queue.readSaved()).items).toMatchObject([{ state: 'delivered', advice: 'confirmed' }]);
  await phone.queue.revise(() => ({ advice: null }));
  expect(await phone.items()).toMatchObject([{ advice: null }]);
});

test('with no room and no connection it is not saved, asks for advice, and is not left pending', async ({ phone }) => {
  fill(phone);
  let shownMeanwhile;
  phone.networkFault = async () => {
    shownMeanwhile = (await phone.queue.readSaved()).items;
    return 'lost request';
  };
  await expect(save(phone)).rejects.toMatchObject({ reason: 'not_saved', looksHigh: true });
  expect([shownMeanwhile, await phone.items()]).toEqual([[], []]);
});

test('before that, the copies of what was sent give way', async ({ phone }) => {
  await phone.record();
  await phone.record();
  await phone.sync();
  fill(phone);
  phone.networkFault = () => 'lost request';
  expect(await save(phone)).toBe('saved');
  phone.launch();
  expect(await phone.items()).toMatchObject([{ state: 'pending', payload: LOW }]);
});

test('with no room left to note an answer, the whole queue is still sent', async ({ phone }) => {
  await phone.edit(await phone.record({ hours_ago: 1 }), { pulse: 71 });
  await phone.record(LOW, true);
  fill(phone);
  await phone.sync();
  expect(await phone.stored()).toMatchObject([{ pulse: 71 }, LOW]);
  expect((await phone.items()).at(-1)).toMatchObject({ advice: 'confirmed' });

  phone.capacity = Infinity;
  await phone.sync();
  expect(await phone.items()).toHaveLength(1);
});

test('an edit is only called saved once the server has applied it', async ({ phone, programme }) => {
  const entry = await phone.record();
  expect(await save(phone, changeOf(entry, 'update', { pulse: 71 }))).toBe('saved');
  await phone.pull();
  const second = new PatientPhone(programme);
  await second.delete(entry);
  await second.sync();

  const late = changeOf(entry, 'update', { pulse: 72 });
  await expect(save(phone, late)).rejects.toMatchObject({ reason: 'entry_deleted' });
  expect(await phone.items()).toEqual([]);

  phone.networkFault = () => 'lost answer';
  expect(await save(phone, late)).toBe('undecided');
  phone.networkFault = () => undefined;
  await phone.flush();
  expect(await phone.items()).toMatchObject([{ state: 'refused', last_error: { error: 'entry_deleted' } }]);
});

test('a deletion just past the 24 hours is not called done', async ({ phone, programme }) => {
  const entry = await phone.record();
  await phone.sync();
  await programme.clock.advance(DAY + MINUTE);
  await expect(save(phone, changeOf(entry, 'delete'))).rejects.toMatchObject({ reason: 'edit_window_closed' });
  expect(await phone.stored()).toMatchObject([{ deleted: 0 }]);
});
