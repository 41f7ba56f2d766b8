import { once } from 'node:events';

import type { ServerMessage } from '@telehf/domain/socket';
import { WebSocket } from 'ws';

import type { App } from '../http/app';

export interface TestSocket {
  socket: WebSocket;
  /** Everything received and not yet taken by `next`. */
  inbox: ServerMessage[];
  /** Resolves with the close code and the reason. */
  closed: Promise<[number, string]>;
  send(message: object): void;
  /** Takes the oldest message of that type, waiting for it if need be. */
  next(type: ServerMessage['type']): Promise<ServerMessage>;
  /** Resolves once this server has handled everything sent so far. */
  settle(): Promise<void>;
}

/** A real socket on loopback. The server starts to listen if it does not yet. */
export async function openSocket(app: App, token: string): Promise<TestSocket> {
  if (!app.server.listening) await app.listen({ host: '127.0.0.1', port: 0 });
  const socket = new WebSocket(`${app.listeningOrigin.replace('http', 'ws')}/ws?token=${token}`);
  const inbox: ServerMessage[] = [];
  socket.on('message', (data: Buffer) => inbox.push(JSON.parse(data.toString()) as ServerMessage));
  const closed = new Promise<[number, string]>((resolve) => {
    socket.on('close', (code, reason) => resolve([code, reason.toString()]));
  });
  await once(socket, 'open');

  const send: TestSocket['send'] = (message) => socket.send(JSON.stringify(message));
  const next: TestSocket['next'] = async (type) => {
    const found = inbox.find((message) => message.type === type);
    if (!found) return once(socket, 'message').then(() => next(type));
    inbox.splice(inbox.indexOf(found), 1);
    return found;
  };
  async function settle(): Promise<void> {
    send({ type: 'ping' });
    await next('pong');
  }
  return { socket, inbox, closed, send, next, settle };
}
