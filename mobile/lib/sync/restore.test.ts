import { HEALTH_ROUTES } from '@telehf/domain/health';
import { DAY, HOUR, MINUTE } from '@telehf/domain/time';
import { expect, vi } from 'vitest';

import { PatientPhone, test } from '@/testing/phone-fixture';

import { backUp } from '../../../server/src/testing/restored';
import { dropCache } from './cache';
import { clearSent } from './sign-out';

/** Backs up now. Each call of the result puts the phones before a server restored from it. */
async function backupFor(...phones) {
  const restore = await backUp(phones[0].programme);
  return async () => {
    const server = await restore();
    for (const phone of phones) phone.programme = { ...phone.programme, ...server };
  };
}

const rows = (phone, table) => phone.programme.store.db.selectFrom(table).selectAll().execute();
const signOut = (phone) =>
  Promise.all([dropCache(phone.queue.device), clearSent(phone.queue, phone.send(HEALTH_ROUTES.checkHealth, {}))]);

test('after a restore, everything sent since the backup arrives again, and nothing twice', async ({
  phone,
  programme: { clock },
}) => {
  const start = clock.now();
  const old = await phone.record({ weight_kg: 70 });
  await phone.edit(old, { pulse: 71 });
  await phone.sync();
  const restore = await backupFor(phone);

  await clock.advance(HOUR);
  await phone.edit(old, { pulse: 72 });
  await phone.record({ weight_kg: 72.6 });
  await clock.advance(HOUR);
  await phone.delete(await phone.record({ weight_kg: 71 }));
  await phone.respond();
  await phone.tick(await phone.addReminder());
  await phone.sync();

  for (const daysLater of [2, 20]) {
    await clock.advance(daysLater * DAY);
    await restore();
    phone.launch();
    await phone.pull();
    expect(await phone.states()).toEqual(Array(9).fill('pending'));
    expect((await phone.items()).flatMap((item) => item.advice ?? [])).toEqual(['unconfirmed']);

    await phone.sync();
    expect(await phone.items()).toMatchObject([{ state: 'cached', advice: 'confirmed' }]);
    expect(await phone.stored()).toMatchObject([
      { weight_tenths: 700, pulse: 72, deleted: 0, measured_at: start },
      { weight_tenths: 726, deleted: 0, measured_at: start + HOUR },
      { weight_tenths: 710, deleted: 1, measured_at: start + 2 * HOUR },
    ]);
    expect(await rows(phone, 'vital_versions')).toHaveLength(3 + 2);
    expect((await rows(phone, 'alerts')).filter(({ kind }) => kind === 'weight_gain')).toHaveLength(1);
    for (const table of ['questionnaire_responses', 'reminders', 'reminder_marks'])
      expect(await rows(phone, table)).toHaveLength(1);
  }
});

test('a new edit, even one whose answer is lost, is not undone by an older one that is sent again', async ({
  phone,
}) => {
  const entry = await phone.record();
  await phone.sync();
  const restore = await backupFor(phone);
  await phone.edit(entry, { pulse: 71 });
  await phone.sync();
  await restore();

  await phone.edit(entry, { pulse: 72 });
  phone.networkFault = () => 'lost answer';
  await phone.flush();
  phone.networkFault = () => undefined;
  await phone.flush();
  expect(await phone.stored()).toMatchObject([{ pulse: 72 }]);
  expect(await phone.states()).toEqual(['delivered', 'delivered', 'delivered']);
});

test('a new reading is judged against the lost ones, waits for no old response, and dismissed advice stays away', async ({
  phone,
}) => {
  const restore = await backupFor(phone);
  await phone.record({ weight_kg: 70, hours_ago: 24, spo2: 80 });
  await phone.respond();
  await phone.sync();
  await phone.queue.revise(() => ({ advice: null }));
  await restore();

  await phone.record({ weight_kg: 72.6 }, true);
  phone.requests.length = 0;
  await phone.flush();
  expect(phone.requests.map(({ url }) => url)).toEqual(['/vitals/batch', '/vitals/batch', '/responses']);
  expect((await phone.items()).map((item) => item.advice)).toEqual([null, null, 'confirmed']);
});

