import { joinMessage, leaveMessage, signalMessage } from '@telehf/domain/visits/messages';
import { PARTIES } from '@telehf/domain/visits/states';

import type { App } from '../http/app';
import { repeat } from '../http/repeat';
import type { Services } from '../services';
import { joinVisit, leaveVisit, passSignal } from './participants';
import { Presence, PRESENCE_INTERVAL } from './presence';
import { iceServers } from './relay';

export function registerCalls(app: App, services: Services): void {
  const { hub, store, clock, config } = services;
  const presence = new Presence(services);

  hub.on('visit.join', { roles: PARTIES, schema: joinMessage }, async (connection, message) => {
    await store.write((tx) => {
      const now = clock.now();
      return joinVisit(tx, connection, message, { now, iceServers: iceServers(config, message.visit_id, now) });
    });
    presence.watch(connection);
  });

  hub.on('visit.leave', { roles: PARTIES, schema: leaveMessage }, (connection, { visit_id }) =>
    store.write((tx) => leaveVisit(tx, connection, visit_id)),
  );

  hub.on('signal', { roles: PARTIES, schema: signalMessage }, (connection, { visit_id, data }) =>
    passSignal(store, connection, visit_id, data),
  );

  hub.onClose((connection) => presence.noteClosed(connection));
  repeat(app, services, PRESENCE_INTERVAL, () => presence.check());
}
