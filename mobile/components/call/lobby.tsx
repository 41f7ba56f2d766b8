import { DURATION_MIN, type Visit } from '@telehf/domain/visits/schemas';
import type { Party } from '@telehf/domain/visits/states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Devices } from '@/lib/call/devices';
import { useDevicesView } from '@/lib/call/use-call';
import { formatDayAndTime, formatTime } from '@/lib/format';
import { endOf } from '@/lib/visits/diary';
import { counterpartOf, isWaitedFor } from '@/lib/visits/joining';
import { useNow } from '@/store/device';

import { Controls } from './controls';
import { useIsLow } from './layout';
import { CallFrame, Column, Message, OtherPhone } from './parts';
import { Video } from './video';

interface LobbyProps {
  visit: Visit;
  party: Party;
  devices: Devices;
  onJoin(): void;
}

function NoMicrophone({ visit, party, devices }: LobbyProps): ReactElement {
  const { t } = useTranslation();
  const isBrowser = Platform.OS === 'web';
  const hint = t(isBrowser ? 'visits.call.allowInBrowser' : 'visits.call.allowOnPhone');
  return (
    <Column>
      <Message isAlert icon="mic-off" title={t('visits.call.noMicrophone')} hint={hint} />
      {!isBrowser && (
        <Button icon="settings" label={t('visits.call.openSettings')} onPress={() => Linking.openSettings()} />
      )}
      <Button icon="refresh-cw" label={t('common.retry')} onPress={() => devices.askAgain()} />
      <OtherPhone visit={visit} party={party} />
    </Column>
  );
}

function Preview({ visit, party, devices, onJoin }: LobbyProps): ReactElement {
  const { t } = useTranslation();
  const isLow = useIsLow();
  const { isReady, streams, lost, wishes } = useDevicesView(devices);

  function remark(): string {
    if (isWaitedFor(visit, party)) return t('visits.alreadyThere', { name: counterpartOf(visit, party) });
    const isShortened = party === 'assistant' && visit.duration_min < DURATION_MIN.min;
    return isShortened ? t('visits.call.shortened', { time: formatTime(endOf(visit)) }) : t('visits.call.askingHint');
  }

  return (
    <>
      <Column>
        {!isReady ? (
          <Message icon="mic" title={t('visits.call.asking')} hint={t('visits.call.askingHint')} />
        ) : lost.includes('camera') ? (
          <Message icon="video-off" title={t('visits.call.soundOnly')} hint={t('visits.call.soundOnlyHint')} />
        ) : (
          <View
            accessible
            role="img"
            aria-label={t(wishes.camera ? 'visits.call.ownPicture' : 'visits.call.soundOnly')}
            className={`aspect-[4/3] items-center justify-center self-center overflow-hidden rounded-[20px] bg-call-surface ${isLow ? 'h-32' : 'w-full'}`}
          >
            {streams.camera ? (
              <Video isOwn isMirrored stream={streams.camera} />
            ) : (
              <Icon name="video-off" size={48} colour="call-muted" />
            )}
          </View>
        )}
        {isReady && (
          <>
            <Text colour="call-muted" className="text-center">
              {remark()}
            </Text>
            <Controls devices={devices} mayChooseDevices={party === 'assistant'} />
          </>
        )}
      </Column>
      <View className="w-full max-w-[512px] gap-2 self-center p-4">
        <Button
          icon="phone"
          label={t('visits.call.start')}
          disabled={!isReady || !streams.microphone}
          onPress={onJoin}
        />
      </View>
    </>
  );
}

/** Asks for the camera and the microphone, and shows people their own picture before anyone else sees it. */
export function Lobby(props: LobbyProps): ReactElement {
  const { visit, party, devices } = props;
  const { lost } = useDevicesView(devices);
  return (
    <CallFrame title={counterpartOf(visit, party)} subtitle={formatDayAndTime(visit.starts_at, useNow())}>
      {lost.includes('microphone') ? <NoMicrophone {...props} /> : <Preview {...props} />}
    </CallFrame>
  );
}
