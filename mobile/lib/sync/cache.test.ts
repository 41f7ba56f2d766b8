import { DAY } from '@telehf/domain/time';
import { expect } from 'vitest';

// Release e5c31f9’s answers for a made-up patient, in the form of its cache. Never write this file anew.
import firstRelease from '@/testing/first-release-cache.json';
import { PatientPhone, test } from '@/testing/phone-fixture';

import { dropCache, readCache } from './cache';

const onDisk = ({ queue, programme }) => readCache(queue.device, programme.patient.id);
const storeReading = ({ programme: { patient, reading } }) =>
  patient.call('POST', '/vitals/batch', { items: [reading()] });

function noteWrites(phone) {
  const { storage } = phone.queue.device;
  const [keys, setItem] = [[], storage.setItem];
  storage.setItem = (key, value) => (keys.push(key.replace('telehf.cache.', '')), setItem(key, value));
  return keys;
}

test('a pull writes only the kinds that have changed, and nobody else is shown them', async ({ phone }) => {
  await phone.pull();
  const written = noteWrites(phone);
  await phone.pull();
  expect(written).toEqual([]);
  await storeReading(phone);
  await phone.pull();
  expect(written).toEqual(['head', 'vitals', 'head']);
  expect(await onDisk(phone)).toEqual(phone.cache);
  expect((await readCache(phone.queue.device, 'someone else')).records).toEqual({});
});

test('whatever another tab or a need for space did to the disk, the next pull leaves it whole', async ({
  phone,
  programme,
}) => {
  const tab = new PatientPhone(programme);
  tab.queue = phone.queue;
  await tab.pull();
  const behind = new Map(phone.disk);
  await storeReading(phone);
  await phone.pull();

  for (const [key, value] of behind) phone.disk.set(key, value);
  await programme.clock.advance(DAY);
  await phone.pull();
  expect((await onDisk(phone)).records.vitals).toHaveLength(1);

  await dropCache(phone.queue.device);
  await phone.pull();
  expect(await onDisk(phone)).toEqual(phone.cache);
});

test('a cache written by the first release opens whole, and gives way to the first pull', async ({ phone }) => {
  phone.disk.set('telehf.cache', JSON.stringify(firstRelease));
  const old = JSON.parse(firstRelease.data);
  expect((await readCache(phone.queue.device, JSON.parse(firstRelease.ownerId))).records).toMatchObject({
    today: [{ ...old.today, vitals_since: old.vitals.since }],
    vitals: old.vitals.entries,
    questionnaires: old.questionnaires.questionnaires,
    questionnaire_dues: old.questionnaires.dues,
    questionnaire_history: old.questionnaires.history,
    reminders: old.reminders,
    visits: old.visits,
    articles: old.articles,
  });
  await phone.pull();
  expect(phone.disk.has('telehf.cache')).toBe(false);
});

test('a day’s mark in the first release’s cache ticks its first dose and those that had passed', async ({ phone }) => {
  const done_until = { '2027-03-09': '13:00', '2027-03-10': '07:50' };
  const data = JSON.stringify({ reminders: [{ times: ['08:00', '13:00', '20:00'], done_until }] });
  phone.disk.set('telehf.cache', JSON.stringify({ ...firstRelease, data }));
  const { records } = await readCache(phone.queue.device, JSON.parse(firstRelease.ownerId));
  expect(records.reminders[0].done_times).toEqual({ '2027-03-09': ['08:00', '13:00'], '2027-03-10': ['08:00'] });
});
