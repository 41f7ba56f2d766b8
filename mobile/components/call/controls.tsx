import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { callMedia } from '@/lib/call/call-media';
import type { Devices } from '@/lib/call/devices';
import { useDevicesView } from '@/lib/call/use-call';

import { DeviceDialog } from './device-dialog';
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

interface ControlsProps {
  devices: Devices;
  mayChooseDevices: boolean;
  /** Missing in the preview. */
  onHangUp?(): void;
}

export function Controls({ devices, mayChooseDevices, onHangUp }: ControlsProps): ReactElement {
  const { t } = useTranslation();
  const isBeside = useIsLow() && onHangUp !== undefined;
  const { wishes, options, isLoudspeakerOn } = useDevicesView(devices);
  const [isChoosing, setChoosing] = useState(false);
  return (
    <View className={`flex-row flex-wrap content-center justify-center gap-1 px-1 py-3 ${isBeside ? 'w-[216px]' : ''}`}>
      <Control
        icon={wishes.microphone ? 'mic' : 'mic-off'}
        label={t(wishes.microphone ? 'visits.call.mute' : 'visits.call.unmute')}
        look={wishes.microphone ? 'usual' : 'changed'}
        onPress={() => devices.toggle('microphone')}
      />
      <Control
        icon={wishes.camera ? 'video' : 'video-off'}
        label={t(wishes.camera ? 'visits.call.cameraOff' : 'visits.call.cameraOn')}
        look={wishes.camera ? 'usual' : 'changed'}
        onPress={() => devices.toggle('camera')}
      />
      {onHangUp && callMedia.setLoudspeaker && (
        <Control
          icon={isLoudspeakerOn ? 'volume-2' : 'volume-1'}
          label={t(isLoudspeakerOn ? 'visits.call.speakerOff' : 'visits.call.speakerOn')}
          look={isLoudspeakerOn ? 'usual' : 'changed'}
          onPress={() => devices.toggleLoudspeaker()}
        />
      )}
      {mayChooseDevices && options.length > 0 && (
        <Control icon="sliders" label={t('call.devices.title')} onPress={() => setChoosing(true)} />
      )}
      {onHangUp && <Control icon="phone-off" look="end" label={t('visits.call.hangUp')} onPress={onHangUp} />}
      {isChoosing && <DeviceDialog devices={devices} onClose={() => setChoosing(false)} />}
    </View>
  );
}
