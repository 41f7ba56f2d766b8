import { isStaff, ROLES } from '@telehf/domain/accounts/roles';
import { STAFF_IDLE_LIMIT } from '@telehf/domain/accounts/session';
import { PING_INTERVAL } from '@telehf/domain/socket';
import * as z from 'zod';

import type { App } from '../http/app';
import { repeat } from '../http/repeat';
import type { Services } from '../services';
import { Connection } from './connection';

/** A minute of silence: browsers slow the timers of a hidden tab down to about that. */
const MAX_SILENT_CHECKS = 14;

function dropDeadSockets({ hub, clock }: Services): void {
  for (const connection of hub.connections) {
    if (connection.actor.sessionExpiresAt <= clock.now()) hub.endSession(connection, 'expired');
    else if (++connection.silentChecks > MAX_SILENT_CHECKS) connection.socket.terminate();
  }
}

/** Pings keep a socket open, but must not keep patient data flowing to an unattended desk. */
async function dropIdleStaff({ hub, clock, store }: Services): Promise<void> {
  const staff = [...hub.connections].filter(({ actor }) => isStaff(actor.role));
  if (staff.length === 0) return;
  const sessions = await store.db
    .selectFrom('sessions')
    .select('token_hash')
    .where('token_hash', 'in', [...new Set(staff.map(({ actor }) => actor.sessionKey))])
    .where('last_request_at', '>', clock.now() - STAFF_IDLE_LIMIT)
    .execute();
  const alive = new Set(sessions.map((session) => session.token_hash));
  for (const connection of staff) if (!alive.has(connection.actor.sessionKey)) hub.endSession(connection, 'locked');
}

export function registerSocket(app: App, services: Services): void {
  const { hub } = services;

  app.get(
    '/ws',
    { websocket: true, config: { roles: ROLES, isSocket: true }, schema: { hide: true } },
    (socket, request) => {
      const connection = new Connection(request.actor, socket);
      hub.add(connection);
      socket.on('message', (data: Buffer) => void hub.receive(connection, data.toString()));
      socket.on('close', () => void hub.remove(connection));
    },
  );

  hub.on('ping', { roles: ROLES, schema: z.unknown() }, (connection) => connection.send({ type: 'pong' }));

  repeat(app, services, PING_INTERVAL, async () => {
    dropDeadSockets(services);
    await dropIdleStaff(services);
  });
}
