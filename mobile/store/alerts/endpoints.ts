import { ALERT_ROUTES } from '@telehf/domain/alerts/routes';

import { defineEndpoints } from '@/store/api/define-endpoints';
import { PATIENT_LISTS, patientTags } from '@/store/core/api';

export const { useAlertQuery, useAlertsInfiniteQuery } = defineEndpoints(({ query, pages }) => ({
  alert: query(ALERT_ROUTES.readAlert, {
    tags: (_input, alert) => (alert ? patientTags({ id: alert.patient_id }) : [PATIENT_LISTS]),
    // A review never starts from an older copy.
    keepUnusedDataFor: 0,
  }),
  alerts: pages(ALERT_ROUTES.listAlerts, {
    limit: 20,
    maxPages: 3,
    tags: (input) => patientTags({ id: input.query?.patient_id }),
  }),
}));
