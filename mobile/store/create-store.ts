import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, configureStore, type Store } from '@reduxjs/toolkit';
import { type Persistor, persistReducer, persistStore } from 'redux-persist';

import { createApiClient } from '@/lib/api/client';
import { guardUnsaved } from '@/lib/platform/page';
import { SERVER_URL } from '@/lib/platform/server-address';

import { attentionSlice } from './attention';
import { connectionSlice } from './connection';
import type { AppDispatch, RootState, Services } from './core';
import { api } from './core/api';
import { deviceSlice, serverHeard } from './device';
import { draftsSlice, selectHasUnsavedDrafts } from './drafts';
import { notificationsSlice } from './notifications';
import { questionnairesSlice } from './questionnaires';
import { sessionSlice } from './session';
import { cacheSlice, syncSlice } from './sync/slices';
import { routineSlice } from './vitals/routine';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

// Only what can be fetched or chosen again: redux-persist drops its state when the disk fails.
// It would also do so when a read is slow, unless its timeout is off.
const PERSISTED = { storage: AsyncStorage, keyPrefix: 'telehf.', timeout: 0, version: 1 };

export function createStore(): AppStore {
  const extraArgument: Services = {
    send: createApiClient({
      baseUrl: SERVER_URL,
      onContact: (serverTime) => store.dispatch(serverHeard({ serverTime, deviceTime: Date.now() })),
    }),
    timers: new Map(),
    whenStateIsRead: () => stateIsRead,
    writeStateNow: () => persistor.flush(),
  };
  const reducer = combineReducers({
    api: api.reducer,
    cache: cacheSlice.reducer,
    attention: attentionSlice.reducer,
    connection: connectionSlice.reducer,
    drafts: draftsSlice.reducer,
    notifications: notificationsSlice.reducer,
    session: sessionSlice.reducer,
    sync: syncSlice.reducer,
    device: persistReducer({ ...PERSISTED, key: 'settings' }, deviceSlice.reducer),
    routine: persistReducer({ ...PERSISTED, key: 'routine' }, routineSlice.reducer),
    questionnaires: persistReducer({ ...PERSISTED, key: 'questionnaires' }, questionnairesSlice.reducer),
  });
  const store = configureStore({
    reducer,
    // Both checks walk the whole cache on every action, and warn whenever that is slow.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, serializableCheck: false, immutableCheck: false }).concat(api.middleware),
    devTools: __DEV__,
  });
  let persistor: Persistor;
  const stateIsRead = new Promise<void>((resolve) => (persistor = persistStore(store, null, resolve)));
  guardUnsaved(() => selectHasUnsavedDrafts(store.getState()));
  return store;
}
