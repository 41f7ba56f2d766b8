import { runInThisContext } from 'node:vm';

import { currentDoses } from '@telehf/domain/reminders/schedule';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';

import { onNotificationTap } from '@/lib/notifications/scheduler';
import { restoreSession, signOut } from '@/store/account';
import { createStore } from '@/store/create-store';
import { addReminder, deleteReminder, editReminder, selectReminders, toggleDose } from '@/store/reminders';
import { saveCredentials } from '@/store/session';
import { enqueue } from '@/store/sync';
import { cacheChanged } from '@/store/sync/slices';
import { recordVitals } from '@/store/vitals';
import { changeRoutine } from '@/store/vitals/routine';
import { centre } from '@/testing/notification-centre';

import { allowNotifications, renewNotifications, visitAlarmSetting } from '.';

let mockIds = 0;

jest.mock('expo-crypto', () => ({ randomUUID: () => `id-${++mockIds}` }));
jest.mock('axios', () => ({ create: () => ({ request: () => Promise.reject(new Error('Flight mode')) }) }));

const TABLETS = {
  kind: 'medication',
  title: 'Bisoprolol',
  times: ['08:00'],
  days: [1, 2, 3, 4, 5, 6, 7],
  start_date: '2027-03-10',
  end_date: null,
};
const channelId = 'reminders';
let credentials;
let store;

const status = () => store.getState().notifications;
const cache = (kind, held) =>
  store.dispatch(
    cacheChanged({ ownerId: credentials.account.id, records: { ...store.getState().cache.records, [kind]: held } }),
  );
async function pending() {
  await store.dispatch(renewNotifications());
  return [...centre.pending.values()];
}
const triggers = async () => (await pending()).map(({ trigger }) => trigger);
const reminder = () => selectReminders(store.getState())[0];
const edit = (values) => store.dispatch(editReminder(reminder(), { ...reminder(), ...values }));
/** Presses one of the boxes that the reminder's card has now. */
const press = (box) => store.dispatch(toggleDose(reminder(), currentDoses(reminder(), Date.now())[box]));
const march = (day, hour, minute = 0) => new Date(2027, 2, day, hour, minute).getTime();

/** When the system would ring within two days, if the app were not opened again. */
async function rings() {
  const days = [0, 1, 2].map((ahead) => new Date().getDate() + ahead);
  return (await triggers())
    .flatMap(({ type, date, hour, minute }) => (type === 'date' ? date : days.map((day) => march(day, hour, minute))))
    .filter((at) => at > Date.now() && at < Date.now() + 48 * 3_600_000)
    .sort();
}

// Jest hands a test a copy of the environment, which dates do not follow.
const { env } = runInThisContext('process');
const ownZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 7, 58), advanceTimers: true });
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.OS === 'android' ? 34 : '18.0');
  centre.permission = { status: 'granted' };
  centre.pending.clear();
  AppState.currentState = 'active';
  credentials = {
    account: { id: `patient-${++mockIds}`, role: 'patient', locale: 'en' },
    token: 'token',
    hasEnded: false,
  };
  store = createStore();
  await store.dispatch(restoreSession());
  await store.dispatch(saveCredentials(credentials));
  cache('reminders', []);
});
afterEach(() => {
  jest.clearAllTimers();
  env.TZ = ownZone;
});

test('the reminder to measure leaves out a day that has its entry, and repeats again from the next', async () => {
  store.dispatch(changeRoutine({ reminderTime: '09:00' }));
  expect(await pending()).toMatchObject([
    { content: { data: { path: '/record' } }, trigger: { type: 'daily', hour: 9, minute: 0 } },
  ]);
  await store.dispatch(
    recordVitals('a', { weight_kg: 80, systolic: null, diastolic: null, pulse: null, spo2: null, wellbeing: 4 }),
  );
  const dated = await triggers();
  expect(dated.every(({ type }) => type === 'date')).toBe(true);
  expect(dated.slice(0, 2).map(({ date }) => date)).toEqual([11, 12].map((day) => new Date(2027, 2, day, 9).getTime()));
  jest.setSystemTime(new Date(2027, 2, 11, 7));
  expect(await triggers()).toMatchObject([{ type: 'daily', hour: 9 }]);
});