test('a session that the restore took shows its entries as pending, and the next sign-in sends them', async ({
  phone,
  programme: { patient },
}) => {
  const { token: knownToBackup } = patient;
  const restore = await backupFor(phone);
  await patient.renew();
  await phone.record();
  await phone.sync();
  await restore();

  await phone.sync();
  await phone.sync();
  expect([await phone.states(), await phone.stored()]).toEqual([['pending'], []]);
  patient.token = knownToBackup;
  await phone.sync();
  expect(await phone.stored()).toHaveLength(1);
});

test('a second phone’s changes wait for the first phone’s entries, and nothing counts as refused', async ({
  phone,
  programme,
}) => {
  const second = new PatientPhone(programme);
  const restore = await backupFor(phone, second);
  const [edited, deleted] = [await phone.record({ hours_ago: 1 }), await phone.record()];
  await phone.edit(edited, { pulse: 71 });
  await phone.edit(deleted, { pulse: 71 });
  await phone.sync();
  await programme.clock.advance(MINUTE);
  await second.edit(edited, { pulse: 72 });
  await second.delete(deleted);
  await second.sync();
  await restore();

  await second.pull();
  expect(await second.flush()).not.toBeNull();
  expect(await second.states()).toEqual(['pending', 'pending']);
  await phone.pull();
  await phone.flush(() => second.sync());
  await phone.pull();
  expect(await phone.stored()).toMatchObject([{ pulse: 72, deleted: 0 }, { deleted: 1 }]);
  expect([await phone.states(), await second.states()]).toEqual([[], []]);
});

test('the tick of a reminder that never returns stops waiting after a day', async ({ phone, programme }) => {
  const lostPhone = new PatientPhone(programme);
  const restore = await backupFor(phone);
  const reminder = await lostPhone.addReminder();
  await lostPhone.sync();
  await phone.tick(reminder);
  await phone.sync();
  await restore();
  await phone.pull();
  await phone.flush();
  expect(await phone.states()).toEqual(['pending']);
  await programme.clock.advance(25 * HOUR);
  await phone.flush();
  expect(await phone.states()).toEqual([]);
});

test('what was sent is kept for 30 days of the server’s clock, and neither saving nor starting reads it', async ({
  phone,
  programme,
}) => {
  const restore = await backupFor(phone);
  for (let day = 0; day < 35; day++) {
    await programme.clock.advance(DAY);
    await programme.patient.renew();
    await phone.record({ pulse: 60 + day });
    await phone.sync();
  }
  phone.clockError = 400 * DAY;
  await phone.pull();
  phone.clockError = 0;

  const reads = vi.spyOn(phone.launch().device.storage, 'multiGet');
  await phone.sync();
  await phone.record({ pulse: 95 });
  expect(reads.mock.calls.flat(2).filter((key) => key.startsWith('telehf.sent.'))).toEqual([]);

  await restore();
  await phone.pull();
  expect((await phone.items()).map(({ payload }) => payload.pulse)).toEqual(
    Array.from({ length: 32 }, (_, index) => 64 + index),
  );
});

test('a full disk neither stops the sending after a restore, nor lets a restart lose it', async ({ phone }) => {
  const restore = await backupFor(phone);
  await phone.edit(await phone.record(), { pulse: 71 });
  await phone.sync();
  await restore();
  phone.capacity = 0;
  await phone.pull();
  phone.launch();
  await phone.pull();
  await phone.flush();
  expect(await phone.stored()).toMatchObject([{ pulse: 71 }]);
});

test('signing out removes what was sent, unless the server is down and may have lost it', async ({ phone }) => {
  const restore = await backupFor(phone);
  await phone.record({ weight_kg: 81.1, spo2: 80 });
  await phone.sync();
  phone.networkFault = () => 'proxy 502';
  await signOut(phone);
  expect(await phone.items()).toEqual([]);

  phone.networkFault = () => undefined;
  await restore();
  await signOut(phone);
  expect(await phone.states()).toEqual(['pending']);
  await phone.sync();
  expect(await phone.stored()).toHaveLength(1);
  await signOut(phone);
  expect([...phone.disk.values()].join()).not.toContain('81.1');
});
