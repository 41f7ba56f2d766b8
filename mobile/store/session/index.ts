import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isStaff } from '@telehf/domain/accounts/roles';
import { type Account, type Language, language } from '@telehf/domain/accounts/session';
import { getLocales } from 'expo-localization';
import { useState } from 'react';

import { writeCredentials } from '@/lib/session/credential-store';
import type { Credentials } from '@/lib/session/credentials';
import { type RootState, type Thunk, useAppSelector } from '@/store/core';
import { api } from '@/store/core/api';

declare module '@/store/core' {
  interface RootState {
    session: {
      storage: 'reading' | 'read' | 'unreadable';
      credentials: Credentials | null;
      /** So that the forced password change need not ask for what was just typed. */
      oneTimePassword?: string;
      /** The patient lost the connection before replacing a one-time password, and wants to record first. */
      isNewPasswordPutOff?: boolean;
      openCallsAndForms: number;
    };
  }
}

export type Stage = 'signed-out' | 'locked' | 'ended' | 'new-password' | 'disclaimer' | 'ready';

const systemLanguage: Language = language.catch('en').parse(getLocales()[0]?.languageCode);
const initialState: RootState['session'] = { storage: 'reading', credentials: null, openCallsAndForms: 0 };

/** Every slice that holds a patient's data empties on this. */
export const patientDataCleared = createAction('session/patientDataCleared');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    credentialsChanged(state, { payload }: PayloadAction<Credentials | null>) {
      state.storage = 'read';
      state.credentials = payload;
    },
    credentialsUnreadable: (state) => void (state.storage = state.storage === 'read' ? 'read' : 'unreadable'),
    signedInWith(state, { payload }: PayloadAction<string | undefined>) {
      state.oneTimePassword = payload;
      state.isNewPasswordPutOff = false;
    },
    newPasswordPutOff: (state, { payload }: PayloadAction<boolean>) => void (state.isNewPasswordPutOff = payload),
    workOpened: (state) => void state.openCallsAndForms++,
    workClosed: (state) => void state.openCallsAndForms--,
  },
});

export const { credentialsChanged, credentialsUnreadable, newPasswordPutOff, signedInWith, workOpened, workClosed } =
  sessionSlice.actions;

/** Takes effect at once. If the disk fails, the user merely signs in again after a restart. */
export const saveCredentials =
  (credentials: Credentials): Thunk =>
  async (dispatch) => {
    dispatch(credentialsChanged(credentials));
    if (!credentials.token) dispatch(api.util.resetApiState());
    await writeCredentials(credentials).catch(() => undefined);
  };

/** Takes the server's word on an account, unless the session has changed since it was `asked`. */
export const accountHeard =
  (asked: Credentials | null, account: Account | undefined): Thunk =>
  async (dispatch, getState) => {
    if (!asked || !account || getState().session.credentials !== asked) return;
    if (JSON.stringify(account) !== JSON.stringify(asked.account))
      await dispatch(saveCredentials({ ...asked, account }));
  };

export const selectAccount = ({ session }: RootState): Account | undefined => session.credentials?.account;
export const selectToken = ({ session }: RootState): string | null => session.credentials?.token ?? null;

export function selectPatientProfileId(state: RootState): string | undefined {
  const account = selectAccount(state);
  return account?.role === 'patient' ? account.id : undefined;
}

export function selectLanguage(state: RootState): Language {
  return state.device.language ?? language.safeParse(selectAccount(state)?.locale).data ?? systemLanguage;
}

/** A patient who has accepted a disclaimer, and so may record whatever step is still open. */
export function selectHasUsedApp(state: RootState): boolean {
  const account = selectAccount(state);
  return account?.role === 'patient' && (!account.must_accept_disclaimer || state.cache.ownerId === account.id);
}

/** Which part of the app the user may be in. A patient whose session has expired is `ready`, and can record. */
export function selectStage(state: RootState): Stage {
  const { credentials, openCallsAndForms, isNewPasswordPutOff } = state.session;
  if (!credentials) return 'signed-out';
  const { account, token, hasEnded } = credentials;
  if (hasEnded) return 'ended';
  if (!token && isStaff(account.role)) return 'locked';
  const hasUsedApp = selectHasUsedApp(state);
  if (account.must_change_password && hasUsedApp && (!token || isNewPasswordPutOff)) return 'ready';
  if (account.must_change_password) return token ? 'new-password' : 'signed-out';
  if (!account.must_accept_disclaimer || openCallsAndForms > 0) return 'ready';
  // A newer disclaimer that cannot be accepted right now must not keep a patient from recording.
  if (hasUsedApp && (!token || !state.connection.isOnline)) return 'ready';
  return token ? 'disclaimer' : 'signed-out';
}

/** For screens behind the sign-in. They keep the last account while they are being unmounted. */
export function useAccount(): Account {
  const current = useAppSelector(selectAccount);
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);
  const account = current ?? last;
  if (!account) throw new Error('This screen needs a signed-in user');
  return account;
}
