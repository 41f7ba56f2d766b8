import type { Answer, Question } from '@telehf/domain/questionnaires/questions';

import { formatNumber } from '@/lib/format';
import { i18n } from '@/lib/i18n';

export function answerText(question: Question, answer: Answer | undefined): string {
  if (question.type === 'yes_no') return i18n.t(answer ? 'questionnaires.yes' : 'questionnaires.no');
  if (question.type === 'single_choice') return question.options.find(({ value }) => value === answer)?.text ?? '';
  if (question.type === 'number') return formatNumber(Number(answer), question.decimals);
  return i18n.t('questionnaires.onScale', { value: answer, min: question.min, max: question.max });
}
