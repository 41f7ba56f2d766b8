import { openTimes } from '@telehf/domain/reminders/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DueCard } from '@/components/ui/due-card';
import { useAppSelector } from '@/store/core';
import { selectReminders } from '@/store/reminders';

import { KIND_ICONS } from './reminder-summary';
import { useWallClock } from './use-wall-clock';

export function useReminderCards(now: number): ReactElement[] {
  const { t } = useTranslation();
  const { date } = useWallClock(now);
  return useAppSelector(selectReminders).flatMap((reminder) => {
    const { id, kind, title } = reminder;
    const times = openTimes(reminder, date);
    const subtitle = `${t(`reminders.kinds.${kind}`)} · ${times.join(', ')}`;
    return times.length > 0 ? (
      <DueCard key={id} to="Reminders" icon={KIND_ICONS[kind]} title={title} subtitle={subtitle} />
    ) : (
      []
    );
  });
}
