import { TASK_ROUTES } from '@telehf/domain/tasks/routes';
import { MAX_PAGE_SIZE } from '@telehf/domain/wire';

import { defineEndpoints } from '@/store/api/define-endpoints';
import { patientTags } from '@/store/core/api';

export const {
  useTasksQuery,
  useTaskPagesInfiniteQuery,
  useAddTaskMutation,
  useMoveTaskMutation,
  useCompleteTaskMutation,
} = defineEndpoints(({ query, pages, mutation }) => ({
  tasks: query(TASK_ROUTES.listTasks, {
    limit: MAX_PAGE_SIZE,
    tags: (_input, page) => [
      'Tasks',
      'Patients',
      ...(page?.items.flatMap(({ patient }) => patientTags(patient)) ?? []),
    ],
  }),
  taskPages: pages(TASK_ROUTES.listTasks, { limit: 20, tags: ['Tasks', 'Patients'] }),
  addTask: mutation(TASK_ROUTES.addTask, { tags: ['Patients'] }),
  moveTask: mutation(TASK_ROUTES.moveTask, { tags: ['Patients'] }),
  completeTask: mutation(TASK_ROUTES.completeTask, { tags: ['Patients'] }),
}));
