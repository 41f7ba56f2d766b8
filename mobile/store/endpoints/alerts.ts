import type { AlertAction } from '@telehf/domain/alerts/actions';
import type { ActionBody, Alert, AlertDetail, AlertSummary, Task } from '@telehf/domain/alerts/schemas';
import { MAX_PAGE_SIZE, type Page } from '@telehf/domain/wire';

import { api } from '../api';
import { BY_CURSOR, LISTS, patientTag } from './patients';

export const {
  useAlertQuery,
  useAlertsOfInfiniteQuery,
  useActOnAlertMutation,
  useTasksQuery,
  useCompleteTaskMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    alert: build.query<AlertDetail, string>({
      query: (id) => ({ url: `/alerts/${encodeURIComponent(id)}` }),
      providesTags: (alert) => [alert ? patientTag(alert.patient_id) : LISTS],
      // A review never starts from an older copy.
      keepUnusedDataFor: 0,
    }),
    alertsOf: build.infiniteQuery<Page<AlertSummary>, string, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: patient_id, pageParam: cursor }) => ({
        url: '/alerts',
        params: { patient_id, cursor, limit: 20 },
      }),
      providesTags: (_alerts, _error, patientId) => [patientTag(patientId)],
    }),
    actOnAlert: build.mutation<Alert, { alert: Alert; action: AlertAction; body: ActionBody }>({
      query: ({ alert, action, body }) => ({ method: 'POST', url: `/alerts/${alert.id}/${action}`, body }),
      // Also after a refusal, which shows the state that caused it.
      invalidatesTags: (_alert, _error, { alert }) => [patientTag(alert.patient_id), LISTS],
    }),
    tasks: build.query<Page<Task>, void>({
      query: () => ({ url: '/tasks', params: { limit: MAX_PAGE_SIZE } }),
      providesTags: ['Tasks', LISTS],
    }),
    completeTask: build.mutation<unknown, { task: Task; comment: string }>({
      query: ({ task, comment }) => ({ method: 'POST', url: `/tasks/${task.id}/complete`, body: { comment } }),
      invalidatesTags: (_done, _error, { task }) => [patientTag(task.patient_id), LISTS],
    }),
  }),
});
