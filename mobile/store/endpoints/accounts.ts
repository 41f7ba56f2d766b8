import type { AccountsQuery, ListedAccount } from '@telehf/domain/accounts/administration';
import type { Page } from '@telehf/domain/wire';

import { api } from '../api';
import { BY_CURSOR } from './patients';

export const { useAccountsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    accounts: build.infiniteQuery<Page<ListedAccount>, Pick<AccountsQuery, 'q' | 'role'>, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam: cursor }) => ({ url: '/admin/accounts', params: { ...queryArg, cursor } }),
      providesTags: ['Accounts'],
    }),
  }),
});
