import { spawn } from 'node:child_process';
import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { freePort } from '../../scripts/free-port';
import { carryOver, type Line, PERFECT_LINE } from './line';

const LOOPBACK = '127.0.0.1';
const SECRET = 'made-up-relay-secret';
const SHIPPED = new URL('../../deploy/turnserver.conf', import.meta.url);

interface Route {
  back: Socket;
  isDead: boolean;
  sendUp(packet: Buffer): void;
}

/** A real coturn on loopback, behind a network whose faults a test can set. */
export interface Relay {
  settings: Record<string, string>;
  /** Reaches coturn over TCP alone, and past the faulty network. */
  tcpUrl: string;
  /** Every device that uses the relay has such a line of its own, from it and to it. */
  setLine(up: Line, down?: Line): void;
  /** As when a phone leaves the Wi-Fi: every route in use goes dead, and only new ones work. */
  changeNetwork(): void;
  stop(): Promise<void>;
}

/** With the shipped configuration. Its only peers are on loopback, so that is allowed unless `isAsShipped`. */
export async function startRelay(program: string, isAsShipped: boolean): Promise<Relay> {
  const folder = mkdtempSync(join(tmpdir(), 'telehf-relay-'));
  const port = await freePort();
  const left = isAsShipped
    ? /^(listening-port|log-file)=.*/gm
    : /^((listening-port|log-file)=|denied-peer-ip=(127|::)).*/gm;
  const lines = [
    readFileSync(SHIPPED, 'utf8').replace(left, ''),
    ...[`listening-ip=${LOOPBACK}`, `relay-ip=${LOOPBACK}`, `listening-port=${port}`, `static-auth-secret=${SECRET}`],
    ...['log-file=stdout', `pidfile=${join(folder, 'pid')}`, `userdb=${join(folder, 'users')}`, 'relay-threads=1'],
    isAsShipped ? '' : 'allow-loopback-peers',
  ];
  writeFileSync(join(folder, 'turnserver.conf'), lines.join('\n'));
  const coturn = spawn(program, ['-c', join(folder, 'turnserver.conf')], { stdio: 'ignore' });
  const exited = once(coturn, 'exit');

  const front = createSocket('udp4').bind(0, LOOPBACK);
  await once(front, 'listening');
  const routes = new Map<number, Route>();
  let line = { up: PERFECT_LINE, down: PERFECT_LINE };

  function openRoute(clientPort: number): void {
    const back = createSocket('udp4').bind(0, LOOPBACK);
    const carry = (way: keyof typeof line, socket: Socket, to: number): ((packet: Buffer) => void) =>
      carryOver(
        () => line[way],
        (packet) => route.isDead || socket.send(packet, to, LOOPBACK),
      );
    const route: Route = { back, isDead: false, sendUp: carry('up', back, port) };
    back.on('message', carry('down', front, clientPort));
    routes.set(clientPort, route);
  }
  const killRoutes = (): void => routes.forEach((route) => (route.isDead = true));

  front.on('message', (packet, client) => {
    if (!routes.has(client.port)) openRoute(client.port);
    routes.get(client.port)?.sendUp(packet);
  });

  return {
    settings: { TURN_URLS: `turn:${LOOPBACK}:${front.address().port}`, TURN_SECRET: SECRET },
    tcpUrl: `turn:${LOOPBACK}:${port}?transport=tcp`,
    setLine: (up, down = up) => void (line = { up, down }),
    changeNetwork: killRoutes,
    async stop() {
      killRoutes();
      for (const socket of [front, ...[...routes.values()].map(({ back }) => back)]) socket.close();
      coturn.kill('SIGKILL');
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
