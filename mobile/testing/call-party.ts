import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';

import type { ServerMessage } from '@telehf/domain/socket';
import type { Party } from '@telehf/domain/visits/states';

import { Devices, type Wishes } from '@/lib/call/devices';
import { CallEngine } from '@/lib/call/engine';
import type { CallSocket } from '@/lib/call/membership';
import { withMet } from '@/lib/visits/ringing';

import type { Programme, TestUser } from '../../server/src/testing/programme';
import { openSocket, type TestSocket } from '../../server/src/testing/socket';
import { FakeCallMedia } from './fake-call-media';

/** One side's app in a visit: the real engine on a real socket, with made-up devices. */
export class CallParty {
  readonly media = new FakeCallMedia();
  /** Arrivals that the app does not ring for. */
  known: string[] = [];
  /** Messages sent and received, which stops growing once all is said. */
  traffic = 0;
  call: { engine: CallEngine; devices: Devices } | undefined;
  socket: TestSocket | undefined;
  private readonly onMessage = new Set<(message: ServerMessage) => void>();
  private readonly onStatus = new Set<(isOpen: boolean) => void>();

  constructor(
    private readonly programme: Programme,
    readonly user: TestUser,
    readonly party: Party,
    private readonly visitId: string,
  ) {}

  async connect(): Promise<void> {
    this.socket = await openSocket(this.programme.app, this.user.token);
    this.socket.socket.on('message', (data: Buffer) => this.receive(JSON.parse(data.toString()) as ServerMessage));
    for (const listener of [...this.onStatus]) listener(true);
  }

  /** Resolves once the server has noticed. */
  async disconnect(): Promise<void> {
    this.socket?.socket.terminate();
    this.socket = undefined;
    for (const listener of [...this.onStatus]) listener(false);
    while ([...this.programme.hub.connections].some(({ actor }) => actor.id === this.user.id)) await nextTurn();
  }

  async join(wishes: Wishes = { microphone: true, camera: true }): Promise<void> {
    const devices = new Devices(this.media, wishes);
    await devices.start();
    const engine = new CallEngine({
      visitId: this.visitId,
      party: this.party,
      devices,
      media: this.media,
      socket: this.callSocket(),
      newId: randomUUID,
      onChange: ({ ending }) => ending && (this.call = undefined),
    });
    this.call = { engine, devices };
    engine.start();
  }

  /** The page goes without a word to the server, and comes back into its call. */
  async reload(): Promise<void> {
    const wishes = this.call?.devices.wishes;
    await this.disconnect();
    this.call?.engine.end('hung_up');
    this.known = [];
    await this.connect();
    if (wishes) await this.join(wishes);
  }

  private receive(message: ServerMessage): void {
    if (message.type === 'pong' || !this.socket) return;
    this.traffic++;
    if (message.type === 'visit.state' && this.call) this.known = withMet(this.known, message, this.party);
    for (const listener of [...this.onMessage]) listener(message);
  }

  private callSocket(): CallSocket {
    const isOpen = (): boolean => this.socket !== undefined;
    return {
      get isOpen() {
        return isOpen();
      },
      send: (message) => {
        this.traffic++;
        this.socket?.send(message);
        return isOpen();
      },
      onMessage: (listener) => (this.onMessage.add(listener), () => void this.onMessage.delete(listener)),
      onStatus: (listener) => (this.onStatus.add(listener), () => void this.onStatus.delete(listener)),
    };
  }
}
