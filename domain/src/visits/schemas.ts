import * as z from 'zod';

import { DAY, MINUTE } from '../time';
import { id, instant, pageQuery, text } from '../wire';
import { NOTE_STATUSES, PARTIES, VISIT_STATUSES, type VisitFacts } from './states';

export const DURATION_MIN = { min: 15, max: 60 };
export const MAX_WEEKS = 26;
export const MAX_NOTE_LENGTH = 10_000;
/** Lets "now" through from a slow form or a slightly wrong clock. */
const PAST_TOLERANCE = 2 * MINUTE;
const HORIZON = 366 * DAY;

export const START_PROBLEMS = {
  start_in_past: 'The start is in the past',
  start_too_far: 'The start is more than a year ahead',
};

export function startProblem(startsAt: number, now: number): keyof typeof START_PROBLEMS | undefined {
  if (startsAt < now - PAST_TOLERANCE) return 'start_in_past';
  return startsAt > now + HORIZON ? 'start_too_far' : undefined;
}

export const scheduleBody = z.object({
  patient_id: id,
  starts_at: instant,
  duration_min: z.int().min(DURATION_MIN.min).max(DURATION_MIN.max),
  /** How many visits to make, a week apart at the same time of the programme's day. */
  weeks: z.int().min(1).max(MAX_WEEKS).default(1),
});
export type ScheduleBody = z.infer<typeof scheduleBody>;

export const callNowBody = scheduleBody.pick({ patient_id: true });
export type CallNowBody = z.infer<typeof callNowBody>;

/** `following` also cancels the later visits of the same weekly series. */
export const cancelBody = z.object({ following: z.boolean().optional() }).nullish();

export const noteBody = z.object({
  status: z.enum(NOTE_STATUSES),
  note: text(MAX_NOTE_LENGTH),
  follow_up: z.boolean(),
});
export type NoteBody = z.infer<typeof noteBody>;

export const noteDraft = noteBody.extend({ status: noteBody.shape.status.nullable() });
export type NoteDraft = z.infer<typeof noteDraft>;

export const visitsQuery = pageQuery.extend({
  patient_id: id.optional(),
  status: z.enum(VISIT_STATUSES).optional(),
  since: instant.optional(),
  before: instant.optional(),
  /** `open` is scheduled or live, and `over` is the rest. `unfinished` is live, or aborted and without a note. */
  only: z.enum(['open', 'over', 'unfinished', 'overdue', 'noted']).optional(),
  order: z.enum(['asc', 'desc']).default('asc'),
});
export type VisitsQuery = z.infer<typeof visitsQuery>;

const parties = z.array(z.enum(PARTIES));

export const visit = z.object({
  id,
  patient_id: id,
  patient_code: z.string(),
  patient_name: z.string(),
  assistant_id: id,
  assistant_name: z.string(),
  starts_at: instant,
  duration_min: z.int(),
  status: z.enum(VISIT_STATUSES),
  /** The signalling channel, which socket messages name as `visit_id`. */
  channel: z.string(),
  series_id: id.nullable(),
  /** Who has ever joined. */
  joined: parties,
  /** Who is in the call now. */
  present: parties,

  // For staff only.
  patient_phone: z.string().nullable().optional(),
  note: z.string().nullable().optional(),
  follow_up: z.boolean().optional(),
  noted_at: instant.nullable().optional(),
  note_overdue: z.boolean().optional(),
  /** For the visit's assistant only. */
  draft: noteDraft.nullable().optional(),
});
export type Visit = z.infer<typeof visit>;

export function factsOf({ status, starts_at, joined, noted_at }: Visit): VisitFacts {
  return { status, startsAt: Date.parse(starts_at), joined, hasNote: Boolean(noted_at) };
}
