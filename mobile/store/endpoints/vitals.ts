import type { VitalEntry } from '@telehf/domain/vitals/schemas';
import type { Page } from '@telehf/domain/wire';

import { api } from '../api';

export const { useOlderVitalsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    olderVitals: build.infiniteQuery<Page<VitalEntry>, { patientId: string; before: string }, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
      query: ({ queryArg: { patientId, before }, pageParam: cursor }) => ({
        url: `/patients/${patientId}/vitals`,
        params: { before, cursor },
      }),
    }),
  }),
});
