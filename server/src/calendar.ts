import { TZDate } from '@date-fns/tz';
import { DAY, MINUTE, toInstant } from '@telehf/domain/time';
import type { DayDue } from '@telehf/domain/vitals/schemas';
import { format } from 'date-fns/format';
import { LRUCache } from 'lru-cache';

import type { Clock } from './clock';

/** How many days of dues the app is handed, so that Today is right after nights offline. */
export const DUE_HORIZON_DAYS = 14;

const QUARTER_HOUR = 15 * MINUTE;
/** Every reading asks for its day, and a zone's rules are slow to consult. Days begin on a quarter of an hour. */
const dayNumbers = new LRUCache<string, number, { at: number; timeZone: string }>({
  max: 5000,
  memoMethod: (_key, _stale, { context }) =>
    Date.parse(format(new TZDate(context.at, context.timeZone), 'yyyy-MM-dd')) / DAY,
});

/** Each phone's first pull of a day asks for the starts of the same two weeks. */
const dayStarts = new LRUCache<string, number, { utc: Date; timeZone: string }>({
  max: 5000,
  memoMethod: (_key, _stale, { context: { utc, timeZone } }) =>
    new TZDate(utc.getUTCFullYear(), utc.getUTCMonth(), utc.getUTCDate(), timeZone).getTime(),
});

export interface Moment {
  now: number;
  timeZone: string;
}

export function momentOf({ clock, config }: { clock: Clock; config: { PROGRAMME_TIME_ZONE: string } }): Moment {
  return { now: clock.now(), timeZone: config.PROGRAMME_TIME_ZONE };
}

/** The programme day, as YYYY-MM-DD, on which an instant falls. */
export function dateAt(epochMs: number, timeZone: string): string {
  return dateOfDayNumber(dayNumberAt(epochMs, timeZone));
}

/** The programme day on which an instant falls, counted from 1970. */
export function dayNumberAt(epochMs: number, timeZone: string): number {
  const quarter = Math.floor(epochMs / QUARTER_HOUR);
  return dayNumbers.memo(`${timeZone} ${quarter}`, { context: { at: quarter * QUARTER_HOUR, timeZone } });
}

export function dateOfDayNumber(dayNumber: number): string {
  return toInstant(dayNumber * DAY).slice(0, 10);
}

export function addDays(date: string, days: number): string {
  return toInstant(Date.parse(date) + days * DAY).slice(0, 10);
}

export function startOfDate(date: string, timeZone: string): number {
  return dayStarts.memo(`${timeZone} ${date}`, { context: { utc: new Date(date), timeZone } });
}

export function spanOfDays(date: string, days: number, timeZone: string): DayDue {
  return {
    date,
    opens_at: toInstant(startOfDate(date, timeZone)),
    closes_at: toInstant(startOfDate(addDays(date, days), timeZone)),
  };
}

/** Nothing is due until the day after the first sign-in. */
export function firstDueDate(firstSignInAt: number, timeZone: string): string {
  return addDays(dateAt(firstSignInAt, timeZone), 1);
}
