import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { type ApiRequest, createApiClient, type Outcome } from '@/lib/api/client';
import { writeCredentials } from '@/lib/platform/credential-store';
import { SERVER_URL } from '@/lib/platform/server-address';
import { afterRefusal } from '@/lib/session/after-refusal';
import type { Credentials } from '@/lib/session/credentials';

import { api, type StoreExtra } from './api';
import { rootReducer } from './reducer';
import { onlineChanged } from './slices/connection';
import { serverHeard } from './slices/device';
import { credentialsChanged } from './slices/session';

const extraArgument: StoreExtra = { request };

export const store = configureStore({
  reducer: rootReducer,
  // Both checks walk the whole cache on every action, and warn whenever that is slow.
  middleware: (defaults) =>
    defaults({ thunk: { extraArgument }, serializableCheck: false, immutableCheck: false }).concat(api.middleware),
  devTools: __DEV__,
});

export const persistor = persistStore(store);

const client = createApiClient({
  baseUrl: SERVER_URL,
  onContact: (serverTime) => store.dispatch(serverHeard({ serverTime, deviceTime: Date.now() })),
});

export function currentCredentials(): Credentials | null {
  return store.getState().session.credentials;
}

/** Takes effect at once. If the disk fails, the user merely signs in again after a restart. */
export async function saveCredentials(credentials: Credentials): Promise<void> {
  store.dispatch(credentialsChanged(credentials));
  if (!credentials.token) store.dispatch(api.util.resetApiState());
  await writeCredentials(credentials).catch(() => undefined);
}

/** Calls the server as the signed-in user, and notes what the answer says of the connection and the session. */
export async function request<Data = unknown>(
  apiRequest: ApiRequest,
  token: string | null = currentCredentials()?.token ?? null,
): Promise<Outcome<Data>> {
  const outcome = await client.send(apiRequest, token);
  store.dispatch(onlineChanged(outcome.error?.status !== 0));

  const credentials = currentCredentials();
  // An answer to an earlier session says nothing about this one.
  const changed = outcome.error && token && credentials?.token === token && afterRefusal(credentials, outcome.error);
  if (changed) await saveCredentials(changed);
  return outcome as Outcome<Data>;
}

/** The server's time, as well as this device can tell. */
export function serverNow(): number {
  return Date.now() + store.getState().device.clockOffset;
}
