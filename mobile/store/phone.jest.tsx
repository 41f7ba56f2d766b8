import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as SecureStore from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { DateTimeField } from '@/components/ui/date-time-field';
import { i18n } from '@/lib/i18n';
import { defineBackgroundSync, scheduleBackgroundSync } from '@/lib/platform/background-task';
import { onNetworkChange } from '@/lib/platform/network';
import { readCredentials, writeCredentials } from '@/lib/session/credential-store';

import { restoreSession, startSignedOut } from './account';
import { createStore } from './create-store';
import { syncInBackground } from './lifecycle/background-sync';
import { saveCredentials } from './session';
import { queueOf } from './sync/queue';

const mockKeychain = new Map();
const mockRequests = [];

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => void mockKeychain.set(key, value)),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('@/lib/notifications/scheduler', () => ({}));
jest.mock('@/lib/notifications/permission', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open() {} },
}));
jest.mock('@/lib/api/client', () => ({
  ...jest.requireActual('@/lib/api/client'),
  createApiClient:
    () =>
    async ({ path }, { body }, { token }) => {
      mockRequests.push({ path, token });
      if (path !== '/vitals/batch') return { error: { status: 0, error: 'offline' } };
      const results = body.items.map(({ id }) => ({ id, status: 201, high_alert: true }));
      return { data: { results }, meta: { serverTime: Date.now(), restoreId: 'none' } };
    },
}));

const id = '11111111-1111-4111-8111-111111111111';
const credentials = {
  token: 'the-token',
  hasEnded: false,
  account: {
    id,
    patient_id: id,
    user_id: 'HF-001',
    display_name: 'HF-001',
    role: 'patient',
    locale: null,
    must_change_password: false,
    must_accept_disclaimer: false,
    session_expires_at: '2027-04-01T00:00:00Z',
    programme: { name: 'Test', phone: null, time_zone: 'Europe/Berlin', regions: { region_a: 'A', region_b: 'B' } },
  },
};

const store = createStore();
defineBackgroundSync(() => store.dispatch(syncInBackground()));
const [[name, task]] = TaskManager.defineTask.mock.calls;
const addReading = () =>
  queueOf(id).add({ table: 'vitals', op: 'insert', record_id: id, payload: {} }, { lastContact: null, clockShift: 0 });

afterEach(() => AsyncStorage.clear());
// A failed sync plans its next attempt, which would keep Jest running.
afterAll(() => store.dispatch((_dispatch, _getState, { timers }) => timers.forEach((timer) => clearTimeout(timer))));

test('woken with no screen, the task waits out a locked keychain, then sends the queue and keeps the advice', async () => {
  await writeCredentials(credentials);
  await addReading();
  await scheduleBackgroundSync();
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });

  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await task();
  expect([store.getState().session.storage, mockRequests]).toEqual(['unreadable', []]);

  expect(await task()).toBe(BackgroundTask.BackgroundTaskResult.Success);
  expect(mockRequests[0]).toMatchObject({ path: '/vitals/batch', token: 'the-token' });
  expect((await queueOf(id).read()).items).toMatchObject([{ state: 'delivered', advice: 'confirmed' }]);
});

test('starting signed out keeps the queue, which is on screen from the first moment of the next session', async () => {
  await writeCredentials(credentials);
  await addReading();
  store.dispatch(startSignedOut());
  expect(store.getState().session).toMatchObject({ storage: 'read', credentials: null });

  const shown = new Set();
  const stop = store.subscribe(() => {
    const { session, sync } = store.getState();
    if (session.credentials) shown.add(sync.items.length);
  });
  await store.dispatch(restoreSession());
  stop();
  expect([...shown]).toEqual([1]);
});

test('the token is in the keychain alone, readable while locked, and does not outlive a reinstall', async () => {
  await writeCredentials(credentials);
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), expect.stringContaining('the-token'), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('the-token');
  await AsyncStorage.clear();
  expect(await readCredentials()).toBeNull();
});

test('the background task signs nobody out whom the keychain did not keep, and speaks their language', async () => {
  SecureStore.setItemAsync.mockRejectedValueOnce(new Error('Could not encrypt the value'));
  await store.dispatch(saveCredentials({ ...credentials, account: { ...credentials.account, locale: 'de' } }));
  await task();
  expect([store.getState().session.credentials?.token, i18n.language]).toEqual(['the-token', 'de']);
  await i18n.changeLanguage('en');
});

test('netinfo probes no outside host, and only a real change prompts a new attempt', () => {
  const [[{ reachabilityUrl, reachabilityShouldRun }]] = NetInfo.configure.mock.calls;
  expect([reachabilityUrl, reachabilityShouldRun()]).toEqual(['/health', false]);

  const listener = jest.fn();
  onNetworkChange(listener);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  for (const type of ['wifi', 'wifi', 'cellular']) report({ type, isConnected: true });
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the platform’s picker starts from the field’s time and hands back the chosen one', () => {
  const onChange = jest.fn();
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  const chosen = new Date(2027, 2, 10, 7, 5);
  render(<DateTimeField mode="time" label="Time" value="08:30" onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('Time: 08:30'));

  if (Platform.OS === 'android') {
    const [{ value, onChange: answer }] = open.mock.lastCall;
    expect([value.getHours(), value.getMinutes()]).toEqual([8, 30]);
    answer({ type: 'dismissed' }, value);
    answer({ type: 'set' }, chosen);
  } else {
    fireEvent(screen.UNSAFE_getByProps({ display: 'spinner' }), 'change', { type: 'set' }, chosen);
    fireEvent.press(screen.getByText('Save'));
  }
  expect(onChange.mock.calls).toEqual([['07:05']]);
});
