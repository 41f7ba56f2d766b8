import { SECOND } from '@telehf/domain/time';
import type { VisitState } from '@telehf/domain/visits/messages';
import { otherParty, type Party, RECONNECT_GRACE } from '@telehf/domain/visits/states';

import type { CallMedia, Facing } from './media';
import { type CallSocket, Membership, type MembershipRefusal } from './membership';
import { PeerLink } from './peer-link';
import type { CallSignal, SideState } from './signals';

/** After this long without a connection the call says so. It goes on trying. */
const CONNECT_LIMIT = 15 * SECOND;
/** A link that dropped is restarted at once, and then given this long, which a slow relay needs. */
const RETRY_INTERVAL = 7 * SECOND;

export type Ending = MembershipRefusal | 'hung_up' | 'connection_lost' | 'no_microphone';

export interface CallView {
  phase: 'joining' | 'waiting' | 'connecting' | 'connected' | 'reconnecting' | 'unreachable';
  ending?: Ending;
  local?: MediaStream;
  remote?: MediaStream;
  own: SideState;
  other: SideState;
  /** Whether the other side has been there since this join. */
  hasMet: boolean;
  hasCamera: boolean;
  facing: Facing;
  isLoudspeakerOn: boolean;
}

export interface CallOptions {
  visitId: string;
  party: Party;
  withCamera: boolean;
  media: CallMedia;
  socket: CallSocket;
  newId(): string;
  onChange(view: CallView): void;
}

const UNKNOWN_SIDE: SideState = { microphone: true, camera: true, isWeak: false };

/** A visit's call from joining to leaving, the same on phones and in browsers. The assistant's side makes every offer. */
export class CallEngine {
  private local: MediaStream | undefined;
  private membership: Membership | undefined;
  private link: PeerLink | undefined;
  private otherJoinId: string | undefined;
  private other = UNKNOWN_SIDE;
  private wishes = { microphone: true, camera: true, loudspeaker: true, facing: 'user' as Facing };
  private isTurningCamera = false;
  private toldSide = '';
  private shownView = '';
  private hasMet = false;
  private hasConnected = false;
  private ending: Ending | undefined;
  private timer: ReturnType<typeof setInterval> | undefined;
  /** When each was last known to be in order, or last tried. */
  private times = { inCall: 0, linked: 0, retried: 0 };

  constructor(private readonly options: CallOptions) {}

  async start(): Promise<void> {
    const { media, socket, visitId, party, withCamera, newId } = this.options;
    const local = await media.open(withCamera).catch(() => undefined);
    if (!local) return this.end('no_microphone');
    if (this.ending) return media.close(local);
    this.local = local;
    const now = Date.now();
    this.times = { inCall: now, linked: now, retried: now };
    this.membership = new Membership(
      socket,
      { visitId, party, joinId: newId() },
      {
        onState: (state, hasArrival) => this.followState(state, hasArrival),
        onSignal: (signal) => this.followSignal(signal),
        onRefused: (refusal) => this.end(refusal),
      },
    );
    this.timer = setInterval(() => this.check(), SECOND);
    this.update();
  }

  toggle(what: 'microphone' | 'camera' | 'loudspeaker'): void {
    this.wishes[what] = !this.wishes[what];
    if (what === 'loudspeaker') this.options.media.setLoudspeaker?.(this.wishes.loudspeaker);
    this.update();
  }

  async turnCamera(): Promise<void> {
    const { local, wishes } = this;
    const { media } = this.options;
    if (!local || this.isTurningCamera) return;
    this.isTurningCamera = true;
    const facing = wishes.facing === 'user' ? 'environment' : 'user';
    try {
      await media.turnCamera(local, facing);
      wishes.facing = facing;
    } catch {
      // If the first camera does not come back either, the call goes on with sound.
      await media.turnCamera(local, wishes.facing).catch(() => undefined);
    }
    this.isTurningCamera = false;
    if (this.ending) for (const track of local.getTracks()) track.stop();
    this.update();
  }

  /** Looks for a new route to the other side, as after a change of network. */
  restart(): void {
    if (!this.otherJoinId || !this.membership?.isHeld) return;
    this.times.retried = Date.now();
    if (this.options.party === 'patient') return this.membership.send({ type: 'restart' });
    (this.link ?? this.openLink(this.options.newId()))?.offer();
  }

  end(ending: Ending): void {
    if (this.ending) return;
    this.ending = ending;
    clearInterval(this.timer);
    this.membership?.leave();
    this.closeLink();
    if (this.local) this.options.media.close(this.local);
    this.local = undefined;
    this.show();
  }

