import type { VisitState } from '@telehf/domain/visits/messages';
import { PARTIES, type Party, REFUSALS, step, type VisitEvent, type VisitFacts } from '@telehf/domain/visits/states';

import { notePatients } from '../audit/trail';
import type { Db, Tx } from '../db/store';
import type { ParticipantRow, VisitRow } from '../db/tables/visits';
import type { Actor } from '../http/actor';
import { conflict, notFound } from '../http/errors';
import { announceChange, type LockedPatient, lockPatient } from '../patients/access';
import { visitVisibleTo } from './access';

/** A visit as read under its patient's lock. */
export interface LockedVisit {
  visit: VisitRow;
  patient: LockedPatient;
}

export function factsOfRow(row: VisitRow): VisitFacts {
  return {
    status: row.status,
    startsAt: row.starts_at,
    joined: PARTIES.filter((party) => row[`${party}_joined_at`] !== null),
    hasNote: row.noted_at !== null,
  };
}

/** Someone else's visit looks like one that does not exist. Timers pass no actor. */
export function requireVisit(db: Db, id: string, actor?: Actor): Promise<VisitRow> {
  const query = db.selectFrom('televisits').selectAll().where('id', '=', id);
  return (actor ? query.where(visitVisibleTo(actor)) : query).executeTakeFirstOrThrow(() => notFound('visit'));
}

export async function lockVisit(tx: Tx, id: string, actor?: Actor): Promise<LockedVisit> {
  // Without the actor, who may hold this visit and no longer have its patient.
  const patient = await lockPatient(tx, (await requireVisit(tx.db, id, actor)).patient_id);
  if (actor) notePatients(actor, [patient.id]);
  // Read again, since it may have changed while the lock was awaited.
  return { patient, visit: await requireVisit(tx.db, id, actor) };
}

export function participantsOf(db: Db, visitId: string): Promise<ParticipantRow[]> {
  return db.selectFrom('call_participants').selectAll().where('visit_id', '=', visitId).execute();
}

/** The status that `event` leads to, or a 409 that says why it leads nowhere. */
export function statusAfter(visit: VisitRow, event: VisitEvent, now: number): VisitRow['status'] {
  const { status, refusal } = step(factsOfRow(visit), event, now);
  if (refusal) throw conflict(refusal, REFUSALS[refusal]);
  return status;
}

export function stateOf(
  { id, status, revision }: VisitRow,
  participants: ParticipantRow[] = [],
  arrived?: Party,
): VisitState {
  const join_ids = Object.fromEntries(participants.map((participant) => [participant.party, participant.join_id]));
  return { type: 'visit.state', visit_id: id, status, revision, join_ids, ...(arrived && { arrived }) };
}

/** Stores a change to a visit or its participants. Only a live visit keeps any participants. */
export async function saveVisit({ db }: Tx, visit: VisitRow, changes: Partial<VisitRow>): Promise<VisitRow> {
  const revised = { ...changes, revision: visit.revision + 1 };
  await db.updateTable('televisits').set(revised).where('id', '=', visit.id).execute();
  const saved = { ...visit, ...revised };
  if (saved.status !== 'live') await db.deleteFrom('call_participants').where('visit_id', '=', visit.id).execute();
  return saved;
}

/** The patient's assistant hears of every visit, since their screens also show those of other hosts. */
export function tellParties(tx: Tx, { visit, patient }: LockedVisit, state = stateOf(visit)): void {
  tx.notify([visit.assistant_id, ...(visit.tentative ? [] : [patient.profile_id, patient.assistant_id])], state);
}

/** Ends a visit by `event`, and tells everyone concerned. */
export async function endVisit(
  tx: Tx,
  { visit, patient }: LockedVisit,
  event: Exclude<VisitEvent, { type: 'join' | 'move' }>,
  now: number,
  changes: Partial<VisitRow> = {},
): Promise<void> {
  const saved = await saveVisit(tx, visit, { ...changes, status: statusAfter(visit, event, now) });
  tellParties(tx, { patient, visit: saved });
  announceChange(tx, patient);
}
