import type { Answer, Question } from '@telehf/domain/questionnaires/questions';
import { typedNumber } from '@telehf/domain/typed-number';

import { issueText } from '@/lib/forms';
import { errorText } from '@/lib/i18n';

/** What was chosen, or for a number what was typed, as an answer. Otherwise, what to tell the patient. */
export function readAnswer(question: Question, given: Answer | undefined): { answer: Answer } | { problem: string } {
  if (question.type !== 'number') {
    return given === undefined ? { problem: errorText({ error: 'not_chosen' }) } : { answer: given };
  }
  const { min, max, decimals = 0 } = question;
  const parsed = typedNumber({ min, max, decimals }).safeParse(given ?? '');
  return parsed.success ? { answer: parsed.data } : { problem: parsed.error.issues.map(issueText).join(' ') };
}
