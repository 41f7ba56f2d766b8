import * as z from 'zod';

import { MINUTE } from '../time';
import { instant } from '../wire';

export const CLOCK_TOLERANCE = 2 * MINUTE;

/** What a queued write says about the clock that stamped it. Some arrive as text, in a query. */
export const clockEvidence = z.object({
  last_contact: instant.nullish().describe('The last server time seen before the patient acted'),
  clock_shift: z.coerce.number().optional().describe('The milliseconds that the client’s clock was then behind'),
  clock_was_set: z
    .union([z.boolean(), z.stringbool()])
    .optional()
    .describe('Other queued writes show that the clock was set while this one waited'),
  delivered_at: instant.nullish().describe('When sent again after a restore: the server time of the first delivery'),
  delivered_clock_shift: z.coerce.number().optional().describe('The milliseconds that the clock was then behind'),
});
export type ClockEvidence = z.infer<typeof clockEvidence>;

export interface PhoneStamp extends ClockEvidence {
  /** When the patient acted, by the phone's clock. */
  acted_at: string;
  /** The time already given to the write before it, where that came in another request. */
  previousAt?: number;
}

export interface Arrival {
  /** When the request left, by the phone's clock. */
  sentAt?: number;
  now: number;
}

/** By the server's clock. */
export interface ServerTime {
  at: number;
  /** Set where the phone's clock was changed, so that `at` is only the best guess within it. */
  span: { earliest: number; latest: number } | null;
}

/** What to add to the phone's times. A small difference is network delay, and is left alone. */
export function clockShift(phoneTime: number, serverTime: number): number {
  const difference = serverTime - phoneTime;
  return differ(serverTime, phoneTime) ? difference : 0;
}

export function differ(time: number, otherTime: number): boolean {
  return Math.abs(time - otherTime) > CLOCK_TOLERANCE;
}

export function parseOptionalInstant(value: string | null | undefined): number | undefined {
  return value ? Date.parse(value) : undefined;
}

interface Clues {
  lastContact: number | undefined;
  deliveredAt: number;
  savedShift: number;
  /** The phone's time, corrected by what was known when it was saved. */
  ownTime: number;
  /** The readings of the phone's time that can be true, the likeliest first. */
  guesses: number[];
  wasClockSet: boolean;
  previousAt: number;
}

function cluesOf(stamp: PhoneStamp, { sentAt, now }: Arrival): Clues {
  const actedAt = Date.parse(stamp.acted_at);
  const lastContact = parseOptionalInstant(stamp.last_contact);
  const firstDelivery = parseOptionalInstant(stamp.delivered_at);
  const deliveredAt = Math.max(0, Math.min(firstDelivery ?? now, now));
  const deliveredShift =
    firstDelivery === undefined ? clockShift(sentAt ?? now, now) : Math.round(stamp.delivered_clock_shift ?? 0);
  const savedShift = Math.round(stamp.clock_shift ?? deliveredShift);
  const ownTime = actedAt + savedShift;
  const isPossible = (time: number): boolean =>
    time >= Math.max(0, (lastContact ?? 0) - CLOCK_TOLERANCE) && time <= deliveredAt + CLOCK_TOLERANCE;
  return {
    lastContact,
    deliveredAt,
    savedShift,
    ownTime,
    // The clock was set after the patient acted, or before, or it was right in between.
    guesses: [ownTime, actedAt + deliveredShift, ...(lastContact === undefined ? [] : [actedAt])].filter(isPossible),
    wasClockSet: stamp.clock_was_set === true || differ(savedShift, deliveredShift) || !isPossible(ownTime),
    previousAt: stamp.previousAt ?? -Infinity,
  };
}

/** The last contacts after which the clock was set. Everything saved since such a contact is in doubt. */
function doubtedContacts(queue: readonly Clues[]): Set<number | undefined> {
  const doubted = new Set(queue.filter((clues) => clues.wasClockSet).map((clues) => clues.lastContact));
  queue.forEach((later, index) => {
    const earlier = queue[index - 1];
    if (earlier?.lastContact === undefined || later.lastContact === undefined) return;
    if (later.lastContact < earlier.lastContact || later.lastContact >= earlier.deliveredAt) return;
    const ranBackwards = later.ownTime < earlier.ownTime - CLOCK_TOLERANCE;
    if (ranBackwards || differ(earlier.savedShift, later.savedShift)) doubted.add(earlier.lastContact);
  });
  doubted.delete(undefined);
  return doubted;
}

/** When the patient acted, for stamps in queue order. Where the clock was changed, the guesses keep that order. */
export function timeStamps<Stamp extends PhoneStamp>(
  stamps: readonly Stamp[],
  arrival: Arrival,
): (ServerTime & { stamp: Stamp })[] {
  const queue = stamps.map((stamp) => ({ stamp, ...cluesOf(stamp, arrival) }));
  const doubted = doubtedContacts(queue);

  let previous = -Infinity;
  const guessed = queue.map((clues) => {
    const isCertain = !clues.wasClockSet && !doubted.has(clues.lastContact);
    const guess = clues.guesses.find((time) => isCertain || time >= Math.max(previous, clues.previousAt));
    previous = guess ?? previous;
    return { ...clues, isCertain, guess };
  });

  // Walked backwards: a stamp with no possible reading goes just before the one behind it.
  let next = Infinity;
  const timed = guessed.reverse().map(({ stamp, isCertain, guess = Infinity, lastContact, deliveredAt }) => {
    const at = isCertain ? Math.min(guess, deliveredAt) : Math.min(guess, deliveredAt, next - 1);
    next = at;
    const earliest = Math.max(0, Math.min(lastContact ?? at, at));
    return { stamp, at, span: isCertain ? null : { earliest, latest: deliveredAt } };
  });
  return timed.reverse();
}

/** For a write that comes alone. One that names no time was made now. */
export function timeWrite(
  actedAt: string | null | undefined,
  write: ClockEvidence & { sent_at?: string | null },
  now: number,
): ServerTime {
  const stamps = actedAt ? [{ ...write, acted_at: actedAt }] : [];
  return timeStamps(stamps, { sentAt: parseOptionalInstant(write.sent_at), now })[0] ?? { at: now, span: null };
}
