import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { api } from './api';
import { cacheStorage } from './cache-storage';
import { cacheSlice } from './slices/cache';
import { connectionSlice } from './slices/connection';
import { deviceSlice } from './slices/device';
import { openWorkSlice } from './slices/open-work';
import { questionnaireDraftsSlice } from './slices/questionnaire-drafts';
import { sessionSlice } from './slices/session';
import { syncSlice } from './slices/sync';

// Only what can be fetched or chosen again: redux-persist drops its state when the disk fails.
// It would also do so when a read is slow, unless its timeout is off.
const PERSISTED = { storage: AsyncStorage, keyPrefix: 'telehf.', timeout: 0 };

export const rootReducer = combineReducers({
  session: sessionSlice.reducer,
  connection: connectionSlice.reducer,
  openWork: openWorkSlice.reducer,
  sync: syncSlice.reducer,
  device: persistReducer({ ...PERSISTED, key: 'settings' }, deviceSlice.reducer),
  cache: persistReducer({ ...PERSISTED, key: 'cache', storage: cacheStorage }, cacheSlice.reducer),
  questionnaires: persistReducer({ ...PERSISTED, key: 'questionnaires' }, questionnaireDraftsSlice.reducer),
  [api.reducerPath]: api.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
