import { MINUTE } from '../time';

export const CLOCK_TOLERANCE = 2 * MINUTE;

/** What to add to the phone's times. A small difference is network delay, and is left alone. */
export function clockShift(phoneTime: number, serverTime: number): number {
  const difference = serverTime - phoneTime;
  return Math.abs(difference) > CLOCK_TOLERANCE ? difference : 0;
}

/** Whether the phone's clock was set between its last contact, when it needed `knownShift`, and a request that needs `shift`. */
export function wasClockSet(knownShift: number | undefined, shift: number): boolean {
  return Math.abs((knownShift ?? shift) - shift) > CLOCK_TOLERANCE;
}

export interface PhoneStamp {
  /** When the patient acted, by the phone's clock. */
  actedAt: number;
  /** When the request left, by the phone's clock. */
  sentAt?: number;
  /** The last server time that the phone saw before the patient acted. */
  lastContact?: number;
}

/** When the patient acted by the server's clock, or null if the phone's clock changed since and nobody can know. */
export function trueTime({ actedAt, sentAt, lastContact }: PhoneStamp, now: number): number | null {
  const shifted = actedAt + clockShift(sentAt ?? now, now);
  const isPossible = shifted <= now + CLOCK_TOLERANCE && shifted >= (lastContact ?? 0) - CLOCK_TOLERANCE;
  return isPossible ? shifted : null;
}

export function parseOptionalInstant(value: string | null | undefined): number | undefined {
  return value ? Date.parse(value) : undefined;
}