  private followState({ join_ids }: VisitState, hasArrival: boolean): void {
    const joinId = join_ids[otherParty(this.options.party)];
    const isNewJoin = joinId !== this.otherJoinId;
    if (isNewJoin) {
      if (this.otherJoinId) {
        this.closeLink();
        this.other = UNKNOWN_SIDE;
      }
      this.otherJoinId = joinId;
      this.hasMet = true;
      this.times.linked = this.times.retried = Date.now();
    }
    if (isNewJoin || hasArrival) {
      this.toldSide = '';
      // A socket that comes back has often changed networks.
      if (this.options.party === 'assistant') this.restart();
    }
    this.update();
  }

  private followSignal(signal: CallSignal): void {
    const isOfferer = this.options.party === 'assistant';
    if (signal.type === 'side') this.other = signal.state;
    else if (signal.type === 'restart') {
      // Both sides notice the same outage, and one restart serves both.
      if (isOfferer && Date.now() - this.times.retried > 2 * SECOND) this.restart();
    } else if (this.link && (signal.link ?? this.link.id) === this.link.id) this.link.receive(signal);
    else if (!isOfferer && (signal.type === 'offer' || !this.link)) this.openLink(signal.link)?.receive(signal);
    this.update();
  }

  private openLink(id: string | undefined): PeerLink | undefined {
    const { local, membership } = this;
    if (!local || !membership) return undefined;
    this.closeLink();
    const connection = this.options.media.createConnection({
      iceServers: membership.iceServers,
      bundlePolicy: 'max-bundle',
    });
    this.link = new PeerLink({
      id,
      connection,
      local,
      send: (signal) => membership.send(signal),
      onChange: () => this.update(),
    });
    return this.link;
  }

  private closeLink(): void {
    this.link?.close();
    this.link = undefined;
    this.hasConnected = false;
  }

  private check(): void {
    const { membership, link, times } = this;
    const now = Date.now();
    if (membership?.isHeld) times.inCall = now;
    // While sound still flows, the server may only be restarting, and it is the server's to abort the visit.
    if (link?.isConnected) {
      times.linked = now;
      link.measure();
    } else if (now - times.inCall >= RECONNECT_GRACE) {
      return this.end('connection_lost');
    }
    if (!(membership?.isHeld && link?.isConnected) && now - times.retried >= RETRY_INTERVAL) {
      times.retried = now;
      if (membership?.isHeld) this.restart();
      else membership?.join();
    }
    this.update();
  }

  private get hasCamera(): boolean {
    return this.isTurningCamera || Boolean(this.local?.getVideoTracks().length);
  }

  private get own(): SideState {
    const { microphone, camera } = this.wishes;
    return { microphone, camera: camera && this.hasCamera, isWeak: this.link?.quality.isWeak ?? false };
  }

  private get phase(): CallView['phase'] {
    if (this.link?.isConnected) return 'connected';
    if (!this.otherJoinId) return this.membership?.isHeld ? 'waiting' : 'joining';
    if (Date.now() - this.times.linked >= CONNECT_LIMIT) return 'unreachable';
    return this.hasConnected ? 'reconnecting' : 'connecting';
  }

  /** Brings the tracks, the other side and the screen in line with the state. */
  private update(): void {
    if (this.ending || !this.local) return;
    const { own, link } = this;
    const [camera] = this.local.getVideoTracks();
    for (const track of this.local.getAudioTracks()) track.enabled = own.microphone;
    if (camera) camera.enabled = own.camera;
    link?.sendVideo(camera && own.camera && !own.isWeak && !this.other.isWeak ? camera : null);
    if (link?.isConnected) this.hasConnected = true;

    if (this.otherJoinId && this.toldSide !== JSON.stringify(own)) {
      this.toldSide = JSON.stringify(own);
      this.membership?.send({ type: 'side', state: own });
    }
    this.show();
  }

  private show(): void {
    const { phase, ending, local, own, other, hasMet, hasCamera } = this;
    const { facing, loudspeaker: isLoudspeakerOn } = this.wishes;
    const facts = { phase, ending, own, other, hasMet, hasCamera, facing, isLoudspeakerOn };
    const remote = this.link?.remote;
    const shown = JSON.stringify([facts, local?.id, remote?.id, this.link?.id]);
    if (shown === this.shownView) return;
    this.shownView = shown;
    this.options.onChange({ ...facts, local, remote });
  }
}
