import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { failureText } from '@/components/ui/states';
import { useTasksQuery } from '@/store/tasks/endpoints';

import { TaskCard } from './task-card';
import { useTaskDialog } from './use-task-dialog';

/** A patient's open tasks. Most have none, and then this takes no room. */
export function PatientTasks({ patientId, now }: { patientId: string; now: number }): ReactElement {
  const { currentData, error } = useTasksQuery({ query: { patient_id: patientId } });
  const { open, dialog } = useTaskDialog(`task of ${patientId}`);
  const failure = currentData ? undefined : failureText(error);
  return (
    <>
      {failure ? <Notice tone="warning" text={failure} /> : null}
      {currentData?.items.map((task) => (
        <TaskCard key={task.id} isOnRecord {...{ task, now }} onAction={open} />
      ))}
      {dialog}
    </>
  );
}
