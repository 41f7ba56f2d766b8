/** One direction of a poor connection. */
export interface Line {
  kbitPerSecond: number;
  delayMs: number;
  /** The share of packets that are dropped at random. */
  loss: number;
}

export const PERFECT_LINE: Line = { kbitPerSecond: Infinity, delayMs: 0, loss: 0 };

const IP_AND_UDP_HEADER_BYTES = 28;
/** A packet that would have to wait longer for its turn is dropped, as in a router. */
const LONGEST_QUEUE_MS = 500;

/** Carries packets in order, as slowly and as unreliably as the line is at that moment. */
export function carryOver(currentLine: () => Line, deliver: (packet: Buffer) => void): (packet: Buffer) => void {
  const underWay: Buffer[] = [];
  let freeAt = 0;
  return (packet) => {
    const { kbitPerSecond, delayMs, loss } = currentLine();
    const now = performance.now();
    if (freeAt - now > LONGEST_QUEUE_MS) return;
    freeAt = Math.max(freeAt, now) + ((packet.length + IP_AND_UDP_HEADER_BYTES) * 8) / kbitPerSecond;
    if (Math.random() < loss) return;
    underWay.push(packet);
    // Timers of different lengths can overtake each other, so each takes the oldest packet.
    setTimeout(() => deliver(underWay.shift() ?? packet), freeAt - now + delayMs);
  };
}
