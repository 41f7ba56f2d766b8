import { toInstant } from '@telehf/domain/time';
import type { Visit } from '@telehf/domain/visits/schemas';
import { isOver, plannedEnd } from '@telehf/domain/visits/states';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { formatTime } from '@/lib/format';

/** The device's day on which `moment` falls, as a query. */
export function dayOf(moment: number): { since: string; before: string } {
  const start = startOfDay(moment);
  return { since: toInstant(start.getTime()), before: toInstant(addDays(start, 1).getTime()) };
}

export function endOf({ starts_at, duration_min }: Visit): number {
  return plannedEnd(Date.parse(starts_at), duration_min);
}

export function slotText(visit: Visit): string {
  return `${formatTime(visit.starts_at)}–${formatTime(endOf(visit))}`;
}

/** A reassignment can put two visits in one slot. */
export function clashes(visit: Visit, others: Visit[]): boolean {
  const overlaps = (other: Visit): boolean =>
    Date.parse(other.starts_at) < endOf(visit) && Date.parse(visit.starts_at) < endOf(other);
  const rivals = others.filter((other) => other !== visit && other.assistant_id === visit.assistant_id);
  return visit.status === 'scheduled' && rivals.some((other) => !isOver(other.status) && overlaps(other));
}
