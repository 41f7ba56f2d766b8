import { factsOf, type Visit } from '@telehf/domain/visits/schemas';
import {
  NOTE_OVERDUE_AFTER,
  otherParty,
  type Party,
  plannedEnd,
  type Refusal,
  step,
} from '@telehf/domain/visits/states';
import { router } from 'expo-router';

export function joinRefusal(visit: Visit, party: Party, now: number): Refusal | undefined {
  return step(factsOf(visit), { type: 'join', party }, now).refusal;
}

/** Can be joined now or later. Judged by the clock too, since a cached status may be days old. */
export function isUpcoming(visit: Visit, party: Party, now: number): boolean {
  // A visit stays live until its note is written, but must not stand in front of the next one for days.
  const isLongPast = now > plannedEnd(Date.parse(visit.starts_at), visit.duration_min) + NOTE_OVERDUE_AFTER;
  if (isLongPast && visit.present.length === 0) return false;
  return [undefined, 'join_not_open'].includes(joinRefusal(visit, party, now));
}

export function isWaitedFor({ present }: Visit, party: Party): boolean {
  return present.includes(otherParty(party)) && !present.includes(party);
}

export function counterpartOf(visit: Visit, party: Party): string {
  return party === 'patient' ? visit.assistant_name : visit.patient_name;
}

export function openCall(visitId: string): void {
  router.navigate(`/call/${visitId}`);
}

/** Reads the call screen's `joined` parameter. Undefined before and after the call itself. */
export function callMode(joined: unknown): 'video' | 'sound' | undefined {
  return joined === 'video' || joined === 'sound' ? joined : undefined;
}
