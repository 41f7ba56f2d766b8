import type { Task } from '@telehf/domain/tasks/schemas';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';

import { useStateThroughLock } from '@/store/drafts/hooks';

import { type TaskAction, TaskDialog } from './task-dialogs';

export type OpenTaskDialog = (task: Task, action: TaskAction) => void;

/** Kept apart from the list, so that a task closed by somebody else does not take the typed text with it. */
export function useTaskDialog(subject: string, onClosed?: () => void): { open: OpenTaskDialog; dialog: ReactNode } {
  const [shown, setShown] = useStateThroughLock<{ id: string; task: Task; action: TaskAction } | null>(subject, null);

  function close(): void {
    setShown(null);
    onClosed?.();
  }

  return {
    open: (task, action) => setShown({ id: randomUUID(), task, action }),
    dialog: shown && <TaskDialog {...shown} onClose={close} />,
  };
}
