import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { type Look, Pill } from '@/components/ui/pill';
import { Row, RowGroup } from '@/components/ui/rows';
import { hasAlarmSetting, openSystemSettings } from '@/lib/notifications/permission';
import type { Permission } from '@/lib/notifications/types';
import { allowNotifications, checkPermission, useNotificationStatus, visitAlarmSetting } from '@/store/notifications';

const LOOKS: Record<Permission, Look> = {
  allowed: { tone: 'success', icon: 'check-circle' },
  unasked: { tone: 'neutral', icon: 'help-circle' },
  denied: { tone: 'warning', icon: 'bell-off' },
  unsupported: { tone: 'neutral', icon: 'slash' },
};

export function NotificationSettings({ isPatient }: { isPatient: boolean }): ReactElement {
  const { t } = useTranslation();
  const { permission } = useNotificationStatus();
  // If it cannot be read, the row shows no status.
  useEffect(() => void checkPermission().catch(() => undefined), []);

  const patientHint = openSystemSettings
    ? t('settings.notificationsHint')
    : t(permission === 'denied' ? 'reminders.warning.deniedInBrowser' : 'reminders.inBrowser');
  const change = permission === 'unasked' ? allowNotifications : openSystemSettings;
  return (
    <RowGroup>
      <Row
        icon="bell"
        label={t('settings.notifications')}
        detail={isPatient ? patientHint : t('settings.notificationsForStaff')}
        status={permission && <Pill {...LOOKS[permission]} label={t(`settings.permission.${permission}`)} />}
        onPress={isPatient ? change : undefined}
      />
      {isPatient && hasAlarmSetting() && (
        <Row
          icon="clock"
          label={t('settings.alarms')}
          detail={t('reminders.warning.alarms')}
          onPress={visitAlarmSetting}
        />
      )}
    </RowGroup>
  );
}
