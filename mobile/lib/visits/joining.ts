import type { Role } from '@telehf/domain/accounts/roles';
import { SECOND } from '@telehf/domain/time';
import { factsOf, type Visit } from '@telehf/domain/visits/schemas';
import {
  JOIN_CLOSES_AFTER,
  JOIN_OPENS_BEFORE,
  NOTE_OVERDUE_AFTER,
  otherParty,
  type Party,
  type Refusal,
  step,
} from '@telehf/domain/visits/states';

import { formatTime } from '@/lib/format';

import { endOf } from './diary';

/** Charts and reloads wait this long when two meet, and leave the device to the call until its first picture. */
export const CONNECTING_TIME = 0.6 * SECOND;

export function joinRefusal(visit: Visit, party: Party, now: number): Refusal | undefined {
  if (party === 'assistant' && !visit.may_host) return 'not_host';
  const isAwaited = visit.present.includes(otherParty(party));
  return step(factsOf(visit), { type: 'join', party, isAwaited }, now).refusal;
}

export function firstJoinTime({ starts_at }: Visit): string {
  return formatTime(Date.parse(starts_at) - JOIN_OPENS_BEFORE);
}

export function lastJoinTime({ starts_at }: Visit): string {
  return formatTime(Date.parse(starts_at) + JOIN_CLOSES_AFTER);
}

/** Can be joined now or later. Judged by the clock too, since a cached status may be days old. */
export function isUpcoming(visit: Visit, party: Party, now: number): boolean {
  // A visit stays live until its note is written, but must not stand in front of the next one for days.
  const isLongPast = now > endOf(visit) + NOTE_OVERDUE_AFTER;
  if (isLongPast && visit.present.length === 0) return false;
  return [undefined, 'join_not_open'].includes(joinRefusal(visit, party, now));
}

export function isWaitedFor({ present }: Visit, party: Party): boolean {
  return present.includes(otherParty(party)) && !present.includes(party);
}

export function partyOf(role: Role): Party {
  return role === 'patient' ? 'patient' : 'assistant';
}

export function counterpartOf(visit: Visit, party: Party): string {
  return party === 'patient' ? visit.assistant_name : visit.patient_name;
}
