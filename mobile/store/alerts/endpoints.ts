import { ALERT_ROUTES } from '@telehf/domain/alerts/routes';
import { MAX_PAGE_SIZE } from '@telehf/domain/wire';

import { defineEndpoints } from '@/store/api/define-endpoints';
import { PATIENT_LISTS, patientTags } from '@/store/core/api';

export const {
  useAlertQuery,
  useAlertsInfiniteQuery,
  useAcknowledgeMutation,
  useEscalateMutation,
  useCloseMutation,
  useTasksQuery,
  useCompleteTaskMutation,
} = defineEndpoints(({ query, pages, mutation }) => ({
  alert: query(ALERT_ROUTES.readAlert, {
    tags: (_input, alert) => (alert ? patientTags({ id: alert.patient_id }) : [PATIENT_LISTS]),
    // A review never starts from an older copy.
    keepUnusedDataFor: 0,
  }),
  alerts: pages(ALERT_ROUTES.listAlerts, { limit: 20, tags: (input) => patientTags({ id: input.query?.patient_id }) }),
  acknowledge: mutation(ALERT_ROUTES.acknowledge, { tags: ['Patients'] }),
  escalate: mutation(ALERT_ROUTES.escalate, { tags: ['Patients'] }),
  close: mutation(ALERT_ROUTES.close, { tags: ['Patients'] }),
  tasks: query(ALERT_ROUTES.listTasks, { limit: MAX_PAGE_SIZE, tags: ['Tasks', PATIENT_LISTS] }),
  completeTask: mutation(ALERT_ROUTES.completeTask, { tags: ['Patients'] }),
}));
