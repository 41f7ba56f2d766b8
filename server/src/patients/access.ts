import { type Expression, expressionBuilder, type SqlBool } from 'kysely';

import { notePatients } from '../audit/trail';
import { type Asked, sharedQuery } from '../db/shared-query';
import type { Db, Tx } from '../db/store';
import type { Tables } from '../db/tables';
import type { PatientRow } from '../db/tables/patients';
import type { Actor } from '../http/actor';
import { forbidden, notFound, participationEnded } from '../http/errors';

declare const lockHeld: unique symbol;

/** Only the locking functions here give one, so a write that asks for it cannot run without the lock. */
export type LockedPatient = PatientRow & { readonly [lockHeld]: true };

const where = expressionBuilder<Tables, 'patients'>();

/** The one place that decides who sees which patient. The query must select from or join `patients`. */
export function visibleTo(actor: Actor): Expression<SqlBool> {
  if (actor.role === 'patient') return where('patients.profile_id', '=', actor.id);
  if (actor.role === 'assistant') return where('patients.assistant_id', 'in', [actor.id, ...actor.standsInFor]);
  return where.and([]);
}

/** The staff who are told about a patient as things happen. What an assistant is told also reaches their stand-in. */
export function careTeamOf(patient: Pick<PatientRow, 'assistant_id'>): string[] {
  return ['specialist', patient.assistant_id];
}

/** Has the care team's screens load the patient again. */
export function announceChange(tx: Tx, patient: LockedPatient): void {
  tx.notify(careTeamOf(patient), { type: 'patient.changed', patient_id: patient.id });
}

export function ownPatientId(actor: Actor): string {
  if (!actor.patientId) throw forbidden();
  return actor.patientId;
}

async function selectPatient(db: Db, id: string, actor: Actor | undefined, lock: boolean): Promise<PatientRow> {
  let query = db.selectFrom('patients').selectAll().where('id', '=', id);
  if (actor) query = query.where(visibleTo(actor));
  if (lock) query = query.forNoKeyUpdate();
  const patient = await query.executeTakeFirstOrThrow(() => notFound('patient'));
  if (actor) notePatients(actor, [patient.id]);
  return patient;
}

/** A patient whom the actor may not see looks like one that does not exist. */
export function requirePatient(db: Db, id: string, actor: Actor): Promise<PatientRow> {
  return selectPatient(db, id, actor, false);
}

/** The first step of every write about a patient, which makes that patient's writes take turns. Timers pass no actor. */
export function lockPatient(tx: Tx, id: string, actor?: Actor): Promise<LockedPatient> {
  return selectPatient(tx.db, id, actor, tx.locksRows) as Promise<LockedPatient>;
}

const withId = (db: Db, asked: Asked<{ id: string }>) =>
  db.selectFrom('patients').innerJoin(asked, 'asked.id', 'patients.id').selectAll('patients').select('caller');
const patientsWithId = sharedQuery<{ id: string }, PatientRow>({ id: 'text' }, withId);
const freePatientsWithId = sharedQuery<{ id: string }, PatientRow>({ id: 'text' }, (db, asked) =>
  withId(db, asked).forNoKeyUpdate('patients').skipLocked(),
);

export async function readOwnPatient(db: Db, actor: Actor): Promise<PatientRow> {
  const [patient] = await patientsWithId(db, [{ id: ownPatientId(actor) }]);
  if (!patient) throw notFound('patient');
  return patient;
}

/** For a transaction about many patients, which must not wait for one of them. */
export async function lockIfFree({ db, locksRows }: Tx, id: string): Promise<LockedPatient | undefined> {
  const [patient] = await (locksRows ? freePatientsWithId : patientsWithId)(db, [{ id }]);
  return patient as LockedPatient | undefined;
}

/** For a patient's own writes. Participation may have ended since the request was let in. */
export async function lockOwnPatient(tx: Tx, actor: Actor): Promise<LockedPatient> {
  const patient = await lockPatient(tx, ownPatientId(actor));
  if (patient.status === 'ended') throw participationEnded();
  return patient;
}
