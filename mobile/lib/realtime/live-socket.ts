import { PING_INTERVAL, type ServerMessage } from '@telehf/domain/socket';
import { SECOND } from '@telehf/domain/time';

/** Quick at first, because a call is given up after 15 seconds without a socket. */
const RECONNECT_DELAYS = [0.3, 0.5, 1, 1, 1, 2, 2, 2, 2, 2, 2, 5, 10].map((seconds) => seconds * SECOND);
const LATER_RECONNECT_DELAY = 30 * SECOND;

type Listener<Value> = (value: Value) => void;

function subscribe<Value>(listeners: Set<Listener<Value>>, listener: Listener<Value>): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** The app's one socket. It reconnects by itself, and notices when a socket only looks open. */
export class LiveSocket {
  isOpen = false;
  private url: string | null = null;
  private socket: WebSocket | undefined;
  private failures = 0;
  private longestDelay = LATER_RECONNECT_DELAY;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isAnswerOwed = false;
  private readonly messageListeners = new Set<Listener<ServerMessage>>();
  private readonly statusListeners = new Set<Listener<boolean>>();

  /** Null disconnects. `longestDelay` caps the wait between two attempts. */
  connectTo(url: string | null, longestDelay = LATER_RECONNECT_DELAY): void {
    this.url = url;
    this.longestDelay = longestDelay;
    this.failures = 0;
    this.drop();
    this.open();
  }

  /** Skips the backoff, or tests an open socket, when the network may have changed. */
  nudge(): void {
    if (!this.socket) this.open();
    else if (this.isOpen && !this.isAnswerOwed) this.beat();
  }

  /** False if there is no connection. Nothing is buffered. */
  send(message: { type: string } & Record<string, unknown>): boolean {
    if (this.isOpen) this.socket?.send(JSON.stringify(message));
    return this.isOpen;
  }

  onMessage(listener: Listener<ServerMessage>): () => void {
    return subscribe(this.messageListeners, listener);
  }

  /** Told of every opening, and of every loss or failed attempt. */
  onStatus(listener: Listener<boolean>): () => void {
    return subscribe(this.statusListeners, listener);
  }

  private open(): void {
    if (!this.url) return;
    const socket = new WebSocket(this.url);
    this.socket = socket;
    socket.onopen = () => {
      this.failures = 0;
      this.isAnswerOwed = false;
      this.after(PING_INTERVAL, () => this.beat());
      this.announce(true);
    };
    socket.onmessage = ({ data }) => {
      this.isAnswerOwed = false;
      const message = JSON.parse(String(data)) as ServerMessage;
      for (const listener of [...this.messageListeners]) listener(message);
    };
    socket.onclose = () => this.reconnectLater();
    this.after(2 * PING_INTERVAL, () => this.reconnectLater());
  }

  private beat(): void {
    if (this.isAnswerOwed) return this.reconnectLater();
    this.isAnswerOwed = true;
    this.send({ type: 'ping' });
    this.after(PING_INTERVAL, () => this.beat());
  }

  private reconnectLater(): void {
    const delay = Math.min(RECONNECT_DELAYS[this.failures++] ?? Infinity, this.longestDelay);
    this.drop();
    // Spread out, so that a restarted server does not meet every phone at once.
    this.after(delay * (0.75 + Math.random() / 2), () => this.open());
  }

  private drop(): void {
    clearTimeout(this.timer);
    const { socket } = this;
    if (!socket) return;
    this.socket = undefined;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    this.announce(false);
  }

  private after(delay: number, action: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, delay);
  }

  private announce(isOpen: boolean): void {
    this.isOpen = isOpen;
    for (const listener of [...this.statusListeners]) listener(isOpen);
  }
}

export const liveSocket = new LiveSocket();
