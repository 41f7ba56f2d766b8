import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { type Look, Pill } from '@/components/ui/pill';
import { Row, RowGroup } from '@/components/ui/rows';
import { hasAlarmSetting, openSystemSettings } from '@/lib/notifications/permission';
import type { Permission } from '@/lib/notifications/types';
import { useAppDispatch, useAppSelector } from '@/store/core';
import { allowNotifications, checkPermission, visitAlarmSetting } from '@/store/notifications';

const LOOKS: Record<Permission, Look> = {
  allowed: { tone: 'success', icon: 'check-circle' },
  unasked: { tone: 'neutral', icon: 'help-circle' },
  denied: { tone: 'warning', icon: 'bell-off' },
  unsupported: { tone: 'neutral', icon: 'slash' },
};

export function NotificationSettings({ isPatient }: { isPatient: boolean }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { permission } = useAppSelector((state) => state.notifications);
  // If it cannot be read, the row shows no status.
  useEffect(() => void dispatch(checkPermission()).catch(() => undefined), [dispatch]);

  const patientHint = openSystemSettings
    ? t('settings.notificationsHint')
    : t(permission === 'denied' ? 'reminders.warning.deniedInBrowser' : 'reminders.inBrowser');
  const change = permission === 'unasked' ? () => dispatch(allowNotifications()) : openSystemSettings;
  return (
    <RowGroup>
      <Row
        icon="bell"
        label={t('settings.notifications')}
        detail={isPatient ? patientHint : t('settings.notificationsForStaff')}
        status={permission && <Pill {...LOOKS[permission]} label={t(`settings.permission.${permission}`)} />}
        onPress={change}
      />
      {isPatient && hasAlarmSetting() && (
        <Row
          icon="clock"
          label={t('settings.alarms')}
          detail={t('reminders.warning.alarms')}
          onPress={() => dispatch(visitAlarmSetting())}
        />
      )}
    </RowGroup>
  );
}
