import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import type { Devices } from '@/lib/call/devices';
import type { CallView } from '@/lib/call/engine';
import { useDevicesView } from '@/lib/call/use-call';

import { Sound } from './video';

interface RemedyProps {
  icon: IconName;
  text: string;
  action: string;
  onPress(): unknown;
}

function Remedy({ icon, text, action, onPress }: RemedyProps): ReactElement {
  return (
    <ScrollView className="mx-3 mb-2 max-h-[45%] grow-0">
      <Notice tone="warning" variant="body" icon={icon} text={text}>
        <Button label={action} onPress={onPress} />
      </Notice>
    </ScrollView>
  );
}

/** Plays the other side's sound, and shows what this side could not mend by itself, with the button that does. */
export function SoundAndTrouble({
  devices,
  view,
  name,
}: {
  devices: Devices;
  view: CallView;
  name: string;
}): ReactElement {
  const { t } = useTranslation();
  const { lost, chosen } = useDevicesView(devices);
  const { phase, own, other, remote } = view;

  function remedy(): RemedyProps | undefined {
    const retry = { action: t('common.retry'), onPress: () => devices.askAgain() };
    if (lost.includes('microphone')) return { icon: 'mic-off', text: t('call.trouble.microphoneLost'), ...retry };
    if (phase === 'connected' && own.microphone && other.hearsNothing) {
      const text = t('call.trouble.notHeard', { name });
      const action = t('call.trouble.restartMicrophone');
      return { icon: 'mic-off', text, action, onPress: () => devices.mend('microphone') };
    }
    return lost.includes('camera') ? { icon: 'video-off', text: t('call.trouble.cameraLost'), ...retry } : undefined;
  }

  const shown = remedy();
  return (
    <>
      {remote.microphone && (
        <Sound
          stream={remote.microphone}
          speakerId={chosen.speaker}
          whenPaused={(resume) => (
            <Remedy
              icon="volume-1"
              text={t('call.trouble.paused')}
              action={t('call.trouble.resume')}
              onPress={resume}
            />
          )}
        />
      )}
      {shown && <Remedy {...shown} />}
    </>
  );
}
