import { type CallTestBody, callTestBody, failedParts, hasPassed } from '@telehf/domain/visits/call-test';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import type { Outcome } from '@/lib/api/client';
import { callMedia } from '@/lib/call/call-media';
import { errorText } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { useAction } from '@/store/core';
import { finishCallTest } from '@/store/visits/call-test';

import { CameraStep, MicrophoneStep, SpeakerStep } from './test-steps';

const STEPS = [MicrophoneStep, SpeakerStep, CameraStep];

function Findings({ result }: { result: CallTestBody }): ReactElement {
  const { t } = useTranslation();
  const failed = failedParts(result);
  const isPassed = hasPassed(result);
  const parts = callTestBody.keyof().options.filter((part) => result[part] !== 'none');
  return (
    <>
      <Notice
        variant="body"
        tone={isPassed ? 'success' : 'warning'}
        text={t(isPassed ? 'call.test.passed' : 'call.test.failed')}
      />
      <Card>
        {parts.map((part) => (
          <CardHeader
            key={part}
            title={t(`call.test.${part}.name`)}
            subtitle={failed.includes(part) ? t(`call.test.${part}.advice`) : undefined}
            status={
              failed.includes(part) ? (
                <Pill tone="warning" icon="x-circle" label={t('call.test.fails')} />
              ) : (
                <Pill tone="success" icon="check-circle" label={t('call.test.works')} />
              )
            }
          />
        ))}
      </Card>
      <Text colour="muted">{t('call.test.told')}</Text>
    </>
  );
}

/** Tries the relay, and tells the care team. */
function LastStep({ answers, onRestart }: { answers: boolean[]; onRestart(): void }): ReactElement {
  const { t } = useTranslation();
  const finish = useAction(finishCallTest);
  const [microphone = false, speaker = false, camera = false] = answers;
  const [outcome, setOutcome] = useState<Outcome<CallTestBody>>();
  const run = useCallback(
    () => void finish({ microphone, speaker, camera }).then(setOutcome),
    [finish, microphone, speaker, camera],
  );
  useEffect(run, [run]);

  function retry(): void {
    setOutcome(undefined);
    run();
  }

  if (outcome?.error)
    return (
      <>
        <ErrorNotice text={errorText(outcome.error)} />
        <Button icon="refresh-cw" label={t('common.retry')} onPress={retry} />
      </>
    );
  if (!outcome) return <Notice tone="info" variant="body" icon="wifi" text={t('call.test.relay.checking')} />;
  return (
    <>
      <Findings result={outcome.data} />
      <Button label={t('visits.call.done')} onPress={() => goBack('Visits')} />
      <Button kind="secondary" icon="refresh-cw" label={t('call.test.again')} onPress={onRestart} />
    </>
  );
}

/** One question at a time, since a phone cannot listen and play a tone at once. */
export function CallTestScreen(): ReactElement {
  const { t } = useTranslation();
  // Undefined until the system's prompts are answered. A refusal shows as a still meter or a dark picture.
  const [answers, setAnswers] = useState<boolean[]>();
  const start = useCallback(() => void callMedia.requestAccess(true).then(() => setAnswers([])), []);
  useEffect(start, [start]);
  const step = answers?.length ?? 0;
  const Step = STEPS[step];
  return (
    <Screen
      title={t('call.test.title')}
      subtitle={t('call.test.step', { step: step + 1, steps: STEPS.length + 1 })}
      back="Visits"
    >
      {!answers ? (
        <Notice tone="info" variant="body" icon="mic" text={t('visits.call.asking')} />
      ) : Step ? (
        <Step onAnswer={(works) => setAnswers([...answers, works])} />
      ) : (
        <LastStep answers={answers} onRestart={start} />
      )}
    </Screen>
  );
}
