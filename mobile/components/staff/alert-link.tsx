import type { AlertSummary } from '@telehf/domain/alerts/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { TONES } from '@/constants/tones';
import { reasonText, waitingText } from '@/lib/staff/alert-texts';

import { LOOKS, shownStatus } from './status-pills';

interface AlertLinkProps {
  alert: AlertSummary;
  detail: string;
  className?: string;
  isOneLine?: boolean;
  onOpen(alertId: string): void;
}

/** An alert in two short lines, in the look of its status. */
export function AlertLink({ alert, detail, className = '', isOneLine, onOpen }: AlertLinkProps): ReactElement {
  const { tone, icon } = LOOKS[shownStatus(alert)];
  const { ground, ink } = TONES[tone];
  return (
    <Touchable
      frame={`${ground} ${className}`}
      className="flex-row items-center gap-2 px-3 py-1"
      onPress={() => onOpen(alert.id)}
    >
      <Icon name={icon} size={18} colour={ink} />
      <View className={isOneLine ? 'flex-row gap-2' : 'shrink'}>
        <Text variant="label" colour={ink}>
          {reasonText(alert)}
        </Text>
        <Text variant="small" colour={ink}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

interface AlertLinksProps {
  label: string;
  alerts: readonly AlertSummary[];
  now: number;
  onOpen(alertId: string): void;
}

/** One patient's waiting alerts, side by side. */
export function AlertLinks({ label, alerts, now, onOpen }: AlertLinksProps): ReactElement | null {
  const { t } = useTranslation();
  if (alerts.length === 0) return null;
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
      {alerts.map((alert) => (
        <AlertLink
          key={alert.id}
          alert={alert}
          detail={`${t(`staff.status.${shownStatus(alert)}`)} · ${waitingText(alert.created_at, now)}`}
          className="max-w-full grow"
          onOpen={onOpen}
        />
      ))}
    </View>
  );
}
