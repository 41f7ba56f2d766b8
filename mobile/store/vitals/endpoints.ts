import { VITALS_ROUTES } from '@telehf/domain/vitals/routes';
import { MAX_PAGE_SIZE } from '@telehf/domain/wire';

import { defineEndpoints } from '@/store/api/define-endpoints';
import { patientTags } from '@/store/core/api';

export const {
  useTrendQuery,
  useEntriesInfiniteQuery,
  useEnterVitalsMutation,
  useStrikeEntryMutation,
  useUndoStrikeMutation,
} = defineEndpoints(({ query, pages, mutation }) => ({
  trend: query(VITALS_ROUTES.listEntries, { limit: MAX_PAGE_SIZE, tags: patientTags }),
  entries: pages(VITALS_ROUTES.listEntries, { tags: patientTags }),
  enterVitals: mutation(VITALS_ROUTES.enterForPatient, { tags: ['Patients'] }),
  strikeEntry: mutation(VITALS_ROUTES.strikeEntry, { tags: ['Patients'] }),
  undoStrike: mutation(VITALS_ROUTES.undoStrike, { tags: ['Patients'] }),
}));
