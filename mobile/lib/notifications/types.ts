export type Trigger =
  | { type: 'date'; at: number }
  | { type: 'daily'; time: string }
  /** The weekday is ISO: 1 is Monday. */
  | { type: 'weekly'; time: string; weekday: number };

export interface Message {
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

/** A later one with the same id takes its place. */
export interface IdentifiedMessage extends Message {
  id: string;
}

export interface PlannedNotification extends IdentifiedMessage {
  trigger: Trigger;
}

/** `unasked` means that the app may still ask. After `denied`, only the system's settings help. */
export type Permission = 'allowed' | 'unasked' | 'denied' | 'unsupported';
