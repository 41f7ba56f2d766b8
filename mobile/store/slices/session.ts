import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Credentials } from '@/lib/session/credentials';

interface SessionState {
  storage: 'reading' | 'read' | 'unreadable';
  credentials: Credentials | null;
}

const initialState: SessionState = { storage: 'reading', credentials: null };

/** Every slice that holds a patient's data empties on this. */
export const patientDataCleared = createAction('session/patientDataCleared');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    credentialsChanged: (_state, { payload }: PayloadAction<Credentials | null>) => ({
      storage: 'read',
      credentials: payload,
    }),
    credentialsUnreadable: (state) => void (state.storage = state.storage === 'read' ? 'read' : 'unreadable'),
  },
});

export const { credentialsChanged, credentialsUnreadable } = sessionSlice.actions;
