import { SECOND } from '@telehf/domain/time';
import type { VisitState } from '@telehf/domain/visits/messages';
import { otherParty, type Party, RECONNECT_GRACE } from '@telehf/domain/visits/states';

import type { Devices } from './devices';
import { FIRST_GRADE } from './grades';
import { SAMPLE_INTERVAL } from './link-quality';
import type { CallMedia } from './media';
import { type CallSocket, Membership, type MembershipRefusal } from './membership';
import { PeerLink } from './peer-link';
import type { CallSignal, SideState } from './signals';

/** After this long without a connection the call says so. It goes on trying. */
const CONNECT_LIMIT = 15 * SECOND;
/** A link that dropped is restarted at once, and then given this long, which a slow relay needs. */
const RETRY_INTERVAL = 7 * SECOND;

export type Ending = MembershipRefusal | 'hung_up' | 'connection_lost';

export interface CallView {
  phase: 'joining' | 'waiting' | 'connecting' | 'connected' | 'reconnecting' | 'unreachable';
  ending?: Ending;
  remote: PeerLink['remote'];
  own: SideState;
  other: SideState;
  /** Whether the other side has been there since this join. */
  hasMet: boolean;
}

export interface CallOptions {
  visitId: string;
  party: Party;
  /** Already started. The engine closes them when the call ends. */
  devices: Devices;
  media: CallMedia;
  socket: CallSocket;
  newId(): string;
  onChange(view: CallView): void;
}

const UNKNOWN_SIDE: SideState = {
  microphone: true,
  camera: true,
  isMicrophoneLost: false,
  hearsNothing: false,
  isWeak: false,
  grade: FIRST_GRADE,
};

/** A visit's call from joining to leaving, the same on phones and in browsers. The assistant's side makes every offer. */
export class CallEngine {
  private membership: Membership | undefined;
  private link: PeerLink | undefined;
  private otherJoinId: string | undefined;
  private other = UNKNOWN_SIDE;
  private stopFollowingDevices: (() => void) | undefined;
  private toldConnected: boolean | undefined;
  private toldSide = '';
  private shownView = '';
  private hasMet = false;
  private hasConnected = false;
  private ending: Ending | undefined;
  private timer: ReturnType<typeof setInterval> | undefined;
  /** When each was last known to be in order, or last tried. */
  private times = { inCall: 0, linked: 0, retried: 0 };

  constructor(private readonly options: CallOptions) {}

  start(): void {
    const { devices, socket, visitId, party, newId } = this.options;
    devices.goOnAir();
    this.stopFollowingDevices = devices.subscribe(() => this.update());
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
    this.timer = setInterval(() => this.check(), SAMPLE_INTERVAL);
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
    this.stopFollowingDevices?.();
    this.options.devices.close();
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
      this.toldConnected = undefined;
      // A socket that comes back has often changed networks.
      if (this.options.party === 'assistant') this.restart();
    }
    if (!this.link) this.prepareLink();
    this.update();
  }

  /** Whoever waits gets ready meanwhile, which shortens the other's way in. */
  private prepareLink(): void {
    if (this.options.party === 'patient') this.openLink(undefined);
    else this.openLink(this.options.newId())?.prepareOffer();
  }

  private followSignal(signal: CallSignal): void {
    const isOfferer = this.options.party === 'assistant';
    if (signal.type === 'side') this.other = signal.state;
    else if (signal.type === 'restart') {
      // Both sides notice the same outage, and one restart serves both.
      if (isOfferer && Date.now() - this.times.retried > 2 * SECOND) this.restart();
    } else if (this.link?.claims(signal)) this.link.receive(signal);
    else if (!isOfferer && (signal.type === 'offer' || !this.link)) this.openLink(signal.link)?.receive(signal);
    this.update();
  }

  private openLink(id: string | undefined): PeerLink | undefined {
    const { membership } = this;
    if (!membership) return undefined;
    this.closeLink();
    this.link = new PeerLink({
      id,
      media: this.options.media,
      iceServers: membership.iceServers,
      send: (signal) => membership.send(signal),
      onChange: () => this.update(),
    });
    this.sendTracks();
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
      link.measure(this.other);
    } else if (now - times.inCall >= RECONNECT_GRACE) {
      return this.end('connection_lost');
    } else if (this.otherJoinId) link?.quality.noteUnconnected(now - times.linked);
    if (!(membership?.isHeld && link?.isConnected) && now - times.retried >= RETRY_INTERVAL) {
      times.retried = now;
      if (membership?.isHeld) this.restart();
      else membership?.join();
    }
    this.update();
  }

  private get own(): SideState {
    const { wishes, lost } = this.options.devices.view;
    const { isSilent = false, isWeak = false, grade = FIRST_GRADE } = this.link?.quality ?? {};
    return {
      microphone: wishes.microphone,
      camera: wishes.camera && !lost.includes('camera'),
      isMicrophoneLost: lost.includes('microphone'),
      hearsNothing: isSilent,
      isWeak,
      grade,
    };
  }

  private get phase(): CallView['phase'] {
    if (this.link?.isConnected) return 'connected';
    if (!this.otherJoinId) return this.membership?.isHeld ? 'waiting' : 'joining';
    if (Date.now() - this.times.linked >= CONNECT_LIMIT) return 'unreachable';
    return this.hasConnected ? 'reconnecting' : 'connecting';
  }

  private sendTracks(): void {
    const { devices } = this.options;
    this.link?.sendTracks(
      { microphone: devices.track('microphone'), camera: devices.track('camera') },
      this.other.grade,
    );
  }

  /** Brings the tracks, the server, the other side and the screen in line with the state. */
  private update(): void {
    if (this.ending) return;
    const { own } = this;
    const connected = this.link?.isConnected ?? false;
    this.sendTracks();
    if (connected) this.hasConnected = true;

    if (this.membership?.isHeld && this.toldConnected !== connected) {
      this.toldConnected = connected;
      this.options.socket.send({ type: 'visit.media', visit_id: this.options.visitId, connected });
    }
    if (this.otherJoinId && this.toldSide !== JSON.stringify(own)) {
      this.toldSide = JSON.stringify(own);
      this.membership?.send({ type: 'side', state: own });
    }
    this.show();
  }

  private show(): void {
    const { phase, ending, own, other, hasMet } = this;
    const facts = { phase, ending, own, other, hasMet };
    const remote = this.link?.remote ?? {};
    const shown = JSON.stringify([facts, remote.microphone?.id, remote.camera?.id]);
    if (shown === this.shownView) return;
    this.shownView = shown;
    this.options.onChange({ ...facts, remote });
  }
}
