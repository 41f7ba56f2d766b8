import { currentDoses } from '@telehf/domain/reminders/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DueCard } from '@/components/ui/due-card';
import { doseText } from '@/lib/reminders/dose-text';
import { useAppSelector } from '@/store/core';
import { selectReminders } from '@/store/reminders';

import { KIND_ICONS } from './reminder-summary';
import { useWallClock } from './use-wall-clock';

export function useReminderCards(now: number): ReactElement[] {
  const { t } = useTranslation();
  const { date, deviceNow } = useWallClock(now);
  return useAppSelector(selectReminders).flatMap((reminder) => {
    const { id, kind, title } = reminder;
    const open = currentDoses(reminder, deviceNow).filter(({ isDone }) => !isDone);
    const times = open.map((dose) => (open[0]?.date === date ? dose.time : doseText(dose, date)));
    const subtitle = `${t(`reminders.kinds.${kind}`)} · ${times.join(', ')}`;
    return times.length > 0 ? (
      <DueCard key={id} to="Reminders" icon={KIND_ICONS[kind]} title={title} subtitle={subtitle} />
    ) : (
      []
    );
  });
}
