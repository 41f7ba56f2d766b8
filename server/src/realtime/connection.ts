import { randomUUID } from 'node:crypto';

import type { ServerMessage } from '@telehf/domain/socket';
import type { WebSocket } from 'ws';

import type { Actor } from '../http/actor';

/** One open socket of a signed-in user. */
export class Connection {
  readonly id = randomUUID();
  /** Heartbeat checks since the last message. */
  silentChecks = 0;
  private backlog = Promise.resolve();

  constructor(
    readonly actor: Actor,
    readonly socket: WebSocket,
  ) {}

  send(message: ServerMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  /** Handles this socket's events one at a time, so that a candidate never overtakes its offer. */
  inTurn(work: () => Promise<void>): Promise<void> {
    this.backlog = this.backlog.then(work);
    return this.backlog;
  }
}
