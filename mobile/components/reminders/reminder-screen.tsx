import { MAX_REMINDERS } from '@telehf/domain/reminders/schemas';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { useLeaveGuard } from '@/components/ui/leave-guard';
import { ErrorNotice, NotSavedYet } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { showFailure } from '@/lib/forms';
import { errorText } from '@/lib/i18n';
import { goBack, useParams } from '@/lib/navigation';
import type { ListedReminder } from '@/lib/reminders/overlay';
import { useAppDispatch, useAppSelector } from '@/store/core';
import { allowNotifications } from '@/store/notifications';
import { addReminder, editReminder, selectReminders } from '@/store/reminders';

import { ReminderFields, useReminderForm } from './reminder-fields';

function ReminderForm({ title, edited }: { title: string; edited?: ListedReminder }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [opened] = useState(edited);
  const form = useReminderForm(opened);
  const { isDirty, isSubmitting, errors } = form.formState;
  const { question, allowLeaving } = useLeaveGuard(isDirty);
  // Fixed, so that a second tap on Save makes no second reminder.
  const [id] = useState(randomUUID);
  const [isCautioning, setCautioning] = useState(false);

  const submit = form.handleSubmit(async (values) => {
    try {
      await dispatch(opened ? editReminder(opened, values) : addReminder(id, values));
    } catch {
      return showFailure(form, { error: 'not_saved' });
    }
    allowLeaving();
    if (!edited) return setCautioning(true);
    toast(t('reminders.saved'));
    goBack('Reminders');
  });

  function acceptCaution(): void {
    setCautioning(false);
    void dispatch(allowNotifications());
    goBack('Reminders');
  }

  return (
    <Screen
      title={title}
      back="Reminders"
      footer={
        <>
          {Object.keys(errors).length > 0 && <NotSavedYet />}
          <Button icon="check" label={t('common.save')} isBusy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <ReminderFields control={form.control} />
      <ErrorNotice text={errors.root?.message} />
      {question}
      {isCautioning && (
        <Dialog
          title={t('reminders.saved')}
          onClose={acceptCaution}
          footer={<Button className="grow" label={t('reminders.understood')} onPress={acceptCaution} />}
        >
          <Text variant="strong">{t('today.banner')}</Text>
          <Text>{t('reminders.caution')}</Text>
        </Dialog>
      )}
    </Screen>
  );
}

/** Adds a reminder, or with an id in the address, edits one of the patient's own. */
export function ReminderScreen(): ReactElement {
  const { t } = useTranslation();
  const { id }: { id?: string } = useParams<'Reminder' | 'NewReminder'>();
  const own = useAppSelector(selectReminders).filter((reminder) => !reminder.from_staff);
  const [wasFull] = useState(own.length >= MAX_REMINDERS);
  const edited = own.find((reminder) => reminder.id === id);
  const title = t(id ? 'reminders.edit' : 'reminders.add');

  if (id ? edited : !wasFull) return <ReminderForm title={title} edited={edited} />;
  return (
    <Screen title={title} back="Reminders">
      <EmptyState icon="bell-off" title={errorText({ error: id ? 'not_found' : 'too_many_reminders' })} />
    </Screen>
  );
}
