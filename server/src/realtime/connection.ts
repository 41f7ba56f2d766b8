import { randomUUID } from 'node:crypto';

import type { ServerMessage } from '@telehf/domain/socket';
import type { WebSocket } from 'ws';

import type { Actor } from '../http/actor';
import { LIMITS } from '../http/limits';

/** One open socket of a signed-in user. */
export class Connection {
  readonly id = randomUUID();
  /** Heartbeat checks since the last message. */
  silentChecks = 0;
  messagesSinceCheck = 0;
  /** Once set, messages that still wait for their turn are dropped. */
  isSessionOver = false;
  private backlog = Promise.resolve();

  constructor(
    readonly actor: Actor,
    readonly socket: WebSocket,
  ) {}

  send(message: ServerMessage): void {
    this.sendJson(JSON.stringify(message));
  }

  /** An app that has stopped reading is dropped, and catches up when it is back. */
  sendJson(json: string): void {
    if (this.socket.bufferedAmount > LIMITS.socketUnreadBytes) this.socket.terminate();
    else this.socket.send(json);
  }

  /** Handles this socket's events one at a time, so that a candidate never overtakes its offer. */
  inTurn(work: () => Promise<void>): Promise<void> {
    this.backlog = this.backlog.then(work);
    return this.backlog;
  }
}
