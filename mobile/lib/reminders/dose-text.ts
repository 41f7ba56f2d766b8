import type { Dose } from '@telehf/domain/reminders/schedule';

import { i18n } from '@/lib/i18n';

export function doseText({ date, time }: Dose, today: string): string {
  return i18n.t(date === today ? 'reminders.todayAt' : 'reminders.yesterdayAt', { time });
}
