import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Call } from '@/lib/call/use-call';
import { callMedia } from '@/lib/platform/call-media';

import { useIsLow } from './layout';

const GROUNDS = { usual: 'bg-call-control', changed: 'bg-call-ink', end: 'bg-call-end' };

interface ControlProps {
  icon: IconName;
  label: string;
  look?: keyof typeof GROUNDS;
  onPress(): unknown;
}

function Control({ icon, label, look = 'usual', onPress }: ControlProps): ReactElement {
  return (
    <Touchable frame="max-w-[112px] grow basis-[80px]" className="items-center gap-1 py-1" onPress={onPress}>
      <View className={`h-16 w-16 items-center justify-center rounded-full ${GROUNDS[look]}`}>
        <Icon name={icon} size={28} colour={look === 'changed' ? 'call-page' : 'call-ink'} />
      </View>
      {/* Capped, so that the controls leave room for the picture at the largest text sizes. */}
      <Text variant="label" colour="call-ink" maxFontSizeMultiplier={1.1} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

export function Controls({ engine, view }: Call): ReactElement {
  const { t } = useTranslation();
  const isLow = useIsLow();
  const { own, hasCamera, isLoudspeakerOn } = view;
  return (
    <View className={`flex-row flex-wrap content-center justify-center gap-1 px-1 py-3 ${isLow ? 'w-[216px]' : ''}`}>
      <Control
        icon={own.microphone ? 'mic' : 'mic-off'}
        label={t(own.microphone ? 'visits.call.mute' : 'visits.call.unmute')}
        look={own.microphone ? 'usual' : 'changed'}
        onPress={() => engine.toggle('microphone')}
      />
      {hasCamera && (
        <Control
          icon={own.camera ? 'video' : 'video-off'}
          label={t(own.camera ? 'visits.call.cameraOff' : 'visits.call.cameraOn')}
          look={own.camera ? 'usual' : 'changed'}
          onPress={() => engine.toggle('camera')}
        />
      )}
      {callMedia.setLoudspeaker && (
        <Control
          icon={isLoudspeakerOn ? 'volume-2' : 'volume-1'}
          label={t(isLoudspeakerOn ? 'visits.call.speakerOff' : 'visits.call.speakerOn')}
          look={isLoudspeakerOn ? 'usual' : 'changed'}
          onPress={() => engine.toggle('loudspeaker')}
        />
      )}
      <Control icon="phone-off" look="end" label={t('visits.call.hangUp')} onPress={() => engine.end('hung_up')} />
    </View>
  );
}
