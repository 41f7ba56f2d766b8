import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import type { ApiRequest, Failure, Outcome } from '@/lib/api/client';

export interface StoreExtra {
  request(request: ApiRequest): Promise<Outcome>;
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, Failure> = async (request, { extra }) => {
  const { data, error } = await (extra as StoreExtra).request(request);
  return error ? { error } : { data };
};

/** Server data that needs a connection. It lives in memory only, and each subject injects its own endpoints. */
export const api = createApi({
  baseQuery,
  tagTypes: ['Patients', 'Alerts', 'Tasks', 'Visits', 'Responses', 'Reminders', 'Accounts'],
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
