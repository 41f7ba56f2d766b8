import type { AlertDetail } from '@telehf/domain/alerts/schemas';
import type { Question } from '@telehf/domain/questionnaires/questions';
import { pointsFor } from '@telehf/domain/questionnaires/scoring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerList } from '@/components/questionnaires/answer-list';
import { Card, CardHeader, DetailLine } from '@/components/ui/card';
import { Loaded } from '@/components/ui/states';
import { withQuestionnaire } from '@/lib/questionnaires/overlay';
import { useQuestionnaireHistoryInfiniteQuery } from '@/store/endpoints/questionnaires';

/** The answers behind a questionnaire alert, the gravest first: a score alone does not say "chest pain". */
export function ScoredAnswers({ alert }: { alert: AlertDetail }): ReactElement {
  const { t, i18n } = useTranslation();
  const query = useQuestionnaireHistoryInfiniteQuery({ patientId: alert.patient_id, language: i18n.language });
  return (
    <Loaded query={{ ...query, data: query.currentData?.pages[0] }}>
      {({ items, questionnaires }) => {
        const source = withQuestionnaire(items, questionnaires).find(
          ({ response }) => response?.id === alert.triggers[0]?.source_id,
        );
        if (!source?.response) return <DetailLine icon="info">{t('staff.review.answersElsewhere')}</DetailLine>;
        const { answers } = source.response;
        const points = (question: Question): number => pointsFor(question, answers[question.key]);
        const scored = source.questionnaire.questions.filter(points).sort((a, b) => points(b) - points(a));
        return (
          <Card>
            <CardHeader title={t('staff.review.scoredAnswers', { title: source.questionnaire.title })} />
            <AnswerList hasPoints questions={scored} answers={answers} />
          </Card>
        );
      }}
    </Loaded>
  );
}
