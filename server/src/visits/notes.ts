import type { NoteBody, NoteDraft } from '@telehf/domain/visits/schemas';
import { awaitsNote, REFUSALS } from '@telehf/domain/visits/states';

import type { Moment } from '../calendar';
import { flag } from '../db/columns';
import type { Tx } from '../db/store';
import { conflict } from '../http/errors';
import { createTask } from '../tasks/create';
import { endVisit, factsOfRow, type LockedVisit } from './change';

export async function saveNote(
  tx: Tx,
  locked: LockedVisit,
  { status, note, follow_up }: NoteBody,
  moment: Moment,
): Promise<void> {
  const { visit, patient } = locked;
  const { now } = moment;
  const changes = { note, follow_up: flag(follow_up), noted_at: now, draft: null };
  await endVisit(tx, locked, { type: 'note', status }, now, changes);
  if (follow_up)
    await createTask(
      tx,
      patient,
      { kind: 'visit', visit_id: visit.id, text: note, created_by: visit.assistant_id },
      moment,
    );
}

/** The assistant can begin the note while the visit is still scheduled. */
export async function saveDraft({ db }: Tx, { visit }: LockedVisit, draft: NoteDraft): Promise<void> {
  if (visit.status !== 'scheduled' && !awaitsNote(factsOfRow(visit)))
    throw conflict('takes_no_note', REFUSALS.takes_no_note);
  await db
    .updateTable('televisits')
    .set({ draft: JSON.stringify(draft) })
    .where('id', '=', visit.id)
    .execute();
}
