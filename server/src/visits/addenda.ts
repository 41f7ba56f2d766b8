import { toInstant } from '@telehf/domain/time';
import { type AddendumBody, MAX_ADDENDA, type Visit } from '@telehf/domain/visits/schemas';
import { v7 as timeOrderedId } from 'uuid';

import type { Db, Tx } from '../db/store';
import type { Actor } from '../http/actor';
import { conflict } from '../http/errors';
import { announceChange } from '../patients/access';
import type { LockedVisit } from './change';

type Addenda = NonNullable<Visit['addenda']>;

/** A saved note never changes. What is to be added or put right stands below it, with its own author and time. */
export async function addAddendum(
  tx: Tx,
  actor: Actor,
  { visit, patient }: LockedVisit,
  { id = timeOrderedId(), text }: AddendumBody,
  now: number,
): Promise<void> {
  if (visit.noted_at === null) throw conflict('has_no_note', 'Only a saved note takes an addendum');
  const earlier = await tx.db.selectFrom('visit_addenda').selectAll().where('visit_id', '=', visit.id).execute();
  if (earlier.some((addendum) => addendum.id === id && addendum.text === text)) return;
  if (earlier.length >= MAX_ADDENDA) throw conflict('too_many_addenda', `A note takes at most ${MAX_ADDENDA} addenda`);
  await tx.db
    .insertInto('visit_addenda')
    .values({ id, visit_id: visit.id, text, created_by: actor.id, created_at: now })
    .onConflict((taken) => taken.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => conflict('addendum_saved', 'An addendum with this id and another text was saved'));
  announceChange(tx, patient);
}

/** Oldest first. */
export async function addendaByVisit(db: Db, visitIds: string[]): Promise<Map<string, Addenda>> {
  const byVisit = new Map<string, Addenda>();
  if (visitIds.length === 0) return byVisit;
  const rows = await db
    .selectFrom('visit_addenda')
    .innerJoin('profiles', 'profiles.id', 'visit_addenda.created_by')
    .select(['visit_addenda.id', 'visit_id', 'text', 'visit_addenda.created_at', 'display_name as author_name'])
    .where('visit_id', 'in', visitIds)
    .orderBy('visit_addenda.created_at')
    .orderBy('visit_addenda.id')
    .execute();
  for (const { visit_id, created_at, ...addendum } of rows)
    byVisit.set(visit_id, [...(byVisit.get(visit_id) ?? []), { ...addendum, created_at: toInstant(created_at) }]);
  return byVisit;
}
