import * as z from 'zod';

import { person } from '../patients/people';
import { date, id, problem } from '../wire';

/** So that a mistyped year cannot open a colleague's patients for good. */
export const LONGEST_COVER_DAYS = 180;

export const newCoverBody = z
  .object({
    id: id.optional().describe('Makes the request safe to repeat'),
    absent_id: id,
    stand_in_id: id,
    from: date.optional().describe('The first day. Today if left out'),
    until: date.describe('The last day'),
  })
  .refine(
    (cover) => cover.absent_id !== cover.stand_in_id,
    problem('cover_by_oneself', 'Nobody can stand in for themselves', 'stand_in_id'),
  )
  .refine(
    (cover) => !cover.from || cover.until >= cover.from,
    problem('cover_ends_before_start', 'Must not be before the first day', 'until'),
  );
export type NewCoverBody = z.infer<typeof newCoverBody>;

export const cover = z.object({
  id,
  absent: person,
  stand_in: person,
  from: date,
  until: date,
  status: z.enum(['planned', 'running', 'ended']),
  created_by: person,
});
export type Cover = z.infer<typeof cover>;
