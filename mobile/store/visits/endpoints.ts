import { VISIT_ROUTES } from '@telehf/domain/visits/routes';

import { defineEndpoints } from '@/store/api/define-endpoints';
import { patientTags } from '@/store/core/api';

export const {
  useVisitQuery,
  useVisitsInfiniteQuery,
  useScheduleMutation,
  useCallNowMutation,
  useCancelVisitMutation,
  useMoveVisitMutation,
  useSaveNoteMutation,
  useAddAddendumMutation,
} = defineEndpoints(({ query, pages, mutation }) => ({
  visit: query(VISIT_ROUTES.readVisit, { tags: ({ id }) => [{ type: 'Visits', id }] }),
  visits: pages(VISIT_ROUTES.listVisits, {
    tags: (input) => ['Visits', ...patientTags({ id: input.query?.patient_id })],
  }),
  schedule: mutation(VISIT_ROUTES.scheduleVisits, { tags: ['Visits'] }),
  callNow: mutation(VISIT_ROUTES.callNow, { tags: ['Visits'] }),
  cancelVisit: mutation(VISIT_ROUTES.cancelVisit, { tags: ['Visits'] }),
  moveVisit: mutation(VISIT_ROUTES.moveVisit, { tags: ['Visits'] }),
  addAddendum: mutation(VISIT_ROUTES.addAddendum, { tags: ['Visits'] }),
  saveNote: mutation(VISIT_ROUTES.saveNote, { tags: ['Visits', 'Tasks'] }),
}));
