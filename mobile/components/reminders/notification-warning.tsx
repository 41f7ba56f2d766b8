import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { openSystemSettings } from '@/lib/notifications/permission';
import { useAppDispatch, useAppSelector } from '@/store/core';
import { allowNotifications, renewNotifications, visitAlarmSetting } from '@/store/notifications';

/** Says what keeps the patient's notifications from coming on time, and leads to the cure. */
export function NotificationWarning(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { permission, hasPlanned, hasFailed, isAlarmSettingUnseen } = useAppSelector((state) => state.notifications);

  const warning = (text: string, label: string, cure?: () => unknown): ReactElement => (
    <Notice tone="warning" icon="bell-off" text={text}>
      {cure && <Button kind="secondary" label={label} onPress={cure} />}
    </Notice>
  );

  if (permission === 'denied') {
    const text = t(openSystemSettings ? 'reminders.warning.denied' : 'reminders.warning.deniedInBrowser');
    return warning(text, t('reminders.warning.openSettings'), openSystemSettings);
  }
  if (!hasPlanned) return null;
  if (permission === 'unasked')
    return warning(t('reminders.warning.unasked'), t('reminders.warning.allow'), () => dispatch(allowNotifications()));
  if (hasFailed) return warning(t('reminders.warning.failed'), t('common.retry'), () => dispatch(renewNotifications()));
  return isAlarmSettingUnseen
    ? warning(t('reminders.warning.alarms'), t('reminders.warning.openAlarms'), () => dispatch(visitAlarmSetting()))
    : null;
}
