import { type DraftBody, type NoteDraft, noteDraft } from '@telehf/domain/visits/schemas';
import { awaitsNote, REFUSALS } from '@telehf/domain/visits/states';

import type { Tx } from '../db/store';
import type { VisitRow } from '../db/tables/visits';
import type { Actor } from '../http/actor';
import { conflict } from '../http/errors';
import { mayHost, mayNote, notHost } from './access';
import { factsOfRow, type LockedVisit } from './change';
import { isOverdue } from './conditions';

export function draftOf({ draft }: VisitRow): NoteDraft | null {
  return draft ? noteDraft.parse(JSON.parse(draft)) : null;
}

/** Refuses anyone who may not write this visit's note. Returns who its host is if they do. */
export async function requireAuthor(
  { db }: Tx,
  actor: Actor,
  { visit, patient }: LockedVisit,
  now: number,
): Promise<string> {
  if (mayHost(actor, visit, patient.assistant_id)) return actor.id;
  const overdue = db.selectFrom('televisits').select('id').where('id', '=', visit.id).where(isOverdue(now));
  if (!mayNote(actor, visit, patient.assistant_id, (await overdue.execute()).length > 0)) throw notHost();
  return visit.assistant_id;
}

/** A write that rests on an older draft would overwrite what was added on another device, unless it says the same. */
export function refuseStaleWrite(visit: VisitRow, { draft_revision, note, follow_up }: DraftBody): void {
  const stored = draftOf(visit);
  if (draft_revision === undefined || draft_revision === visit.draft_revision || !stored) return;
  if (stored.note !== note || stored.follow_up !== follow_up)
    throw conflict('draft_changed', 'The draft was changed on another device');
}

async function storeDraft(tx: Tx, visit: VisitRow, authorId: string, draft: NoteDraft): Promise<number> {
  const revision = visit.draft_revision + 1;
  await tx.db
    .updateTable('televisits')
    .set({ draft: JSON.stringify(draft), draft_revision: revision })
    .where('id', '=', visit.id)
    .execute();
  tx.notify(authorId, { type: 'visit.draft', visit_id: visit.id, revision });
  return revision;
}

/** The note can be begun while the visit is still scheduled. Returns the draft's revision. */
export async function saveDraft(
  tx: Tx,
  actor: Actor,
  locked: LockedVisit,
  body: DraftBody,
  now: number,
): Promise<number> {
  const { visit } = locked;
  if (visit.status !== 'scheduled' && !awaitsNote(factsOfRow(visit)))
    throw conflict('takes_no_note', REFUSALS.takes_no_note);
  await requireAuthor(tx, actor, locked, now);
  refuseStaleWrite(visit, body);
  return storeDraft(tx, visit, actor.id, noteDraft.parse(body));
}

/** An outcome that was chosen before the two were connected again no longer says how the visit ended. */
export async function clearDraftedOutcome(tx: Tx, visit: VisitRow): Promise<void> {
  const draft = draftOf(visit);
  if (draft?.status) await storeDraft(tx, visit, visit.assistant_id, { ...draft, status: null, by_phone: false });
}
