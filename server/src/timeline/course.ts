import { toInstant } from '@telehf/domain/time';
import { type Course, type CoursePeriod, MOST_COURSE_READINGS } from '@telehf/domain/timeline/course';
import type { TimelineEntry } from '@telehf/domain/timeline/schemas';
import { MAX_PAGE_SIZE } from '@telehf/domain/wire';
import { NIL } from 'uuid';

import { addDays, dateAt, type Moment, startOfDate } from '../calendar';
import { countedEntries } from '../db/counted-entries';
import type { Db } from '../db/store';
import { valuesOf } from '../db/vital-columns';
import type { Scope } from './source';
import { COURSE_SOURCES } from './sources';

/** A period's readings, and what happened in it. The caller has checked who may see the patient. */
export async function readCourse(db: Db, patientId: string, period: CoursePeriod, moment: Moment): Promise<Course> {
  const { days, until = dateAt(moment.now, moment.timeZone) } = period;
  const since = startOfDate(addDays(until, 1 - days), moment.timeZone);
  const end = startOfDate(addDays(until, 1), moment.timeZone);
  const rows = await countedEntries(db)
    .selectAll()
    .where('patient_id', '=', patientId)
    .where('measured_at', '>=', since)
    .where('measured_at', '<', end)
    .orderBy('measured_at', 'desc')
    .limit(MOST_COURSE_READINGS)
    .execute();

  const scope: Scope = { ...moment, db, patientId, since, limit: MAX_PAGE_SIZE };
  const found: TimelineEntry[][] = [];
  for (const source of COURSE_SOURCES.within) found.push(await source({ ...scope, before: [end, NIL, 0] }));
  for (const source of COURSE_SOURCES.upToNow) found.push(await source(scope));
  return {
    days,
    until,
    readings: rows.reverse().map((row) => ({ ...valuesOf(row), id: row.id, measured_at: toInstant(row.measured_at) })),
    events: found.flat().sort((a, b) => a.at.localeCompare(b.at) || a.step - b.step),
    is_cut: rows.length === MOST_COURSE_READINGS || found.some((entries) => entries.length === MAX_PAGE_SIZE),
  };
}
