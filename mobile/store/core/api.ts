import { createApi, fakeBaseQuery, type TagDescription } from '@reduxjs/toolkit/query/react';

import type { Failure } from '@/lib/api/client';

const tagTypes = ['Patients', 'Tasks', 'Visits', 'Reminders', 'Accounts'] as const;
export type Tag = TagDescription<(typeof tagTypes)[number]>;

/** Server data that needs a connection. It lives in memory only, and each subject adds its own endpoints. */
export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Carried by whatever reloads whole at a change to any patient. */
export const PATIENT_LISTS: Tag = { type: 'Patients', id: 'lists' };

/** Carried by whatever shows one patient, which then reloads whenever the server tells of a change to them. */
export function patientTags({ id }: { id?: string }): Tag[] {
  return id ? [{ type: 'Patients', id }] : [];
}
