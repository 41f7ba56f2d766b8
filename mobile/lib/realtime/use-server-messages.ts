import type { ServerMessage } from '@telehf/domain/socket';
import { useEffect } from 'react';

import { liveSocket } from './live-socket';

/** `onReconnect` is the moment to fetch whatever was missed while the socket was down. */
export function useServerMessages(onMessage: (message: ServerMessage) => void, onReconnect?: () => void): void {
  useEffect(() => liveSocket.onMessage(onMessage), [onMessage]);
  useEffect(() => liveSocket.onStatus((isOpen) => isOpen && onReconnect?.()), [onReconnect]);
}
