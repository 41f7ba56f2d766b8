import type { AlertDetail, AlertTrigger } from '@telehf/domain/alerts/schemas';
import type { Question } from '@telehf/domain/questionnaires/questions';
import type { HistoryReply } from '@telehf/domain/questionnaires/schemas';
import { pointsFor } from '@telehf/domain/questionnaires/scoring';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerList } from '@/components/questionnaires/answer-list';
import { Card, CardHeader, DetailLine } from '@/components/ui/card';
import { Loaded } from '@/components/ui/states';
import { formatDayAndTime } from '@/lib/format';
import { withQuestionnaire } from '@/lib/questionnaires/overlay';
import { triggerText } from '@/lib/staff/alert-texts';
import { useAppSelector } from '@/store/core';
import { useQuestionnaireHistoryInfiniteQuery } from '@/store/questionnaires/endpoints';
import { selectLanguage } from '@/store/session';

function ResponseCard({
  trigger,
  pages,
  now,
}: {
  trigger: AlertTrigger;
  pages: HistoryReply[];
  now: number;
}): ReactElement {
  const { t } = useTranslation();
  const score = `${triggerText('questionnaire', trigger)} · ${formatDayAndTime(trigger.measured_at, now)}`;
  const source = pages
    .flatMap(({ items, questionnaires }) => withQuestionnaire(items, questionnaires))
    .find(({ response }) => response?.id === trigger.source_id);
  if (!source?.response)
    return <DetailLine icon="info">{`${score}: ${t('staff.review.answersElsewhere')}`}</DetailLine>;
  const { answers } = source.response;
  const points = (question: Question): number => pointsFor(question, answers[question.key]);
  const scored = source.questionnaire.questions.filter(points).sort((a, b) => points(b) - points(a));
  return (
    <Card>
      <CardHeader title={t('staff.review.scoredAnswers', { title: source.questionnaire.title })} subtitle={score} />
      <AnswerList hasPoints questions={scored} answers={answers} />
    </Card>
  );
}

/** The answers of every response behind an alert, the gravest first: a score alone does not say "chest pain". */
export function ScoredAnswers({ alert, now }: { alert: AlertDetail; now: number }): ReactElement {
  const language = useAppSelector(selectLanguage);
  const query = useQuestionnaireHistoryInfiniteQuery({ id: alert.patient_id, query: { language } });
  const { currentData, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const loaded = new Set(currentData?.pages.flatMap(({ items }) => items.map(({ response }) => response?.id)));
  const lacksOne = alert.triggers.some(({ source_id }) => source_id && !loaded.has(source_id));
  useEffect(() => {
    if (lacksOne && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [lacksOne, hasNextPage, isFetching, isError, fetchNextPage]);
  return (
    <Loaded query={{ ...query, data: currentData?.pages }}>
      {(pages) =>
        alert.triggers.map((trigger) => <ResponseCard key={trigger.source_id} {...{ trigger, pages, now }} />)
      }
    </Loaded>
  );
}
