import { spawn } from 'node:child_process';
import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { freePort } from '../../scripts/free-port';

const LOOPBACK = '127.0.0.1';
const SECRET = 'made-up-relay-secret';
const SHIPPED = new URL('../../deploy/turnserver.conf', import.meta.url);

/** A real coturn on loopback, behind a network whose faults a test can set. */
export interface Relay {
  settings: Record<string, string>;
  /** 0 loses nothing. */
  loseEvery(nthPacket: number): void;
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
  const routes = new Map<number, { back: Socket; isDead: boolean; packets: number }>();
  let nthPacket = 0;

  front.on('message', (packet, client) => {
    let route = routes.get(client.port);
    if (!route) {
      const opened = { back: createSocket('udp4').bind(0, LOOPBACK), isDead: false, packets: 0 };
      opened.back.on('message', (answer) => {
        const isLost = opened.isDead || (nthPacket > 0 && ++opened.packets % nthPacket === 0);
        if (!isLost) front.send(answer, client.port, LOOPBACK);
      });
      routes.set(client.port, (route = opened));
    }
    if (!route.isDead) route.back.send(packet, port, LOOPBACK);
  });

  return {
    settings: { TURN_URLS: `turn:${LOOPBACK}:${front.address().port}`, TURN_SECRET: SECRET },
    loseEvery: (nth) => void (nthPacket = nth),
    changeNetwork: () => routes.forEach((route) => (route.isDead = true)),
    async stop() {
      for (const socket of [front, ...[...routes.values()].map(({ back }) => back)]) socket.close();
      coturn.kill('SIGKILL');
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
