import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from './i18n';

/** Epoch milliseconds, an ISO instant, or a YYYY-MM-DD date. Shown in the device's own time zone. */
type Moment = number | string;

function formatAs(moment: Moment, english: string, german = english): string {
  const date = typeof moment === 'string' ? parseISO(moment) : moment;
  return i18n.language === 'de' ? format(date, german, { locale: de }) : format(date, english, { locale: enGB });
}

export function formatNumber(value: number, decimals = 0): string {
  const digits = value.toFixed(decimals);
  return i18n.language === 'de' ? digits.replace('.', ',') : digits;
}

export function formatWeight(kilograms: number): string {
  return `${formatNumber(kilograms, 1)}\u00A0kg`;
}

export function formatTime(moment: Moment): string {
  return formatAs(moment, 'HH:mm');
}

export function formatShortDate(moment: Moment): string {
  return formatAs(moment, 'd MMM', 'd. MMM');
}

export function formatDate(moment: Moment): string {
  return formatAs(moment, 'd MMM yyyy', 'd. MMM yyyy');
}

export function formatWeekday(moment: Moment): string {
  return formatAs(moment, 'EEE', 'EEEEEE');
}

export function formatLongDate(moment: Moment): string {
  return formatAs(moment, 'EEEE, d MMMM', 'EEEE, d. MMMM');
}

/** "Today", "Yesterday" or "Tomorrow" where that fits, and the year only where it differs. */
export function formatDay(moment: Moment, now: number): string {
  const days = differenceInCalendarDays(typeof moment === 'string' ? parseISO(moment) : moment, now);
  const name = (['yesterday', 'today', 'tomorrow'] as const)[days + 1];
  if (name) return i18n.t(`common.${name}`);
  return formatAs(moment, 'yyyy') === formatAs(now, 'yyyy')
    ? formatAs(moment, 'EEE d MMM', 'EEE, d. MMM')
    : formatDate(moment);
}

export function formatDayAndTime(moment: Moment, now: number): string {
  return `${formatDay(moment, now)}, ${formatTime(moment)}`;
}

/** The device's date as YYYY-MM-DD, which is what a date field holds. */
export function toLocalDate(moment: Moment): string {
  return formatAs(moment, 'yyyy-MM-dd');
}

/** The instant at which the device's clock shows that date and HH:MM. NaN if either is incomplete. */
export function fromLocal(date: string, time: string): number {
  return date && time ? parseISO(`${date}T${time}`).getTime() : NaN;
}
