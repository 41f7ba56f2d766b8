import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { HOUR } from '../time';

// Dates and times here are those on the device's own clock.

export interface Schedule {
  times: string[];
  days: number[];
  start_date: string;
  end_date: string | null;
  /** The ticked times of each date. */
  done_times?: Record<string, string[]>;
}

export interface Dose {
  date: string;
  time: string;
  at: number;
  isDone: boolean;
}

/** How long after its time an evening's dose can still be ticked beyond midnight. */
const LATE_TICK = 6 * HOUR;

function dateOf(moment: Date | number): string {
  return lightFormat(moment, 'yyyy-MM-dd');
}

export function dateAfter(date: string, days: number): string {
  return dateOf(addDays(parseISO(date), days));
}

export function hasEnded({ end_date }: Schedule, date: string): boolean {
  return end_date !== null && end_date < date;
}

function fallsOn(schedule: Schedule, date: string): boolean {
  return schedule.start_date <= date && !hasEnded(schedule, date) && schedule.days.includes(getISODay(parseISO(date)));
}

export function everFalls(schedule: Schedule): boolean {
  return [0, 1, 2, 3, 4, 5, 6].some((days) => fallsOn(schedule, dateAfter(schedule.start_date, days)));
}

/** Each keeps its time of day across a clock change. */
export function dosesOn(schedule: Schedule, date: string): Dose[] {
  return (fallsOn(schedule, date) ? schedule.times : []).map((time) => ({
    date,
    time,
    at: parseISO(`${date}T${time}`).getTime(),
    isDone: schedule.done_times?.[date]?.includes(time) ?? false,
  }));
}

/** What is left of last night's doses, and today's. */
export function currentDoses(schedule: Schedule, now: number): Dose[] {
  const today = dateOf(now);
  const lastNight = dosesOn(schedule, dateAfter(today, -1)).filter(({ at }) => now - at < LATE_TICK);
  return [...lastNight, ...dosesOn(schedule, today)];
}

/** The instants of the next unticked doses after `after`, in order. */
export function nextOccurrences(schedule: Schedule, after: number, count: number): number[] {
  const found: number[] = [];
  let date = schedule.start_date > dateOf(after) ? schedule.start_date : dateOf(after);
  while (found.length < count && !hasEnded(schedule, date)) {
    for (const { at, isDone } of dosesOn(schedule, date)) if (at > after && !isDone) found.push(at);
    date = dateAfter(date, 1);
  }
  return found.sort((a, b) => a - b).slice(0, count);
}
