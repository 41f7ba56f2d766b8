import type { Visit } from '@telehf/domain/visits/schemas';
import type { Party } from '@telehf/domain/visits/states';
import { type ReactElement, useContext, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';

import { Confirm } from '@/components/ui/dialog';
import { Icon } from '@/components/ui/icon';
import { useLeaveAttempt } from '@/components/ui/leave-guard';
import { useIsDesk } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Devices } from '@/lib/call/devices';
import type { Call } from '@/lib/call/use-call';
import { CONNECTING_TIME, counterpartOf } from '@/lib/visits/joining';
import { useAppSelector } from '@/store/core';

import { Controls } from './controls';
import { useIsLow } from './layout';
import { CallPanelContext } from './panel';
import { CallFrame } from './parts';
import { Stage } from './stage';
import { SoundAndTrouble } from './trouble';

interface RoomProps {
  visit: Visit;
  party: Party;
  devices: Devices;
  call: Call;
}

/** The call itself, one screen for both roles. */
export function Room({ visit, party, devices, call: { engine, view } }: RoomProps): ReactElement {
  const { t } = useTranslation();
  const renderPanel = useContext(CallPanelContext);
  const isDesk = useIsDesk();
  const isLow = useIsLow();
  const isSocketOpen = useAppSelector((state) => state.connection.isSocketOpen);
  const [isPanelOpen, setPanelOpen] = useState(false);
  // The note and another call take this screen's place on purpose.
  const { attempt, stay } = useLeaveAttempt(!view.ending, (action) => action?.type === 'REPLACE');
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    // A slip onto the back button or the screen's edge must not end the call.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  const [isPanelDue, setPanelDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setPanelDue(true), CONNECTING_TIME);
    return () => clearTimeout(timer);
  }, []);
  const panel = useMemo(() => isPanelDue && renderPanel(visit, isDesk), [isPanelDue, renderPanel, visit, isDesk]);

  const isAssistant = party === 'assistant';
  const status = t(isSocketOpen ? `visits.call.phase.${view.phase}` : 'visits.call.offline');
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

  const name = counterpartOf(visit, party);
  const hangUp = (): void => engine.end('hung_up');
  const controls = <Controls devices={devices} mayChooseDevices={isAssistant} onHangUp={hangUp} />;

  return (
    <CallFrame isInCall title={name} subtitle={status} action={panelButton}>
      <View className={`flex-1 ${isDesk || isLow ? 'flex-row' : ''} ${isLow ? 'pb-3' : ''}`}>
        <View className="flex-1">
          <SoundAndTrouble devices={devices} view={view} name={name} />
          <Stage
            visit={visit}
            party={party}
            view={view}
            devices={devices}
            isSmall={!isDesk && isPanelOpen}
            mayTurnCamera={!(isAssistant && isDesk)}
          />
          {isDesk && controls}
        </View>
        {isAssistant && (isDesk || isPanelOpen) && (
          <View
            className={`overflow-hidden rounded-[20px] bg-page ${isDesk ? 'mb-3 mr-3 w-[440px]' : isLow ? 'flex-[1.4]' : 'mx-3 mt-3 flex-[3]'}`}
          >
            {panel}
          </View>
        )}
        {!isDesk && controls}
      </View>
      {attempt && (
        <Confirm {...t('call.leave', { returnObjects: true })} isDestructive onConfirm={hangUp} onCancel={stay} />
      )}
    </CallFrame>
  );
}
