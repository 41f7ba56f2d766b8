import { dateAfter, dosesOn, nextOccurrences, type Schedule } from '@telehf/domain/reminders/schedule';
import { WEEKDAYS } from '@telehf/domain/reminders/schemas';
import { HOUR } from '@telehf/domain/time';

import { toLocalDate } from '@/lib/format';

import type { Message, PlannedNotification, Trigger } from './types';

/** iOS drops any further ones without a word. */
export const MAX_PENDING = 64;
/** Android may hold an alarm back for this long, so one that has fallen due stays in the plan meanwhile. */
export const LONGEST_DELAY = HOUR;
const MAX_VISITS = 8;
/** The least room left for dated reminders, where there are any. */
const DATED_RESERVE = 16;

interface Subject {
  id: string;
  message: Message;
}
type Recurring = Subject & { schedule: Schedule };
type Dated = Subject & { at: number };

export interface Wanted {
  reminders: Recurring[];
  visits: Dated[];
  /** Stands in for the first reminder that there is no room for. */
  prompt: Message;
}

function planned({ id, message }: Subject, trigger: Trigger): PlannedNotification {
  return { ...message, id: [id, ...Object.values(trigger)].join('/'), trigger };
}

function soonest(dated: Dated[], count: number): PlannedNotification[] {
  return [...dated]
    .sort((a, b) => a.at - b.at)
    .slice(0, count)
    .map((item) => planned(item, { type: 'date', at: item.at }));
}

function repeatingTriggers({ times, days }: Schedule): Trigger[] {
  return times.flatMap((time): Trigger[] =>
    days.length === WEEKDAYS.length
      ? [{ type: 'daily', time }]
      : days.map((weekday) => ({ type: 'weekly', time, weekday })),
  );
}

function repeating(reminder: Recurring): PlannedNotification[] {
  return repeatingTriggers(reminder.schedule).map((trigger) => planned(reminder, trigger));
}

function datedWindow(reminders: Recurring[], prompt: Message, now: number, room: number): PlannedNotification[] {
  const dated = reminders.flatMap((reminder) =>
    nextOccurrences(reminder.schedule, now, room + 1).map((at) => ({ ...reminder, at })),
  );
  const window = soonest(dated, room);
  const last = dated.length > room && window.pop();
  return last ? [...window, planned({ id: 'prompt', message: prompt }, last.trigger)] : window;
}

/** A repeating trigger never runs out, but has no first or last day, and cannot leave out a dose ticked early. */
function isUnbroken(schedule: Schedule, now: number, since: number): boolean {
  const today = toLocalDate(now);
  // Tomorrow's dose can have been ticked in a time zone further east.
  const doses = [today, dateAfter(today, 1)].flatMap((date) => dosesOn(schedule, date));
  const isTickedEarly = doses.some(({ at, isDone }) => isDone && at > now);
  return !schedule.end_date && schedule.start_date <= toLocalDate(since) && !isTickedEarly;
}

/** Each time of a reminder gets a repeating trigger where one will do, and otherwise dated ones. */
export function planNotifications({ reminders, visits, prompt }: Wanted, now: number): PlannedNotification[] {
  const since = now - LONGEST_DELAY;
  const plan = soonest(
    visits.filter(({ at }) => at > since),
    MAX_VISITS,
  );
  const canRepeat = ({ schedule }: Recurring): boolean => isUnbroken(schedule, now, since);
  const running = reminders
    .flatMap(({ schedule, ...subject }) =>
      schedule.times.map((time) => ({ ...subject, schedule: { ...schedule, times: [time] } })),
    )
    .filter(({ schedule }) => nextOccurrences(schedule, since, 1).length > 0);
  const openEnded = running.filter(canRepeat).sort((a, b) => repeating(a).length - repeating(b).length);
  const dated = running.filter((reminder) => !canRepeat(reminder));

  const needsWindow = dated.length > 0 || plan.length + openEnded.flatMap(repeating).length > MAX_PENDING;
  for (const reminder of openEnded) {
    const notifications = repeating(reminder);
    if (plan.length + notifications.length <= MAX_PENDING - (needsWindow ? DATED_RESERVE : 0))
      plan.push(...notifications);
    else dated.push(reminder);
  }
  return [...plan, ...datedWindow(dated, prompt, since, MAX_PENDING - plan.length)];
}

/** When a trigger next fires after `after`. Infinity if it never does. */
export function nextFiring(trigger: Trigger, after: number): number {
  if (trigger.type === 'date') return trigger.at > after ? trigger.at : Infinity;
  const days = trigger.type === 'weekly' ? [trigger.weekday] : [...WEEKDAYS];
  const schedule = { times: [trigger.time], days, start_date: toLocalDate(after), end_date: null };
  return nextOccurrences(schedule, after, 1)[0] ?? Infinity;
}
