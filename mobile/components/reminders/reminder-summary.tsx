import { hasEnded } from '@telehf/domain/reminders/schedule';
import { type ReminderKind, WEEKDAYS } from '@telehf/domain/reminders/schemas';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardHeader, DetailLine } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { formatDate } from '@/lib/format';
import type { ListedReminder } from '@/lib/reminders/overlay';

export const KIND_ICONS: Record<ReminderKind, IconName> = {
  medication: 'package',
  exercise: 'wind',
  task: 'check-square',
};

interface SummaryProps {
  reminder: ListedReminder;
  today: string;
  /** Further detail lines. */
  children?: ReactNode;
}

export function ReminderSummary({ reminder, today, children }: SummaryProps): ReactElement {
  const { t } = useTranslation();
  const { kind, title, times, start_date, end_date } = reminder;
  const days = WEEKDAYS.filter((day) => reminder.days.includes(day)).map((day) => t(`reminders.weekdays.day${day}`));
  const period =
    start_date === end_date
      ? [formatDate(start_date)]
      : [
          days.length === WEEKDAYS.length ? t('reminders.everyDay') : days.join(', '),
          start_date > today && t('reminders.from', { date: formatDate(start_date) }),
          end_date && t('reminders.until', { date: formatDate(end_date) }),
        ];
  return (
    <>
      <CardHeader
        icon={KIND_ICONS[kind]}
        title={title}
        subtitle={t(`reminders.kinds.${kind}`)}
        status={hasEnded(reminder, today) && <Pill tone="neutral" icon="minus-circle" label={t('reminders.ended')} />}
      />
      <View className="flex-row flex-wrap gap-x-5 gap-y-1">
        <DetailLine icon="clock">{times.join(', ')}</DetailLine>
        <DetailLine icon="calendar">{period.filter(Boolean).join(' · ')}</DetailLine>
        {children}
      </View>
    </>
  );
}
