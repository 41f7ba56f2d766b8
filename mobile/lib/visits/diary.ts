import { MINUTE, toInstant } from '@telehf/domain/time';
import type { Visit } from '@telehf/domain/visits/schemas';
import { isOver, plannedEnd } from '@telehf/domain/visits/states';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { formatTime } from '@/lib/format';

/** The hours within which free times are offered. Any other time can be typed. */
const WORKING_HOURS = { from: 8, until: 18 };
const SLOT_STEP = 5 * MINUTE;

/** The device's day on which `moment` falls, and any further `days`, as a query. */
export function dayOf(moment: number, days = 1): { since: string; before: string } {
  const start = startOfDay(moment);
  return { since: toInstant(start.getTime()), before: toInstant(addDays(start, days).getTime()) };
}

/** The starts of the seven days, from Monday. */
export function weekOf(moment: number): number[] {
  return Array.from({ length: 7 }, (_, day) => addDays(startOfISOWeek(moment), day).getTime());
}

export function endOf({ starts_at, duration_min }: Visit): number {
  return plannedEnd(Date.parse(starts_at), duration_min);
}

export function slotText(visit: Visit): string {
  return `${formatTime(visit.starts_at)}–${formatTime(endOf(visit))}`;
}

function takesTime(visit: Visit, from: number, until: number): boolean {
  return !isOver(visit.status) && Date.parse(visit.starts_at) < until && from < endOf(visit);
}

/** A reassignment can put two visits in one slot. */
export function clashes(visit: Visit, others: Visit[]): boolean {
  const rivals = others.filter((other) => other !== visit && other.assistant_id === visit.assistant_id);
  return (
    visit.status === 'scheduled' && rivals.some((other) => takesTime(other, Date.parse(visit.starts_at), endOf(visit)))
  );
}

/** The starts on that day at which a visit fits, back to back, so that taking one leaves no useless gap. */
export function freeStarts(day: number, durationMin: number, taken: Visit[], now: number): number[] {
  const hour = (hours: number): number => setHours(startOfDay(day), hours).getTime();
  const roundUp = (at: number): number => Math.ceil(at / SLOT_STEP) * SLOT_STEP;
  const starts: number[] = [];
  let start = hour(WORKING_HOURS.from);
  while (plannedEnd(start, durationMin) <= hour(WORKING_HOURS.until)) {
    const end = plannedEnd(start, durationMin);
    const inTheWay = taken.filter((visit) => takesTime(visit, start, end));
    if (inTheWay.length === 0 && start >= now) starts.push(start);
    start = roundUp(inTheWay.length > 0 ? Math.max(...inTheWay.map(endOf)) : end);
  }
  return starts;
}
