import { SECOND } from '@telehf/domain/time';

const PROBE_INTERVAL = 2.5 * SECOND;
const LARGE_MESSAGE = '.'.repeat(700);
const BITS_WITH_HEADERS = (LARGE_MESSAGE.length + 100) * 8;

/**
 * Measures a line without trying a larger picture, which would cost a thin one half a second of speech each time.
 * A large message follows a tiny one, and falls behind by the time that the line needs to carry it.
 */
export class LineProbe {
  private readonly channel: RTCDataChannel;
  private sentAt = -Infinity;
  private tinyCameAt = -Infinity;

  /** `onMeasured` is about the incoming direction. */
  constructor(connection: RTCPeerConnection, onMeasured: (kbit: number) => void) {
    this.channel = connection.createDataChannel('probe', {
      negotiated: true,
      id: 0,
      ordered: false,
      maxRetransmits: 0,
    });
    this.channel.addEventListener('message', ({ data }) => {
      if (data === LARGE_MESSAGE) onMeasured(BITS_WITH_HEADERS / (performance.now() - this.tinyCameAt));
      else this.tinyCameAt = performance.now();
    });
  }

  sendIfDue(): void {
    const now = performance.now();
    if (this.channel.readyState !== 'open' || now - this.sentAt < PROBE_INTERVAL) return;
    this.sentAt = now;
    this.channel.send('.');
    this.channel.send(LARGE_MESSAGE);
  }
}
