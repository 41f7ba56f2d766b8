import NetInfo from '@react-native-community/netinfo';
import { HEALTH_ROUTES } from '@telehf/domain/health';

import { SERVER_URL } from './server-address';

// Left alone, netinfo probes a Google host on iOS.
NetInfo.configure({ reachabilityUrl: SERVER_URL + HEALTH_ROUTES.checkHealth.path, reachabilityShouldRun: () => false });

/** Only a hint to try now. Whether the server can be reached is learnt by calling it. */
export function onNetworkChange(listener: () => void): () => void {
  let last: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const current = `${type} ${isConnected}`;
    if (last !== undefined && current !== last) listener();
    last = current;
  });
}
