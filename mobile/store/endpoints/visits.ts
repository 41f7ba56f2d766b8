import type { CallNowBody, NoteBody, ScheduleBody, Visit, VisitsQuery } from '@telehf/domain/visits/schemas';
import type { Page } from '@telehf/domain/wire';

import { store } from '..';
import { api } from '../api';
import { BY_CURSOR, patientTag } from './patients';

export const {
  useVisitQuery,
  useVisitsInfiniteQuery,
  useScheduleMutation,
  useCallNowMutation,
  useCancelVisitMutation,
  useSaveNoteMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    visit: build.query<Visit, string>({
      query: (id) => ({ url: `/televisits/${encodeURIComponent(id)}` }),
      providesTags: ['Visits'],
    }),
    visits: build.infiniteQuery<Page<Visit>, Partial<VisitsQuery>, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam: cursor }) => ({ url: '/televisits', params: { ...queryArg, cursor } }),
      providesTags: (_page, _error, { patient_id }) => (patient_id ? ['Visits', patientTag(patient_id)] : ['Visits']),
    }),
    schedule: build.mutation<Visit, ScheduleBody>({
      query: (body) => ({ method: 'POST', url: '/televisits', body }),
      invalidatesTags: ['Visits'],
    }),
    callNow: build.mutation<Visit, CallNowBody>({
      query: (body) => ({ method: 'POST', url: '/televisits/now', body }),
      invalidatesTags: ['Visits'],
    }),
    cancelVisit: build.mutation<Visit, { id: string; following: boolean }>({
      query: ({ id, ...body }) => ({ method: 'POST', url: `/televisits/${id}/cancel`, body }),
      invalidatesTags: ['Visits'],
    }),
    saveNote: build.mutation<Visit, NoteBody & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'POST', url: `/televisits/${id}/note`, body }),
      invalidatesTags: ['Visits', 'Tasks'],
    }),
  }),
});

export function reloadVisits(): void {
  store.dispatch(api.util.invalidateTags(['Visits']));
}
