import type { ServerMessage } from '@telehf/domain/socket';
import type { IceServer, VisitState } from '@telehf/domain/visits/messages';
import { isOver, type Party } from '@telehf/domain/visits/states';

import type { LiveSocket } from '@/lib/realtime/live-socket';

import { type CallSignal, callSignal } from './signals';

export type CallSocket = Pick<LiveSocket, 'isOpen' | 'send' | 'onMessage' | 'onStatus'>;

const REFUSALS = ['replaced', 'visit_over', 'join_not_open', 'join_closed', 'not_host', 'not_found'] as const;
export type MembershipRefusal = (typeof REFUSALS)[number];

interface MembershipListener {
  /** `hasArrival` says that one of the two has just joined or come back, and so may have missed signals. */
  onState(state: VisitState, hasArrival: boolean): void;
  onSignal(signal: CallSignal): void;
  onRefused(refusal: MembershipRefusal): void;
}

/** This device's place in a visit's call. It takes the place up again whenever the socket returns. */
export class Membership {
  isHeld = false;
  iceServers: IceServer[] = [];
  private latest: VisitState | undefined;
  private wasHeld = false;
  private readonly stops: (() => void)[];

  constructor(
    private readonly socket: CallSocket,
    private readonly own: { visitId: string; party: Party; joinId: string },
    private readonly listener: MembershipListener,
  ) {
    this.stops = [socket.onMessage((message) => this.receive(message)), socket.onStatus(() => this.join())];
    this.join();
  }

  join(): void {
    this.isHeld = false;
    this.socket.send({
      type: 'visit.join',
      visit_id: this.own.visitId,
      join_id: this.own.joinId,
      resume: this.wasHeld,
    });
  }

  send(data: CallSignal): void {
    if (this.isHeld) this.socket.send({ type: 'signal', visit_id: this.own.visitId, data });
  }

  leave(): void {
    for (const stop of this.stops) stop();
    this.isHeld = false;
    this.socket.send({ type: 'visit.leave', visit_id: this.own.visitId });
  }

  private receive(message: ServerMessage): void {
    if (message.type === 'error') {
      const refusal = REFUSALS.find((code) => code === message.error);
      if (refusal) this.listener.onRefused(refusal);
    } else if (message.type === 'visit.state' && message.visit_id === this.own.visitId) {
      this.follow(message);
    } else if (message.type === 'signal' && message.visit_id === this.own.visitId) {
      const signal = callSignal.safeParse(message.data).data;
      if (signal && this.wasHeld) this.listener.onSignal(signal);
    }
  }

  private follow(state: VisitState): void {
    const isNews = state.revision > (this.latest?.revision ?? -1);
    const latest = isNews || !this.latest ? state : this.latest;
    this.latest = latest;
    if (isOver(latest.status)) return this.listener.onRefused('visit_over');
    if (state.ice_servers) {
      this.iceServers = state.ice_servers;
      this.isHeld = this.wasHeld = true;
    }
    if (!this.isHeld || !(isNews || state.ice_servers)) return;
    // The place is gone or taken. Asking for it again either regains it or learns why not.
    if (latest.join_ids[this.own.party] !== this.own.joinId) return this.join();
    this.listener.onState(latest, state.arrived !== undefined);
  }
}
