import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { ensureChannel } from './channel';
import type { Permission } from './types';

const ANDROID_12 = 31;

export async function readPermission(): Promise<Permission> {
  const isChannelOn = await ensureChannel();
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return isChannelOn ? 'allowed' : 'denied';
  // Android 13 says "denied" before it has ever asked.
  return canAskAgain ? 'unasked' : 'denied';
}

export async function askPermission(): Promise<void> {
  await ensureChannel();
  await Notifications.requestPermissionsAsync();
}

/** Undefined where the app cannot lead there. */
export const openSystemSettings: (() => Promise<void>) | undefined = () => Linking.openSettings();

/** Android delays an alarm unless this is allowed, and expo-notifications does not tell whether it is. */
export function hasAlarmSetting(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_12;
}

export function openAlarmSetting(): Promise<void> {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() => Linking.openSettings());
}
