import type { CallerRole } from '@telehf/domain/accounts/roles';
import { SESSION_ENDED_CLOSE_CODE } from '@telehf/domain/socket';
import type { FastifyBaseLogger } from 'fastify';
import * as z from 'zod';

import type { Bus, BusEvent } from '../events/bus';
import type { Actor } from '../http/actor';
import { ApiError, forbidden, parseInput } from '../http/errors';
import { LIMITS } from '../http/limits';
import type { Connection } from './connection';

interface Handler {
  roles: readonly CallerRole[];
  schema: z.ZodType;
  handle(connection: Connection, message: unknown): void | Promise<void>;
}

/** The WebSocket standard's "service restart". */
const RECONNECT_CLOSE_CODE = 1012;

const envelope = z.looseObject({ type: z.string().max(100) });

function parseJson(raw: Buffer): unknown {
  if (raw.length > LIMITS.socketMessageBytes) {
    throw new ApiError(413, 'too_large', `A message can have at most ${LIMITS.socketMessageBytes} bytes`);
  }
  try {
    return JSON.parse(raw.toString());
  } catch {
    throw new ApiError(400, 'malformed', 'The message is not JSON');
  }
}

/** A stand-in hears whatever the absent assistant is told. */
function addresses({ id, actor }: Connection): string[] {
  return [actor.role, actor.id, id, ...actor.standsInFor];
}

/** This server's sockets: hands their messages to the subjects, and the bus's events to them. */
export class Hub {
  readonly connections = new Set<Connection>();
  readonly handlers = new Map<string, Handler>();
  private readonly byAddress = new Map<string, Set<Connection>>();
  private readonly closeListeners: ((connection: Connection) => Promise<void>)[] = [];
  private readonly runningCloseHandlers = new Set<Promise<unknown>>();

  constructor(
    bus: Bus,
    private readonly log: FastifyBaseLogger,
  ) {
    bus.subscribe((event) => this.deliver(event));
  }

  /** A handler that throws an `ApiError` answers its sender, and nobody else, with an `error` message. */
  on<Message>(
    type: string,
    { roles, schema }: { roles: readonly CallerRole[]; schema: z.ZodType<Message> },
    handle: (connection: Connection, message: Message) => void | Promise<void>,
  ): void {
    this.handlers.set(type, {
      roles,
      schema,
      handle: (connection, message) => handle(connection, parseInput(schema, message)),
    });
  }

  onClose(listener: (connection: Connection) => Promise<void>): void {
    this.closeListeners.push(listener);
  }

  add(connection: Connection): void {
    this.connections.add(connection);
    for (const address of addresses(connection)) {
      this.byAddress.set(address, (this.byAddress.get(address) ?? new Set()).add(connection));
    }
  }

  countSocketsOf({ id, sessionKey }: Actor): number {
    return [...this.matching([id])].filter(({ actor }) => actor.sessionKey === sessionKey).length;
  }

  async remove(connection: Connection): Promise<void> {
    if (!this.connections.delete(connection)) return;
    for (const address of addresses(connection)) {
      const others = this.byAddress.get(address);
      others?.delete(connection);
      if (others?.size === 0) this.byAddress.delete(address);
    }
    const closeHandlers = Promise.all([
      connection.inTurn(() => Promise.resolve()),
      ...this.closeListeners.map((listener) => this.attempt(connection, () => listener(connection))),
    ]);
    this.runningCloseHandlers.add(closeHandlers);
    await closeHandlers;
    this.runningCloseHandlers.delete(closeHandlers);
  }

  receive(connection: Connection, raw: Buffer): Promise<void> {
    connection.silentChecks = 0;
    return this.attempt(connection, async () => {
      if (connection.isSessionOver) return;
      const message = parseInput(envelope, parseJson(raw));
      const handler = this.handlers.get(message.type);
      if (!handler) throw new ApiError(422, 'unknown_type', 'There is no such message type');
      if (!handler.roles.includes(connection.actor.role)) throw forbidden();
      await handler.handle(connection, message);
    });
  }

  /** Stops listening and telling at once, without waiting for the peer to confirm the close. */
  disconnect(connection: Connection, code: number, reason: string): void {
    connection.socket.removeAllListeners('message');
    connection.socket.close(code, reason);
    void this.remove(connection);
  }

  endSession(connection: Connection, reason: string): void {
    connection.isSessionOver = true;
    this.disconnect(connection, SESSION_ENDED_CLOSE_CODE, reason);
  }

  reconnect(connection: Connection): void {
    this.disconnect(connection, RECONNECT_CLOSE_CODE, 'reconnect');
  }

  /** Tells every app to reconnect, and resolves once the subjects have seen them go. */
  async disconnectAll(): Promise<void> {
    for (const connection of this.connections) this.reconnect(connection);
    await Promise.all(this.runningCloseHandlers);
  }

  private attempt(connection: Connection, work: () => Promise<void>): Promise<void> {
    return connection.inTurn(() =>
      work().catch((error: unknown) => {
        if (!(error instanceof ApiError)) this.log.error({ err: error }, 'A socket event failed');
        connection.send({ type: 'error', ...ApiError.from(error).body });
      }),
    );
  }

  private matching(recipients: string[]): Set<Connection> {
    return new Set(recipients.flatMap((address) => [...(this.byAddress.get(address) ?? [])]));
  }

  private deliver(event: BusEvent): void {
    if (event.kind === 'events_missed') return void this.disconnectAll();
    if (event.kind === 'message') {
      const json = JSON.stringify(event.message);
      for (const connection of this.matching(event.to)) connection.sendJson(json);
      return;
    }
    for (const connection of this.matching([event.profile])) {
      const { id, sessionKey } = connection.actor;
      if (id !== event.profile) continue;
      if (event.kind === 'access_changed') this.reconnect(connection);
      else if (sessionKey !== event.except && sessionKey === (event.only ?? sessionKey))
        this.endSession(connection, event.reason);
    }
  }
}
