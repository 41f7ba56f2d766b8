import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { ATTENTION_ROUTES } from '@telehf/domain/attention/routes';
import type { AlertCount } from '@telehf/domain/attention/schemas';
import { SECOND } from '@telehf/domain/time';

import { isNewerThan } from '@/lib/attention/news';
import { i18n } from '@/lib/i18n';
import { notifyNow } from '@/lib/notifications/scheduler';
import { playChime } from '@/lib/platform/chime';
import { feel } from '@/lib/platform/haptics';
import { request } from '@/store/api/request';
import { coalesced, runAfter, type RootState, type Thunk } from '@/store/core';
import { saveCredentials, selectAccount } from '@/store/session';

declare module '@/store/core' {
  interface RootState {
    /** What staff are told on every screen. It outlasts the lock, so it holds nothing about any patient. */
    attention: {
      count?: AlertCount;
      /** The count as it stood before the alerts that the user has yet to notice. */
      noticed?: AlertCount;
      /** The last try to count has failed. */
      isOutdated: boolean;
      newTasks: number;
    };
  }
}

const GATHERING_TIME = SECOND / 2;

const initialState: RootState['attention'] = { isOutdated: false, newTasks: 0 };

export const attentionSlice = createSlice({
  name: 'attention',
  initialState,
  reducers: {
    counted(state, { payload: count }: PayloadAction<AlertCount>) {
      if (!state.noticed || !isNewerThan(count, state.noticed)) state.noticed = count;
      state.count = count;
      state.isOutdated = false;
    },
    countFailed: (state) => void (state.isOutdated = true),
    alertsNoticed: (state) => void (state.noticed = state.count),
    taskArrived: (state) => void state.newTasks++,
    tasksNoticed: (state) => void (state.newTasks = 0),
    watchEnded: () => initialState,
  },
});

const { counted, countFailed, taskArrived } = attentionSlice.actions;
export const { alertsNoticed, tasksNoticed, watchEnded } = attentionSlice.actions;

export function selectHasNewAlert({ attention: { count, noticed } }: RootState): boolean {
  return count !== undefined && noticed !== undefined && isNewerThan(count, noticed);
}

const callAttention =
  (subject: 'alert' | 'task'): Thunk<void> =>
  (_dispatch, getState) => {
    const path = subject === 'alert' ? '/staff/patients' : '/staff/tasks';
    notifyNow({ id: subject, title: i18n.t(`attention.new.${subject}`), body: i18n.t('attention.openApp'), path });
    feel('attention');
    if (!getState().device.isChimeMuted) playChime();
  };

export const announceTask = (): Thunk<void> => (dispatch) => {
  dispatch(taskArrived());
  dispatch(callAttention('task'));
};

const keepCountToken =
  (accountId: string, alertCountToken: string | undefined): Thunk =>
  async (dispatch, getState) => {
    const { credentials } = getState().session;
    if (credentials?.account.id === accountId) await dispatch(saveCredentials({ ...credentials, alertCountToken }));
  };

/** Fetched well before the lock, which can come while the device sleeps. */
const countToken = (): Thunk<Promise<string | undefined>> => async (dispatch, getState) => {
  const { credentials } = getState().session;
  if (!credentials?.token || credentials.alertCountToken) return credentials?.alertCountToken;
  const { data } = await dispatch(request(ATTENTION_ROUTES.issueAlertCountToken, {}));
  if (data) await dispatch(keepCountToken(credentials.account.id, data.token));
  return data?.token;
};

/** Always with the narrow token, so that counting keeps no unattended session alive. */
export const countAlerts: () => Thunk = coalesced(async (dispatch, getState) => {
  const accountId = selectAccount(getState())?.id;
  const token = await dispatch(countToken());
  const answer = token ? await dispatch(request(ATTENTION_ROUTES.countAlerts, {}, { token })) : undefined;
  if (!accountId || accountId !== selectAccount(getState())?.id) return;
  if (answer?.error?.status === 401) {
    await dispatch(keepCountToken(accountId, undefined));
    dispatch(countAlertsSoon());
  }
  if (!answer?.data) return void dispatch(countFailed());

  const before = getState().attention.count;
  dispatch(counted(answer.data));
  if (before && isNewerThan(answer.data, before)) dispatch(callAttention('alert'));
});

/** For changes that come in bursts and need no chime, such as a colleague's acknowledgements. */
export const countAlertsSoon = (): Thunk<void> => runAfter('count alerts', GATHERING_TIME, countAlerts());
