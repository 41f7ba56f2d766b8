import { setImmediate } from 'node:timers/promises';

import { sql } from 'kysely';

import { countedEntries } from '../db/counted-entries';
import type { Db } from '../db/store';
import { expectedDays, type Participant } from './patients';
import { type Days, lengthOf, overlapOf, type Period } from './period';

/** Few enough that SQLite, which works on the server's only thread, holds up no reading. */
const SPANS_PER_QUERY = 250;

/** Splits the period where the clocks change, so that within each part a division gives the day. */
function evenParts(period: Period): (Days & { dayLength: number })[] {
  const parts: (Days & { dayLength: number })[] = [];
  for (let day = period.first; day <= period.last; day++) {
    const dayLength = period.startOf(day + 1) - period.startOf(day);
    const current = parts.at(-1);
    if (current?.dayLength === dayLength) current.last = day;
    else parts.push({ first: day, last: day, dayLength });
  }
  return parts;
}

/** By patient, how many of their expected days have a reading. */
export async function countReadingDays(
  db: Db,
  patients: readonly Participant[],
  period: Period,
): Promise<Map<string, number>> {
  const parts = evenParts(period);
  const spans = patients.flatMap((patient) =>
    expectedDays(patient, period).flatMap((days) =>
      parts
        .map((part) => ({ ...overlapOf(days, part), dayLength: part.dayLength, patientId: patient.id }))
        .filter((span) => lengthOf(span) > 0),
    ),
  );
  const daysOfSpan = countedEntries(db)
    .select(sql<number>`count(distinct (measured_at - span.opens_at) / span.day_length)`.as('days'))
    .where(sql<boolean>`patient_id = span.id and measured_at >= span.opens_at and measured_at < span.closes_at`);

  const counts = new Map<string, number>();
  for (let start = 0; start < spans.length; start += SPANS_PER_QUERY) {
    const values = spans.slice(start, start + SPANS_PER_QUERY).map(({ patientId, first, last, dayLength }) => {
      const times = [period.startOf(first), period.startOf(last + 1), dayLength];
      return sql`(${patientId}, ${sql.join(times.map((time) => sql`cast(${time} as bigint)`))})`;
    });
    const { rows } = await sql<{ id: string; days: number }>`
      with span (id, opens_at, closes_at, day_length) as (values ${sql.join(values)})
      select span.id, ${daysOfSpan} as days from span`.execute(db);
    for (const { id, days } of rows) counts.set(id, (counts.get(id) ?? 0) + days);
    await setImmediate();
  }
  return counts;
}
