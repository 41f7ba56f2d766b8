import type { AmendmentBody, NewNoteBody } from '@telehf/domain/notes/schemas';
import { v7 as timeOrderedId } from 'uuid';

import type { Db, Tx } from '../db/store';
import { conflict, idTaken, invalid } from '../http/errors';
import { announceChange, type LockedPatient } from '../patients/access';

const MOST_AMENDMENTS = 50;

interface Stamp {
  created_by: string;
  created_at: number;
}

/** Words that the note ends with already add nothing, so a repeat is harmless with or without an id. */
export async function amendNote(
  tx: Tx,
  patient: LockedPatient,
  noteId: string,
  { id, text }: AmendmentBody,
  stamp: Stamp,
): Promise<void> {
  const amendments = tx.db.selectFrom('note_amendments').select(['id', 'text']);
  const earlier = await amendments.where('note_id', '=', noteId).orderBy('created_at').orderBy('id').execute();
  const firstTry = id ? await amendments.where('id', '=', id).executeTakeFirst() : undefined;
  if (firstTry?.text === text || earlier.at(-1)?.text === text) return;
  if (earlier.length >= MOST_AMENDMENTS)
    throw conflict('too_many_amendments', `A note takes ${MOST_AMENDMENTS} amendments. Add a new note`);

  await tx.db
    .insertInto('note_amendments')
    .values({ ...stamp, id: id && !firstTry ? id : timeOrderedId(), note_id: noteId, text })
    .execute();
  announceChange(tx, patient);
}

async function checkLinks(db: Db, patientId: string, body: NewNoteBody): Promise<void> {
  for (const [field, table] of [
    ['alert_id', 'alerts'],
    ['task_id', 'tasks'],
  ] as const) {
    const id = body[field];
    if (!id) continue;
    await db
      .selectFrom(table)
      .select('id')
      .where('id', '=', id)
      .where('patient_id', '=', patientId)
      .executeTakeFirstOrThrow(() => invalid('invalid', `${field}: Not one of this patient’s ${table}`, field));
  }
}

/** Returns the note's id. Where the text was changed before a repeat, that becomes an amendment. */
export async function addNote(tx: Tx, patient: LockedPatient, body: NewNoteBody, stamp: Stamp): Promise<string> {
  const { id = timeOrderedId(), text } = body;
  const stored = await tx.db.selectFrom('notes').selectAll().where('id', '=', id).executeTakeFirst();
  if (stored) {
    if (stored.patient_id !== patient.id) throw idTaken();
    if (text && text !== stored.text) await amendNote(tx, patient, id, { text }, stamp);
    return id;
  }
  await checkLinks(tx.db, patient.id, body);
  await tx.db
    .insertInto('notes')
    .values({ ...body, ...stamp, id, patient_id: patient.id })
    .execute();
  announceChange(tx, patient);
  return id;
}
