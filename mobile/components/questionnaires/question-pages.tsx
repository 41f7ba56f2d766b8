import type { Answers } from '@telehf/domain/questionnaires/questions';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotSavedNotice } from '@/components/sync/not-saved-notice';
import { Button } from '@/components/ui/button';
import { Actions, DetailLine } from '@/components/ui/card';
import { ErrorNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { feel } from '@/lib/platform/haptics';
import { readAnswer } from '@/lib/questionnaires/draft';
import type { OpenDue } from '@/lib/questionnaires/overlay';
import { NotSaved } from '@/lib/sync/save';
import { useAppDispatch, useAppSelector } from '@/store/core';
import { useRecordId } from '@/store/drafts/hooks';
import { keepProgress, type Progress, selectProgress, submitResponse } from '@/store/questionnaires';
import { useOpenWork } from '@/store/session/use-open-work';

import { QuestionHeading } from './question-heading';
import { QuestionInput } from './question-input';

const NOT_BEGUN: Progress = { page: 0, given: {} };

/** One question a page. The answers stay on the device until the last is submitted. */
export function QuestionPages({ due, onSubmitted }: { due: OpenDue; onSubmitted(): void }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { title, note, questions } = due.questionnaire;
  const { page, given } = useAppSelector((state) => selectProgress(state, due)) ?? NOT_BEGUN;
  const [problem, setProblem] = useState<string>();
  const [failure, setFailure] = useState<NotSaved>();
  const idFor = useRecordId('response');
  // A ref, because a second tap can arrive before the next render.
  const isSaving = useRef(false);
  useOpenWork();

  const question = questions[page];
  const isLast = page === questions.length - 1;
  if (!question) return null;

  function turnTo(other: number, itsProblem?: string): void {
    setProblem(itsProblem);
    if (other !== page) dispatch(keepProgress(due, { page: other, given }));
  }

  async function submit(all: Answers): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    try {
      await dispatch(submitResponse(idFor(all), due, all));
    } catch (error) {
      isSaving.current = false;
      feel('refused');
      return setFailure(NotSaved.from(error));
    }
    feel('saved');
    onSubmitted();
  }

  function proceed(): void {
    const answers: Answers = {};
    for (const [index, asked] of questions.slice(0, page + 1).entries()) {
      const read = readAnswer(asked, given[asked.key]);
      if ('problem' in read) return turnTo(index, read.problem);
      answers[asked.key] = read.answer;
    }
    if (isLast) void submit(answers);
    else turnTo(page + 1);
  }

  const footer = (
    <Actions>
      {page > 0 && (
        <Button
          kind="secondary"
          className="grow"
          label={t('questionnaires.previous')}
          onPress={() => turnTo(page - 1)}
        />
      )}
      <Button className="grow-[2]" label={t(isLast ? 'questionnaires.submit' : 'common.next')} onPress={proceed} />
    </Actions>
  );

  return (
    // Keyed, so that each question starts at the top.
    <Screen key={page} title={title} back="Today" column="narrow" footer={footer}>
      <QuestionHeading question={question} number={page + 1} total={questions.length} />
      <ErrorNotice text={question.type === 'number' ? undefined : problem} />
      <QuestionInput
        question={question}
        given={given[question.key]}
        error={problem}
        onChange={(answer) => {
          setProblem(undefined);
          dispatch(keepProgress(due, { page, given: { ...given, [question.key]: answer } }));
        }}
        onEnter={proceed}
      />
      {page === 0 && note && <DetailLine icon="info">{note}</DetailLine>}
      {isLast && <DetailLine icon="lock">{t('questionnaires.lockHint')}</DetailLine>}
      {failure && <NotSavedNotice failure={failure} />}
    </Screen>
  );
}
