import type { ServerMessage } from '@telehf/domain/socket';

import { messageTo } from '../realtime/bus';
import type { Services } from '../services';

/** Tells one user of something, wherever they are. */
export interface PushGateway {
  /** Notes the address under which a push service reaches one of the user's devices. */
  register(token: string, userId: string): Promise<void>;
  /** `userId` is the profile's id. Call it once what it tells of has been committed. */
  notify(userId: string, message: ServerMessage): Promise<void>;
}

/** The local gateway logs, and reaches only an app that is open. A push service would be put in here. */
export function pushGateway({ store, log }: Pick<Services, 'store' | 'log'>): PushGateway {
  return {
    register() {
      log.debug('A device registered for push, which this gateway does not use');
      return Promise.resolve();
    },
    notify(userId, message) {
      log.info({ type: message.type }, 'Notified in the app');
      store.bus.publish(messageTo({ profiles: [userId] }, message));
      return Promise.resolve();
    },
  };
}
