import { SESSION_ROUTES } from '@telehf/domain/accounts/routes';
import { type Account, isSameUserId, type Language } from '@telehf/domain/accounts/session';
import { HEALTH_ROUTES } from '@telehf/domain/health';
import type { RouteInput } from '@telehf/domain/route';

import type { Failure, Outcome } from '@/lib/api/client';
import { cancelAllNotifications } from '@/lib/notifications/scheduler';
import { eraseCredentials, readCredentials } from '@/lib/session/credential-store';
import type { Credentials } from '@/lib/session/credentials';
import { dropCache, readCache } from '@/lib/sync/cache';
import { isUnsent } from '@/lib/sync/item';
import { clearSent } from '@/lib/sync/sign-out';
import { request } from '@/store/api/request';
import { write } from '@/store/api/write';
import type { RootState, Thunk } from '@/store/core';
import { api } from '@/store/core/api';
import { languageChosen } from '@/store/device';
import {
  accountHeard,
  credentialsChanged,
  credentialsUnreadable,
  patientDataCleared,
  saveCredentials,
  selectAccount,
  selectStage,
  selectToken,
  signedInWith,
} from '@/store/session';
import { refreshSources } from '@/store/sync';
import { device, queueOf, readQueue, showQueue } from '@/store/sync/queue';
import { cacheChanged } from '@/store/sync/slices';

import { followSignOut, keepTokenToEnd } from './end-sessions';

type Refusable = Thunk<Promise<Failure | undefined>>;
type Body<Name extends 'signIn' | 'changePassword'> = RouteInput<(typeof SESSION_ROUTES)[Name]>['body'];

/** What would stay behind if the patient left this device now. */
export function selectUnsentCount(state: RootState): number {
  return selectStage(state) === 'ended' ? 0 : state.sync.items.filter(isUnsent).length;
}

/** Before a patient's screens appear, or they would say for a moment that everything has been sent. */
const preloadPatientData =
  ({ id, role }: Account): Thunk =>
  async (dispatch, getState) => {
    if (role !== 'patient' || id === selectAccount(getState())?.id) return;
    const [queueCopied, cache] = await Promise.all([readQueue(id), readCache(device, id)]);
    dispatch(queueCopied);
    dispatch(cacheChanged(cache));
  };

const forgetOnScreen =
  ({ account }: Credentials): Thunk<void> =>
  (dispatch) => {
    dispatch(api.util.resetApiState());
    if (account.role === 'patient') dispatch(patientDataCleared());
  };

/** Reads who is signed in: at start-up, and when another tab has changed it. */
export const restoreSession = (): Thunk => async (dispatch, getState, services) => {
  try {
    const [credentials] = await Promise.all([readCredentials(), services.whenStateIsRead()]);
    const previous = getState().session.credentials;
    if (previous && previous.account.id !== credentials?.account.id) dispatch(forgetOnScreen(previous));
    if (credentials) await dispatch(preloadPatientData(credentials.account));
    dispatch(credentialsChanged(credentials));
    await dispatch(showQueue());
  } catch {
    dispatch(credentialsUnreadable());
  }
};

/** The way on when the stored session stays unreadable. The queue waits for its patient's next sign-in. */
export const startSignedOut = (): Thunk<void> => (dispatch) => {
  dispatch(patientDataCleared());
  dispatch(credentialsChanged(null));
  dropCache(device).catch(() => undefined);
};

/** Removes everything of the account from this device but its unsent queue items. Rejects if the token stays. */
export const signOut = (): Thunk => async (dispatch, getState, services) => {
  const { credentials } = getState().session;
  if (!credentials) return;
  const answer = dispatch(request(credentials.token ? SESSION_ROUTES.signOut : HEALTH_ROUTES.checkHealth, {}));
  if (credentials.alertCountToken)
    void dispatch(request(SESSION_ROUTES.signOut, {}, { token: credentials.alertCountToken }));
  if (credentials.token && credentials.account.role === 'patient') {
    await keepTokenToEnd(credentials.token);
    void dispatch(followSignOut(credentials.token, answer));
  }
  await eraseCredentials(credentials);
  dispatch(credentialsChanged(null));
  dispatch(forgetOnScreen(credentials));
  if (credentials.account.role !== 'patient') return;
  clearSent(queueOf(credentials.account.id), answer).catch(() => undefined);
  await Promise.allSettled([cancelAllNotifications(), dropCache(device), services.writeStateNow()]);
};

export const signIn =
  (body: Body<'signIn'>): Refusable =>
  async (dispatch, getState) => {
    const { data, error } = await dispatch(request(SESSION_ROUTES.signIn, { body }, { token: null }));
    const previous = getState().session.credentials;
    if (error) {
      const isSameUser = previous && isSameUserId(previous.account.user_id, body.user_id);
      if (error.error === 'ended' && isSameUser)
        await dispatch(saveCredentials({ ...previous, token: null, hasEnded: true }));
      return error;
    }
    if (previous && previous.account.id !== data.account.id) await dispatch(signOut());
    dispatch(signedInWith(data.must_change_password ? body.password : undefined));
    await dispatch(preloadPatientData(data.account));
    const alertCountToken = getState().session.credentials?.alertCountToken;
    await dispatch(saveCredentials({ account: data.account, token: data.token, alertCountToken, hasEnded: false }));
    return undefined;
  };

/** Ends a member of staff's token and drops the patient data in memory. Their password brings them back. */
export const lockSession = (): Thunk => async (dispatch, getState) => {
  const { credentials } = getState().session;
  if (!credentials?.token) return;
  await dispatch(saveCredentials({ ...credentials, token: null }));
  await dispatch(request(SESSION_ROUTES.signOut, {}, { token: credentials.token }));
};

/** Asks the server how the session stands, which also shows whether it can be reached. */
export const refreshAccount = (): Thunk => async (dispatch, getState) => {
  const asked = getState().session.credentials;
  if (!asked?.token) return void (await dispatch(request(HEALTH_ROUTES.checkHealth, {})));
  const { data: account } = await dispatch(request(SESSION_ROUTES.readAccount, {}));
  await dispatch(accountHeard(asked, account));
};

/** Takes a step of the account's set-up, and on success notes that it is done. */
const completeStep =
  (step: Thunk<Promise<Outcome>>, done: Partial<Account>): Refusable =>
  async (dispatch, getState) => {
    const { error } = await dispatch(step);
    const { credentials } = getState().session;
    if (!error && credentials)
      await dispatch(saveCredentials({ ...credentials, account: { ...credentials.account, ...done } }));
    return error;
  };

export const changePassword = (body: Body<'changePassword'>): Refusable =>
  completeStep(write(SESSION_ROUTES.changePassword, { body }), { must_change_password: false });

export const acceptDisclaimer = (version: number): Refusable =>
  completeStep(request(SESSION_ROUTES.acceptDisclaimer, { body: { version } }), { must_accept_disclaimer: false });

export const chooseLanguage =
  (locale: Language): Thunk<void> =>
  (dispatch, getState) => {
    dispatch(languageChosen(locale));
    void dispatch(refreshSources());
    if (selectToken(getState())) void dispatch(request(SESSION_ROUTES.setLanguage, { body: { locale } }));
  };
