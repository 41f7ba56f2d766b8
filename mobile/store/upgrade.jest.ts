import AsyncStorage from '@react-native-async-storage/async-storage';

// A made-up patient's device, as the app of release e5c31f9 wrote it. Never write this file anew.
import written from '@/testing/first-release-storage.json';

import { restoreSession } from './account';
import { createStore } from './create-store';
import { selectProgress } from './questionnaires';
import { selectReminders } from './reminders';
import { saveCredentials, selectLanguage, selectStage } from './session';
import { selectCached } from './sync/slices';
import { articlesSource, questionnairesSource, todaySource, visitsSource } from './sync/sources';
import { selectHistory } from './vitals';

const mockKeychain = new Map();
const DUE = { questionnaire_id: '5fcd3b1b-4eaa-5a29-994f-eb49f35ba0e1', version: 1, due_date: '2027-01-10' };

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockKeychain.set(key, value),
}));

async function startApp() {
  const store = createStore();
  await store.dispatch(restoreSession());
  return store;
}

function expectWhole(state) {
  expect(state.session.credentials).toMatchObject(JSON.parse(written['telehf.credentials']));
  expect([selectStage(state), selectLanguage(state)]).toEqual(['ready', 'de']);
  expect(state.device).toMatchObject({ lastContact: 1799596406973, clockOffset: -10, clockShift: 0 });
  expect(selectProgress(state, DUE)).toMatchObject({ page: 1, given: { breathlessness: 'effort' } });
  expect(selectCached(state, questionnairesSource).dues[0]).toMatchObject(DUE);
  expect(selectHistory(state)).toMatchObject([{ weight_kg: 71.5, delivery: 'sent' }]);
  expect(selectReminders(state)).toMatchObject([{ title: 'Wassertablette früh', times: ['08:00'] }]);
  expect(selectCached(state, todaySource).vitals_dues[0].date).toBe('2027-01-10');
  expect(selectCached(state, visitsSource)).toMatchObject([{ status: 'scheduled', duration_min: 20 }]);
  expect(selectCached(state, articlesSource)).not.toHaveLength(0);
}

test('what the first release stored opens whole, and again once this release has written it with its versions', async () => {
  const { 'telehf.credentials': credentials, ...others } = written;
  mockKeychain.set('telehf.credentials', credentials);
  await AsyncStorage.multiSet([...Object.entries(others), ['telehf.installed', 'yes']]);

  const store = await startApp();
  expectWhole(store.getState());

  await store.dispatch(saveCredentials(store.getState().session.credentials));
  await store.dispatch((_dispatch, _getState, services) => services.writeStateNow());
  expect(JSON.parse(mockKeychain.get('telehf.credentials')).format).toBe(1);
  expectWhole((await startApp()).getState());
});
