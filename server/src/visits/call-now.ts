import { MINUTE } from '@telehf/domain/time';
import { DURATION_MIN } from '@telehf/domain/visits/schemas';
import { JOIN_CLOSES_AFTER, JOIN_OPENS_BEFORE, PARTIES, plannedEnd, step } from '@telehf/domain/visits/states';

import type { Tx } from '../db/store';
import type { VisitRow } from '../db/tables/visits';
import type { Actor } from '../http/actor';
import { invalid } from '../http/errors';
import { mayHost } from './access';
import { factsOfRow, participantsOf } from './change';
import { openVisitsOf, overlapping } from './diary';
import { lockParticipatingPatient, newVisit } from './schedule';

/** Whether both could be in this visit's call now. One whose time is over counts only while the patient is in it. */
async function isDue({ db }: Tx, visit: VisitRow, now: number): Promise<boolean> {
  if (visit.starts_at > now + JOIN_OPENS_BEFORE) return false;
  if ((await participantsOf(db, visit.id)).some(({ party }) => party === 'patient')) return true;
  const lastsUntil = Math.max(plannedEnd(visit.starts_at, visit.duration_min), visit.starts_at + JOIN_CLOSES_AFTER);
  return now <= lastsUntil && PARTIES.every((party) => step(factsOfRow(visit), { type: 'join', party }, now).status);
}

/** Up to the next visit of the host or the patient. One that can no longer be held is not in the way. */
async function freeMinutes(tx: Tx, call: VisitRow, now: number): Promise<number> {
  for (const other of await overlapping(tx.db, call))
    if (other.starts_at > now || (await isDue(tx, other, now))) return Math.floor((other.starts_at - now) / MINUTE);
  return call.duration_min;
}

/**
 * The id of a visit to hold at once: the patient's own if it is due, or else a short one up to the next. That one is
 * tentative until its host joins, so backing out leaves nothing behind.
 */
export async function visitForNow(tx: Tx, actor: Actor, patientId: string, now: number): Promise<string> {
  const patient = await lockParticipatingPatient(tx, actor, patientId);
  for (const visit of await openVisitsOf(tx.db, patient.id))
    if (mayHost(actor, visit, patient.assistant_id) && (await isDue(tx, visit, now))) return visit.id;

  const call: VisitRow = { ...newVisit(patient, now, DURATION_MIN.min, now), assistant_id: actor.id, tentative: 1 };
  const slot = { starts_at: now, duration_min: await freeMinutes(tx, call, now) };
  if (slot.duration_min < 1) throw invalid('visit_overlap', 'Another visit of yours or of the patient is due now');

  // One that was prepared before may hold a draft.
  const prepared = await tx.db
    .updateTable('televisits')
    .set(slot)
    .where('patient_id', '=', patient.id)
    .where('assistant_id', '=', actor.id)
    .where('status', '=', 'scheduled')
    .where('tentative', '=', 1)
    .returning('id')
    .executeTakeFirst();
  if (prepared) return prepared.id;
  await tx.db
    .insertInto('televisits')
    .values({ ...call, ...slot })
    .execute();
  return call.id;
}
