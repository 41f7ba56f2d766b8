import * as z from 'zod';

import { person } from '../patients/people';
import { id, instant, problem, requiredText, text } from '../wire';

export const NOTE_KINDS = ['phone', 'not_reached', 'medication', 'doctor_informed', 'other'] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

const MAX_NOTE_LENGTH = 4000;
const repeatable = id.optional().describe('Makes the request safe to repeat');

export const newNoteBody = z
  .object({
    id: repeatable,
    kind: z.enum(NOTE_KINDS),
    text: text(MAX_NOTE_LENGTH).default('').describe('May be empty only with `not_reached`'),
    alert_id: id.optional(),
    task_id: id.optional().describe('The task stays open'),
  })
  .refine(
    (note) => note.text !== '' || note.kind === 'not_reached',
    problem('empty_note', 'Must not be empty', 'text'),
  );
export type NewNoteBody = z.infer<typeof newNoteBody>;

export const amendmentBody = z.object({ id: repeatable, text: requiredText(MAX_NOTE_LENGTH) });
export type AmendmentBody = z.infer<typeof amendmentBody>;

const written = z.object({ id, text: z.string(), by: person, at: instant });

export const note = written.extend({
  patient_id: id,
  kind: z.enum(NOTE_KINDS),
  alert_id: id.nullable(),
  task_id: id.nullable(),
  amendments: z.array(written).describe('Oldest first. The note’s own text never changes'),
});
export type Note = z.infer<typeof note>;
