import * as z from 'zod';

import { vitalFields } from '../vitals/values';
import { date, id, instant } from '../wire';
import { timelineEntry } from './schemas';

export const LONGEST_COURSE_DAYS = 366;
export const MOST_COURSE_READINGS = 4000;

export const coursePeriod = z.object({
  days: z.coerce.number<number>().int().min(1).max(LONGEST_COURSE_DAYS).default(30),
  until: date.optional().describe('The last day. Today, unless given'),
});
export type CoursePeriod = z.infer<typeof coursePeriod>;

export const course = z.object({
  days: z.int(),
  until: date,
  readings: z.array(vitalFields.extend({ id, measured_at: instant })).describe('Those that count, oldest first'),
  events: z
    .array(timelineEntry)
    .describe(
      'The period’s alerts, visits and notes; alert steps and changed limits up to now; all stays. Oldest first',
    ),
  is_cut: z.boolean().describe('Whether there was too much, so that the oldest readings or events are missing'),
});
export type Course = z.infer<typeof course>;
