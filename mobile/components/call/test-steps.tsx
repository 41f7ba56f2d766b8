import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Notice, useAnnouncement } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useMicrophone } from '@/lib/call/use-microphone';
import { playChime } from '@/lib/platform/chime';

import { CameraPreview } from './video';

/** The meter spans 60 decibels. Speech lies above this share of it, and a quiet room below. */
const SPEECH_LEVEL = 0.4;
const METER_DECIBELS = 60;

export interface StepProps {
  onAnswer(works: boolean): void;
}

function levelOf(samples: Float32Array): number {
  const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / Math.max(samples.length, 1);
  return Math.max(0, Math.min(1, 1 + (10 * Math.log10(power)) / METER_DECIBELS));
}

function Question({
  part,
  icon,
  children,
}: {
  part: 'microphone' | 'speaker' | 'camera';
  icon: IconName;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t(`call.test.${part}.ask`));
  return (
    <Card>
      <CardHeader icon={icon} title={t(`call.test.${part}.ask`)} />
      <Text colour="muted">{t(`call.test.${part}.hint`)}</Text>
      {children}
    </Card>
  );
}

function Answers({ part, onAnswer }: StepProps & { part: 'speaker' | 'camera' }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Button icon="check" label={t(`call.test.${part}.yes`)} onPress={() => onAnswer(true)} />
      <Button kind="secondary" label={t(`call.test.${part}.no`)} onPress={() => onAnswer(false)} />
    </>
  );
}

export function MicrophoneStep({ onAnswer }: StepProps): ReactElement {
  const { t } = useTranslation();
  const [level, setLevel] = useState(0);
  const [wasHeard, setHeard] = useState(false);
  useMicrophone(useCallback((samples) => setLevel(levelOf(samples)), []));
  if (level > SPEECH_LEVEL && !wasHeard) setHeard(true);
  useAnnouncement(wasHeard ? t('call.test.microphone.heard') : undefined);
  const percent = Math.round(level * 100);
  return (
    <>
      <Question part="microphone" icon="mic">
        <View
          role="meter"
          aria-label={t('call.test.microphone.meter')}
          aria-valuenow={percent}
          className="h-10 overflow-hidden rounded-[12px] border-2 border-line bg-page"
        >
          <View className="h-full bg-primary" style={{ width: `${percent}%` }} />
        </View>
        <View aria-live="polite">
          {wasHeard && <Notice tone="success" variant="body" text={t('call.test.microphone.heard')} />}
        </View>
      </Question>
      <Button
        kind={wasHeard ? 'primary' : 'secondary'}
        label={t(wasHeard ? 'call.test.next' : 'call.test.microphone.no')}
        onPress={() => onAnswer(wasHeard)}
      />
    </>
  );
}

export function SpeakerStep({ onAnswer }: StepProps): ReactElement {
  const { t } = useTranslation();
  const [wasPlayed, setPlayed] = useState(false);
  function play(): void {
    playChime();
    setPlayed(true);
  }
  return (
    <>
      <Question part="speaker" icon="volume-2">
        <Button
          kind={wasPlayed ? 'secondary' : 'primary'}
          icon="volume-2"
          label={t('call.test.speaker.play')}
          onPress={play}
        />
      </Question>
      {wasPlayed && <Answers part="speaker" onAnswer={onAnswer} />}
    </>
  );
}

export function CameraStep({ onAnswer }: StepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Question part="camera" icon="video">
        <View
          accessible
          role="img"
          aria-label={t('visits.call.ownPicture')}
          className="aspect-[4/3] w-full max-w-[400px] self-center overflow-hidden rounded-[12px] bg-call-surface"
        >
          <CameraPreview />
        </View>
      </Question>
      <Answers part="camera" onAnswer={onAnswer} />
    </>
  );
}
