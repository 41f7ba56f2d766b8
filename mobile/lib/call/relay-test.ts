import { SECOND } from '@telehf/domain/time';
import type { CallTestBody } from '@telehf/domain/visits/call-test';

import type { CallMedia } from './media';

const PATIENCE = 10 * SECOND;

/** Signs in to the programme's relay and has it set an address aside, as a call would. */
export async function testRelay(media: CallMedia, iceServers: RTCIceServer[]): Promise<CallTestBody['relay']> {
  if (!iceServers.some(({ credential }) => credential)) return 'none';
  const connection = media.createConnection({ iceServers, iceTransportPolicy: 'relay' });
  let timer: ReturnType<typeof setTimeout> | undefined;
  const isReached = new Promise<boolean>((resolve) => {
    // With this policy every candidate is the relay's, and null ends the search.
    connection.addEventListener('icecandidate', ({ candidate }) => resolve(Boolean(candidate?.candidate)));
    timer = setTimeout(() => resolve(false), PATIENCE);
  });
  try {
    connection.createDataChannel('test');
    await connection.setLocalDescription(await connection.createOffer());
    return (await isReached) ? 'reached' : 'unreached';
  } catch {
    return 'unreached';
  } finally {
    clearTimeout(timer);
    connection.close();
  }
}
