import { commentBody, type Task } from '@telehf/domain/alerts/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Actions, Card, CardHeader, DetailLine } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { FormField } from '@/components/ui/field';
import { HeldArea, HeldRows, ShowChanges } from '@/components/ui/held-area';
import { ErrorNotice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { Screen, SettingsButton } from '@/components/ui/screen';
import { EmptyState, Loaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useHeldOrder } from '@/components/ui/use-held-order';
import { useHold } from '@/components/ui/use-hold';
import { toFailure } from '@/lib/api/client';
import { showFailure, useSchemaForm } from '@/lib/forms';
import { navigate } from '@/lib/navigation';
import { feel } from '@/lib/platform/haptics';
import { patientTitle, reasonText, waitingText } from '@/lib/staff/alert-texts';
import { useCompleteTaskMutation, useTasksQuery } from '@/store/alerts/endpoints';
import { useNow } from '@/store/device';
import { useKeptText, useStateThroughLock } from '@/store/drafts/hooks';

import { StatusPill } from './status-pills';

function CompleteDialog({ task, onClose }: { task: Task; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useKeptText('comments', task.id);
  const form = useSchemaForm(commentBody, { comment: draft });
  const [complete] = useCompleteTaskMutation();

  const submit = form.handleSubmit(async (body) => {
    const { error } = await complete({ id: task.id, body });
    if (error) return showFailure(form, toFailure(error));
    setDraft('');
    feel('saved');
    toast(t('staff.tasks.completed'));
    onClose();
  });

  return (
    <Dialog title={t('staff.tasks.completeFor', { code: task.patient.code })} onClose={onClose}>
      {task.text ? <Text colour="muted">{task.text}</Text> : null}
      <FormField
        control={form.control}
        name="comment"
        label={t('staff.tasks.outcome')}
        hint={task.alert ? t('staff.tasks.closesAlert') : undefined}
        multiline
        autoFocus
        onChange={({ nativeEvent }) => setDraft(nativeEvent.text)}
      />
      <ErrorNotice text={form.formState.errors.root?.message} />
      <Button label={t('staff.tasks.complete')} isBusy={form.formState.isSubmitting} onPress={submit} />
      <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}

function TaskCard({ task, now, onComplete }: { task: Task; now: number; onComplete(): void }): ReactElement {
  const { t } = useTranslation();
  const { alert, patient } = task;
  return (
    <Card>
      <CardHeader
        title={patientTitle(patient)}
        subtitle={alert ? reasonText(alert) : undefined}
        status={
          alert ? (
            <StatusPill status={alert.severity} />
          ) : (
            <Pill tone="info" icon="flag" label={t('staff.tasks.followUp')} />
          )
        }
      />
      {task.text ? <Text className="rounded-[12px] bg-subtle p-3">{task.text}</Text> : null}
      <DetailLine icon="clock">{`${task.created_by.display_name} · ${waitingText(task.created_at, now)}`}</DetailLine>
      <Actions>
        <Button
          kind="secondary"
          className="grow"
          icon="user"
          label={t('staff.patient.open')}
          onPress={() => navigate('Patient', { id: patient.id })}
        />
        <Button
          kind="secondary"
          className="grow"
          icon="video"
          label={t('staff.patient.schedule')}
          onPress={() => navigate('Schedule', { patientId: patient.id })}
        />
        <Button
          className="grow"
          icon="check"
          label={t('staff.tasks.complete')}
          aria-label={t('staff.tasks.completeFor', { code: patient.code })}
          onPress={onComplete}
        />
      </Actions>
    </Card>
  );
}

export function WorkListScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const query = useTasksQuery({});
  // Kept apart from the list, so that a task closed by somebody else does not take the typed text with it.
  const [completing, setCompleting] = useStateThroughLock<Task | undefined>('completing', undefined);
  const hold = useHold();
  const { rows, error } = useHeldOrder(query.data?.items, hold, query);

  function closeDialog(): void {
    setCompleting(undefined);
    void query.refetch().then(hold.catchUp);
  }

  return (
    <Screen
      title={t('staff.tabs.tasks')}
      action={<SettingsButton />}
      footer={hold.isBehind && <ShowChanges onPress={hold.catchUp} />}
      onRefresh={query.refetch}
      needsConnection
    >
      <HeldArea hold={hold} className="gap-4">
        <Loaded query={{ ...query, error }}>
          {() =>
            rows.length === 0 ? (
              <EmptyState icon="check-square" title={t('staff.tasks.empty')} hint={t('staff.tasks.emptyHint')} />
            ) : (
              <HeldRows rows={rows}>
                {(task) => (
                  <View role="group" aria-label={patientTitle(task.patient)}>
                    <TaskCard task={task} now={now} onComplete={() => setCompleting(task)} />
                  </View>
                )}
              </HeldRows>
            )
          }
        </Loaded>
      </HeldArea>
      {completing && <CompleteDialog task={completing} onClose={closeDialog} />}
    </Screen>
  );
}
