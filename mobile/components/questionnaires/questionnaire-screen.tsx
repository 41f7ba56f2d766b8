import { isSameDue } from '@telehf/domain/questionnaires/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Advice } from '@/components/advice/advice';
import { Button } from '@/components/ui/button';
import { Card, DetailLine } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { EmptyState, Loaded } from '@/components/ui/states';
import { toast } from '@/components/ui/toast';
import { backTo, useParams } from '@/lib/navigation';
import { openDues, type OwnResponse } from '@/lib/questionnaires/overlay';
import { useAppSelector } from '@/store/core';
import { useNow } from '@/store/device';
import { selectResponses } from '@/store/questionnaires';
import { useSource } from '@/store/sync';
import { questionnairesSource } from '@/store/sync/sources';

import { AnswerList } from './answer-list';
import { QuestionPages } from './question-pages';
import { ResponseHeader } from './response-header';

function LockedResponse({ response, now }: { response: OwnResponse; now: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('questionnaires.yourAnswers')} back="Answered">
      <Advice />
      <Card>
        <ResponseHeader response={response} now={now} />
        <DetailLine icon="lock">{t('questionnaires.locked')}</DetailLine>
        <AnswerList questions={response.questionnaire.questions} answers={response.answers} />
      </Card>
    </Screen>
  );
}

/** A due's questions while it is open, and its answers once it has some. */
export function QuestionnaireScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, date } = useParams<'Questionnaire'>();
  const asked = { questionnaire_id: id, due_date: date };
  const now = useNow();
  const source = useSource(questionnairesSource);
  const responses = useAppSelector(selectResponses);

  // Held once opened, so that neither midnight nor a new version takes the questions away from under the patient.
  const open = openDues(source.data, responses, now).find((due) => isSameDue(due, asked));
  const [held, setHeld] = useState(open);
  if (open && !held) setHeld(open);

  function finish(): void {
    toast(t('questionnaires.saved'));
    backTo('Today');
  }

  const response = responses.find((made) => isSameDue(made, asked));
  if (response) return <LockedResponse response={response} now={now} />;
  if (held) return <QuestionPages due={held} onSubmitted={finish} />;
  return (
    <Screen title={t('questionnaires.one')} back="Today">
      <Loaded query={source}>
        {() => (
          <EmptyState icon="clipboard" title={t('questionnaires.notOpen')} hint={t('questionnaires.notOpenHint')}>
            <Button kind="secondary" label={t('common.toStart')} onPress={() => backTo('Today')} />
          </EmptyState>
        )}
      </Loaded>
    </Screen>
  );
}
