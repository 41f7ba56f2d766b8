import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ProgrammePhone } from '@/components/ui/programme-phone';
import type { MediaAccess } from '@/lib/call/media';
import { goBack } from '@/lib/navigation';
import { callMedia } from '@/lib/platform/call-media';

import { Column, Message } from './parts';
import { CameraPreview } from './video';

export function NoMicrophone({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const isBrowser = Platform.OS === 'web';
  const hint = t(isBrowser ? 'visits.call.allowInBrowser' : 'visits.call.allowOnPhone');
  return (
    <Column>
      <Message icon="mic-off" title={t('visits.call.noMicrophone')} hint={hint} />
      {!isBrowser && (
        <Button icon="settings" label={t('visits.call.openSettings')} onPress={() => Linking.openSettings()} />
      )}
      <Button icon="refresh-cw" label={t('common.retry')} onPress={onRetry} />
      <ProgrammePhone />
      <Button kind="secondary" label={t('common.back')} onPress={() => goBack()} />
    </Column>
  );
}

/** Asks for the camera and the microphone, and shows people their own picture before anyone else sees it. */
export function Lobby({ onJoin }: { onJoin(withCamera: boolean): void }): ReactElement {
  const { t } = useTranslation();
  const [access, setAccess] = useState<MediaAccess>();
  const ask = useCallback(
    () => void callMedia.requestAccess().then(setAccess, () => setAccess({ microphone: false, camera: false })),
    [],
  );
  useEffect(ask, [ask]);
  if (access && !access.microphone) return <NoMicrophone onRetry={ask} />;

  return (
    <>
      <Column>
        {!access && <Message icon="mic" title={t('visits.call.asking')} hint={t('visits.call.askingHint')} />}
        {access?.camera && (
          <View
            role="img"
            aria-label={t('visits.call.ownPicture')}
            className="aspect-square w-full overflow-hidden rounded-[20px] bg-call-surface"
          >
            <CameraPreview />
          </View>
        )}
        {access?.camera === false && (
          <Message icon="video-off" title={t('visits.call.soundOnly')} hint={t('visits.call.soundOnlyHint')} />
        )}
      </Column>
      <View className="w-full max-w-[512px] gap-2 self-center p-4">
        <Button
          icon="phone"
          label={t('visits.call.start')}
          disabled={!access}
          onPress={() => onJoin(access?.camera ?? false)}
        />
        <Button kind="secondary" label={t('common.back')} onPress={() => goBack()} />
      </View>
    </>
  );
}
