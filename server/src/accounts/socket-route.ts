import { isStaff, ROLES } from '@telehf/domain/accounts/roles';
import { STAFF_IDLE_LIMIT } from '@telehf/domain/accounts/session';
import { PING_INTERVAL, SOCKET_PATH } from '@telehf/domain/socket';
import { SECOND } from '@telehf/domain/time';
import type { WebSocket } from 'ws';
import * as z from 'zod';

import type { Actor } from '../http/actor';
import type { App } from '../http/app';
import { ApiError, unavailable } from '../http/errors';
import { LIMITS } from '../http/limits';
import { logAnswer } from '../http/logging';
import { repeat } from '../http/repeat';
import { Connection } from '../realtime/connection';
import type { Hub } from '../realtime/hub';
import type { Services } from '../services';
import { readRunningCovers } from './running-covers';

/** A minute of silence: browsers slow the timers of a hidden tab down to about that. */
const MAX_SILENT_CHECKS = 14;
/** Patients are many, so their sessions take turns to be looked up: each about once a minute. */
const PATIENT_TURNS = 12;
const CLOSE_CODE = { overLimit: 1008, tryAgain: 1013 };
/** How long a shutdown waits for an app to confirm the close. */
const CLOSE_GRACE = SECOND;

function dropDeadSockets({ hub, clock }: Services): void {
  for (const connection of hub.connections) {
    connection.messagesSinceCheck = 0;
    if (connection.actor.sessionExpiresAt <= clock.now()) hub.endSession(connection, 'expired');
    else if (++connection.silentChecks > MAX_SILENT_CHECKS) connection.socket.terminate();
  }
}

/** Pings keep a socket open, but must not keep data flowing to an unattended desk, or to a session whose end went untold. */
async function dropEndedSessions({ hub, clock, store }: Services, connections: Connection[]): Promise<void> {
  if (connections.length === 0) return;
  const rows = await store.db
    .selectFrom('sessions')
    .innerJoin('profiles', 'profiles.id', 'profile_id')
    .select(['token_hash', 'last_request_at', 'active'])
    .where('token_hash', 'in', [...new Set(connections.map(({ actor }) => actor.sessionKey))])
    .execute();
  const sessions = new Map(rows.map((row) => [row.token_hash, row]));
  for (const connection of connections) {
    const session = sessions.get(connection.actor.sessionKey);
    if (!session?.active) hub.endSession(connection, session ? 'ended' : 'expired');
    else if (isStaff(connection.actor.role) && clock.now() - session.last_request_at >= STAFF_IDLE_LIMIT)
      hub.endSession(connection, 'locked');
  }
}

/** A socket keeps the access that it was opened with, so it is renewed when a cover begins or ends. */
async function renewStandIns({ hub, clock, store }: Services, connections: Connection[]): Promise<void> {
  const assistants = connections.filter(({ actor }) => actor.role === 'assistant');
  if (assistants.length === 0) return;
  const coveredBy = await readRunningCovers(store.db, clock.now());
  for (const connection of assistants) {
    if (coveredBy(connection.actor.id).join() !== connection.actor.standsInFor.join()) hub.reconnect(connection);
  }
}

/** A session that ended between the guard's look and the socket's opening was announced to nobody. */
function confirmSession(services: Services, connection: Connection): Promise<void> {
  return dropEndedSessions(services, [connection]).catch(() =>
    services.hub.disconnect(connection, CLOSE_CODE.tryAgain, 'unavailable'),
  );
}

function receiveWithinLimits(hub: Hub, connection: Connection): (data: Buffer) => void {
  let unhandledBytes = 0;
  return (data) => {
    unhandledBytes += data.length;
    if (++connection.messagesSinceCheck > LIMITS.socketMessages || unhandledBytes > LIMITS.socketUnhandledBytes) {
      connection.send({ type: 'error', error: 'rate_limited', message: 'Too many messages' });
      return hub.disconnect(connection, CLOSE_CODE.overLimit, 'rate_limited');
    }
    void hub.receive(connection, data).then(() => (unhandledBytes -= data.length));
  };
}

function reasonToRefuse({ hub, store }: Services, actor: Actor): ApiError | undefined {
  // A socket that hears no events would show a stale dashboard as live.
  if (!store.bus.isListening) return unavailable();
  if (hub.countSocketsOf(actor) < LIMITS.socketsPerSession) return undefined;
  return new ApiError(429, 'too_many_sockets', `A session can have at most ${LIMITS.socketsPerSession} open sockets`);
}

function accept(services: Services, socket: WebSocket, actor: Actor): void {
  const { hub, store, log } = services;
  logAnswer(log, { method: 'GET', route: SOCKET_PATH, status: 101 });
  const connection = new Connection(actor, socket);
  hub.add(connection);
  socket.on('message', receiveWithinLimits(hub, connection));
  socket.on('close', () => void hub.remove(connection));
  if (store.bus.isListening) void connection.inTurn(() => confirmSession(services, connection));
  else hub.disconnect(connection, CLOSE_CODE.tryAgain, 'unavailable');
}

export function registerSocket(app: App, services: Services): void {
  const { hub } = services;

  app.route({
    method: 'GET',
    url: SOCKET_PATH,
    config: { roles: ROLES, isSocket: true },
    schema: { hide: true },
    // Nothing is awaited between this and `accept`, so sockets that open at once are counted one by one.
    preHandler: ({ actor }, _reply, next) => next(reasonToRefuse(services, actor)),
    handler() {
      throw new ApiError(426, 'upgrade_required', 'This address takes WebSocket connections');
    },
    wsHandler: (socket, request) => accept(services, socket, request.actor),
  });

  hub.on('ping', { roles: ROLES, schema: z.unknown() }, (connection) => connection.send({ type: 'pong' }));

  let turn = 0;
  repeat(app, services, PING_INTERVAL, async () => {
    dropDeadSockets(services);
    turn = (turn + 1) % PATIENT_TURNS;
    const due = [...hub.connections].filter(
      ({ actor }, index) => isStaff(actor.role) || index % PATIENT_TURNS === turn,
    );
    await dropEndedSessions(services, due);
    await renewStandIns(services, due);
  });

  app.addHook('preClose', async () => {
    setTimeout(() => app.websocketServer.clients.forEach((socket) => socket.terminate()), CLOSE_GRACE).unref();
    await hub.disconnectAll();
  });
}
