import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';

import { withLock } from '@/lib/platform/shared-storage';

import { CHANNEL_ID, ensureChannel, ensureSilentChannel, SILENT_CHANNEL_ID } from './channel';
import { LONGEST_DELAY, nextFiring } from './plan';
import type { IdentifiedMessage, Message, PlannedNotification, Trigger } from './types';

const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function toNativeTrigger(trigger: Trigger): Notifications.SchedulableNotificationTriggerInput {
  if (trigger.type === 'date') return { type: DATE, date: trigger.at, channelId: CHANNEL_ID };
  const at = { hour: Number(trigger.time.slice(0, 2)), minute: Number(trigger.time.slice(3)), channelId: CHANNEL_ID };
  // The systems count the week from Sunday.
  return trigger.type === 'daily'
    ? { type: DAILY, ...at }
    : { type: WEEKLY, weekday: (trigger.weekday % 7) + 1, ...at };
}

async function schedule({ id, title, body, path, trigger }: PlannedNotification): Promise<void> {
  // iOS refuses a moment that has passed.
  if (trigger.type === 'date' && trigger.at <= Date.now()) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS's Sleep Focus silences every other level, and the morning's tablets can fall within it.
    content: { title, body, sound: true, interruptionLevel: 'timeSensitive', data: { path } },
    trigger: toNativeTrigger(trigger),
  });
}

/** Setting a delayed alarm anew would move it to its next day, with nobody there to see that it was due. */
function mayStillCome({ trigger }: PlannedNotification): boolean {
  return AppState.currentState === 'background' && nextFiring(trigger, Date.now() - LONGEST_DELAY) <= Date.now();
}

/** Sets them anew: Android still lists alarms that a force-stop removed, or that were set as inexact. */
export function applyPlan(plan: PlannedNotification[]): Promise<void> {
  return withLock('notifications', async () => {
    await ensureChannel();
    const wanted = new Set(plan.map(({ id }) => id));
    const pending = (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
    for (const id of pending) if (!wanted.has(id)) await Notifications.cancelScheduledNotificationAsync(id);
    await Promise.all(plan.filter((planned) => !(pending.includes(planned.id) && mayStillCome(planned))).map(schedule));
  });
}

/** Without a sound of its own, since the app's chime goes with it and can be muted. If it is not allowed, the banner remains. */
export function notifyNow({ id, title, body, path }: IdentifiedMessage): void {
  const content = { title, body, sound: false, data: { path } };
  ensureSilentChannel()
    .then(() =>
      Notifications.scheduleNotificationAsync({ identifier: id, content, trigger: { channelId: SILENT_CHANNEL_ID } }),
    )
    .catch(() => undefined);
}

export function withdrawNotification(id: string): void {
  Notifications.dismissNotificationAsync(id).catch(() => undefined);
}

export function cancelAllNotifications(): Promise<void> {
  return withLock('notifications', async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
    Notifications.clearLastNotificationResponse();
  });
}

/** Also reports the tap that started the app. */
export function onNotificationTap(listener: (path: string) => void): () => void {
  function forward(response: Notifications.NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    Notifications.clearLastNotificationResponse();
    if (typeof path === 'string') listener(path);
  }
  forward(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(forward);
  return () => subscription.remove();
}

/** A phone shows its own banner, so the app draws none. */
export function onDueInPage(_listener: (messages: Message[]) => void): () => void {
  return () => undefined;
}
