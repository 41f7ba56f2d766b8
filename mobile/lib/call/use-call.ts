import type { Party } from '@telehf/domain/visits/states';
import { randomUUID } from 'expo-crypto';
import { useKeepAwake } from 'expo-keep-awake';
import { startTransition, useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react';

import { onNetworkChange } from '@/lib/platform/network';
import { liveSocket } from '@/lib/realtime/live-socket';

import { callMedia } from './call-media';
import { Devices, type DevicesView } from './devices';
import { CallEngine, type CallView } from './engine';
import { keepAcrossReload, readDeviceChoice, takeWishesBeforeReload } from './memory';

export interface Call {
  engine: CallEngine;
  view: CallView;
}

export function useDevicesView(devices: Devices): DevicesView {
  return useSyncExternalStore(devices.subscribe, () => devices.view);
}

/** Holds the devices for as long as the component is mounted. Nothing is sent, and there is no `call`, until `join`. */
export function useCall(visitId: string, party: Party): { devices: Devices; call: Call | undefined; join(): void } {
  const [resumed] = useState(() => takeWishesBeforeReload(visitId));
  const [devices] = useState(
    () => new Devices(callMedia, resumed ?? { microphone: true, camera: true }, readDeviceChoice()),
  );
  const [call, setCall] = useState<Call>();
  const leave = useRef<() => void>(undefined);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // Not in an effect, so that the server hears of it before the room is drawn.
  const join = useCallback(() => {
    if (leave.current || !devices.view.streams.microphone) return;
    const engine: CallEngine = new CallEngine({
      visitId,
      party,
      devices,
      media: callMedia,
      socket: liveSocket,
      newId: randomUUID,
      // Drawn in slices, between which the two sides' signals get through.
      onChange: (view) => startTransition(() => setCall({ engine, view })),
    });
    engine.start();
    const stops = [onNetworkChange(() => engine.restart()), keepAcrossReload(visitId, () => devices.wishes)];
    leave.current = () => {
      for (const stop of stops) stop();
      engine.end('hung_up');
    };
  }, [visitId, party, devices]);

  useEffect(() => {
    void devices.start().then(() => resumed && join());
    return () => {
      leave.current?.();
      devices.close();
    };
  }, [devices, resumed, join]);
  return { devices, call, join };
}
