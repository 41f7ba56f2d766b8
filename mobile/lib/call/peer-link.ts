import { FIRST_GRADE, FULL_PICTURE, GRADES, SOUND_ONLY } from './grades';
import { LineProbe } from './line-probe';
import { LinkQuality } from './link-quality';
import { sampleOf } from './link-sample';
import { type CallMedia, type Source, SOURCES } from './media';
import type { LinkSignal, SideState } from './signals';
import { putSoundFirst } from './sound-first';

const TRACK_KINDS = { microphone: 'audio', camera: 'video' };
/** Leaves time for the copies of a lost packet to arrive. Only browsers take this hint. */
const WEAK_LINE_BUFFER_MS = 200;

type Tracks = Record<Source, MediaStreamTrack | null>;

interface LinkOptions {
  id: string | undefined;
  media: CallMedia;
  iceServers: RTCIceServer[];
  send(signal: LinkSignal): void;
  onChange(): void;
}

/** One peer connection to one join of the other party. */
export class PeerLink {
  readonly quality = new LinkQuality();
  /** Apart, since a browser plays no sound from a stream whose picture has yet to begin. */
  remote: Partial<Record<Source, MediaStream>> = {};
  private id: string | undefined;
  private preparedOffer: RTCSessionDescriptionInit | undefined;
  private readonly connection: RTCPeerConnection;
  /** Tracks that name the same stream are played in step. */
  private readonly carrier: MediaStream;
  private readonly probe: LineProbe;
  private readonly senders = new Map<Source, RTCRtpSender>();
  private tracks: Tracks = { microphone: null, camera: null };
  private grade = FIRST_GRADE;
  private appliedGrade: number | undefined;
  private earlyCandidates: RTCIceCandidateInit[] = [];
  private round = 0;
  private backlog = Promise.resolve();
  private isClosed = false;

  constructor(private readonly options: LinkOptions) {
    const { id, media, iceServers, onChange } = options;
    const connection = media.createConnection({ iceServers, bundlePolicy: 'max-bundle' });
    this.id = id;
    this.connection = connection;
    this.probe = new LineProbe(connection, (kbit) => this.quality.noteWidth(kbit));
    this.carrier = media.createStream([]);
    connection.addEventListener('connectionstatechange', onChange);
    connection.addEventListener('track', ({ track }) => {
      this.remote = { ...this.remote, [track.kind === 'audio' ? 'microphone' : 'camera']: media.createStream([track]) };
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

  /** A link that was opened ahead of the offer belongs to the first that it hears of. */
  claims({ link }: LinkSignal): boolean {
    this.id ??= link;
    return (link ?? this.id) === this.id;
  }

  prepareOffer(): void {
    this.inTurn(async () => {
      this.addSenders();
      this.preparedOffer = await this.connection.createOffer();
    });
  }

  /** Every offer after the first restarts ICE. */
  offer(): void {
    this.inTurn(async () => {
      const iceRestart = this.round > 0;
      this.addSenders();
      const offer = this.preparedOffer ?? (await this.connection.createOffer({ iceRestart }));
      this.preparedOffer = undefined;
      await this.describe('offer', offer, ++this.round);
    });
  }

  receive(signal: LinkSignal): void {
    const { connection } = this;
    this.inTurn(async () => {
      if (signal.type === 'candidate') this.earlyCandidates.push(signal.candidate);
      else if (signal.type === 'offer' || (signal.round ?? this.round) === this.round) {
        await connection.setRemoteDescription({ type: signal.type, sdp: signal.sdp });
        if (signal.type === 'offer') {
          this.addSenders();
          await this.describe('answer', await connection.createAnswer(), signal.round);
        }
      }
      if (!connection.remoteDescription) return;
      // A candidate from before a restart is refused, which does no harm.
      for (const candidate of this.earlyCandidates.splice(0))
        connection.addIceCandidate(candidate).catch(() => undefined);
    });
  }

  /** Changes what is sent, without a new negotiation. */
  sendTracks({ microphone, camera }: Tracks, grade: number): void {
    const tracks = { microphone, camera: grade === SOUND_ONLY ? null : camera };
    if (grade === this.grade && SOURCES.every((source) => tracks[source] === this.tracks[source])) return;
    this.tracks = tracks;
    this.grade = grade;
    this.inTurn(() => this.updateSenders());
  }

  measure(other: SideState): void {
    this.inTurn(async () => {
      const { connection, quality } = this;
      if (other.grade < FULL_PICTURE) this.probe.sendIfDue();
      quality.add(sampleOf(await connection.getStats()), !other.microphone);
      const sound = connection.getReceivers().find(({ track }) => track.kind === 'audio');
      if (sound) sound.jitterBufferTarget = quality.grade === SOUND_ONLY ? WEAK_LINE_BUFFER_MS : null;
      this.options.onChange();
    });
  }

  close(): void {
    this.isClosed = true;
    for (const stream of [this.carrier, ...Object.values(this.remote)]) this.options.media.close(stream);
    this.connection.close();
  }

  /** Both kinds go both ways from the start, so that a device that comes later only has to take its place. */
  private addSenders(): void {
    const { connection, carrier } = this;
    for (const source of SOURCES.filter((candidate) => !this.senders.has(candidate))) {
      const [track, kind] = [this.tracks[source], TRACK_KINDS[source]];
      if (track) connection.addTrack(track, carrier);
      const transceiver =
        connection.getTransceivers().find(({ receiver }) => receiver.track.kind === kind) ??
        connection.addTransceiver(kind, { streams: [carrier] });
      transceiver.direction = 'sendrecv';
      this.senders.set(source, transceiver.sender);
    }
  }

  private async updateSenders(): Promise<void> {
    const { grade, senders } = this;
    for (const [source, sender] of senders)
      if (sender.track !== this.tracks[source]) await sender.replaceTrack(this.tracks[source]);
    const picture = senders.get('camera');
    if (!picture || grade === this.appliedGrade) return;
    const parameters = picture.getParameters();
    for (const encoding of parameters.encodings) Object.assign(encoding, GRADES[grade]?.picture);
    await picture.setParameters(parameters);
    this.appliedGrade = grade;
  }

  /** Sent before it is applied, so that no candidate can overtake it. */
  private async describe(
    type: 'offer' | 'answer',
    description: RTCSessionDescriptionInit,
    round?: number,
  ): Promise<void> {
    this.send({ type, sdp: putSoundFirst(description.sdp ?? ''), round });
    await this.connection.setLocalDescription(description);
    this.inTurn(() => this.updateSenders());
  }

  private send(signal: LinkSignal): void {
    if (!this.isClosed) this.options.send({ ...signal, link: this.id });
  }

  /** A step that fails leaves the link unconnected, which the engine notices, retries and reports. */
  private inTurn(work: () => Promise<void>): void {
    this.backlog = this.backlog.then(() => (this.isClosed ? undefined : work())).catch(() => undefined);
  }
}
