import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/lib/i18n';

export const CHANNEL_ID = 'reminders';
export const SILENT_CHANNEL_ID = 'alerts';

/** False if the user has switched the channel off. Android asks for permission only once a channel exists. */
export async function ensureChannel(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders.notifications.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

export async function ensureSilentChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(SILENT_CHANNEL_ID, {
    name: i18n.t('attention.channel'),
    importance: Notifications.AndroidImportance.HIGH,
    sound: null,
  });
}
