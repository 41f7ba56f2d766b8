import type { Answers } from '@telehf/domain/questionnaires/questions';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Actions, DetailLine } from '@/components/ui/card';
import { useLeaveGuard } from '@/components/ui/leave-guard';
import { ErrorNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { errorText } from '@/lib/i18n';
import { feel } from '@/lib/platform/haptics';
import { readAnswer } from '@/lib/questionnaires/draft';
import type { OpenDue } from '@/lib/questionnaires/overlay';
import { submitResponse } from '@/store/questionnaires';

import { QuestionHeading } from './question-heading';
import { QuestionInput } from './question-input';

/** One question a page. Nothing leaves the screen until the last is submitted. */
export function QuestionPages({ due, onSubmitted }: { due: OpenDue; onSubmitted(): void }): ReactElement | null {
  const { t } = useTranslation();
  const { title, note, questions } = due.questionnaire;
  const [page, setPage] = useState(0);
  const [draft, setDraft] = useState<Answers>({});
  const [answers, setAnswers] = useState<Answers>({});
  const [problem, setProblem] = useState<string>();
  const [hasFailed, setFailed] = useState(false);
  const guard = useLeaveGuard(Object.keys(draft).length > 0);
  // A ref, because a second tap can arrive before the next render.
  const isSaving = useRef(false);

  const question = questions[page];
  const isLast = page === questions.length - 1;
  if (!question) return null;

  function turnTo(other: number): void {
    setProblem(undefined);
    setPage(other);
  }

  async function submit(all: Answers): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    try {
      await submitResponse(randomUUID(), due, all);
    } catch {
      isSaving.current = false;
      feel('refused');
      return setFailed(true);
    }
    feel('saved');
    guard.allowLeaving();
    onSubmitted();
  }

  const proceed = (): void => {
    const read = readAnswer(question, draft[question.key]);
    if ('problem' in read) return setProblem(read.problem);
    const all = { ...answers, [question.key]: read.answer };
    setAnswers(all);
    if (isLast) void submit(all);
    else turnTo(page + 1);
  };

  const footer = (
    <>
      <ErrorNotice text={hasFailed ? errorText({ error: 'not_saved' }) : undefined} />
      <ErrorNotice text={question.type === 'number' ? undefined : problem} />
      <Actions>
        {page > 0 && (
          <Button
            kind="secondary"
            className="grow"
            label={t('questionnaires.previous')}
            onPress={() => turnTo(page - 1)}
          />
        )}
        <Button
          className="grow-[2]"
          label={t(isLast ? 'questionnaires.submit' : 'questionnaires.next')}
          onPress={proceed}
        />
      </Actions>
    </>
  );

  return (
    // Keyed, so that each question starts at the top.
    <Screen key={page} title={title} back="/today" column="narrow" footer={footer}>
      <QuestionHeading question={question} number={page + 1} total={questions.length} />
      <QuestionInput
        question={question}
        given={draft[question.key]}
        error={problem}
        onChange={(given) => {
          setProblem(undefined);
          setDraft({ ...draft, [question.key]: given });
        }}
        onEnter={proceed}
      />
      {page === 0 && note && <DetailLine icon="info">{note}</DetailLine>}
      {isLast && <DetailLine icon="lock">{t('questionnaires.lockHint')}</DetailLine>}
      {guard.question}
    </Screen>
  );
}
