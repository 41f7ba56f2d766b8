import { i18n } from '@/lib/i18n';
import { restoreSession } from '@/store/account';
import { endLeftSessions } from '@/store/account/end-sessions';
import type { Thunk } from '@/store/core';
import { renewNotifications } from '@/store/notifications';
import { selectLanguage } from '@/store/session';
import { sync } from '@/store/sync';

export const syncInBackground = (): Thunk => async (dispatch, getState) => {
  // A running app knows its session better than the keychain does, which may have refused a write.
  if (getState().session.storage !== 'read') await dispatch(restoreSession());
  await i18n.changeLanguage(selectLanguage(getState()));
  await dispatch(sync());
  await dispatch(renewNotifications());
  await dispatch(endLeftSessions());
};
