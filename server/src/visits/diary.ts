import { TZDate } from '@date-fns/tz';
import { MINUTE, toInstant } from '@telehf/domain/time';
import { DURATION_MIN, START_PROBLEMS, startProblem } from '@telehf/domain/visits/schemas';
import { plannedEnd } from '@telehf/domain/visits/states';
import { addWeeks } from 'date-fns/addWeeks';

import type { Db } from '../db/store';
import type { VisitRow } from '../db/tables/visits';
import { invalid } from '../http/errors';
import { isOpen } from './conditions';

/** By the wall clock, so that 10:00 stays 10:00 when the clocks change. */
export function weeksLater(startsAt: number, weeks: number, timeZone: string): number {
  return weeks === 0 ? startsAt : addWeeks(new TZDate(startsAt, timeZone), weeks).getTime();
}

export function openVisitsOf(db: Db, patientId: string): Promise<VisitRow[]> {
  return db
    .selectFrom('televisits')
    .selectAll()
    .where('patient_id', '=', patientId)
    .where(isOpen)
    .orderBy('starts_at')
    .execute();
}

/** The other open visits of its host or its patient that take any of `visit`'s time, by start. */
export async function overlapping(db: Db, visit: VisitRow): Promise<VisitRow[]> {
  const near = await db
    .selectFrom('televisits')
    .selectAll()
    .where((other) => other('assistant_id', '=', visit.assistant_id).or('patient_id', '=', visit.patient_id))
    .where('id', '!=', visit.id)
    .where('starts_at', '>', visit.starts_at - DURATION_MIN.max * MINUTE)
    .where('starts_at', '<', plannedEnd(visit.starts_at, visit.duration_min))
    .where(isOpen)
    .orderBy('starts_at')
    .execute();
  return near.filter((other) => plannedEnd(other.starts_at, other.duration_min) > visit.starts_at);
}

export function refuseBadStart(startsAt: number, now: number): void {
  const problem = startProblem(startsAt, now);
  if (problem) throw invalid(problem, `starts_at: ${START_PROBLEMS[problem]}`, 'starts_at');
}

/** For a visit that lies `week` weeks after the start that the request names. */
export async function refuseOverlap(db: Db, visit: VisitRow, week: number): Promise<void> {
  if ((await overlapping(db, visit)).length === 0) return;
  const field = week === 0 ? 'starts_at' : `weeks.${week}`;
  throw invalid('visit_overlap', `${field}: ${toInstant(visit.starts_at)} overlaps another visit`, field);
}
