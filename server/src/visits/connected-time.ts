import { SECOND, toOptionalInstant } from '@telehf/domain/time';
import type { Visit } from '@telehf/domain/visits/schemas';

import { flag } from '../db/columns';
import type { VisitRow } from '../db/tables/visits';

/** The changes to a visit when sound begins to flow between the two. */
export function onConnected(visit: VisitRow, now: number): Partial<VisitRow> {
  if (visit.connected_since !== null) return {};
  return { connected_since: now, first_connected_at: visit.first_connected_at ?? now, was_cut_off: 0 };
}

/** The changes when it stops. A hang-up after the line has failed changes nothing, so the failure stays on record. */
export function onDisconnected(visit: VisitRow, at: number, cause: 'hang_up' | 'failure'): Partial<VisitRow> {
  const since = visit.connected_since;
  if (since === null) return {};
  const until = Math.max(at, since);
  return {
    connected_since: null,
    disconnected_at: until,
    connected_ms: (visit.connected_ms ?? 0) + until - since,
    was_cut_off: flag(cause === 'failure'),
  };
}

export function presentConnection(stored: VisitRow, now: number): Visit['connection'] {
  const visit = { ...stored, ...onDisconnected(stored, now, 'hang_up') };
  if (visit.connected_ms === null) return null;
  return {
    first_at: toOptionalInstant(visit.first_connected_at),
    last_at: toOptionalInstant(visit.disconnected_at),
    seconds: Math.round(visit.connected_ms / SECOND),
    was_cut_off: visit.was_cut_off === 1,
  };
}
