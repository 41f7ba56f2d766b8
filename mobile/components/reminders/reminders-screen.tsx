import { currentDoses } from '@telehf/domain/reminders/schedule';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Advice } from '@/components/advice/advice';
import { Button } from '@/components/ui/button';
import { Actions, Card, DetailLine } from '@/components/ui/card';
import { Chip } from '@/components/ui/choice';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Screen, SettingsButton } from '@/components/ui/screen';
import { EmptyState, Loaded } from '@/components/ui/states';
import { errorText } from '@/lib/i18n';
import { navigate } from '@/lib/navigation';
import { doseText } from '@/lib/reminders/dose-text';
import type { ListedReminder } from '@/lib/reminders/overlay';
import { type Thunk, useAppDispatch, useAppSelector } from '@/store/core';
import { useNow } from '@/store/device';
import { deleteReminder, selectReminders, toggleDose } from '@/store/reminders';
import { useSource } from '@/store/sync';
import { remindersSource } from '@/store/sync/sources';
import { selectRoutine } from '@/store/vitals/routine';

import { DeleteReminder } from './delete-reminder';
import { MeasuringReminder } from './measuring-reminder';
import { NotificationWarning } from './notification-warning';
import { ReminderSummary } from './reminder-summary';
import { useWallClock } from './use-wall-clock';

function ReminderCard({
  reminder,
  date,
  deviceNow,
}: {
  reminder: ListedReminder;
  date: string;
  deviceNow: number;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [hasFailed, setFailed] = useState(false);

  function attempt(change: Thunk<Promise<unknown>>): void {
    setFailed(false);
    dispatch(change).catch(() => setFailed(true));
  }

  return (
    <Card>
      <ReminderSummary reminder={reminder} today={date}>
        {reminder.from_staff && <DetailLine icon="lock">{t('reminders.fromCareTeam')}</DetailLine>}
      </ReminderSummary>
      {currentDoses(reminder, deviceNow).map((dose) => {
        const label = doseText(dose, date) + (dose.isDone ? ` · ${t('reminders.done')}` : '');
        return (
          <Chip
            key={dose.date + dose.time}
            role="checkbox"
            isRow
            label={label}
            aria-label={`${label}: ${reminder.title}`}
            isChosen={dose.isDone}
            onPress={() => attempt(toggleDose(reminder, dose))}
          />
        );
      })}
      {!reminder.from_staff && (
        <Actions>
          <Button
            kind="secondary"
            className="grow"
            icon="edit-2"
            label={t('common.edit')}
            aria-label={`${t('common.edit')}: ${reminder.title}`}
            onPress={() => navigate('Reminder', { id: reminder.id })}
          />
          <DeleteReminder className="grow" title={reminder.title} onDelete={() => attempt(deleteReminder(reminder))} />
        </Actions>
      )}
      <ErrorNotice text={hasFailed ? errorText({ error: 'not_saved' }) : undefined} />
    </Card>
  );
}

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const source = useSource(remindersSource);
  const reminders = useAppSelector(selectReminders);
  const hasMeasuringReminder = useAppSelector((state) => Boolean(selectRoutine(state).reminderTime));
  const clock = useWallClock(useNow());
  return (
    <Screen
      title={t('reminders.title')}
      action={<SettingsButton />}
      onRefresh={source.refetch}
      list={{
        rows: reminders,
        keyOf: ({ id }) => id,
        draw: (reminder) => <ReminderCard reminder={reminder} {...clock} />,
        after: (
          <>
            <MeasuringReminder />
            <NotificationWarning />
            {Platform.OS === 'web' && <Notice tone="info" text={t('reminders.inBrowser')} />}
          </>
        ),
      }}
      footer={<Button icon="plus" label={t('reminders.add')} onPress={() => navigate('NewReminder')} />}
    >
      <Advice />
      <Loaded query={{ ...source, data: reminders.length > 0 ? reminders : source.data }}>
        {() =>
          reminders.length === 0 &&
          !hasMeasuringReminder && <EmptyState icon="bell" title={t('reminders.none')} hint={t('reminders.noneHint')} />
        }
      </Loaded>
    </Screen>
  );
}
