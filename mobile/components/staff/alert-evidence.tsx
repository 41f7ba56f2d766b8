import type { AlertDetail, AlertStep } from '@telehf/domain/alerts/schemas';
import type { PatientDetail } from '@telehf/domain/dashboard/schemas';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CurrentStay } from '@/components/hospital-stays/current-stay';
import { ValueGrid } from '@/components/measurements/value-grid';
import { Card, CardHeader, DetailLine } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatDate, formatDayAndTime } from '@/lib/format';

import { AlertLinks } from './alert-link';
import { AlertHeadline, AllTriggers } from './alert-triggers';
import { SummaryCard } from './clinical-summary/summary-card';
import { Figures, PatientTrends } from './patient-trends';
import { ScoredAnswers } from './scored-answers';
import { Timeline } from './timeline/timeline';
import { FollowUpCards } from './triage/follow-up-cards';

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
      {step.recheck_on ? (
        <DetailLine icon="eye">{t('followUp.recheckOn', { day: formatDate(step.recheck_on) })}</DetailLine>
      ) : null}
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
  /** Stands after the chart, before the background. */
  children?: ReactNode;
}

/** Everything that a decision on an alert rests on, with the background beside it where there is room. */
export function AlertEvidence({ alert, patient, now, onOpen, children }: AlertEvidenceProps): ReactElement {
  const { t } = useTranslation();
  const others = patient.alerts.filter((other) => other.id !== alert.id);
  const entry = patient.last_entry;
  return (
    <View className="flex-row flex-wrap items-start gap-3">
      <View className="shrink grow-[3] basis-[560px] gap-2">
        <AlertHeadline alert={alert} now={now} />
        <CurrentStay patient={patient} alert={alert} />
        <AlertLinks label={t('staff.review.others')} alerts={others} {...{ now, onOpen }} />
        {alert.kind === 'questionnaire' && <ScoredAnswers alert={alert} now={now} />}
        <Figures patient={patient} />
        <PatientTrends {...{ patient, now, alert }} />
        {children}
        <FollowUpCards patient={patient} now={now} />
      </View>
      <View className="shrink grow basis-[320px] gap-2">
        <SummaryCard patient={patient} />
        <Timeline patient={patient} pageSize={4} noteOrigin={{ alert_id: alert.id }} />
        {entry && (
          <Card>
            <Text variant="heading">
              {t('staff.list.lastVitals', { time: formatDayAndTime(entry.measured_at, now) })}
            </Text>
            <ValueGrid values={entry} />
          </Card>
        )}
        <AllTriggers alert={alert} now={now} />
        <Card>
          <Text variant="heading">{t('staff.review.history')}</Text>
          {alert.history.map((step, index) => (
            <Step key={index} step={step} now={now} />
          ))}
        </Card>
      </View>
    </View>
  );
}
