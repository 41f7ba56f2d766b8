import type { NoteBody } from '@telehf/domain/visits/schemas';

import type { Moment } from '../calendar';
import { flag } from '../db/columns';
import type { Tx } from '../db/store';
import type { Actor } from '../http/actor';
import { completeTask } from '../tasks/complete';
import { createTask } from '../tasks/create';
import { endVisit, type LockedVisit, statusAfter } from './change';
import { onDisconnected } from './connected-time';
import { refuseStaleWrite, requireAuthor } from './drafts';

export async function saveNote(
  tx: Tx,
  actor: Actor,
  locked: LockedVisit,
  body: NoteBody,
  moment: Moment,
): Promise<void> {
  const { visit, patient } = locked;
  const { status, note, follow_up, by_phone = false, complete_task_id } = body;
  const { now } = moment;
  const event = { type: 'note', status, isByPhone: by_phone } as const;
  // First, so that the repeat of a saved note is told that the visit has one.
  statusAfter(visit, event, now);
  const hostId = await requireAuthor(tx, actor, locked, now);
  refuseStaleWrite(visit, body);

  await endVisit(tx, locked, event, now, {
    ...onDisconnected(visit, now, 'hang_up'),
    assistant_id: hostId,
    note,
    follow_up: flag(follow_up),
    by_phone: flag(by_phone),
    noted_at: now,
    noted_by: actor.id,
    draft: null,
    tentative: 0,
  });
  // A task that someone closed meanwhile is no reason to lose the note.
  if (complete_task_id)
    await completeTask(tx, patient, complete_task_id, { closed_by: actor.id, comment: note || null }, moment);
  if (follow_up)
    await createTask(tx, patient, { kind: 'visit', visit_id: visit.id, text: note, created_by: actor.id }, moment);
}
