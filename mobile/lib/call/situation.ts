import { factsOf, type Visit } from '@telehf/domain/visits/schemas';
import { LONG_WAIT, otherParty, type Party, step } from '@telehf/domain/visits/states';

import type { CallView } from './engine';

export type Situation =
  | 'picture'
  | 'weak'
  | 'no_camera'
  | 'connecting'
  | 'interrupted'
  | 'unreachable'
  | 'waiting'
  | 'long_wait'
  | 'missed'
  | 'left';

/** What the call shows in the other side's place. */
export function situationOf(view: CallView, visit: Visit, party: Party, now: number): Situation {
  const { phase, own, other, hasMet } = view;
  if (phase === 'connected') return !other.camera ? 'no_camera' : own.isWeak ? 'weak' : 'picture';
  if (phase === 'reconnecting') return 'interrupted';
  if (phase === 'unreachable') return phase;
  if (phase !== 'waiting') return 'connecting';
  // Someone who only looked in earlier has not left this call, and is still to be waited for.
  if (hasMet) return 'left';
  if (step(factsOf(visit), { type: 'join', party: otherParty(party) }, now).refusal === 'join_closed') return 'missed';
  return now >= Date.parse(visit.starts_at) + LONG_WAIT ? 'long_wait' : 'waiting';
}
