import type { FiguresQuery } from '@telehf/domain/figures/schemas';
import { DAY } from '@telehf/domain/time';

import { dateOfDayNumber, dayNumberAt, type Moment, startOfDate } from '../calendar';

/** Programme days by their numbers, both included. */
export interface Days {
  first: number;
  last: number;
}

export interface Period extends Days {
  today: number;
  timeZone: string;
  startOf(day: number): number;
}

export function dayNumberOf(date: string): number {
  return Date.parse(date) / DAY;
}

export function lengthOf({ first, last }: Days): number {
  return Math.max(0, last - first + 1);
}

export function overlapOf(a: Days, b: Days): Days {
  return { first: Math.max(a.first, b.first), last: Math.min(a.last, b.last) };
}

export function includes({ first, last }: Days, day: number): boolean {
  return day >= first && day <= last;
}

/** What is left of `days` around `gaps`, which are in order. */
export function without(days: Days, gaps: readonly Days[]): Days[] {
  const left: Days[] = [];
  let first = days.first;
  for (const gap of gaps) {
    left.push({ first, last: Math.min(days.last, gap.first - 1) });
    first = Math.max(first, gap.last + 1);
  }
  return [...left, { first, last: days.last }].filter((part) => lengthOf(part) > 0);
}

/** Days after today are left out. */
export function periodOf({ from, to }: FiguresQuery, { now, timeZone }: Moment): Period {
  const today = dayNumberAt(now, timeZone);
  const starts = new Map<number, number>();
  function startOf(day: number): number {
    const start = starts.get(day) ?? startOfDate(dateOfDayNumber(day), timeZone);
    starts.set(day, start);
    return start;
  }
  return { first: dayNumberOf(from), last: Math.min(dayNumberOf(to), today), today, timeZone, startOf };
}
