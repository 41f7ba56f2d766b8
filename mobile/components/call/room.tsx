import type { Visit } from '@telehf/domain/visits/schemas';
import type { Party } from '@telehf/domain/visits/states';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsDesk } from '@/components/ui/screen';
import type { Ending } from '@/lib/call/engine';
import { useCall } from '@/lib/call/use-call';
import { counterpartOf } from '@/lib/visits/joining';
import { useAppSelector } from '@/store/hooks';

import { Control, Controls } from './controls';
import { CallFrame, Column, Message } from './parts';
import { PatientPanel } from './patient-panel';
import { Stage } from './stage';

interface RoomProps {
  visit: Visit;
  party: Party;
  withCamera: boolean;
  onEnded(ending: Ending): void;
}

/** The call itself, one screen for both roles. */
export function Room({ visit, party, withCamera, onEnded }: RoomProps): ReactElement {
  const { t } = useTranslation();
  const call = useCall(visit.id, party, withCamera);
  const isDesk = useIsDesk();
  const isLive = useAppSelector((state) => state.connection.isLive);
  const [isPanelOpen, setPanelOpen] = useState(false);
  const ending = call?.view.ending;
  useEffect(() => {
    if (ending) onEnded(ending);
  }, [ending, onEnded]);

  const isAssistant = party === 'assistant';
  const phase = call?.view.phase ?? 'joining';
  const status = isLive || phase === 'connected' ? t(`visits.call.phase.${phase}`) : t('common.offline');
  const panelControl = isAssistant && !isDesk && (
    <Control
      icon="clipboard"
      label={t('visits.call.chart')}
      look={isPanelOpen ? 'changed' : 'usual'}
      onPress={() => setPanelOpen(!isPanelOpen)}
    />
  );

  return (
    <CallFrame title={counterpartOf(visit, party)} subtitle={status}>
      {call && !ending ? (
        <View className={`flex-1 ${isDesk ? 'flex-row' : ''}`}>
          <View className="flex-1">
            <Stage visit={visit} party={party} view={call.view} />
            {isDesk && <Controls {...call} />}
          </View>
          {isAssistant && (isDesk || isPanelOpen) && (
            <View
              className={`overflow-hidden rounded-[20px] bg-page ${isDesk ? 'mb-3 mr-3 w-[440px]' : 'mx-3 mt-3 flex-[2]'}`}
            >
              <PatientPanel visit={visit} />
            </View>
          )}
          {!isDesk && <Controls {...call} extra={panelControl} />}
        </View>
      ) : (
        <Column>
          <Message icon="wifi" title={t('visits.call.oneMoment')} />
        </Column>
      )}
    </CallFrame>
  );
}
