import {
  type HospitalStayChangeBody,
  type HospitalStayFacts,
  LONGEST_PAUSE_DAYS,
  type NewHospitalStayBody,
} from '@telehf/domain/hospital-stays/schemas';
import { CLOCK_TOLERANCE } from '@telehf/domain/sync/phone-clock';
import { v7 as timeOrderedId } from 'uuid';

import { addDays, dateAt, type Moment, startOfDate } from '../calendar';
import { flag } from '../db/columns';
import type { Tx } from '../db/store';
import type { HospitalStayRow } from '../db/tables/hospital-stays';
import type { Actor } from '../http/actor';
import { conflict, invalid, notFound } from '../http/errors';
import { announceChange, type LockedPatient, lockPatient, visibleTo } from '../patients/access';
import { checkDates, refuseOverlap } from './checks';
import { keptStays, wasForHeartFailure } from './queries';

/** Who writes about which patient, and when. */
interface StayWrite extends Moment {
  tx: Tx;
  actor: Pick<Actor, 'id'>;
  patient: LockedPatient;
}

const FACTS = ['admitted_on', 'expected_until', 'discharged_on', 'for_heart_failure'] as const;
type FactColumns = Pick<HospitalStayRow, (typeof FACTS)[number]>;

function toColumns({ admitted_on, expected_until, discharged_on, for_heart_failure }: HospitalStayFacts): FactColumns {
  const cause = for_heart_failure === null ? null : flag(for_heart_failure);
  return { admitted_on, expected_until, discharged_on, for_heart_failure: cause };
}

/** A reading on the day of admission was taken before leaving, unless staff had by then reported the admission. */
function homeReadingsFrom(admittedOn: string, { now, timeZone }: Moment): number {
  return admittedOn === dateAt(now, timeZone) ? now - CLOCK_TOLERANCE : startOfDate(addDays(admittedOn, 1), timeZone);
}

async function save({ tx, patient, now, timeZone }: StayWrite, stay: HospitalStayRow): Promise<void> {
  checkDates(stay, dateAt(now, timeZone), dateAt(stay.created_at, timeZone));
  await refuseOverlap(tx.db, stay);
  await tx.db
    .insertInto('hospital_stays')
    .values(stay)
    .onConflict((stored) => stored.column('id').doUpdateSet(stay))
    .execute();
  announceChange(tx, patient);
}

/** Locks the stay's patient. Removed stays are found too, so that a repeat or a late change gets a true answer. */
export async function lockStay(
  tx: Tx,
  stayId: string,
  actor: Actor,
): Promise<{ stay: HospitalStayRow; patient: LockedPatient }> {
  const query = tx.db
    .selectFrom('hospital_stays')
    .innerJoin('patients', 'patients.id', 'patient_id')
    .selectAll('hospital_stays')
    .where('hospital_stays.id', '=', stayId)
    .where(visibleTo(actor));
  const { patient_id } = await query.executeTakeFirstOrThrow(() => notFound('hospital stay'));
  const patient = await lockPatient(tx, patient_id, actor);
  return { patient, stay: await query.executeTakeFirstOrThrow() };
}

/** A change that is already so is answered as done, whatever its revision: its first reply may have been lost. */
export async function changeStay(write: StayWrite, stay: HospitalStayRow, body: HospitalStayChangeBody): Promise<void> {
  if (stay.removed_at !== null) throw conflict('stay_removed', 'The stay has been removed');
  const facts = toColumns(body);
  const pausesAgain =
    stay.home_reading_on !== null && (body.still_in_hospital === true || stay.home_reading_on < facts.admitted_on);
  if (!pausesAgain && FACTS.every((fact) => facts[fact] === stay[fact])) return;
  if (body.revision !== stay.revision) throw conflict('stay_changed', 'The stay has changed since it was loaded');

  await save(write, {
    ...stay,
    ...facts,
    ...(facts.admitted_on !== stay.admitted_on && { home_readings_from: homeReadingsFrom(facts.admitted_on, write) }),
    ...(pausesAgain && { home_reading_on: null }),
    revision: stay.revision + 1,
    changed_by: write.actor.id,
    changed_at: write.now,
  });
}

/** Returns the stay's id. A repeat may correct the first try, but undoes no later change. */
export async function enterStay(
  write: StayWrite,
  { id = timeOrderedId(), ...facts }: NewHospitalStayBody,
): Promise<string> {
  const { tx, actor, patient, now } = write;
  const stored = await tx.db.selectFrom('hospital_stays').selectAll().where('id', '=', id).executeTakeFirst();
  if (stored) {
    if (stored.patient_id !== patient.id) throw invalid('id_taken', 'id: Already in use', 'id');
    await changeStay(write, stored, { ...facts, revision: 1 });
    return id;
  }
  await save(write, {
    ...toColumns(facts),
    id,
    patient_id: patient.id,
    home_readings_from: homeReadingsFrom(facts.admitted_on, write),
    home_reading_on: null,
    revision: 1,
    created_by: actor.id,
    created_at: now,
    changed_by: null,
    changed_at: null,
    removed_by: null,
    removed_at: null,
  });
  return id;
}

export async function removeStay({ tx, actor, patient, now }: StayWrite, stay: HospitalStayRow): Promise<void> {
  if (stay.removed_at !== null) return;
  await tx.db
    .updateTable('hospital_stays')
    .set({ removed_by: actor.id, removed_at: now, revision: stay.revision + 1 })
    .where('id', '=', stay.id)
    .execute();
  announceChange(tx, patient);
}

/** An alert's `paused_until`: the patient is in hospital now. A stay that has not ended gets the date, or else a new one. */
export async function pauseUntil(write: StayWrite, expected_until: string): Promise<void> {
  const today = dateAt(write.now, write.timeZone);
  if (expected_until < today || expected_until > addDays(today, LONGEST_PAUSE_DAYS)) {
    const message = `paused_until: Must be from today to ${LONGEST_PAUSE_DAYS} days ahead`;
    throw invalid('pause_out_of_range', message, 'paused_until');
  }
  const last = await keptStays(write.tx.db)
    .where('patient_id', '=', write.patient.id)
    .where('admitted_on', '<=', expected_until)
    .orderBy('admitted_on', 'desc')
    .orderBy('created_at', 'desc')
    .limit(1)
    .executeTakeFirst();
  const facts = { admitted_on: today, expected_until, discharged_on: null, for_heart_failure: null };
  if (!last || last.discharged_on || last.home_reading_on) {
    await enterStay(write, facts);
    return;
  }
  await changeStay(write, last, {
    ...facts,
    admitted_on: last.admitted_on < today ? last.admitted_on : today,
    for_heart_failure: wasForHeartFailure(last),
    revision: last.revision,
  });
}
