import type { Occasion, Schedule } from '@telehf/domain/questionnaires/schemas';

import { addDays, firstDueDate } from '../calendar';
import type { PatientRow } from '../db/tables/patients';
import type { Edition } from './editions';

const DAYS_OPEN = { daily: 1, weekly: 7 };

export interface DatedDue extends Occasion {
  /** The first day on which it counts as missed. Null while it has no end. */
  closes_on: string | null;
}

export function nextDueDate(schedule: Schedule, dueDate: string): string | null {
  return schedule === 'once' ? null : addDays(dueDate, DAYS_OPEN[schedule]);
}

export function hasClosed({ closes_on }: Pick<DatedDue, 'closes_on'>, today: string): boolean {
  return closes_on !== null && closes_on <= today;
}

/** One questionnaire's dues from `firstDate` to `lastDate`. Each keeps the edition of the day on which it fell due. */
export function duesBetween(editions: readonly Edition[], firstDate: string, lastDate: string): DatedDue[] {
  const dues: DatedDue[] = [];
  let date: string | undefined = firstDate;
  while (date && date <= lastDate) {
    const due_date: string = date;
    const edition = editions.findLast(({ applies_from }) => applies_from <= due_date);
    const later = editions.filter(({ applies_from }) => applies_from > due_date);
    date = later[0]?.applies_from;
    if (!edition?.active) continue;

    const { questionnaire_id, version, definition } = edition;
    const next = nextDueDate(definition.schedule, due_date);
    if (next) {
      dues.push({ questionnaire_id, version, due_date, closes_on: next });
      date = next;
    } else if (dues.length === 0) {
      const end = later.find((other) => !other.active || other.definition.schedule !== 'once');
      dues.push({ questionnaire_id, version, due_date, closes_on: end?.applies_from ?? null });
    }
  }
  return dues;
}

/** Everything that falls due for a patient up to `lastDate`, answered or not. */
export function duesOf(
  patient: PatientRow,
  editions: readonly Edition[],
  lastDate: string,
  timeZone: string,
): DatedDue[] {
  if (patient.first_sign_in_at === null) return [];
  const firstDate = firstDueDate(patient.first_sign_in_at, timeZone);
  return [...new Set(editions.map((edition) => edition.questionnaire_id))].sort().flatMap((id) => {
    const own = editions.filter((edition) => edition.questionnaire_id === id);
    return duesBetween(own, firstDate, lastDate);
  });
}
