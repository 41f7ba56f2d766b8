import * as z from 'zod';

import { changeStamp, writeReply } from '../vitals/schemas';
import { date, id, instant, pageQuery, problem, requiredText } from '../wire';
import { everFalls } from './schedule';

export const REMINDER_KINDS = ['medication', 'exercise', 'task'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** ISO: 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export const MAX_TIMES_A_DAY = 8;
/** A patient can have this many of their own, and as many again from staff. */
export const MAX_REMINDERS = 30;
/** How many days back a reminder's listed ticks reach. */
export const DONE_DAYS_LISTED = 30;
const END_OF_DAY = '23:59';

const timeOfDay = z
  .string()
  .refine((time) => /^([01]\d|2[0-3]):[0-5]\d$/.test(time), problem('time_of_day', 'Not a time as HH:MM'));

const nearDate = date.refine(
  (day) => day >= '2000' && day < '2100',
  problem('reminder_year', 'The year must be from 2000 to 2099'),
);

function sortedOnce<Value extends string | number>(values: Value[]): Value[] {
  return [...new Set(values)].sort((a, b) => (a < b ? -1 : 1));
}

const fields = z.object({
  kind: z.enum(REMINDER_KINDS),
  title: requiredText(100),
  /** By the clock of the patient's device, as are the dates. */
  times: z.array(timeOfDay).min(1).max(MAX_TIMES_A_DAY).overwrite(sortedOnce),
  days: z
    .array(z.int().min(1).max(7))
    .max(WEEKDAYS.length)
    .refine((days) => days.length > 0, problem('no_weekday', 'Choose at least one day'))
    .overwrite(sortedOnce),
  start_date: nearDate,
  end_date: nearDate.nullable(),
});
export type ReminderValues = z.infer<typeof fields>;
export const REMINDER_FIELDS = fields.keyof().options;
export const reminderEdit = fields.partial();

export const reminderValues = fields
  .refine(
    ({ start_date, end_date }) => end_date === null || end_date >= start_date,
    problem('ends_before_start', 'The last day is before the first', 'end_date'),
  )
  .refine(everFalls, {
    ...problem('never_due', 'None of these days falls between the first day and the last', 'days'),
    when: ({ issues }) => issues.length === 0,
  });

export const newReminderBody = fields.extend({
  id: id.optional().describe('With it, the call can be repeated safely'),
  patient_id: id.optional().describe('Needed from an assistant'),
  end_date: fields.shape.end_date.default(null),
});
export type NewReminderBody = z.infer<typeof newReminderBody>;

export const doneMark = z.object({
  date: nearDate,
  done: z.boolean(),
  time: timeOfDay.optional().describe('The dose that is ticked or unticked'),
  until: timeOfDay.default(END_OF_DAY).describe('Without a time: ticks the first dose, and the others up to this'),
});
export type DoneMark = z.infer<typeof doneMark>;

export const reminderChangeBody = z
  .object({
    ...reminderEdit.shape,
    ...changeStamp.shape,
    mark: doneMark.optional().describe('Ticks or unticks a dose, or a whole date. A title beside it is only a label'),
  })
  .refine(
    ({ mark, kind, times, days, start_date, end_date }) =>
      !mark || [kind, times, days, start_date, end_date].every((value) => value === undefined),
    problem('invalid', 'Send a mark or an edit, not both', 'mark'),
  );
export type ReminderChangeBody = z.infer<typeof reminderChangeBody>;

export const reminder = fields.extend({
  id,
  patient_id: id,
  created_by: id,
  /** Then the patient can only mark it as done. */
  from_staff: z.boolean(),
  done_times: z.record(date, z.array(timeOfDay)),
  /** The dates on which all of its times are ticked. */
  done_dates: z.array(date),
  /** Each date's latest ticked time. */
  done_until: z.record(date, timeOfDay),
  /** When its times or days were last edited. Which doses were due before that is not kept. */
  rescheduled_at: instant.nullable(),
});
export type Reminder = z.infer<typeof reminder>;
export type DoneTimes = Reminder['done_times'];

export const remindersQuery = pageQuery.extend({ patient_id: id.optional() });
export type RemindersQuery = z.infer<typeof remindersQuery>;

export const newReminderReply = writeReply.extend({ id });
