import type { Role } from '@telehf/domain/accounts/roles';
import type { ServerMessage } from '@telehf/domain/socket';

/** Everyone who matches any of these. */
export interface Audience {
  roles?: Role[];
  profiles?: string[];
  connections?: string[];
}

export type BusEvent =
  | { kind: 'message'; to: Audience; message: ServerMessage }
  | { kind: 'sessions_ended'; reason: string; profile: string; only?: string; except?: string };

/** Carries events to the sockets of every server of the programme. */
export interface Bus {
  publish(event: BusEvent): void;
  subscribe(listener: (event: BusEvent) => void): void;
}

export function createLocalBus(): Bus {
  const listeners: ((event: BusEvent) => void)[] = [];
  return {
    publish(event) {
      for (const listener of listeners) listener(event);
    },
    subscribe(listener) {
      listeners.push(listener);
    },
  };
}

export function messageTo(to: Audience, message: ServerMessage): BusEvent {
  return { kind: 'message', to, message };
}
