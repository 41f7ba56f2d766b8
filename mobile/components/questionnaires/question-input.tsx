import type { Answer, Question } from '@telehf/domain/questionnaires/questions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice, type Option } from '@/components/ui/choice';
import { Field } from '@/components/ui/field';
import { answerText } from '@/lib/questionnaires/answer-text';

function optionsOf(question: Exclude<Question, { type: 'number' }>): Option<Answer>[] {
  if (question.type === 'yes_no') return [true, false].map((value) => ({ value, label: answerText(question, value) }));
  if (question.type === 'single_choice') return question.options.map(({ value, text }) => ({ value, label: text }));
  const { min, max, min_label, max_label } = question;
  const ends = { [min]: min_label, [max]: max_label };
  return Array.from({ length: max - min + 1 }, (_, step) => min + step).map((value) => ({
    value,
    label: ends[value] ? `${value} – ${ends[value]}` : String(value),
  }));
}

interface QuestionInputProps {
  question: Question;
  /** For a number, the text as typed. */
  given: Answer | undefined;
  /** Shown for a number only. Below a long list of options it would be out of sight. */
  error: string | undefined;
  onChange(given: Answer): void;
  onEnter(): void;
}

export function QuestionInput({ question, given, error, onChange, onEnter }: QuestionInputProps): ReactElement {
  const { t } = useTranslation();
  const labelled = { label: question.text, isLabelHidden: true };
  if (question.type !== 'number') {
    return <Choice {...labelled} isRow options={optionsOf(question)} value={given} onChange={onChange} />;
  }
  return (
    <Field
      {...labelled}
      error={error}
      isValue
      autoFocus
      autoComplete="off"
      icon="hash"
      hint={t('questionnaires.numberHint', { min: question.min, max: question.max })}
      inputMode={question.decimals ? 'decimal' : 'numeric'}
      enterKeyHint="next"
      inputAccessoryViewButtonLabel={t('common.next')}
      blurOnSubmit={false}
      value={String(given ?? '')}
      onChangeText={onChange}
      onSubmitEditing={onEnter}
    />
  );
}
