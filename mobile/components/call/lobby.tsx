import { DURATION_MIN, type Visit } from '@telehf/domain/visits/schemas';
import type { Party } from '@telehf/domain/visits/states';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ProgrammePhone } from '@/components/ui/programme-phone';
import { Text } from '@/components/ui/text';
import type { MediaAccess } from '@/lib/call/media';
import { formatTime } from '@/lib/format';
import { callMedia } from '@/lib/platform/call-media';
import { endOf } from '@/lib/visits/diary';
import { counterpartOf, isWaitedFor } from '@/lib/visits/joining';

import { useIsLow } from './layout';
import { Column, Message } from './parts';
import { CameraPreview } from './video';

export function NoMicrophone({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const isBrowser = Platform.OS === 'web';
  const hint = t(isBrowser ? 'visits.call.allowInBrowser' : 'visits.call.allowOnPhone');
  return (
    <Column>
      <Message isAlert icon="mic-off" title={t('visits.call.noMicrophone')} hint={hint} />
      {!isBrowser && (
        <Button icon="settings" label={t('visits.call.openSettings')} onPress={() => Linking.openSettings()} />
      )}
      <Button icon="refresh-cw" label={t('common.retry')} onPress={onRetry} />
      <ProgrammePhone />
    </Column>
  );
}

interface LobbyProps {
  visit: Visit;
  party: Party;
  onJoin(withCamera: boolean): void;
}

/** Asks for the camera and the microphone, and shows people their own picture before anyone else sees it. */
export function Lobby({ visit, party, onJoin }: LobbyProps): ReactElement {
  const { t } = useTranslation();
  const isLow = useIsLow();
  const [access, setAccess] = useState<MediaAccess>();
  const ask = useCallback(
    () => void callMedia.requestAccess().then(setAccess, () => setAccess({ microphone: false, camera: false })),
    [],
  );
  useEffect(ask, [ask]);

  function remark(): string {
    if (isWaitedFor(visit, party)) return t('visits.alreadyThere', { name: counterpartOf(visit, party) });
    const isShortened = party === 'assistant' && visit.duration_min < DURATION_MIN.min;
    return isShortened ? t('visits.call.shortened', { time: formatTime(endOf(visit)) }) : t('visits.call.askingHint');
  }

  function askAgain(): void {
    setAccess(undefined);
    ask();
  }

  if (access && !access.microphone) return <NoMicrophone onRetry={askAgain} />;

  return (
    <>
      <Column>
        {!access && <Message icon="mic" title={t('visits.call.asking')} hint={t('visits.call.askingHint')} />}
        {access?.camera && (
          <View
            accessible
            role="img"
            aria-label={t('visits.call.ownPicture')}
            className={`aspect-[4/3] self-center overflow-hidden rounded-[20px] bg-call-surface ${isLow ? 'h-32' : 'w-full'}`}
          >
            <CameraPreview />
          </View>
        )}
        {access?.camera === false && (
          <Message icon="video-off" title={t('visits.call.soundOnly')} hint={t('visits.call.soundOnlyHint')} />
        )}
        {access && (
          <Text colour="call-muted" className="text-center">
            {remark()}
          </Text>
        )}
      </Column>
      <View className="w-full max-w-[512px] gap-2 self-center p-4">
        <Button
          icon="phone"
          label={t('visits.call.start')}
          disabled={!access}
          onPress={() => onJoin(access?.camera ?? false)}
        />
      </View>
    </>
  );
}
