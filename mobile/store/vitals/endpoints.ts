import { VITALS_ROUTES } from '@telehf/domain/vitals/routes';

import { defineEndpoints } from '@/store/api/define-endpoints';
import { patientTags } from '@/store/core/api';

export const {
  useLatestEntriesQuery,
  useEntriesInfiniteQuery,
  useOlderEntriesInfiniteQuery,
  useEnterVitalsMutation,
  useStrikeEntryMutation,
  useUndoStrikeMutation,
} = defineEndpoints(({ query, pages, mutation }) => ({
  latestEntries: query(VITALS_ROUTES.listEntries, { tags: patientTags }),
  entries: pages(VITALS_ROUTES.listEntries, { tags: patientTags, maxPages: 3 }),
  olderEntries: pages(VITALS_ROUTES.listEntries),
  enterVitals: mutation(VITALS_ROUTES.enterForPatient, { tags: ['Patients'] }),
  strikeEntry: mutation(VITALS_ROUTES.strikeEntry, { tags: ['Patients'] }),
  undoStrike: mutation(VITALS_ROUTES.undoStrike, { tags: ['Patients'] }),
}));
