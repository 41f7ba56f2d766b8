import { joinMessage, leaveMessage, mediaMessage, signalMessage } from '@telehf/domain/visits/messages';

import type { App } from '../http/app';
import { repeat } from '../http/repeat';
import type { Services } from '../services';
import { joinVisit, leaveVisit, passSignal, reportMedia } from './participants';
import { Presence, PRESENCE_INTERVAL } from './presence';
import { iceServers } from './relay';

const CALL_ROLES = ['patient', 'assistant', 'specialist'] as const;

export function registerCalls(app: App, services: Services): void {
  const { hub, store, clock, config } = services;
  const presence = new Presence(services);

  hub.on('visit.join', { roles: CALL_ROLES, schema: joinMessage }, async (connection, message) => {
    await store.write((tx) => {
      const now = clock.now();
      return joinVisit(tx, connection, message, { now, iceServers: iceServers(config, message.visit_id, now) });
    });
    presence.watch(connection);
  });

  hub.on('visit.leave', { roles: CALL_ROLES, schema: leaveMessage }, (connection, { visit_id }) =>
    store.write((tx) => leaveVisit(tx, connection, visit_id, clock.now())),
  );

  hub.on('visit.media', { roles: CALL_ROLES, schema: mediaMessage }, (connection, message) =>
    store.write((tx) => reportMedia(tx, connection, message, clock.now())),
  );

  hub.on('signal', { roles: CALL_ROLES, schema: signalMessage }, (connection, { visit_id, data }) =>
    passSignal(store, connection, visit_id, data),
  );

  hub.onClose((connection) => presence.noteClosed(connection));
  repeat(app, services, PRESENCE_INTERVAL, () => presence.check());
}
