import type { Note } from '@telehf/domain/notes/schemas';
import { toInstant } from '@telehf/domain/time';

import { loadPeople } from '../accounts/people';
import type { Db } from '../db/store';
import type { NoteAmendmentRow, NoteRow } from '../db/tables/follow-up';

/** Loads the authors and amendments of these notes, and gives what presents any of them. */
export async function notePresenter(db: Db, notes: readonly NoteRow[]): Promise<(note: NoteRow) => Note> {
  const amendments = await db
    .selectFrom('note_amendments')
    .selectAll()
    .where(
      'note_id',
      'in',
      notes.map((note) => note.id),
    )
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  const personOf = await loadPeople(
    db,
    [...notes, ...amendments].map((row) => row.created_by),
  );
  const written = ({ id, text, created_by, created_at }: NoteRow | NoteAmendmentRow): Note['amendments'][number] => ({
    id,
    text,
    by: personOf(created_by),
    at: toInstant(created_at),
  });
  return (note) => ({
    ...note,
    ...written(note),
    amendments: amendments.filter(({ note_id }) => note_id === note.id).map(written),
  });
}

export async function describeNote(db: Db, id: string): Promise<Note> {
  const note = await db.selectFrom('notes').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  return (await notePresenter(db, [note]))(note);
}
