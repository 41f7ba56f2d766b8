import { MINUTE, SECOND } from '../time';

export const VISIT_STATUSES = ['scheduled', 'live', 'completed', 'no_show', 'aborted', 'cancelled'] as const;
export type VisitStatus = (typeof VISIT_STATUSES)[number];

export const NOTE_STATUSES = ['completed', 'no_show', 'aborted'] as const;
export type NoteStatus = (typeof NOTE_STATUSES)[number];

/** `assistant` is the host's side, also when a specialist holds the visit. */
export const PARTIES = ['patient', 'assistant'] as const;
export type Party = (typeof PARTIES)[number];

export const JOIN_OPENS_BEFORE = 10 * MINUTE;
export const JOIN_CLOSES_AFTER = 30 * MINUTE;
/** How long a socket may be away before it counts as lost. */
export const RECONNECT_GRACE = 15 * SECOND;
/** Counted from the planned end. */
export const NOTE_OVERDUE_AFTER = 30 * MINUTE;
/** Counted from the start. A patient who is still alone then is told so. */
export const LONG_WAIT = 10 * MINUTE;

/** What decides a visit's next state. */
export interface VisitFacts {
  status: VisitStatus;
  startsAt: number;
  /** Who has ever joined. */
  joined: readonly Party[];
  hasNote: boolean;
}

export type VisitEvent =
  /** `isAwaited` says that the other party is in the call. */
  | { type: 'join'; party: Party; isAwaited?: boolean }
  | { type: 'cancel' }
  | { type: 'move' }
  | { type: 'window_closed' }
  | { type: 'connection_lost' }
  | { type: 'note'; status: NoteStatus; isByPhone?: boolean };

export const REFUSALS = {
  join_not_open: 'Joining opens 10 minutes before the start',
  join_closed: 'Joining closed 30 minutes after the start',
  join_still_open: 'The patient can still join, until 30 minutes after the start',
  not_host: 'Someone else holds this visit',
  visit_over: 'This visit is over',
  not_scheduled: 'Only a scheduled visit can be cancelled or moved',
  takes_no_note: 'This visit has not begun, was cancelled, or has its note already',
  patient_joined: 'The patient joined this visit, so it is not a no-show',
};
export type Refusal = keyof typeof REFUSALS;

export type Step = { status: VisitStatus; refusal?: undefined } | { status?: undefined; refusal: Refusal };

export function otherParty(party: Party): Party {
  return party === 'patient' ? 'assistant' : 'patient';
}

export function isOver(status: VisitStatus): boolean {
  return status !== 'scheduled' && status !== 'live';
}

/** A live visit, or one that the server ended by itself. */
export function awaitsNote({ status, hasNote }: Pick<VisitFacts, 'status' | 'hasNote'>): boolean {
  return !hasNote && (status === 'live' || status === 'aborted' || status === 'no_show');
}

export function plannedEnd(startsAt: number, durationMin: number): number {
  return startsAt + durationMin * MINUTE;
}

/** The visit's one state machine. The server applies its answer, and the app asks it which buttons to offer. */
export function step(visit: VisitFacts, event: VisitEvent, now: number): Step {
  const { status, startsAt, joined } = visit;
  const isEarly = now < startsAt - JOIN_OPENS_BEFORE;
  const isWindowClosed = now > startsAt + JOIN_CLOSES_AFTER;

  switch (event.type) {
    case 'join':
      if (isOver(status)) return { refusal: 'visit_over' };
      if (joined.includes(event.party)) return { status: 'live' };
      if (isEarly) return { refusal: 'join_not_open' };
      // However late the host is, a patient who is still waiting is not kept out.
      if (event.party === 'assistant' && event.isAwaited) return { status: 'live' };
      return isWindowClosed ? { refusal: 'join_closed' } : { status: 'live' };
    case 'move':
      return status === 'scheduled' ? { status } : { refusal: 'not_scheduled' };
    case 'cancel':
      return status === 'scheduled' ? { status: 'cancelled' } : { refusal: 'not_scheduled' };
    case 'window_closed':
      if (status !== 'scheduled') return { refusal: 'not_scheduled' };
      return isWindowClosed ? { status: 'no_show' } : { refusal: 'join_still_open' };
    case 'connection_lost':
      return status === 'live' ? { status: 'aborted' } : { refusal: 'visit_over' };
    case 'note':
      if (event.isByPhone && status === 'scheduled' && !isEarly) return { status: 'completed' };
      if (!awaitsNote(visit)) return { refusal: 'takes_no_note' };
      if (event.status !== 'no_show') return { status: event.status };
      if (joined.includes('patient')) return { refusal: 'patient_joined' };
      return isWindowClosed ? { status: 'no_show' } : { refusal: 'join_still_open' };
  }
}
