import type { Reminder } from '@telehf/domain/reminders/schemas';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card, DetailLine } from '@/components/ui/card';
import { Confirm, Dialog } from '@/components/ui/dialog';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { EmptyState, failureText, Loaded } from '@/components/ui/states';
import { toast } from '@/components/ui/toast';
import { toLocalDate } from '@/lib/format';
import { inOrderOfDay } from '@/lib/reminders/overlay';
import { useNow } from '@/store/device';
import { useKeptThroughLock, useStateThroughLock } from '@/store/drafts/hooks';
import { useAddReminderMutation, useRemindersQuery, useRemoveReminderMutation } from '@/store/reminders/endpoints';
import { useAccount } from '@/store/session';

import { DeleteReminder } from './delete-reminder';
import { DoseHistory } from './dose-history';
import { ReminderFields, useReminderForm } from './reminder-fields';
import { ReminderSummary } from './reminder-summary';

function AddDialog({ patientId, onClose }: { patientId: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useReminderForm();
  const { isDirty, isSubmitting } = form.formState;
  const [addReminder, { error }] = useAddReminderMutation();
  // Fixed, so that trying again after a lost answer makes no second reminder.
  useKeptThroughLock(form, `reminder ${patientId}`);
  const [id] = useStateThroughLock(`reminder id ${patientId}`, randomUUID());
  const [isAsking, setAsking] = useState(false);
  const cancel = (): void => (isDirty ? setAsking(true) : onClose());

  const submit = form.handleSubmit(async (values) => {
    if ((await addReminder({ body: { ...values, id, patient_id: patientId } })).error) return;
    toast(t('reminders.saved'));
    onClose();
  });

  const footer = (
    <>
      <Button kind="secondary" className="grow" label={t('common.cancel')} onPress={cancel} />
      <Button className="grow-[2]" label={t('common.save')} isBusy={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Dialog title={t('reminders.add')} onClose={cancel} footer={footer}>
      <Notice tone="info" text={t('doses.caution')} />
      <ReminderFields control={form.control} />
      <ErrorNotice text={failureText(error)} />
      {isAsking && (
        <Confirm
          {...t('common.leave', { returnObjects: true })}
          isDestructive
          onConfirm={onClose}
          onCancel={() => setAsking(false)}
        />
      )}
    </Dialog>
  );
}

function StaffCard({
  reminder,
  now,
  canChange,
}: {
  reminder: Reminder;
  now: number;
  canChange: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const [remove, { error }] = useRemoveReminderMutation();
  return (
    <Card>
      <ReminderSummary reminder={reminder} today={toLocalDate(now)}>
        <DetailLine icon="user">{t(reminder.from_staff ? 'doses.byStaff' : 'doses.byPatient')}</DetailLine>
      </ReminderSummary>
      <DoseHistory reminder={reminder} now={now} />
      {canChange && reminder.from_staff && (
        <DeleteReminder className="self-start" title={reminder.title} onDelete={() => remove({ id: reminder.id })} />
      )}
      <ErrorNotice text={failureText(error)} />
    </Card>
  );
}

export function RemindersTab({ patientId }: { patientId: string }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const canChange = useAccount().role === 'assistant';
  const { currentData, error, refetch } = useRemindersQuery({ query: { patient_id: patientId } });
  const [isAdding, setAdding] = useStateThroughLock(`adding reminder ${patientId}`, false);
  return (
    <>
      {canChange && (
        <Button className="self-start" icon="plus" label={t('reminders.add')} onPress={() => setAdding(true)} />
      )}
      <Loaded query={{ data: currentData && inOrderOfDay(currentData.items), error, refetch }}>
        {(reminders) =>
          reminders.length > 0 ? (
            reminders.map((reminder) => <StaffCard key={reminder.id} {...{ reminder, now, canChange }} />)
          ) : (
            <EmptyState icon="bell" title={t('reminders.none')} hint={t('doses.noneHint')} />
          )
        }
      </Loaded>
      {isAdding && <AddDialog patientId={patientId} onClose={() => setAdding(false)} />}
    </>
  );
}
