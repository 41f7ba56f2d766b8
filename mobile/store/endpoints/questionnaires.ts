import type { HistoryReply } from '@telehf/domain/questionnaires/schemas';

import { api } from '../api';
import { BY_CURSOR, patientTag } from './patients';

export const { useQuestionnaireHistoryInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    questionnaireHistory: build.infiniteQuery<HistoryReply, { patientId: string; language: string }, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: { patientId, language }, pageParam: cursor }) => ({
        url: `/patients/${patientId}/questionnaires`,
        params: { language, cursor, limit: 20 },
      }),
      providesTags: (_history, _error, { patientId }) => [patientTag(patientId)],
    }),
  }),
});
