import { commentBody } from '@telehf/domain/alerts/schemas';
import type { PatientDetail } from '@telehf/domain/dashboard/schemas';
import { dueDateBody, newTaskBody, type Task } from '@telehf/domain/tasks/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayField } from '@/components/staff/day-field';
import { NoteDialog } from '@/components/staff/timeline/note-dialogs';
import { FormField } from '@/components/ui/field';
import { FormDialog, type OpenDialog } from '@/components/ui/form-dialog';
import { toLocalDate } from '@/lib/format';
import { useSchemaForm } from '@/lib/forms';
import { patientTitle } from '@/lib/staff/alert-texts';
import { useNow } from '@/store/device';
import { useAddTaskMutation, useCompleteTaskMutation, useMoveTaskMutation } from '@/store/tasks/endpoints';

export function NewTaskDialog({ patient, ...dialog }: OpenDialog & { patient: PatientDetail }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(newTaskBody, { text: '', due_on: toLocalDate(useNow()) });
  const [addTask] = useAddTaskMutation();
  return (
    <FormDialog
      {...{ ...dialog, form }}
      title={t('tasks.add')}
      subtitle={patientTitle(patient)}
      savedText={t('tasks.saved')}
      onSave={(task) => addTask({ id: patient.id, body: { ...task, id: dialog.id } })}
    >
      <FormField
        control={form.control}
        name="text"
        label={t('tasks.text')}
        hint={t('timeline.taskFor', { name: patient.assistant.display_name })}
        multiline
        autoFocus
      />
      <DayField control={form.control} name="due_on" label={t('tasks.dueOn')} />
    </FormDialog>
  );
}

type TaskDialogProps = OpenDialog & { task: Task };

function CompleteDialog({ task, ...dialog }: TaskDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(commentBody, { comment: '' });
  const [complete] = useCompleteTaskMutation();
  return (
    <FormDialog
      {...{ ...dialog, form }}
      title={t('tasks.completeFor', { code: task.patient.code })}
      subtitle={task.text || t(`tasks.kinds.${task.kind}`)}
      saveLabel={t('tasks.complete')}
      savedText={t('tasks.completed')}
      onSave={(body) => complete({ id: task.id, body })}
    >
      <FormField
        control={form.control}
        name="comment"
        label={t('tasks.outcome')}
        hint={task.alert ? t('tasks.closesAlert') : undefined}
        multiline
        autoFocus
      />
    </FormDialog>
  );
}

function MoveDialog({ task, ...dialog }: TaskDialogProps): ReactElement {
  const { t } = useTranslation();
  const today = toLocalDate(useNow());
  const form = useSchemaForm(dueDateBody, { due_on: task.is_overdue ? today : task.due_on });
  const [move] = useMoveTaskMutation();
  return (
    <FormDialog
      {...{ ...dialog, form }}
      title={t('tasks.move')}
      subtitle={patientTitle(task.patient)}
      savedText={t('tasks.saved')}
      onSave={(body) => move({ id: task.id, body })}
    >
      <DayField control={form.control} name="due_on" label={t('tasks.dueOn')} />
    </FormDialog>
  );
}

export type TaskAction = 'complete' | 'not_reached' | 'note' | 'move';

export function TaskDialog({ action, task, ...dialog }: TaskDialogProps & { action: TaskAction }): ReactElement {
  if (action === 'complete') return <CompleteDialog {...dialog} task={task} />;
  if (action === 'move') return <MoveDialog {...dialog} task={task} />;
  const origin = { task_id: task.id, kind: action === 'note' ? undefined : action };
  return <NoteDialog {...dialog} patient={task.patient} origin={origin} />;
}
