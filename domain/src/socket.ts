import type { MonitoringMessage } from './alerts/schemas';
import { SECOND } from './time';
import type { VisitMessage } from './visits/messages';
import type { ErrorBody } from './wire';

export const SOCKET_PATH = '/ws';
/** JavaScript sees no WebSocket pings, so the app asks in JSON. */
export const PING_INTERVAL = 5 * SECOND;
/** The close code of a socket whose session has ended. The reason is the error code. */
export const SESSION_ENDED_CLOSE_CODE = 4401;

export type ServerMessage =
  | { type: 'pong' }
  | { type: 'thresholds.changed' }
  | { type: 'vitals.changed' }
  | ({ type: 'error' } & ErrorBody)
  | MonitoringMessage
  | VisitMessage;
