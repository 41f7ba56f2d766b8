import AsyncStorage from '@react-native-async-storage/async-storage';
import { JOIN_OPENS_BEFORE } from '@telehf/domain/visits/states';
import { useSyncExternalStore } from 'react';

import { formatTime } from '@/lib/format';
import { i18n } from '@/lib/i18n';
import { askPermission, hasAlarmSetting, openAlarmSetting, readPermission } from '@/lib/notifications/permission';
import { LONGEST_DELAY, planNotifications, type Wanted } from '@/lib/notifications/plan';
import { applyPlan, cancelAllNotifications } from '@/lib/notifications/scheduler';
import type { Permission } from '@/lib/notifications/types';
import { remindersSource } from '@/lib/reminders/sources';
import { coalesce } from '@/lib/sync/coalesce';
import { visitsSource } from '@/lib/visits/sources';

import { store } from '.';
import type { RootState } from './reducer';
import { selectReminders } from './reminders';
import { selectAccount, selectCached, selectLanguage, selectStage } from './selectors';

const ALARM_SETTING_KEY = 'telehf.alarm-setting-seen';

interface NotificationStatus {
  permission?: Permission;
  hasPlanned?: boolean;
  hasFailed?: boolean;
  isAlarmSettingUnseen?: boolean;
}

let status: NotificationStatus = {};
const listeners = new Set<() => void>();

function report(change: NotificationStatus): void {
  status = { ...status, ...change };
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function useNotificationStatus(): NotificationStatus {
  return useSyncExternalStore(subscribe, () => status);
}

export function selectWanted(state: RootState): Wanted {
  // The app's own language follows the state only after the next render.
  const t = i18n.getFixedT(selectLanguage(state));
  const visits = (selectCached(state, visitsSource) ?? []).filter((visit) => visit.status === 'scheduled');
  return {
    reminders: selectReminders(state).map(({ id, kind, title, times, days, start_date, end_date }) => ({
      id,
      schedule: { times, days, start_date, end_date },
      message: { title, body: t(`reminders.notifications.${kind}`), path: '/reminders' },
    })),
    visits: visits.map(({ id, starts_at }) => ({
      id,
      at: Date.parse(starts_at) - JOIN_OPENS_BEFORE - state.device.clockShift,
      message: {
        title: t('reminders.notifications.visitTitle', { time: formatTime(starts_at) }),
        body: t('reminders.notifications.visitBody'),
        path: `/call/${id}`,
      },
    })),
    prompt: { ...t('reminders.notifications.prompt', { returnObjects: true }), path: '/reminders' },
  };
}

export async function checkPermission(): Promise<void> {
  const permission = await readPermission();
  report({ permission, isAlarmSettingUnseen: hasAlarmSetting() && !(await AsyncStorage.getItem(ALARM_SETTING_KEY)) });
}

async function reconcile(): Promise<void> {
  await checkPermission();
  const state = store.getState();
  // What could not be read from the disk is no reason to cancel anything.
  if (state.session.storage !== 'read') return;
  if (selectAccount(state)?.role !== 'patient' || selectStage(state) === 'ended') {
    report({ hasPlanned: false });
    return cancelAllNotifications();
  }
  const plan = planNotifications(selectWanted(state), Date.now() - LONGEST_DELAY);
  if (plan.length === 0 && !selectCached(state, remindersSource)) return;
  report({ hasPlanned: plan.length > 0 });
  await applyPlan(plan);
}

/** Brings the device's notifications in line with the signed-in patient's reminders and visits. Never rejects. */
export const renewNotifications = coalesce(() =>
  reconcile().then(
    () => report({ hasFailed: false }),
    () => report({ hasFailed: true }),
  ),
);

/** Shows the system's question, if it may still be asked. */
export async function allowNotifications(): Promise<void> {
  // Whatever came of it, the status that is read next says so.
  if (status.permission === 'unasked') await askPermission().catch(() => undefined);
  await renewNotifications();
}

export async function visitAlarmSetting(): Promise<void> {
  await openAlarmSetting();
  await AsyncStorage.setItem(ALARM_SETTING_KEY, 'yes');
  report({ isAlarmSettingUnseen: false });
}
