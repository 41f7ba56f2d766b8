import type { ServerMessage } from '@telehf/domain/socket';
import type { FastifyBaseLogger } from 'fastify';

import type { Bus } from './bus';

/** A user's id, a role for everyone in it, or a socket's id for one device. Or several of these. */
export type Recipients = string | readonly string[];

/** The one way to tell a user of something. */
export interface PushGateway<Message = ServerMessage> {
  /** Notes the address under which a push service reaches one of the user's devices. */
  register(token: string, userId: string): Promise<void>;
  /** Call it once what it tells of has been committed. Inside a write, `tx.notify` sees to that. */
  notify(to: Recipients, message: Message): Promise<void>;
}

/** Logs, and reaches only an app that is open. A push service would be put in here. */
export function inAppGateway(bus: Bus, log: FastifyBaseLogger): PushGateway {
  return {
    register() {
      log.debug('A device registered for push, which this gateway does not use');
      return Promise.resolve();
    },
    notify(to, message) {
      log.debug({ type: message.type }, 'Notified in the app');
      bus.publish({ kind: 'message', to: [to].flat(), message });
      return Promise.resolve();
    },
  };
}
