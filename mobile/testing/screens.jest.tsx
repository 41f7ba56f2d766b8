// The whole app as a phone runs it, against the real server. Only the libraries' native halves are stand-ins.
import { granted, inCall } from './call-modules';
import '@/lib/zod-settings';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { Linking, StyleSheet, UIManager } from 'react-native';

import { currentAddress } from '@/app/linking';
import { App } from '@/app/root';
import { URLS } from '@/app/urls';
import { light } from '@/constants/palette.json';
import { i18n } from '@/lib/i18n';
import { backTo, navigationRef } from '@/lib/navigation';
import { liveSocket } from '@/lib/realtime/live-socket';
import { changePassword, signOut } from '@/store/account';
import { createStore } from '@/store/create-store';
import { saveCredentials } from '@/store/session';

import { startDemoServer } from './demo-server';
import { loadPhoneStyles } from './phone-styles';

jest.mock('@/lib/api/client', () => {
  const client = jest.requireActual('@/lib/api/client');
  const adapter = (config) => mockDemo.adapter(config);
  return { ...client, createApiClient: (options) => client.createApiClient({ ...options, adapter }) };
});
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('react-native-screens', () => ({ ...jest.requireActual('react-native-screens'), enableScreens() {} }));
jest.mock('expo-linking', () => ({
  getLinkingURL: () => null,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({}));

let mockDemo;
const visited = new Set();
const complaints = [];
let unsupportedStyles;
const { t } = i18n;

const store = createStore();
const currentCredentials = () => store.getState().session.credentials;

/** Asks the server directly, as the signed-in user. */
function request({ body, ...call }) {
  return mockDemo.adapter({ ...call, data: body, headers: { authorization: `Bearer ${currentCredentials().token}` } });
}

const firstOf = async (url, params) => (await request({ url, params })).data.items[0];
const fill = (label, text) => fireEvent.changeText(screen.getByLabelText(label, { exact: false }), text);
const withProp = (name, value) => screen.UNSAFE_root.findAll((node) => node.props[name] === value);

const shownAddress = () => navigationRef.isReady() && currentAddress().replace(/\?joined=.*/, '');
/** As a phone hands a link to the running app. */
const openLink = (address) => Linking.addEventListener.mock.lastCall[1]({ url: `telehf:/${address}` });

/** Fails as soon as anything warns or crashes. */
async function until(check) {
  await waitFor(() => complaints.length > 0 || check(), {
    timeout: Number(process.env.E2E_PATIENCE ?? 60_000),
    interval: 25,
  });
  expect(complaints).toEqual([]);
}

// Not the library's `findBy`, which prints the whole tree after every attempt.
const see = (text) => until(() => expect([text, screen.queryAllByText(text).length > 0]).toEqual([text, true]));

async function press(label) {
  await see(label);
  fireEvent.press(screen.getAllByText(label).at(-1));
}

/** A browser shows text that is outside a Text. A phone does not. */
function strayTexts(node, parent) {
  if (typeof node === 'string') return parent === 'Text' ? [] : [node];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap((child) => strayTexts(child, node.type));
}

/** Waits until the screen at that address shows its data. */
async function arriveAt(address) {
  await until(() => {
    expect([shownAddress(), mockDemo.busy]).toEqual([address, 0]);
    expect(screen.queryAllByLabelText(t('common.loading')).length).toBe(0);
  });
  // Charts draw once they know their width.
  for (const chart of withProp('role', 'img'))
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 328, height: 220 } } });
  expect(withProp('role', 'heading').length).toBeGreaterThan(0);
  expect(screen.queryAllByText(t('common.couldNotLoad')).length).toBe(0);
  expect(strayTexts(screen.toJSON())).toEqual([]);
  visited.add(navigationRef.getCurrentRoute().name);
}

/** Opens each, and goes back as Android's button does. */
async function visit(...addresses) {
  const start = shownAddress();
  for (const address of addresses) {
    openLink(address);
    await arriveAt(address);
    navigationRef.goBack();
    await until(() => expect(shownAddress()).toBe(start));
  }
}

async function signInAs(userId, nextAddress, password = 'made-up-demo') {
  await arriveAt('/sign-in');
  fill(t('auth.userId'), userId);
  fill(new RegExp(`^${t('auth.password')}$`), password);
  await press(t('auth.signIn'));
  await arriveAt(nextAddress);
}

async function joinCall(id) {
  openLink(`/call/${id}`);
  await arriveAt(`/call/${id}`);
  await until(() => expect(screen.queryAllByText(t('visits.call.asking')).length).toBe(0));
  await press(t('visits.call.start'));
  await see(t('visits.call.phase.waiting'));
}

