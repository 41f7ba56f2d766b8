import type { Visit } from '@telehf/domain/visits/schemas';
import type { Party } from '@telehf/domain/visits/states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { useAnnouncement } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { Devices } from '@/lib/call/devices';
import type { CallView } from '@/lib/call/engine';
import { SOUND_ONLY } from '@/lib/call/grades';
import { type Situation, situationOf } from '@/lib/call/situation';
import { useDevicesView } from '@/lib/call/use-call';
import { counterpartOf, lastJoinTime } from '@/lib/visits/joining';
import { useNow } from '@/store/device';

import { CAPPED, useIsTight } from './layout';
import { OwnPicture } from './own-picture';
import { Column, Message, type MessageProps, OtherPhone } from './parts';
import { Video } from './video';

interface StageProps {
  visit: Visit;
  party: Party;
  view: CallView;
  devices: Devices;
  /** Shares a phone's screen with the patient's chart. */
  isSmall: boolean;
  mayTurnCamera: boolean;
}

function Badge({ icon, label }: { icon: IconName; label: string }): ReactElement {
  useAnnouncement(label);
  return (
    <View className="max-w-full flex-row items-center gap-2 self-start rounded-[16px] bg-call-page px-3 py-1.5">
      <Icon name={icon} size={18} colour="call-ink" />
      <Text variant="label" colour="call-ink" maxFontSizeMultiplier={CAPPED}>
        {label}
      </Text>
    </View>
  );
}

function InPlaceOfPicture({
  visit,
  party,
  isSmall,
  situation,
}: StageProps & { situation: Exclude<Situation, 'picture'> }): ReactElement {
  const { t } = useTranslation();
  const name = counterpartOf(visit, party);
  const isPatient = party === 'patient';
  const staffHint = t('visits.call.waitingHintStaff', { time: lastJoinTime(visit) });
  const messages: Record<typeof situation, MessageProps & { hasPhone?: boolean }> = {
    waiting: {
      icon: 'clock',
      title: t('visits.call.waitingFor', { name }),
      hint: isPatient ? t('visits.call.waitingHint') : staffHint,
      hasPhone: !isPatient,
    },
    long_wait: {
      icon: 'clock',
      title: t('visits.call.longWait', { name }),
      hint: isPatient ? t('visits.call.keepWaiting') : staffHint,
      hasPhone: true,
    },
    missed: {
      icon: 'user-x',
      title: t('visits.call.missed', { name }),
      hint: t(`visits.call.missedHint.${party}`),
      hasPhone: true,
    },
    left: { icon: 'log-out', title: t('visits.call.left', { name }), hint: t('visits.call.leftHint') },
    connecting: { icon: 'wifi', title: t('visits.call.oneMoment') },
    interrupted: {
      icon: 'wifi-off',
      title: t('visits.call.interrupted'),
      hint: t('visits.call.interruptedHint'),
      hasPhone: !isPatient,
    },
    unreachable: {
      icon: 'wifi-off',
      title: t('visits.call.cannotConnect'),
      hint: t('visits.call.keepWaiting'),
      hasPhone: true,
    },
    no_camera: { icon: 'video-off', title: t('visits.call.otherNoCamera', { name }) },
    weak: { icon: 'wifi', title: t('visits.call.weak'), hint: t('visits.call.weakHint'), hasPhone: !isPatient },
  };
  const { hasPhone, ...message } = messages[situation];
  if (isSmall)
    return (
      <View className="mt-auto p-3">
        <Badge icon={message.icon} label={message.title} />
      </View>
    );
  return (
    <Column>
      <Message {...message} maxScale={1.5} />
      {hasPhone && <OtherPhone visit={visit} party={party} />}
    </Column>
  );
}

/** Why the other side cannot be heard, if that is so. */
function silenceOf({ phase, own, other }: CallView) {
  if (phase !== 'connected') return undefined;
  if (!other.microphone) return 'visits.call.otherMuted';
  if (other.isMicrophoneLost) return 'call.trouble.otherMicrophoneLost';
  return own.hearsNothing ? 'call.trouble.nothingArrives' : undefined;
}

export function Stage(props: StageProps): ReactElement {
  const { t } = useTranslation();
  const { visit, party, view, devices, isSmall, mayTurnCamera } = props;
  const { phase, remote, own, other } = view;
  const { streams, facing } = useDevicesView(devices);
  const silence = silenceOf(view);
  const situation = situationOf(view, visit, party, useNow());
  const hasPicture = situation === 'picture';
  const isConnected = phase === 'connected';
  const isTight = useIsTight();
  return (
    <View className="mx-3 flex-1 overflow-hidden rounded-[20px] bg-call-surface">
      {hasPicture && (
        // Seen only until the first frame covers it, which takes a while on a slow link.
        <View aria-hidden className="absolute inset-0 items-center justify-center">
          <Icon name="user" size={72} colour="call-muted" />
        </View>
      )}
      {remote.camera && other.camera && own.grade !== SOUND_ONLY && <Video stream={remote.camera} />}
      <View aria-live="polite" className={`flex-1 ${hasPicture ? '' : 'bg-call-surface'}`}>
        <View className="flex-row items-start gap-2 px-3 pt-3">
          <View className="flex-1 gap-2">
            {silence && <Badge icon="mic-off" label={t(silence, { name: counterpartOf(visit, party) })} />}
            {!own.microphone && <Badge icon="mic-off" label={t('visits.call.ownMuted')} />}
            {!own.camera && !isSmall && <Badge icon="video-off" label={t('visits.call.soundOnly')} />}
            {isConnected && own.camera && other.isWeak && situation !== 'weak' && (
              <Badge icon="wifi" label={t('call.trouble.ownPicturePaused')} />
            )}
          </View>
          {streams.camera && (isConnected || !isTight) && (
            <OwnPicture
              stream={streams.camera}
              isMirrored={facing === 'user'}
              isSmall={isSmall || (isTight && !hasPicture)}
              onTurn={mayTurnCamera ? () => devices.turnCamera() : undefined}
            />
          )}
        </View>
        {!hasPicture && <InPlaceOfPicture {...props} situation={situation} />}
      </View>
    </View>
  );
}
