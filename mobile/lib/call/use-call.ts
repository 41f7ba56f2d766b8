import type { Party } from '@telehf/domain/visits/states';
import { randomUUID } from 'expo-crypto';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';

import { callMedia } from '@/lib/platform/call-media';
import { onNetworkChange } from '@/lib/platform/network';
import { liveSocket } from '@/lib/realtime/live-socket';

import { CallEngine, type CallView } from './engine';

export interface Call {
  engine: CallEngine;
  view: CallView;
}

/** In the call for as long as the component is mounted. Undefined until the microphone is open. */
export function useCall(visitId: string, party: Party, withCamera: boolean): Call | undefined {
  const [call, setCall] = useState<Call>();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    let isMounted = true;
    const engine: CallEngine = new CallEngine({
      visitId,
      party,
      withCamera,
      media: callMedia,
      socket: liveSocket,
      newId: randomUUID,
      onChange: (view) => isMounted && setCall({ engine, view }),
    });
    void engine.start();
    const stopListening = onNetworkChange(() => engine.restart());
    return () => {
      isMounted = false;
      stopListening();
      engine.end('hung_up');
    };
  }, [visitId, party, withCamera]);
  return call;
}
