import type { Visit } from '@telehf/domain/visits/schemas';
import type { Party } from '@telehf/domain/visits/states';
import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useIsDesk } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Ending } from '@/lib/call/engine';
import { useCall } from '@/lib/call/use-call';
import { counterpartOf } from '@/lib/visits/joining';
import { useAppSelector } from '@/store/core';
import { useOpenWork } from '@/store/session/use-open-work';

import { Controls } from './controls';
import { useIsLow } from './layout';
import { CallFrame, Column, Message } from './parts';
import { Stage } from './stage';

/** The staff's navigator supplies the panel, which keeps it out of a patient's download. */
export const CallPanelContext = createContext<(visit: Visit, isDesk: boolean) => ReactNode>(() => null);

interface RoomProps {
  visit: Visit;
  party: Party;
  withCamera: boolean;
  onEnded(ending: Ending): void;
}

/** The call itself, one screen for both roles. */
export function Room({ visit, party, withCamera, onEnded }: RoomProps): ReactElement {
  const { t } = useTranslation();
  const renderPanel = useContext(CallPanelContext);
  const call = useCall(visit.id, party, withCamera);
  const isDesk = useIsDesk();
  const isLow = useIsLow();
  const isSocketOpen = useAppSelector((state) => state.connection.isSocketOpen);
  const [isPanelOpen, setPanelOpen] = useState(false);
  const ending = call?.view.ending;
  useOpenWork();
  useEffect(() => {
    if (ending) onEnded(ending);
  }, [ending, onEnded]);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    // A slip onto the back button or the screen's edge must not end the call.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  const isAssistant = party === 'assistant';
  const phase = call?.view.phase ?? 'joining';
  const status = t(isSocketOpen ? `visits.call.phase.${phase}` : 'visits.call.offline');
  const panelInk = isPanelOpen ? 'call-page' : 'call-ink';
  const panelButton = isAssistant && !isDesk && (
    <Touchable
      aria-expanded={isPanelOpen}
      frame={isPanelOpen ? 'bg-call-ink' : 'bg-call-control'}
      className="max-w-36 flex-row items-center gap-2 px-3"
      onPress={() => setPanelOpen(!isPanelOpen)}
    >
      <Icon name="clipboard" colour={panelInk} />
      <Text variant="label" colour={panelInk} maxFontSizeMultiplier={1.1}>
        {t('visits.call.chart')}
      </Text>
    </Touchable>
  );

  return (
    <CallFrame isInCall title={counterpartOf(visit, party)} subtitle={status} action={panelButton}>
      {call && !ending ? (
        <View className={`flex-1 ${isDesk || isLow ? 'flex-row' : ''} ${isLow ? 'pb-3' : ''}`}>
          <View className="flex-1">
            <Stage
              visit={visit}
              party={party}
              view={call.view}
              isSmall={!isDesk && isPanelOpen}
              onTurnCamera={isAssistant && isDesk ? undefined : () => call.engine.turnCamera()}
            />
            {isDesk && <Controls {...call} />}
          </View>
          {isAssistant && (isDesk || isPanelOpen) && (
            <View
              className={`overflow-hidden rounded-[20px] bg-page ${isDesk ? 'mb-3 mr-3 w-[440px]' : isLow ? 'flex-[1.4]' : 'mx-3 mt-3 flex-[3]'}`}
            >
              {renderPanel(visit, isDesk)}
            </View>
          )}
          {!isDesk && <Controls {...call} />}
        </View>
      ) : (
        <Column>
          <Message icon="wifi" title={t('visits.call.oneMoment')} />
        </Column>
      )}
    </CallFrame>
  );
}
