import { lastDayInHospital } from '@telehf/domain/hospital-stays/last-day';
import type { Course } from '@telehf/domain/timeline/course';
import type { TimelineEntry } from '@telehf/domain/timeline/schemas';
import type { Thresholds } from '@telehf/domain/vitals/thresholds';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { periodOf } from './geometry';

export type Reading = Course['readings'][number] & { at: number };
export type Event<Type extends TimelineEntry['type']> = Extract<TimelineEntry, { type: Type }>;

interface Span {
  from: number;
  to: number;
}

export interface CourseDay extends Span {
  readings: Reading[];
  /** Alerts, visits that took place or were missed, medication notes, and a stay that covers the day. */
  events: TimelineEntry[];
}

/** A patient's course as the charts draw it, in the device's own days. */
export interface ChartedCourse extends Span {
  days: CourseDay[];
  readings: Reading[];
  marks: Event<'alert' | 'visit' | 'note'>[];
  stays: (Span & { event: Event<'hospital_stay'> })[];
  /** The limits as they stood, oldest first. */
  limits: (Span & { thresholds: Thresholds })[];
}

function isMark(event: TimelineEntry): event is ChartedCourse['marks'][number] {
  if (event.type === 'visit') return event.status !== 'cancelled' && event.status !== 'scheduled';
  return event.type === 'alert' || (event.type === 'note' && event.kind === 'medication');
}

function within<Part extends Span>(period: Span, parts: Part[]): Part[] {
  return parts
    .map((part) => ({ ...part, from: Math.max(part.from, period.from), to: Math.min(part.to, period.to) }))
    .filter(({ from, to }) => from < to);
}

/** Works back from today's limits, undoing one change after the other. */
function limitsOverTime(events: readonly TimelineEntry[], today: Thresholds): ChartedCourse['limits'] {
  const spans: ChartedCourse['limits'] = [];
  let current = { to: Infinity, thresholds: today };
  for (const change of events.filter((event) => event.type === 'limit').reverse()) {
    const at = Date.parse(change.at);
    spans.unshift({ ...current, from: at });
    current = { to: at, thresholds: { ...current.thresholds, [change.field]: change.old_value } };
  }
  return [{ ...current, from: -Infinity }, ...spans];
}

export function chartCourse(course: Course, thresholds: Thresholds): ChartedCourse {
  const period = periodOf(course.days, parseISO(course.until).getTime());
  const isInPeriod = (at: number): boolean => at >= period.from && at < period.to;
  const readings = course.readings
    .map((reading) => ({ ...reading, at: Date.parse(reading.measured_at) }))
    .filter(({ at }) => isInPeriod(at));
  const marks = course.events.filter(isMark).filter(({ at }) => isInPeriod(Date.parse(at)));
  const stays = within(
    period,
    course.events
      .filter((event) => event.type === 'hospital_stay')
      .map((event) => ({
        event,
        from: parseISO(event.stay.admitted_on).getTime(),
        to: addDays(parseISO(lastDayInHospital(event.stay, course.until)), 1).getTime(),
      })),
  );

  const days = Array.from({ length: course.days }, (_, index): CourseDay => {
    const day = { from: addDays(period.from, index).getTime(), to: addDays(period.from, index + 1).getTime() };
    return { ...day, readings: [], events: within(day, stays).map(({ event }) => event) };
  });
  const dayOf = (at: number): CourseDay | undefined => days[differenceInCalendarDays(at, period.from)];
  for (const reading of readings) dayOf(reading.at)?.readings.push(reading);
  for (const mark of marks) dayOf(Date.parse(mark.at))?.events.push(mark);
  return { ...period, days, readings, marks, stays, limits: within(period, limitsOverTime(course.events, thresholds)) };
}

/** Where a key takes the cursor, by the day's index. The page keys go to the next day on which something happened. */
export function dayAfterKey(key: string, current: number, days: readonly CourseDay[]): number | undefined {
  const eventful = days.flatMap(({ events }, index) => (events.length > 0 ? index : []));
  const targets: Record<string, number> = {
    ArrowLeft: Math.max(0, current - 1),
    ArrowRight: Math.min(days.length - 1, current + 1),
    Home: 0,
    End: days.length - 1,
    PageDown: eventful.filter((index) => index < current).at(-1) ?? current,
    PageUp: eventful.find((index) => index > current) ?? current,
  };
  return targets[key];
}
