import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Schedule } from '@telehf/domain/reminders/schedule';
import { WEEKDAYS } from '@telehf/domain/reminders/schemas';
import { JOIN_OPENS_BEFORE } from '@telehf/domain/visits/states';
import { addDays } from 'date-fns/addDays';

import { formatTime, toLocalDate } from '@/lib/format';
import { i18n } from '@/lib/i18n';
import { askPermission, hasAlarmSetting, openAlarmSetting, readPermission } from '@/lib/notifications/permission';
import { planNotifications, type Wanted } from '@/lib/notifications/plan';
import { applyPlan, cancelAllNotifications } from '@/lib/notifications/scheduler';
import type { Permission } from '@/lib/notifications/types';
import { coalesced, type RootState, type Thunk } from '@/store/core';
import { selectReminders } from '@/store/reminders';
import { selectAccount, selectLanguage, selectStage } from '@/store/session';
import { selectCached } from '@/store/sync/slices';
import { remindersSource, visitsSource } from '@/store/sync/sources';
import { selectHistory } from '@/store/vitals';
import { selectRoutine } from '@/store/vitals/routine';

const ALARM_SETTING_KEY = 'telehf.alarm-setting-seen';

declare module '@/store/core' {
  interface RootState {
    notifications: {
      permission?: Permission;
      hasPlanned?: boolean;
      hasFailed?: boolean;
      isAlarmSettingUnseen?: boolean;
    };
  }
}

type Status = RootState['notifications'];
const initialState: Status = {};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: { statusChanged: (state, { payload }: PayloadAction<Status>) => ({ ...state, ...payload }) },
});

const { statusChanged } = notificationsSlice.actions;

/** It begins on the day after the last entry, and so is silent on a day that has one. */
function selectMeasuringSchedule(state: RootState): Schedule | undefined {
  const time = selectRoutine(state).reminderTime;
  if (!time) return undefined;
  const last = selectHistory(state).find((entry) => entry.delivery !== 'refused');
  const firstDay = last ? addDays(last.measuredAt - state.device.clockShift, 1).getTime() : 0;
  return { times: [time], days: [...WEEKDAYS], start_date: toLocalDate(firstDay), end_date: null };
}

export function selectWanted(state: RootState): Wanted {
  // The app's own language follows the state only after the next render.
  const t = i18n.getFixedT(selectLanguage(state));
  const visits = (selectCached(state, visitsSource) ?? []).filter((visit) => visit.status === 'scheduled');
  const reminders: Wanted['reminders'] = selectReminders(state).map(({ id, kind, title, ...schedule }) => ({
    id,
    schedule,
    message: { title, body: t(`reminders.notifications.${kind}`), path: '/reminders' },
  }));
  const measuring = selectMeasuringSchedule(state);
  if (measuring) {
    const message = { ...t('vitals.reminder.notification', { returnObjects: true }), path: '/record' };
    reminders.push({ id: 'measuring', schedule: measuring, message });
  }
  return {
    reminders,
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

/** The planner does not run before the patient's screens, such as behind a new disclaimer. */
export function selectHasReminders(state: RootState): boolean {
  return selectStage(state) !== 'ended' && (state.notifications.hasPlanned ?? selectReminders(state).length > 0);
}

export const checkPermission = (): Thunk => async (dispatch) => {
  const permission = await readPermission();
  const isAlarmSettingUnseen = hasAlarmSetting() && !(await AsyncStorage.getItem(ALARM_SETTING_KEY));
  dispatch(statusChanged({ permission, isAlarmSettingUnseen }));
};

const reconcile = (): Thunk => async (dispatch, getState) => {
  await dispatch(checkPermission());
  const state = getState();
  // What could not be read from the disk is no reason to cancel anything.
  if (state.session.storage !== 'read') return;
  if (selectAccount(state)?.role !== 'patient' || selectStage(state) === 'ended') {
    dispatch(statusChanged({ hasPlanned: false }));
    return cancelAllNotifications();
  }
  const plan = planNotifications(selectWanted(state), Date.now());
  if (plan.length === 0 && !selectCached(state, remindersSource)) return;
  dispatch(statusChanged({ hasPlanned: plan.length > 0 }));
  await applyPlan(plan);
};

/** Brings the device's notifications in line with the signed-in patient's reminders and visits. Never rejects. */
export const renewNotifications = coalesced(async (dispatch) => {
  const [{ status }] = await Promise.allSettled([dispatch(reconcile())]);
  dispatch(statusChanged({ hasFailed: status === 'rejected' }));
});

/** Shows the system's question, if it may still be asked. */
export const allowNotifications = (): Thunk => async (dispatch, getState) => {
  // Whatever came of it, the status that is read next says so.
  if (getState().notifications.permission === 'unasked') await askPermission().catch(() => undefined);
  await dispatch(renewNotifications());
};

export const visitAlarmSetting = (): Thunk => async (dispatch) => {
  await openAlarmSetting();
  await AsyncStorage.setItem(ALARM_SETTING_KEY, 'yes');
  dispatch(statusChanged({ isAlarmSettingUnseen: false }));
};
