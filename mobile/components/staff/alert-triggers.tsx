import type { AlertDetail, AlertTrigger } from '@telehf/domain/alerts/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, DetailLine } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatDayAndTime } from '@/lib/format';
import { limitText, triggerText, waitingText } from '@/lib/staff/alert-texts';

import { AlertPill, ReadingChangePill, StatusPill } from './status-pills';

const TRIGGERS_SHOWN = 4;

interface TriggersProps {
  alert: AlertDetail;
  now: number;
}

function inkOf({ severity }: AlertTrigger): 'danger' | 'ink' {
  return severity === 'high' ? 'danger' : 'ink';
}

interface TriggerLineProps extends TriggersProps {
  trigger: AlertTrigger;
  text?: string;
}

function TriggerLine({
  alert: { kind },
  trigger,
  now,
  text = triggerText(kind, trigger),
}: TriggerLineProps): ReactElement {
  return (
    <View className="gap-1">
      <Text variant="small" colour="muted">
        <Text variant="label" colour={inkOf(trigger)}>
          {text}
        </Text>
        {` · ${formatDayAndTime(trigger.measured_at, now)}\n${limitText(kind, trigger)}`}
      </Text>
      <ReadingChangePill trigger={trigger} />
    </View>
  );
}

/** The worst trigger, and below it the latest if that is another. */
export function AlertHeadline({ alert, now }: TriggersProps): ReactElement {
  const { t } = useTranslation();
  const { kind, status, trigger: latest, trigger_count: count } = alert;
  const worst = alert.worst_trigger ?? latest;
  const circumstances = [
    t(`staff.kinds.${kind}`),
    worst && kind !== 'missing_data' && formatDayAndTime(worst.measured_at, now),
    count > 1 && t('staff.review.triggered', { count }),
    (status === 'open' || status === 'escalated') && waitingText(alert.created_at, now),
  ];
  return (
    <Card className="!gap-1 !py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        {worst && (
          <Text variant="value" colour={inkOf(worst)}>
            {triggerText(kind, worst)}
          </Text>
        )}
        <View className="shrink flex-row flex-wrap gap-2">
          {status !== 'open' && <StatusPill status={alert.severity} />}
          <AlertPill alert={alert} />
        </View>
      </View>
      {worst && <Text variant="small">{limitText(kind, worst)}</Text>}
      <Text variant="small" colour="muted">
        {circumstances.filter(Boolean).join(' · ')}
      </Text>
      <ReadingChangePill trigger={worst} />
      {latest && latest !== worst && (
        <View className="mt-1 border-t border-line pt-2">
          <TriggerLine
            {...{ alert, now }}
            trigger={latest}
            text={t('staff.review.latest', { reason: triggerText(kind, latest) })}
          />
        </View>
      )}
    </Card>
  );
}

export function AllTriggers({ alert, now }: TriggersProps): ReactElement | null {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const { triggers, trigger_count } = alert;
  if (triggers.length < 2) return null;
  const shown = showsAll ? triggers : triggers.slice(0, TRIGGERS_SHOWN);
  return (
    <Card>
      <Text variant="heading">{t('staff.review.triggers')}</Text>
      {shown.map((trigger, index) => (
        <TriggerLine key={index} {...{ alert, trigger, now }} />
      ))}
      {shown.length < triggers.length && (
        <Button
          kind="link"
          label={t('staff.review.allTriggers', { count: triggers.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {showsAll && trigger_count > triggers.length && (
        <DetailLine icon="info">
          {t('staff.review.olderTriggers', { count: trigger_count - triggers.length })}
        </DetailLine>
      )}
    </Card>
  );
}