test('check 12: a reminder made offline for two minutes from now is handed to the system for that minute', async () => {
  await store.dispatch(addReminder('a', TABLETS));
  expect(await pending()).toMatchObject([
    {
      content: {
        title: 'Bisoprolol',
        body: 'Time for your medication',
        sound: true,
        interruptionLevel: 'timeSensitive',
        data: { path: '/reminders' },
      },
      // By the wall clock, so that it is still 08:00 after a clock change.
      trigger: { type: 'daily', hour: 8, minute: 0, channelId },
    },
  ]);
  const [[handler]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  expect(Notifications.setNotificationChannelAsync.mock.lastCall).toEqual(
    Platform.OS === 'android'
      ? [channelId, expect.objectContaining({ importance: Notifications.AndroidImportance.HIGH })]
      : undefined,
  );
});

test('an edit replaces the triggers, and a deletion removes them', async () => {
  await store.dispatch(addReminder('a', { ...TABLETS, days: [1, 7] }));
  expect(await triggers()).toMatchObject([
    { type: 'weekly', weekday: 2 },
    { type: 'weekly', weekday: 1 },
  ]);
  await edit({ times: ['20:00'], days: [3], end_date: '2027-03-10' });
  expect(await triggers()).toEqual([{ type: 'date', date: new Date(2027, 2, 10, 20).getTime(), channelId }]);
  await store.dispatch(deleteReminder({ id: 'a', ...TABLETS }));
  expect(await triggers()).toEqual([]);
});

test('a ticked dose does not ring, the others do, and one that is unticked rings again', async () => {
  await store.dispatch(addReminder('a', { ...TABLETS, times: ['08:00', '20:00'] }));
  await press(0);
  expect(await rings()).toEqual([march(10, 20), march(11, 8), march(11, 20)]);

  jest.setSystemTime(march(10, 19, 55));
  await press(1);
  expect(reminder().done_times).toEqual({ '2027-03-10': ['08:00', '20:00'] });
  expect(await rings()).toEqual([march(11, 8), march(11, 20), march(12, 8)]);
  await press(1);
  expect(await rings()).toEqual([march(10, 20), march(11, 8), march(11, 20), march(12, 8)]);

  // A tick after the ring costs no repeating trigger, so reminders go on however long the app stays shut.
  jest.setSystemTime(march(10, 20, 5));
  await press(1);
  expect(await triggers()).toMatchObject([{ type: 'daily' }, { type: 'daily' }]);
});

test('a tick follows its dose to a new time, and an edit sends only what it changed', async () => {
  await store.dispatch(addReminder('a', { ...TABLETS, times: ['08:00', '20:00'] }));
  await press(0);
  await edit({ times: ['09:00', '20:00'] });
  expect(await rings()).toEqual([march(10, 20), march(11, 9), march(11, 20)]);
  expect(store.getState().sync.items.at(-1).payload).toEqual({ times: ['09:00', '20:00'], label: 'Bisoprolol' });
  await edit({ times: ['20:00'] });
  expect(await rings()).toEqual([march(10, 20), march(11, 20)]);
});

test('last night’s dose, ticked after midnight, leaves tonight’s to ring', async () => {
  await store.dispatch(addReminder('a', { ...TABLETS, times: ['22:00'] }));
  jest.setSystemTime(march(11, 0, 10));
  await press(0);
  expect(reminder().done_times).toEqual({ '2027-03-10': ['22:00'] });
  expect(await rings()).toEqual([march(11, 22), march(12, 22)]);
  expect(currentDoses(reminder(), march(11, 7))).toMatchObject([{ date: '2027-03-11', isDone: false }]);
});

test('a day’s mark that the first release left in the queue silences only the morning’s dose', async () => {
  await store.dispatch(addReminder('a', { ...TABLETS, times: ['08:00', '20:00'] }));
  const payload = { title: 'Bisoprolol', mark: { date: '2027-03-10', done: true, until: '07:50' } };
  await store.dispatch(enqueue({ table: 'reminders', op: 'update', record_id: 'a', payload }));
  expect(await rings()).toEqual([march(10, 20), march(11, 8), march(11, 20)]);
});

test('after a flight west doses ring by the new clock, and the one already taken stays silent', async () => {
  env.TZ = 'Europe/Berlin';
  jest.setSystemTime(Date.parse('2027-03-10T08:05+01:00'));
  await store.dispatch(addReminder('a', { ...TABLETS, times: ['08:00', '20:00'] }));
  await store.dispatch(addReminder('b', { ...TABLETS, times: ['12:00'], end_date: '2027-03-10' }));
  await press(0);
  const at = (offset, times) => times.map((time) => Date.parse(`2027-03-${time}:00${offset}`));
  expect(await rings()).toEqual(at('+01:00', ['10T12', '10T20', '11T08', '11T20', '12T08']));
  env.TZ = 'America/New_York';
  expect(await rings()).toEqual(at('-05:00', ['10T12', '10T20', '11T08', '11T20']));
});

test('a renewal in the background leaves alone the alarms that Android is still holding back', async () => {
  await store.dispatch(addReminder('daily', TABLETS));
  await store.dispatch(addReminder('once', { ...TABLETS, end_date: '2027-03-10' }));
  const before = await pending();
  jest.setSystemTime(new Date(2027, 2, 10, 8, 5));
  AppState.currentState = 'background';
  await store.dispatch(addReminder('new', TABLETS));
  const after = await pending();
  expect(after).toHaveLength(3);
  expect(after.filter((request) => before.includes(request))).toHaveLength(2);

  jest.setSystemTime(new Date(2027, 2, 10, 9, 5));
  expect(await triggers()).toMatchObject([{ type: 'daily' }, { type: 'daily' }]);
});

test('a televisit shares the 64 with a long course, which ends in a prompt to open the app', async () => {
  await store.dispatch(addReminder('a', { ...TABLETS, times: ['08:00', '20:00'], end_date: '2027-12-31' }));
  const starts_at = new Date(2027, 5, 1, 10).toISOString();
  cache('visits', [
    { id: 'v', starts_at, status: 'scheduled' },
    { id: 'w', starts_at, status: 'cancelled' },
  ]);
  const all = await pending();
  expect(all).toHaveLength(64);
  expect(all.filter(({ content }) => content.title === 'Televisit at 10:00')).toMatchObject([
    { content: { data: { path: '/call/v' } }, trigger: { date: new Date(2027, 5, 1, 9, 50).getTime() } },
  ]);
  expect(all.at(-1).content.body).toMatch(/Please open TeleHF/);
});

test('a televisit’s notification follows it when it is moved or cancelled', async () => {
  const visitAt = (hour, status) =>
    cache('visits', [{ id: 'v', status, starts_at: new Date(march(11, hour)).toISOString() }]);
  visitAt(10, 'scheduled');
  expect(await rings()).toEqual([march(11, 9, 50)]);
  visitAt(14, 'scheduled');
  expect(await rings()).toEqual([march(11, 13, 50)]);
  visitAt(14, 'cancelled');
  expect(await rings()).toEqual([]);
});

test('an expired session keeps the notifications, but the end of participation and signing out cancel them', async () => {
  await store.dispatch(addReminder('a', TABLETS));
  await store.dispatch(saveCredentials({ ...credentials, token: null }));
  expect(await pending()).toHaveLength(1);
  await store.dispatch(saveCredentials({ ...credentials, token: null, hasEnded: true }));
  expect(await pending()).toEqual([]);

  await store.dispatch(saveCredentials(credentials));
  expect(await pending()).toHaveLength(1);
  await store.dispatch(signOut());
  expect(centre.pending.size).toBe(0);
});

test('the status tells of a permission to ask for, a denied one, a failure and Android’s alarm setting', async () => {
  await store.dispatch(addReminder('a', TABLETS));
  centre.permission = { status: 'denied', canAskAgain: true };
  await pending();
  expect(status()).toMatchObject({ permission: 'unasked', isAlarmSettingUnseen: Platform.OS === 'android' });
  await store.dispatch(allowNotifications());
  expect(status()).toMatchObject({ permission: 'allowed', hasFailed: false });

  centre.permission = { status: 'denied', canAskAgain: false };
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Refused'));
  await pending();
  expect(status()).toMatchObject({ permission: 'denied', hasFailed: true });

  if (Platform.OS !== 'android') return;
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  await store.dispatch(visitAlarmSetting());
  await pending();
  expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  expect(status().isAlarmSettingUnseen).toBe(false);
});

test('the tap that started the app and later ones name their screens', () => {
  const tap = (path) => ({ notification: { request: { content: { data: { path } } } } });
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tap('/call/v'));
  onNotificationTap(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tap('/reminders'));
  expect(listener.mock.calls).toEqual([['/call/v'], ['/reminders']]);
});
