import type { Account, Language, LoginReply } from '@telehf/domain/accounts/session';

import type { Failure } from '@/lib/api/client';
import { cancelAllNotifications } from '@/lib/notifications/scheduler';
import { eraseCredentials, readCredentials } from '@/lib/platform/credential-store';
import type { Credentials } from '@/lib/session/credentials';
import { clearSent } from '@/lib/sync/sign-out';

import { currentCredentials, persistor, request, saveCredentials, store } from '.';
import { api } from './api';
import { queueOf, readQueue, showQueue } from './queue';
import { languageChosen } from './slices/device';
import { credentialsChanged, credentialsUnreadable, patientDataCleared } from './slices/session';

// In memory only, so that the forced password change need not ask for what was just typed.
let oneTimePassword: string | undefined;

export function typedOneTimePassword(): string | undefined {
  return oneTimePassword;
}

function cacheRestored(): Promise<void> {
  return new Promise((resolve) => {
    const check = (): void => {
      if (!persistor.getState().bootstrapped) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = persistor.subscribe(check);
    check();
  });
}

/** Before a patient's screens appear, or they would say for a moment that everything has been sent. */
async function preloadQueue({ id, role }: Account): Promise<void> {
  if (role === 'patient' && id !== currentCredentials()?.account.id) store.dispatch(await readQueue(id));
}

/** Reads who is signed in: at start-up, and when another tab has changed it. */
export async function restoreSession(): Promise<void> {
  try {
    const [credentials] = await Promise.all([readCredentials(), cacheRestored()]);
    const previous = currentCredentials();
    if (previous && previous.account.id !== credentials?.account.id) forgetOnScreen(previous);
    if (credentials) await preloadQueue(credentials.account);
    store.dispatch(credentialsChanged(credentials));
    await showQueue();
  } catch {
    store.dispatch(credentialsUnreadable());
  }
}

/** The way on when the stored session stays unreadable. The queue waits for its patient's next sign-in. */
export function startSignedOut(): void {
  store.dispatch(patientDataCleared());
  store.dispatch(credentialsChanged(null));
}

function forgetOnScreen({ account }: Credentials): void {
  store.dispatch(api.util.resetApiState());
  if (account.role === 'patient') store.dispatch(patientDataCleared());
}

/** Removes everything of an account from this device but its unsent queue items. */
async function forget(credentials: Credentials): Promise<void> {
  const { account, token } = credentials;
  const answer = request(token ? { method: 'POST', url: '/auth/logout' } : { url: '/health' }, token);
  await eraseCredentials(credentials);
  store.dispatch(credentialsChanged(null));
  forgetOnScreen(credentials);
  if (account.role !== 'patient') return;
  clearSent(queueOf(account.id), answer).catch(() => undefined);
  await Promise.allSettled([cancelAllNotifications(), persistor.flush()]);
}

export async function signIn(body: { user_id: string; password: string }): Promise<Failure | undefined> {
  const { data, error } = await request<LoginReply>({ method: 'POST', url: '/auth/login', body }, null);
  const previous = currentCredentials();
  if (error) {
    const isSameUser = previous?.account.user_id.toLowerCase() === body.user_id.trim().toLowerCase();
    if (error.error === 'ended' && isSameUser) await saveCredentials({ ...previous, token: null, hasEnded: true });
    return error;
  }
  if (previous && previous.account.id !== data.account.id) await forget(previous);
  oneTimePassword = data.must_change_password ? body.password : undefined;
  await preloadQueue(data.account);
  await saveCredentials({ account: data.account, token: data.token, hasEnded: false });
  return undefined;
}

/** Rejects if the token cannot be removed from the device. */
export async function signOut(): Promise<void> {
  const credentials = currentCredentials();
  if (credentials) await forget(credentials);
}

/** Ends a member of staff's token and drops the patient data in memory. Their password brings them back. */
export async function lockSession(): Promise<void> {
  const credentials = currentCredentials();
  if (!credentials?.token) return;
  await saveCredentials({ ...credentials, token: null });
  await request({ method: 'POST', url: '/auth/logout' }, credentials.token);
}

/** Asks the server how the session stands, which also shows whether it can be reached. */
export async function refreshAccount(): Promise<void> {
  const asked = currentCredentials();
  if (!asked?.token) return void (await request({ url: '/health' }));
  const { data: account } = await request<Account>({ url: '/auth/account' });
  const isNews = account && JSON.stringify(account) !== JSON.stringify(asked.account);
  if (isNews && currentCredentials() === asked) await saveCredentials({ ...asked, account });
}

/** Posts a step of the account's set-up, and on success notes that it is done. */
async function completeStep(url: string, body: object, done: Partial<Account>): Promise<Failure | undefined> {
  const { error } = await request({ method: 'POST', url, body });
  const credentials = currentCredentials();
  if (!error && credentials) await saveCredentials({ ...credentials, account: { ...credentials.account, ...done } });
  return error;
}

export function changePassword(body: { current_password: string; new_password: string }): Promise<Failure | undefined> {
  return completeStep('/auth/password', body, { must_change_password: false });
}

export function acceptDisclaimer(version: number): Promise<Failure | undefined> {
  return completeStep('/auth/disclaimer', { version }, { must_accept_disclaimer: false });
}

export function chooseLanguage(locale: Language): void {
  store.dispatch(languageChosen(locale));
  if (currentCredentials()?.token) void request({ method: 'PUT', url: '/auth/locale', body: { locale } });
}