beforeAll(async () => {
  mockDemo = startDemoServer();
  unsupportedStyles = loadPhoneStyles();
  // React takes a stack trace for every element.
  Error.stackTraceLimit = 6;
  UIManager.getViewManagerConfig.mockReturnValue({});
  // Hermes has none of these.
  for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'])
    delete Intl[name];
  // The app runs by itself here, on real timers and sockets.
  Object.assign(globalThis, { WebSocket: mockDemo.WebSocket, IS_REACT_ACT_ENVIRONMENT: false });
  for (const level of ['warn', 'error'])
    jest.spyOn(console, level).mockImplementation((...said) => complaints.push(said));
  await mockDemo.ready;
  render(<App store={store} />);
});
afterEach(async () => {
  await store.dispatch(signOut());
  await until(() => expect(mockDemo.busy).toBe(0));
});
afterAll(async () => {
  screen.unmount();
  liveSocket.connectTo(null);
  await mockDemo.stop();
});

test('a patient records vitals, gets the advice, and opens every screen', async () => {
  await signInAs('HF-001', '/today');
  expect(StyleSheet.flatten(withProp('role', 'main').at(-1).props.style)).toMatchObject({
    backgroundColor: light.page.toLowerCase(),
  });

  await press(t('vitals.record'));
  await arriveAt('/record');
  const { patient_id } = currentCredentials().account;
  const { weight_kg } = await firstOf(`/patients/${patient_id}/vitals`);
  const typed = { weight_kg, systolic: 190, diastolic: 90, pulse: 70 };
  for (const [name, value] of Object.entries(typed)) fill(`${t(`vitals.fields.${name}`)},`, `${value}`);
  await press(new RegExp(t('vitals.feelings.level4')));
  await press(t('common.save'));
  await see(t('today.advice.confirmed'));
  const entry = await firstOf(`/patients/${patient_id}/vitals`);
  expect(entry).toMatchObject(typed);

  const { questionnaire_id, due_date } = await firstOf(`/patients/${patient_id}/questionnaires`);
  await visit('/sync', `/entries/${entry.id}`, '/questionnaires', `/questionnaires/${questionnaire_id}/${due_date}`);
  await visit('/reminder/new', `/reminder/${(await firstOf('/reminders')).id}`, '/settings', '/settings/password');
  await visit('/call-request', '/visits/test');
  openLink(`/articles/${(await firstOf('/articles')).id}`);
  await until(() => expect(withProp('incognito', true).length).toBeGreaterThan(0));
  visited.add(navigationRef.getCurrentRoute().name);
  navigationRef.goBack();
  await arriveAt('/today');
  await visit('/information', '/reminders', '/visits', '/history');
});

test('check 9: a patient who denies the camera joins with sound, and the visit is live', async () => {
  await signInAs('HF-001', '/today');
  const { id } = await firstOf('/televisits', { only: 'open' });
  granted.camera = false;
  await joinCall(id);
  await see(t('visits.call.soundOnly'));
  expect((await request({ url: `/televisits/${id}` })).data.status).toBe('live');
  await press(t('visits.call.hangUp'));
  await until(() => expect(inCall.stop).toHaveBeenCalled());
});

test('an assistant opens every screen, and goes from a call to its note', async () => {
  await signInAs('assistant', '/staff/patients');
  const { id: patient_id } = await firstOf('/patients', { q: 'HF-001' });
  const { id } = await firstOf('/televisits', { patient_id, only: 'open' });
  const tabs = ['vitals', 'questionnaires', 'alerts', 'visits', 'reminders'];
  await visit(...tabs.map((tab) => `/staff/patient/${patient_id}?tab=${tab}`), `/staff/schedule/${patient_id}`);

  granted.camera = true;
  await joinCall(id);
  await press(t('visits.call.chart'));
  await arriveAt(`/call/${id}`);
  await press(t('visits.call.hangUp'));
  await arriveAt(`/staff/note/${id}`);
  backTo('Patients');
  await arriveAt('/staff/patients');
  await visit('/staff/tasks', '/staff/agenda');
});

test('a specialist opens every screen', async () => {
  await signInAs('specialist', '/staff/patients');
  const { id, patient_id } = await firstOf('/alerts', { status: 'open' });
  await visit(`/staff/alert/${id}`, `/staff/thresholds/${patient_id}`, `/staff/enter-vitals/${patient_id}`);
  await visit('/staff/cover', '/staff/agenda');
});

test('an administrator opens every screen, and a new colleague goes through the first sign-in', async () => {
  await signInAs('admin', '/admin/accounts');
  const { id } = await firstOf('/patients');
  await visit('/admin/enrol', `/admin/enrolment/${id}`, '/admin/new-staff', '/admin/audit');
  openLink('/staff/figures');
  await arriveAt('/staff/figures');
  const body = { user_id: 'colleague', display_name: 'Test Colleague', role: 'assistant' };
  const { data } = await request({ method: 'POST', url: '/admin/staff', body });
  await store.dispatch(signOut());

  await signInAs('colleague', '/new-password', data.one_time_password);
  await store.dispatch(
    changePassword({ current_password: data.one_time_password, new_password: 'correct horse battery' }),
  );
  await arriveAt('/disclaimer');
  await store.dispatch(saveCredentials({ ...currentCredentials(), token: null, hasEnded: true }));
  await arriveAt('/ended');
});

test('no route was left out above', () => {
  expect(Object.keys(URLS).filter((name) => !visited.has(name))).toEqual(['NotFound']);
});

test('every class on those screens means something on a phone', () => {
  expect(unsupportedStyles()).toEqual([]);
});
