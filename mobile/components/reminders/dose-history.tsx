import { dateAfter, dosesOn } from '@telehf/domain/reminders/schedule';
import type { Reminder } from '@telehf/domain/reminders/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { formatDay, fromLocal, toLocalDate } from '@/lib/format';

const DAYS_SHOWN = 14;

/** Every tick, also at a time since removed. An unticked dose only once it is due, and if it is known to have been. */
function dosesShown(reminder: Reminder, date: string, now: number): { time: string; isDone: boolean }[] {
  const knownSince = reminder.rescheduled_at ? Date.parse(reminder.rescheduled_at) : 0;
  const unticked = dosesOn(reminder, date).filter(({ time, isDone }) => {
    const dueAt = fromLocal(date, time);
    return !isDone && dueAt >= knownSince && dueAt <= now;
  });
  const ticked = (reminder.done_times[date] ?? []).map((time) => ({ time, isDone: true }));
  return [...ticked, ...unticked].sort((a, b) => a.time.localeCompare(b.time));
}

export function DoseHistory({ reminder, now }: { reminder: Reminder; now: number }): ReactElement {
  const { t } = useTranslation();
  const days = Array.from({ length: DAYS_SHOWN }, (_, daysAgo) => dateAfter(toLocalDate(now), -daysAgo))
    .map((date) => ({ date, doses: dosesShown(reminder, date, now) }))
    .filter(({ doses }) => doses.length > 0);
  const doses = days.flatMap((day) => day.doses);
  const counts = { ticked: doses.filter(({ isDone }) => isDone).length, total: doses.length };
  return (
    <View className="gap-2">
      <Text variant="label">{t(doses.length > 0 ? 'doses.summary' : 'doses.none', counts)}</Text>
      <View className="flex-row flex-wrap gap-3">
        {days.map(({ date, doses: ofDay }) => (
          <View key={date} role="group" aria-label={formatDay(date, now)} className="min-w-36 max-w-full gap-1">
            <Text variant="small" colour="muted">
              {formatDay(date, now)}
            </Text>
            {ofDay.map(({ time, isDone }) => (
              <Pill
                key={time}
                tone={isDone ? 'success' : 'warning'}
                icon={isDone ? 'check' : 'minus-circle'}
                label={t(isDone ? 'doses.ticked' : 'doses.unticked', { time })}
              />
            ))}
          </View>
        ))}
      </View>
      <Text variant="small" colour="muted">
        {t('doses.hint')}
      </Text>
    </View>
  );
}
