import { isStaff } from '@telehf/domain/accounts/roles';

import {
  type Credentials,
  CREDENTIALS_KEY,
  parseCredentials,
  serialiseCredentials,
  SIGNED_OUT_KEY,
} from './credentials';

/** A staff session ends with its tab. */
function storageFor({ account }: Credentials): Storage {
  return isStaff(account.role) ? sessionStorage : localStorage;
}

export async function readCredentials(): Promise<Credentials | null> {
  return parseCredentials(sessionStorage.getItem(CREDENTIALS_KEY) ?? localStorage.getItem(CREDENTIALS_KEY));
}

export async function writeCredentials(credentials: Credentials): Promise<void> {
  storageFor(credentials).setItem(CREDENTIALS_KEY, serialiseCredentials(credentials));
  // Asks the browser not to evict the queue when the disk runs low.
  if (!isStaff(credentials.account.role)) void navigator.storage?.persist();
}

export async function eraseCredentials(current: Credentials): Promise<void> {
  storageFor(current).removeItem(CREDENTIALS_KEY);
}

export async function readTokensToEnd(): Promise<string[]> {
  return JSON.parse(localStorage.getItem(SIGNED_OUT_KEY) ?? '[]');
}

export async function writeTokensToEnd(tokens: string[]): Promise<void> {
  localStorage.setItem(SIGNED_OUT_KEY, JSON.stringify(tokens));
}
