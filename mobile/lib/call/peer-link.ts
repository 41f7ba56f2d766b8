import { LinkQuality, sampleOf } from './link-quality';
import type { LinkSignal } from './signals';

interface LinkOptions {
  id: string | undefined;
  connection: RTCPeerConnection;
  local: MediaStream;
  send(signal: LinkSignal): void;
  onChange(): void;
}

/** One peer connection to one join of the other party. */
export class PeerLink {
  readonly id: string | undefined;
  readonly quality = new LinkQuality();
  remote: MediaStream | undefined;
  private readonly connection: RTCPeerConnection;
  private videoSender: RTCRtpSender | undefined;
  private sentVideo: MediaStreamTrack | null = null;
  private earlyCandidates: RTCIceCandidateInit[] = [];
  private round = 0;
  private backlog = Promise.resolve();
  private isClosed = false;

  constructor(private readonly options: LinkOptions) {
    const { id, connection, local, onChange } = options;
    this.id = id;
    this.connection = connection;
    for (const track of local.getTracks()) {
      const sender = connection.addTrack(track, local);
      if (track.kind === 'video') [this.videoSender, this.sentVideo] = [sender, track];
    }
    connection.addEventListener('connectionstatechange', onChange);
    connection.addEventListener('track', ({ streams }) => {
      this.remote = streams[0] ?? this.remote;
      onChange();
    });
    connection.addEventListener('icecandidate', ({ candidate: found }) => {
      if (!found) return;
      const { candidate, sdpMid, sdpMLineIndex } = found;
      this.send({ type: 'candidate', candidate: { candidate, sdpMid, sdpMLineIndex } });
    });
  }

  get isConnected(): boolean {
    return this.connection.connectionState === 'connected';
  }

  /** Every offer after the first restarts ICE. */
  offer(): void {
    this.inTurn(async () => {
      const isFirst = this.round === 0;
      // Without it, an offerer who has no camera would not see the other side either.
      if (isFirst && !this.videoSender) this.connection.addTransceiver('video', { direction: 'recvonly' });
      await this.describe('offer', await this.connection.createOffer({ iceRestart: !isFirst }), ++this.round);
    });
  }

  receive(signal: LinkSignal): void {
    const { connection } = this;
    this.inTurn(async () => {
      if (signal.type === 'candidate') this.earlyCandidates.push(signal.candidate);
      else if (signal.type === 'offer' || (signal.round ?? this.round) === this.round) {
        await connection.setRemoteDescription({ type: signal.type, sdp: signal.sdp });
        if (signal.type === 'offer') await this.describe('answer', await connection.createAnswer(), signal.round);
      }
      if (!connection.remoteDescription) return;
      // A candidate from before a restart is refused, which does no harm.
      for (const candidate of this.earlyCandidates.splice(0))
        connection.addIceCandidate(candidate).catch(() => undefined);
    });
  }

  /** Null stops the video without a new negotiation. */
  sendVideo(track: MediaStreamTrack | null): void {
    if (track === this.sentVideo) return;
    this.sentVideo = track;
    this.inTurn(async () => this.videoSender?.replaceTrack(track));
  }

  measure(): void {
    this.inTurn(async () => {
      this.quality.add(sampleOf(await this.connection.getStats()));
      this.options.onChange();
    });
  }

  close(): void {
    this.isClosed = true;
    this.connection.close();
  }

  /** Sent before it is applied, so that no candidate can overtake it. */
  private async describe(
    type: 'offer' | 'answer',
    description: RTCSessionDescriptionInit,
    round?: number,
  ): Promise<void> {
    this.send({ type, sdp: description.sdp ?? '', round });
    await this.connection.setLocalDescription(description);
  }

  private send(signal: LinkSignal): void {
    if (!this.isClosed) this.options.send({ ...signal, link: this.id });
  }

  /** A step that fails leaves the link unconnected, which the engine notices, retries and reports. */
  private inTurn(work: () => Promise<void>): void {
    this.backlog = this.backlog.then(() => (this.isClosed ? undefined : work())).catch(() => undefined);
  }
}
