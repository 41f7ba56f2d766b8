import type { AlertSummary } from '@telehf/domain/alerts/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader, DetailLine, PressableCard } from '@/components/ui/card';
import { formatDayAndTime } from '@/lib/format';
import { limitText, reasonText } from '@/lib/staff/alert-texts';

import { AlertPill } from './status-pills';

interface AlertCardProps {
  alert: AlertSummary;
  now: number;
  onOpen?(alertId: string): void;
}

export function AlertCard({ alert, now, onOpen }: AlertCardProps): ReactElement {
  const { t } = useTranslation();
  const { kind, comment } = alert;
  const trigger = alert.worst_trigger ?? alert.trigger;
  const content = (
    <>
      <CardHeader
        title={reasonText(alert)}
        subtitle={trigger ? limitText(kind, trigger) : undefined}
        status={<AlertPill alert={alert} />}
      />
      <DetailLine icon="clock">{`${t(`staff.kinds.${kind}`)} · ${formatDayAndTime(alert.created_at, now)}`}</DetailLine>
      {comment ? <DetailLine icon="message-square">{comment}</DetailLine> : null}
    </>
  );
  return onOpen ? <PressableCard onPress={() => onOpen(alert.id)}>{content}</PressableCard> : <Card>{content}</Card>;
}
