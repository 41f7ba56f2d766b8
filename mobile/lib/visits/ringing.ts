import type { VisitState } from '@telehf/domain/visits/messages';
import type { Visit } from '@telehf/domain/visits/schemas';
import { otherParty, type Party } from '@telehf/domain/visits/states';

import { isWaitedFor, joinRefusal } from './joining';

/** Names the other side's present stay in a call. When they hang up and call back, it is a new one. */
export function arrivalIn({ join_ids }: Pick<Visit | VisitState, 'join_ids'>, party: Party): string {
  return join_ids?.[otherParty(party)] ?? '';
}

/** For a state of the call that this party is in: whoever hangs up knows that the one they were with is still there. */
export function withMet(known: string[], state: VisitState, party: Party): string[] {
  const arrival = arrivalIn(state, party);
  return state.join_ids[party] && arrival && !known.includes(arrival) ? [...known, arrival] : known;
}

/** The visit in which someone is waiting for this party, unless their arrival is among the `known` ones. */
export function ringingVisit(visits: Visit[], party: Party, known: string[], now: number): Visit | undefined {
  return visits.find(
    (visit) => isWaitedFor(visit, party) && !joinRefusal(visit, party, now) && !known.includes(arrivalIn(visit, party)),
  );
}
