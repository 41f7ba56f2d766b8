import type { AlertDetail, AlertStep, AlertTrigger } from '@telehf/domain/alerts/schemas';
import type { PatientDetail } from '@telehf/domain/patients/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, CardHeader, DetailLine, PressableCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatDate, formatDayAndTime } from '@/lib/format';
import { limitText, MEASURE_OF, reasonText, triggerText, valuesText, waitingText } from '@/lib/staff/alert-texts';

import { Figures, PatientTrends } from './patient-trends';
import { AlertPill, ReadingChangePill, StatusPill } from './status-pills';

const EARLIER_TRIGGERS_SHOWN = 3;

function TriggerLine({
  alert,
  trigger,
  now,
}: {
  alert: AlertDetail;
  trigger: AlertTrigger;
  now: number;
}): ReactElement {
  const { kind } = alert;
  const isLatest = trigger === alert.triggers[0];
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant={isLatest ? 'value' : 'label'} colour={trigger.severity === 'high' ? 'danger' : 'ink'}>
          {triggerText(kind, trigger)}
        </Text>
        {kind !== 'missing_data' && (
          <Text variant="small" colour="muted">
            {formatDayAndTime(trigger.measured_at, now)}
          </Text>
        )}
      </View>
      <Text variant="small" colour="muted">
        {limitText(kind, trigger)}
      </Text>
      <ReadingChangePill trigger={trigger} />
    </View>
  );
}

function Triggers({ alert, now }: { alert: AlertDetail; now: number }): ReactElement {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const { triggers, status, trigger_count } = alert;
  // The trigger that made the alert high is never folded away.
  const firstHigh = triggers.find((trigger) => trigger.severity === 'high');
  const shown = triggers.filter(
    (trigger, index) => showsAll || index <= EARLIER_TRIGGERS_SHOWN || trigger === firstHigh,
  );
  const isWaiting = status === 'open' || status === 'escalated';
  return (
    <Card>
      <CardHeader
        title={[t(`staff.kinds.${alert.kind}`), isWaiting && waitingText(alert.created_at, now)]
          .filter(Boolean)
          .join(' · ')}
        status={
          <View className="shrink flex-row flex-wrap gap-2">
            {status !== 'open' && <StatusPill status={alert.severity} />}
            <AlertPill alert={alert} />
          </View>
        }
      />
      {shown.map((trigger, index) => (
        <View key={index} className={index > 0 ? 'border-t border-line pt-2' : ''}>
          <TriggerLine {...{ alert, trigger, now }} />
        </View>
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

function Step({ step, now }: { step: AlertStep; now: number }): ReactElement {
  const { t } = useTranslation();
  const names = { by: step.by?.display_name, assistant: step.assistant?.display_name };
  const isByReading = step.status === 'closed' && !step.by;
  return (
    <View className="gap-1">
      <CardHeader
        title={isByReading ? t('staff.review.closedByReading') : t(`staff.review.steps.${step.status}`, names)}
        subtitle={formatDayAndTime(step.at, now)}
      />
      {step.comment ? <Text>{step.comment}</Text> : null}
      {step.paused_until ? (
        <DetailLine icon="calendar">
          {t('staff.review.pausedUntil', { date: formatDate(step.paused_until) })}
        </DetailLine>
      ) : null}
    </View>
  );
}

interface AlertEvidenceProps {
  alert: AlertDetail;
  patient: PatientDetail;
  now: number;
  onOpen(alertId: string): void;
}

/** Everything that a decision on an alert rests on. */
export function AlertEvidence({ alert, patient, now, onOpen }: AlertEvidenceProps): ReactElement {
  const { t } = useTranslation();
  const others = patient.alerts.filter((other) => other.id !== alert.id);
  const entry = patient.last_entry;
  return (
    <>
      <Triggers alert={alert} now={now} />
      {others.map((other) => (
        <PressableCard
          key={other.id}
          className="flex-row flex-wrap content-center items-center justify-between gap-x-3 !py-1"
          onPress={() => onOpen(other.id)}
        >
          <Text variant="small" colour="muted">
            {t('staff.review.also')} <Text variant="label">{reasonText(other)}</Text>
          </Text>
          <View>
            <AlertPill alert={other} />
          </View>
        </PressableCard>
      ))}
      <Figures patient={patient} />
      <PatientTrends patient={patient} now={now} firstMeasure={MEASURE_OF[alert.kind]} triggers={alert.triggers} />
      {entry && (
        <Card>
          <CardHeader
            title={valuesText(entry)}
            subtitle={t('staff.list.lastVitals', { time: formatDayAndTime(entry.measured_at, now) })}
          />
        </Card>
      )}
      <Text variant="heading">{t('staff.review.history')}</Text>
      <Card>
        {alert.history.map((step, index) => (
          <Step key={index} step={step} now={now} />
        ))}
      </Card>
    </>
  );
}
