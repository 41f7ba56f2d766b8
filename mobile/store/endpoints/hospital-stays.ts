import type { HospitalStay, HospitalStayChangeBody, NewHospitalStayBody } from '@telehf/domain/hospital-stays/schemas';
import type { Page } from '@telehf/domain/wire';

import { api } from '../api';
import { BY_CURSOR, LISTS, patientTag } from './patients';

/** Also after a refusal, which shows the state that caused it. */
function patientAndLists(_reply: unknown, _error: unknown, { patientId }: { patientId: string }): (typeof LISTS)[] {
  return [patientTag(patientId), LISTS];
}

export const {
  useHospitalStaysInfiniteQuery,
  useEnterHospitalStayMutation,
  useChangeHospitalStayMutation,
  useRemoveHospitalStayMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    hospitalStays: build.infiniteQuery<Page<HospitalStay>, string, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: id, pageParam: cursor }) => ({
        url: `/patients/${id}/hospital-stays`,
        params: { cursor, limit: 3 },
      }),
      providesTags: (_stays, _error, patientId) => [patientTag(patientId)],
    }),
    enterHospitalStay: build.mutation<HospitalStay, { patientId: string; body: NewHospitalStayBody }>({
      query: ({ patientId, body }) => ({ method: 'POST', url: `/patients/${patientId}/hospital-stays`, body }),
      invalidatesTags: patientAndLists,
    }),
    changeHospitalStay: build.mutation<HospitalStay, { patientId: string; id: string; body: HospitalStayChangeBody }>({
      query: ({ id, body }) => ({ method: 'PUT', url: `/hospital-stays/${id}`, body }),
      invalidatesTags: patientAndLists,
    }),
    removeHospitalStay: build.mutation<unknown, { patientId: string; id: string }>({
      query: ({ id }) => ({ method: 'DELETE', url: `/hospital-stays/${id}` }),
      invalidatesTags: patientAndLists,
    }),
  }),
});
