import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import {
  type Credentials,
  CREDENTIALS_KEY,
  parseCredentials,
  serialiseCredentials,
  SIGNED_OUT_KEY,
} from './credentials';

// The background task has to read the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
// iOS keeps keychain values across a reinstall. This marker goes with the app.
const INSTALL_MARKER = 'telehf.installed';

/** Throws if the storage cannot be read, which is not the same as being signed out. */
export async function readCredentials(): Promise<Credentials | null> {
  if ((await AsyncStorage.getItem(INSTALL_MARKER)) === null) return null;
  return parseCredentials(await SecureStore.getItemAsync(CREDENTIALS_KEY, OPTIONS));
}

export async function writeCredentials(credentials: Credentials): Promise<void> {
  await SecureStore.setItemAsync(CREDENTIALS_KEY, serialiseCredentials(credentials), OPTIONS);
  await AsyncStorage.setItem(INSTALL_MARKER, 'yes');
}

export function eraseCredentials(_current: Credentials): Promise<void> {
  return SecureStore.deleteItemAsync(CREDENTIALS_KEY, OPTIONS);
}

export async function readTokensToEnd(): Promise<string[]> {
  return JSON.parse((await SecureStore.getItemAsync(SIGNED_OUT_KEY, OPTIONS)) ?? '[]');
}

export function writeTokensToEnd(tokens: string[]): Promise<void> {
  return SecureStore.setItemAsync(SIGNED_OUT_KEY, JSON.stringify(tokens), OPTIONS);
}
