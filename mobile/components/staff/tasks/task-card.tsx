import type { Task } from '@telehf/domain/tasks/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusPill } from '@/components/staff/status-pills';
import { Button } from '@/components/ui/button';
import { Actions, Card, CardHeader, DetailLine } from '@/components/ui/card';
import { ShortcutButton } from '@/components/ui/key-cap';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { CallNow } from '@/components/visits/call-now';
import type { ShortcutName } from '@/constants/shortcuts';
import { formatDay, formatDayAndTime } from '@/lib/format';
import { i18n } from '@/lib/i18n';
import { navigate } from '@/lib/navigation';
import { patientTitle, reasonText, waitingText } from '@/lib/staff/alert-texts';
import { useAccount } from '@/store/session';

import type { OpenTaskDialog } from './use-task-dialog';

interface TaskCardProps {
  task: Task;
  now: number;
  /** On the patient's own record, where the name and the way there say nothing. */
  isOnRecord?: boolean;
  /** For the one task that is selected. */
  hasKeys?: boolean;
  onAction: OpenTaskDialog;
}

export function taskReason({ alert, kind }: Task): string {
  return alert ? reasonText(alert) : i18n.t(`tasks.kinds.${kind}`);
}

function Progress({ task, now }: Pick<TaskCardProps, 'task' | 'now'>): ReactElement {
  const { t } = useTranslation();
  const { id } = useAccount();
  const { closed_at, not_reached, assistant } = task;
  if (closed_at) {
    return (
      <>
        <DetailLine icon="check-circle" colour="success">
          {[formatDayAndTime(closed_at, now), task.closed_by?.display_name ?? t('tasks.settled')].join(' · ')}
        </DetailLine>
        {task.comment ? <Text selectable>{task.comment}</Text> : null}
      </>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-x-5 gap-y-1">
      <DetailLine icon="calendar">{t('tasks.due', { day: formatDay(task.due_on, now) })}</DetailLine>
      <DetailLine icon="clock">{`${task.created_by.display_name} · ${waitingText(task.created_at, now)}`}</DetailLine>
      {assistant.id !== id && (
        <DetailLine icon="user-check">{t('timeline.taskFor', { name: assistant.display_name })}</DetailLine>
      )}
      {not_reached && (
        <DetailLine icon="phone-off" colour="warning">
          {t('tasks.notReached', { count: not_reached.count, time: formatDayAndTime(not_reached.last_at, now) })}
        </DetailLine>
      )}
    </View>
  );
}

export function TaskCard({ task, now, isOnRecord, hasKeys, onAction }: TaskCardProps): ReactElement {
  const { t } = useTranslation();
  const { alert, patient } = task;
  const mayAct = useAccount().role !== 'admin' && !task.closed_at;
  const reason = taskReason(task);
  const keyFor = (name: ShortcutName): ShortcutName | undefined => (hasKeys ? name : undefined);
  const status = (
    <View className="shrink flex-row flex-wrap gap-2">
      {task.is_overdue && <Pill tone="danger" icon="clock" label={t('tasks.overdue')} />}
      {alert && <StatusPill status={task.closed_at ? 'closed' : alert.severity} />}
    </View>
  );
  return (
    <View role="group" aria-label={patientTitle(patient)}>
      <Card>
        <CardHeader
          {...(isOnRecord ? { title: reason } : { title: patientTitle(patient), subtitle: reason })}
          status={status}
        />
        {task.text ? <Text className="rounded-[12px] bg-subtle p-3">{task.text}</Text> : null}
        <Progress task={task} now={now} />
        {mayAct && (
          <Actions>
            <ShortcutButton
              shortcut={keyFor('complete')}
              kind={isOnRecord ? 'secondary' : 'primary'}
              className="grow"
              icon="check"
              label={t('tasks.complete')}
              aria-label={t('tasks.completeFor', { code: patient.code })}
              onPress={() => onAction(task, 'complete')}
            />
            <Button
              kind="secondary"
              className="grow"
              icon="phone-off"
              label={t('timeline.noteKinds.not_reached')}
              onPress={() => onAction(task, 'not_reached')}
            />
            {!task.has_patient_ended && <CallNow shortcut={keyFor('call')} patientId={patient.id} taskId={task.id} />}
          </Actions>
        )}
        <View className="-mx-2 -my-2 flex-row flex-wrap gap-x-2">
          {!isOnRecord && (
            <ShortcutButton
              shortcut={keyFor('open')}
              kind="link"
              label={t('staff.patient.open')}
              onPress={() => navigate('Patient', { id: patient.id })}
            />
          )}
          {mayAct && (
            <>
              {!task.has_patient_ended && (
                <Button
                  kind="link"
                  label={t('staff.patient.schedule')}
                  onPress={() => navigate('Schedule', { patientId: patient.id })}
                />
              )}
              {!isOnRecord && (
                <ShortcutButton
                  shortcut={keyFor('note')}
                  kind="link"
                  label={t('timeline.addNote')}
                  onPress={() => onAction(task, 'note')}
                />
              )}
              <Button kind="link" label={t('tasks.move')} onPress={() => onAction(task, 'move')} />
            </>
          )}
        </View>
      </Card>
    </View>
  );
}
