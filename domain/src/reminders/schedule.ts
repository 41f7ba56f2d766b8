import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { Reminder, ReminderValues } from './schemas';

// Dates and times here are those on the device's own clock.

export type Schedule = Pick<ReminderValues, 'times' | 'days' | 'start_date' | 'end_date'>;

function dateOf(moment: Date | number): string {
  return lightFormat(moment, 'yyyy-MM-dd');
}

export function hasEnded({ end_date }: Schedule, date: string): boolean {
  return end_date !== null && end_date < date;
}

export function fallsOn(schedule: Schedule, date: string): boolean {
  return schedule.start_date <= date && !hasEnded(schedule, date) && schedule.days.includes(getISODay(parseISO(date)));
}

/** The next instants after `after`, in order. Each keeps its time of day across a clock change. */
export function nextOccurrences(schedule: Schedule, after: number, count: number): number[] {
  const found: number[] = [];
  let date = schedule.start_date > dateOf(after) ? schedule.start_date : dateOf(after);
  while (found.length < count && !hasEnded(schedule, date)) {
    const times = fallsOn(schedule, date) ? schedule.times : [];
    found.push(...times.map((time) => parseISO(`${date}T${time}`).getTime()).filter((at) => at > after));
    date = dateOf(addDays(parseISO(date), 1));
  }
  return found.sort((a, b) => a - b).slice(0, count);
}

/** A mark covers the day's first time and those that had passed. A later dose is still due. */
export function openTimes(reminder: Schedule & Pick<Reminder, 'done_until'>, date: string): string[] {
  if (!fallsOn(reminder, date)) return [];
  const until = reminder.done_until[date];
  return until === undefined ? reminder.times : reminder.times.slice(1).filter((time) => time > until);
}
