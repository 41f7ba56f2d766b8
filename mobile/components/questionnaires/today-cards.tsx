import type { Occasion } from '@telehf/domain/questionnaires/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DueCard } from '@/components/ui/due-card';
import { formatLongDate } from '@/lib/format';
import type { Target } from '@/lib/navigation';
import { type OpenDue, openDues } from '@/lib/questionnaires/overlay';
import { useAppSelector } from '@/store/core';
import { selectProgress, selectResponses } from '@/store/questionnaires';
import { useSource } from '@/store/sync';
import { questionnairesSource } from '@/store/sync/sources';

export function screenOf({ questionnaire_id: id, due_date: date }: Occasion): Target {
  return ['Questionnaire', { id, date }];
}

function QuestionnaireCard({ due }: { due: OpenDue }): ReactElement {
  const { t } = useTranslation();
  const { title, questions } = due.questionnaire;
  const progress = useAppSelector((state) => selectProgress(state, due));
  const subtitle = progress
    ? t('questionnaires.carryOn', { number: progress.page + 1, total: questions.length })
    : due.closes_at
      ? t('questionnaires.openUntil', { date: formatLongDate(Date.parse(due.closes_at) - 1) })
      : t('questionnaires.one');
  return <DueCard to={screenOf(due)} icon="clipboard" title={title} subtitle={subtitle} />;
}

export function useQuestionnaireCards(now: number): ReactElement[] {
  const { data } = useSource(questionnairesSource);
  return openDues(data, useAppSelector(selectResponses), now).map((due) => (
    <QuestionnaireCard key={due.questionnaire_id} due={due} />
  ));
}
