import type { Answers, Question } from '@telehf/domain/questionnaires/questions';
import { pointsFor } from '@telehf/domain/questionnaires/scoring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { answerText } from '@/lib/questionnaires/answer-text';

interface AnswerListProps {
  questions: readonly Question[];
  answers: Answers;
  /** For staff. A patient is not shown a score, which could be read as a diagnosis. */
  hasPoints?: boolean;
}

export function AnswerList({ questions, answers, hasPoints }: AnswerListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="list" className="gap-3">
      {questions.map((question) => {
        const answer = answers[question.key];
        const points = pointsFor(question, answer);
        return (
          <View role="listitem" key={question.key} className="border-t border-line pt-3">
            <Text variant="small" colour="muted">
              {question.text}
            </Text>
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
              <Text variant="strong">{answerText(question, answer)}</Text>
              {hasPoints && points > 0 && (
                <Text variant="label" colour="warning">
                  {t('questionnaires.points', { points })}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
