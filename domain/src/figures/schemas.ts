import * as z from 'zod';

import { REGIONS } from '../patients/regions';
import { DAY } from '../time';
import { date, problem } from '../wire';

const LONGEST_FIGURES_DAYS = 1100;
export const READMISSION_DAYS = 30;

export const FIGURE_GROUPS = {
  patients: ['patients', 'patients_enrolled', 'patients_ended'],
  readings: ['reading_percent', 'days_with_reading', 'days_expected'],
  alerts: ['alerts', 'alerts_high', 'alerts_low', 'alerts_open'],
  first_action: ['high_median_minutes', 'high_p90_minutes', 'low_median_minutes'],
  visits: ['visits_video', 'visits_phone', 'visits_no_show', 'visits_aborted', 'visits_cancelled', 'visits_open'],
  hospital: ['stays', 'stays_heart_failure', 'hospital_days', 'readmissions'],
} as const;
export type FigureGroup = keyof typeof FIGURE_GROUPS;
export type FigureName = (typeof FIGURE_GROUPS)[FigureGroup][number];

const period = z.object({ from: date, to: date.describe('Included') });

export function periodUpTo(mostDays: number): typeof period {
  return period
    .refine(({ from, to }) => to >= from, problem('ends_before_start', 'Must not be before from', 'to'))
    .refine(
      ({ from, to }) => Date.parse(to) - Date.parse(from) < mostDays * DAY,
      problem('period_too_long', `The period may have ${mostDays} days at most`, 'from'),
    );
}

export const figuresQuery = periodUpTo(LONGEST_FIGURES_DAYS);
export type FiguresQuery = z.infer<typeof figuresQuery>;

const figures = z
  .record(z.enum(Object.values(FIGURE_GROUPS).flat()), z.number().nullable())
  .describe('A share or a time is null where there is nothing to take it from');
export type Figures = z.infer<typeof figures>;

export const FIGURE_COLUMNS = ['all', ...REGIONS] as const;
export type FigureColumn = (typeof FIGURE_COLUMNS)[number];

export const programmeFigures = z.record(z.enum(FIGURE_COLUMNS), figures);
export type ProgrammeFigures = z.infer<typeof programmeFigures>;
