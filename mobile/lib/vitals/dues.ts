import type { DayDue } from '@telehf/domain/vitals/schemas';
import { startOfDay } from 'date-fns/startOfDay';

import type { HistoryEntry } from './history';

export function areVitalsDue(dues: readonly DayDue[], history: readonly HistoryEntry[], now: number): boolean {
  const current = dues.findLast((due) => Date.parse(due.opens_at) <= now);
  if (!current) return false;
  // Offline for longer than the dues reach, vitals are still daily.
  const opensAt = now < Date.parse(current.closes_at) ? Date.parse(current.opens_at) : startOfDay(now).getTime();
  return !history.some((entry) => entry.measuredAt >= opensAt && entry.delivery !== 'refused');
}
