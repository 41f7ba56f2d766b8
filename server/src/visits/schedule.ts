import { randomUUID } from 'node:crypto';

import { TZDate } from '@date-fns/tz';
import { MINUTE, toInstant } from '@telehf/domain/time';
import { DURATION_MIN, type ScheduleBody, START_PROBLEMS, startProblem } from '@telehf/domain/visits/schemas';
import { PARTIES, plannedEnd, step } from '@telehf/domain/visits/states';
import { addWeeks } from 'date-fns/addWeeks';

import { lockProfile } from '../accounts/profiles';
import type { Tx } from '../db/store';
import type { PatientRow } from '../db/tables/patients';
import type { VisitRow } from '../db/tables/visits';
import type { Actor } from '../http/actor';
import { invalid } from '../http/errors';
import { announceChange, type LockedPatient, lockPatient } from '../patients/access';
import { endVisit, factsOfRow, type LockedVisit, stateOf, tellParties } from './change';
import { isOpen } from './conditions';

export function newVisit(patient: PatientRow, startsAt: number, durationMin: number, now: number): VisitRow {
  return {
    id: randomUUID(),
    patient_id: patient.id,
    assistant_id: patient.assistant_id,
    starts_at: startsAt,
    duration_min: durationMin,
    status: 'scheduled',
    revision: 0,
    series_id: null,
    created_at: now,
    patient_joined_at: null,
    assistant_joined_at: null,
    note: null,
    follow_up: 0,
    noted_at: null,
    draft: null,
  };
}

/** By the wall clock, so that 10:00 stays 10:00 when the clocks change. */
export function weeksLater(startsAt: number, weeks: number, timeZone: string): number {
  return weeks === 0 ? startsAt : addWeeks(new TZDate(startsAt, timeZone), weeks).getTime();
}

/** The open visits that take any of `visit`'s time, by start. A patient's are all in their assistant's diary. */
async function overlapping({ db }: Tx, visit: VisitRow): Promise<VisitRow[]> {
  const near = await db
    .selectFrom('televisits')
    .selectAll()
    .where('assistant_id', '=', visit.assistant_id)
    .where('starts_at', '>', visit.starts_at - DURATION_MIN.max * MINUTE)
    .where('starts_at', '<', plannedEnd(visit.starts_at, visit.duration_min))
    .where(isOpen)
    .orderBy('starts_at')
    .execute();
  return near.filter((other) => plannedEnd(other.starts_at, other.duration_min) > visit.starts_at);
}

/** Locks the assistant too, or two patients could be given one slot at the same moment. */
async function lockForScheduling(tx: Tx, actor: Actor, patientId: string): Promise<LockedPatient> {
  await lockProfile(tx, actor.id);
  const patient = await lockPatient(tx, patientId, actor);
  if (patient.status === 'ended')
    throw invalid('visit_patient_ended', 'patient_id: This patient no longer takes part', 'patient_id');
  return patient;
}

async function addVisits(tx: Tx, patient: LockedPatient, visits: VisitRow[]): Promise<void> {
  await tx.db.insertInto('televisits').values(visits).execute();
  for (const visit of visits) tellParties(tx, patient, stateOf(visit));
  announceChange(tx, patient);
}

/** Makes the whole series or none of it, and returns the first visit's id. */
export async function scheduleVisits(
  tx: Tx,
  actor: Actor,
  { patient_id, starts_at, duration_min, weeks }: ScheduleBody,
  { now, timeZone }: { now: number; timeZone: string },
): Promise<string> {
  const patient = await lockForScheduling(tx, actor, patient_id);
  const problem = startProblem(Date.parse(starts_at), now);
  if (problem) throw invalid(problem, `starts_at: ${START_PROBLEMS[problem]}`, 'starts_at');

  const first = {
    ...newVisit(patient, Date.parse(starts_at), duration_min, now),
    series_id: weeks > 1 ? randomUUID() : null,
  };
  const visits = Array.from({ length: weeks }, (_, week) =>
    week === 0 ? first : { ...first, id: randomUUID(), starts_at: weeksLater(first.starts_at, week, timeZone) },
  );
  for (const [week, visit] of visits.entries()) {
    if ((await overlapping(tx, visit)).length === 0) continue;
    const field = week === 0 ? 'starts_at' : `weeks.${week}`;
    throw invalid('visit_overlap', `${field}: ${toInstant(visit.starts_at)} overlaps another visit`, field);
  }

  await addVisits(tx, patient, visits);
  return first.id;
}

/** The id of a visit to hold at once: the patient's own if both can join it, or a short new one up to the next. */
export async function visitForNow(tx: Tx, actor: Actor, patientId: string, now: number): Promise<string> {
  const patient = await lockForScheduling(tx, actor, patientId);
  const visit = newVisit(patient, now, DURATION_MIN.min, now);
  const others = await overlapping(tx, visit);
  const isJoinable = (other: VisitRow): boolean =>
    PARTIES.every((party) => step(factsOfRow(other), { type: 'join', party }, now).status);
  const own = others.find((other) => other.patient_id === patient.id && isJoinable(other));
  if (own) return own.id;

  const [next] = others;
  if (next) visit.duration_min = Math.floor((next.starts_at - now) / MINUTE);
  if (visit.duration_min < 1) throw invalid('visit_overlap', 'Another of your visits is due now');
  await addVisits(tx, patient, [visit]);
  return visit.id;
}

export async function scheduledVisitsOf({ db }: Tx, patient: LockedPatient): Promise<VisitRow[]> {
  const open = await db
    .selectFrom('televisits')
    .selectAll()
    .where('patient_id', '=', patient.id)
    .where(isOpen)
    .execute();
  return open.filter((visit) => visit.status === 'scheduled');
}

export async function cancelVisit(tx: Tx, locked: LockedVisit, withFollowing: boolean, now: number): Promise<void> {
  const { patient, visit: cancelled } = locked;
  await endVisit(tx, locked, { type: 'cancel' }, now);
  if (!withFollowing || !cancelled.series_id) return;
  for (const visit of await scheduledVisitsOf(tx, patient)) {
    if (visit.series_id === cancelled.series_id && visit.starts_at > cancelled.starts_at)
      await endVisit(tx, { patient, visit }, { type: 'cancel' }, now);
  }
}
