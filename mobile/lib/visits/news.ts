import { DAY } from '@telehf/domain/time';
import type { Visit } from '@telehf/domain/visits/schemas';
import { isOver, JOIN_CLOSES_AFTER } from '@telehf/domain/visits/states';

/** How long a change counts as new. A single visit's is told once more on the day before its former time. */
const NEW_FOR = 7 * DAY;

export interface VisitNews {
  /** The first that is still ahead, of those that were changed together. */
  visit: Visit;
  hasFollowing: boolean;
}

function isAhead(startsAt: string, now: number): boolean {
  return Date.parse(startsAt) + JOIN_CLOSES_AFTER > now;
}

/** One for each time still ahead at which the patient had a visit, and has none now. */
export function cancelledAhead(visits: Visit[], now: number): Visit[] {
  const planned = visits.filter(({ status }) => !isOver(status)).map(({ starts_at }) => starts_at);
  const cancelled = visits
    .filter(
      ({ status, starts_at }) => status === 'cancelled' && isAhead(starts_at, now) && !planned.includes(starts_at),
    )
    .sort((a, b) => (a.changed_at ?? '').localeCompare(b.changed_at ?? ''));
  return [...new Map(cancelled.map((visit) => [visit.starts_at, visit])).values()];
}

/** The moves and cancellations that a patient should know of now, soonest first. */
export function visitNews(visits: Visit[], now: number): VisitNews[] {
  const moved = visits.filter(
    (visit) => visit.status === 'scheduled' && visit.moved_from && isAhead(visit.starts_at, now),
  );
  const changed = [...moved, ...cancelledAhead(visits, now)].sort((a, b) => a.starts_at.localeCompare(b.starts_at));

  const byChange = new Map<string, VisitNews>();
  for (const visit of changed) {
    const change = [visit.series_id ?? visit.id, visit.status, visit.changed_at].join();
    const first = byChange.get(change)?.visit;
    byChange.set(change, { visit: first ?? visit, hasFollowing: first !== undefined });
  }
  return [...byChange.values()].filter(({ visit, hasFollowing }) => {
    const former = (visit.status === 'scheduled' && visit.moved_from) || visit.starts_at;
    const isImminent = isAhead(former, now) && Date.parse(former) < now + DAY;
    return Date.parse(visit.changed_at ?? '') > now - NEW_FOR || (isImminent && !hasFollowing);
  });
}
