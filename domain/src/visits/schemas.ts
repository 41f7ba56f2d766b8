import * as z from 'zod';

import { DAY, MINUTE } from '../time';
import { id, instant, pageQuery, problem, requiredText, text } from '../wire';
import { callTest } from './call-test';
import { NOTE_STATUSES, PARTIES, VISIT_STATUSES, type VisitFacts } from './states';

export const DURATION_MIN = { min: 15, max: 60 };
export const MAX_WEEKS = 26;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_ADDENDUM_LENGTH = 2000;
export const MAX_ADDENDA = 20;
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

const durationMin = z.int().min(DURATION_MIN.min).max(DURATION_MIN.max);

export const scheduleBody = z.object({
  /** The first visit's id. With it, the request can be repeated safely. */
  id: id.optional(),
  patient_id: id,
  starts_at: instant,
  duration_min: durationMin,
  /** How many visits to make, a week apart at the same time of the programme's day. */
  weeks: z.int().min(1).max(MAX_WEEKS).default(1),
});
export type ScheduleBody = z.infer<typeof scheduleBody>;

export const callNowBody = scheduleBody.pick({ patient_id: true });

/** Takes in the later visits of the same weekly series. */
const following = z.boolean().optional();

export const cancelBody = z.object({ following }).nullish();

export const moveBody = z.object({ starts_at: instant, duration_min: durationMin.optional(), following });
export type MoveBody = z.infer<typeof moveBody>;

export const noteDraft = z.object({
  status: z.enum(NOTE_STATUSES).nullable(),
  by_phone: z.boolean().optional(),
  note: text(MAX_NOTE_LENGTH),
  follow_up: z.boolean(),
});
export type NoteDraft = z.infer<typeof noteDraft>;

/** `draft_revision` names the draft that the author last saw. If there is a newer one, the write is refused. */
export const draftBody = noteDraft.extend({ draft_revision: z.int().min(0).optional() });
export type DraftBody = z.infer<typeof draftBody>;

export const noteBody = draftBody
  .extend({ status: z.enum(NOTE_STATUSES), complete_task_id: id.optional() })
  .refine(
    ({ status, by_phone }) => !by_phone || status === 'completed',
    problem('invalid', 'Only a completed visit can have been held by telephone', 'by_phone'),
  );
export type NoteBody = z.infer<typeof noteBody>;

export const addendumBody = z.object({ id: id.optional(), text: requiredText(MAX_ADDENDUM_LENGTH) });
export type AddendumBody = z.infer<typeof addendumBody>;

export const visitsQuery = pageQuery.extend({
  patient_id: id.optional(),
  /** The host. */
  assistant_id: id.optional(),
  /** Adds this patient's visits with other hosts to those of `assistant_id`, which together decide what is free. */
  or_patient_id: id.optional(),
  status: z.enum(VISIT_STATUSES).optional(),
  since: instant.optional(),
  before: instant.optional(),
  /**
   * `open` is scheduled or live, and `over` is the rest. `past` is over and not cancelled. `unfinished` is live, or
   * aborted and without a note.
   */
  only: z.enum(['open', 'over', 'past', 'unfinished', 'overdue', 'noted']).optional(),
  order: z.enum(['asc', 'desc']).default('asc'),
});
export type VisitsQuery = z.infer<typeof visitsQuery>;

/** When both devices reported that sound flowed between them. */
const connection = z.object({
  /** Both are null if it never did. */
  first_at: instant.nullable(),
  last_at: instant.nullable(),
  seconds: z.int(),
  /** Whether it last ended by a failure, and not by a hang-up. */
  was_cut_off: z.boolean(),
});

const addendum = z.object({ id, text: z.string(), author_name: z.string(), created_at: instant });

const parties = z.array(z.enum(PARTIES));

export const visit = z.object({
  id,
  patient_id: id,
  patient_code: z.string(),
  patient_name: z.string(),
  /** The host: an assistant or a specialist. */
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
  /** The `join_id` of each of those, which tells a new arrival from someone who has stayed. */
  join_ids: z.partialRecord(z.enum(PARTIES), z.string()).optional(),
  by_phone: z.boolean().optional(),
  /** The start before the last move. */
  moved_from: instant.nullable().optional(),
  /** When it was last moved or cancelled. Visits of a series that were changed together share it. */
  changed_at: instant.nullable().optional(),

  // For staff only.
  patient_phone: z.string().nullable().optional(),
  note: z.string().nullable().optional(),
  follow_up: z.boolean().optional(),
  noted_at: instant.nullable().optional(),
  /** The patient's latest test of sound and picture. */
  call_test: callTest.nullable().optional(),
  note_overdue: z.boolean().optional(),
  /** Set if someone other than the host wrote the note. */
  noted_by_name: z.string().nullable().optional(),
  addenda: z.array(addendum).optional(),
  /** Null for a visit from before this was recorded. */
  connection: connection.nullable().optional(),
  /** A call that its host has not started yet, and that nobody else knows of. */
  tentative: z.boolean().optional(),
  /** Whether the caller is its host, or can take the host's place. */
  may_host: z.boolean().optional(),
  may_note: z.boolean().optional(),

  // Only for those who may write the note.
  draft: noteDraft.nullable().optional(),
  draft_revision: z.int().optional(),
});
export type Visit = z.infer<typeof visit>;

export function factsOf({ status, starts_at, joined, noted_at }: Visit): VisitFacts {
  return { status, startsAt: Date.parse(starts_at), joined, hasNote: Boolean(noted_at) };
}
