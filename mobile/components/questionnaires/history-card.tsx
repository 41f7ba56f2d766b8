import type { HistoryItem, Questionnaire } from '@telehf/domain/questionnaires/schemas';
import { highestScore } from '@telehf/domain/questionnaires/scoring';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, CardHeader, DetailLine } from '@/components/ui/card';
import { type Look, Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { formatDate, formatDayAndTime } from '@/lib/format';

import { AnswerList } from './answer-list';

const LOOKS = {
  open: { tone: 'info', icon: 'clock' },
  answered: { tone: 'neutral', icon: 'check' },
  missed: { tone: 'warning', icon: 'minus-circle' },
  alerted: { tone: 'danger', icon: 'alert-triangle' },
} satisfies Record<string, Look>;

interface HistoryCardProps {
  item: HistoryItem & { questionnaire: Questionnaire };
  startsOpen: boolean;
  now: number;
}

export function HistoryCard({ item, startsOpen, now }: HistoryCardProps): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<boolean>();
  const isOpen = chosen ?? startsOpen;
  const { response, questionnaire, version } = item;
  const { title, note, questions, alert_score } = questionnaire;
  const status = response?.high_alert ? 'alerted' : item.status;
  const date = formatDate(item.due_date);
  const toggle = t(isOpen ? 'questionnaires.hideAnswers' : 'questionnaires.showAnswers');

  return (
    <Card>
      <CardHeader
        title={title}
        subtitle={t('questionnaires.dueOn', { date, version })}
        status={<Pill {...LOOKS[status]} label={t(`questionnaires.status.${status}`)} />}
      />
      {response && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-4">
          <View className="shrink flex-row flex-wrap items-center gap-x-4 gap-y-1">
            <Text variant="strong">
              {t('questionnaires.score', { score: response.score, highest: highestScore(questions) })}
            </Text>
            {alert_score !== null && (
              <DetailLine icon="bell">{t('questionnaires.alertsFrom', { alert_score })}</DetailLine>
            )}
            <DetailLine icon="clock">{formatDayAndTime(response.submitted_at, now)}</DetailLine>
            {response.late && <DetailLine icon="upload-cloud">{t('questionnaires.late')}</DetailLine>}
          </View>
          <Button
            kind="link"
            icon={isOpen ? 'chevron-up' : 'chevron-down'}
            label={toggle}
            aria-label={`${toggle}: ${title}, ${date}`}
            onPress={() => setChosen(!isOpen)}
          />
        </View>
      )}
      {response && isOpen && <AnswerList hasPoints questions={questions} answers={response.answers} />}
      {response && isOpen && note && <DetailLine icon="info">{note}</DetailLine>}
    </Card>
  );
}
