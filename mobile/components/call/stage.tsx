import type { Visit } from '@telehf/domain/visits/schemas';
import { LONG_WAIT, type Party } from '@telehf/domain/visits/states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgrammePhone } from '@/components/ui/programme-phone';
import { Text } from '@/components/ui/text';
import type { CallView } from '@/lib/call/engine';
import { counterpartOf } from '@/lib/visits/joining';
import { useNow } from '@/store/hooks';

import { Badge, Column, Message } from './parts';
import { Video } from './video';

interface StageProps {
  visit: Visit;
  party: Party;
  view: CallView;
}

/** The telephone number at which the other side can be reached. */
export function Fallback({ visit, party }: Omit<StageProps, 'view'>): ReactElement {
  const { t } = useTranslation();
  if (party === 'patient' || !visit.patient_phone) return <ProgrammePhone />;
  return (
    <Text selectable variant="strong" colour="call-ink" className="text-center">
      {t('visits.call.patientPhone', { phone: visit.patient_phone })}
    </Text>
  );
}

function InPlaceOfPicture({ visit, party, view: { phase, other } }: StageProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const name = counterpartOf(visit, party);
  const isLongWait =
    phase === 'waiting' &&
    !visit.joined.includes(party === 'patient' ? 'assistant' : 'patient') &&
    now >= Date.parse(visit.starts_at) + LONG_WAIT;

  if (phase === 'unreachable' || isLongWait) {
    const title = isLongWait ? t('visits.call.longWait', { name }) : t('visits.call.cannotConnect');
    return (
      <>
        <Message icon={isLongWait ? 'clock' : 'wifi-off'} title={title} hint={t('visits.call.waitOrPhone')} />
        <Fallback visit={visit} party={party} />
      </>
    );
  }
  if (phase === 'waiting') {
    const hasLeft = visit.joined.length > 1;
    const title = t(hasLeft ? 'visits.call.left' : 'visits.call.waitingFor', { name });
    return (
      <Message icon="clock" title={title} hint={t(hasLeft ? 'visits.call.leftHint' : 'visits.call.waitingHint')} />
    );
  }
  if (phase !== 'connected') return <Message icon="wifi" title={t('visits.call.oneMoment')} />;
  if (!other.camera) return <Message icon="video-off" title={t('visits.call.otherNoCamera', { name })} />;
  return <Message icon="wifi" title={t('visits.call.weak')} hint={t('visits.call.weakHint')} />;
}

export function Stage(props: StageProps): ReactElement {
  const { t } = useTranslation();
  const { phase, local, remote, own, other, facing } = props.view;
  const isWeak = own.isWeak || other.isWeak;
  const isConnected = phase === 'connected';
  const hasPicture = isConnected && other.camera && !isWeak;
  return (
    <View className="mx-3 flex-1 overflow-hidden rounded-[20px] bg-call-surface">
      {/* Stays mounted under a message, because it carries the sound. */}
      {remote && <Video stream={remote} />}
      <View className={`flex-1 ${hasPicture ? '' : 'bg-call-surface'}`}>
        <View className="flex-row items-start gap-2 p-3">
          <View aria-live="polite" className="flex-1 gap-2">
            {isConnected && !other.microphone && (
              <Badge
                icon="mic-off"
                label={t('visits.call.otherMuted', { name: counterpartOf(props.visit, props.party) })}
              />
            )}
            {!own.microphone && <Badge icon="mic-off" label={t('visits.call.ownMuted')} />}
            {!own.camera && <Badge icon="video-off" label={t('visits.call.soundOnly')} />}
            {isConnected && isWeak && !other.camera && <Badge icon="wifi" label={t('visits.call.weak')} />}
          </View>
          {local && own.camera && (
            <View
              role="img"
              aria-label={t('visits.call.ownPicture')}
              className="h-32 w-24 overflow-hidden rounded-[12px] border border-call-muted bg-call-page"
            >
              <Video isOwn isMirrored={facing === 'user'} stream={local} />
            </View>
          )}
        </View>
        {!hasPicture && (
          <Column>
            <InPlaceOfPicture {...props} />
          </Column>
        )}
      </View>
    </View>
  );
}
