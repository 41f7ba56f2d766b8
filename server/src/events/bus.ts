import type { ServerMessage } from '@telehf/domain/socket';

export type BusEvent =
  | { kind: 'message'; to: string[]; message: ServerMessage }
  | { kind: 'sessions_ended'; reason: string; profile: string; only?: string; except?: string }
  // Makes one user's apps reconnect, so that they hear and show only what that user may now see.
  | { kind: 'access_changed'; profile: string }
  // Makes every app reconnect, which checks its session again and lets it catch up.
  | { kind: 'events_missed' };

/** Carries events to the sockets of every server of the programme. One server's events arrive in their order. */
export interface Bus {
  /** False while the other servers cannot be heard. */
  readonly isListening: boolean;
  listen(): Promise<void>;
  publish(event: BusEvent): void;
  subscribe(listener: (event: BusEvent) => void): void;
}

export class LocalBus implements Bus {
  isListening = true;
  private readonly listeners: ((event: BusEvent) => void)[] = [];

  listen(): Promise<void> {
    return Promise.resolve();
  }

  publish(event: BusEvent): void {
    for (const listener of this.listeners) listener(event);
  }

  subscribe(listener: (event: BusEvent) => void): void {
    this.listeners.push(listener);
  }
}
