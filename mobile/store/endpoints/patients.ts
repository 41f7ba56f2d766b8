import type {
  Dashboard,
  DashboardQuery,
  PatientDetail,
  PatientsQuery,
  PatientSummary,
} from '@telehf/domain/dashboard/schemas';
import type { StaffMember } from '@telehf/domain/patients/people';
import { DAY, toInstant } from '@telehf/domain/time';
import type { VitalEntry } from '@telehf/domain/vitals/schemas';
import type { ThresholdChange, Thresholds } from '@telehf/domain/vitals/thresholds';
import { MAX_PAGE_SIZE, type Page } from '@telehf/domain/wire';

import { api } from '../api';
import { serverNow } from '..';

const TREND_DAYS = 90;

export const BY_CURSOR = {
  initialPageParam: null,
  getNextPageParam: (page: Page<unknown>): string | null => page.next,
};

type PatientTag = { type: 'Patients'; id: string };

/** Provided by whatever lists several patients. */
export const LISTS: PatientTag = { type: 'Patients', id: 'lists' };

/** Provided by whatever shows one patient. It is invalidated whenever the server tells of a change to them. */
export function patientTag(id: string): PatientTag {
  return { type: 'Patients', id };
}

export const {
  useStaffQuery,
  usePatientsQuery,
  useDashboardQuery,
  usePatientQuery,
  useTrendQuery,
  useEntriesInfiniteQuery,
  useThresholdChangesInfiniteQuery,
  useSetThresholdsMutation,
  useAssignMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    staff: build.query<StaffMember[], StaffMember['role']>({
      query: (role) => ({ url: '/staff', params: { role, limit: MAX_PAGE_SIZE } }),
      // SQLite puts Ö after Z.
      transformResponse: ({ items }: Page<StaffMember>) =>
        items.sort((a, b) => a.display_name.localeCompare(b.display_name)),
      providesTags: ['Accounts'],
    }),
    patients: build.query<Page<PatientSummary>, PatientsQuery>({
      query: (params) => ({ url: '/patients', params }),
      providesTags: [LISTS],
    }),
    dashboard: build.query<Dashboard, DashboardQuery>({
      query: (params) => ({ url: '/dashboard', params }),
      providesTags: [LISTS],
    }),
    patient: build.query<PatientDetail, string>({
      query: (id) => ({ url: `/patients/${encodeURIComponent(id)}` }),
      providesTags: (_patient, _error, id) => [patientTag(id)],
    }),
    trend: build.query<(VitalEntry & { measuredAt: number })[], string>({
      query: (id) => ({
        url: `/patients/${id}/vitals`,
        params: { since: toInstant(serverNow() - TREND_DAYS * DAY), limit: MAX_PAGE_SIZE },
      }),
      transformResponse: (page: Page<VitalEntry>) =>
        page.items.flatMap((entry) => (entry.deleted ? [] : { ...entry, measuredAt: Date.parse(entry.measured_at) })),
      providesTags: (_entries, _error, id) => [patientTag(id)],
    }),
    entries: build.infiniteQuery<Page<VitalEntry>, string, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: id, pageParam: cursor }) => ({
        url: `/patients/${id}/vitals`,
        params: { cursor, limit: 20 },
      }),
      providesTags: (_entries, _error, id) => [patientTag(id)],
    }),
    thresholdChanges: build.infiniteQuery<Page<ThresholdChange>, string, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: id, pageParam: cursor }) => ({
        url: `/patients/${id}/threshold-changes`,
        params: { cursor },
      }),
      providesTags: (_changes, _error, id) => [patientTag(id)],
    }),
    setThresholds: build.mutation<Thresholds, { id: string; limits: Thresholds }>({
      query: ({ id, limits }) => ({ method: 'PUT', url: `/patients/${id}/thresholds`, body: limits }),
      invalidatesTags: (_limits, _error, { id }) => [patientTag(id)],
    }),
    assign: build.mutation<unknown, { id: string; assistant_id: string }>({
      query: ({ id, ...body }) => ({ method: 'PUT', url: `/patients/${id}/assistant`, body }),
      invalidatesTags: (_done, _error, { id }) => [patientTag(id), LISTS, 'Visits'],
    }),
  }),
});
