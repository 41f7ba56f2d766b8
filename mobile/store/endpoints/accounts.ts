import type { RestoreReview } from '@telehf/domain/administration/restore-review';
import type { AccountsQuery, HeldItems, ListedAccount } from '@telehf/domain/administration/schemas';
import type { Page } from '@telehf/domain/wire';

import { api } from '../api';
import { BY_CURSOR } from './patients';

export const {
  useAccountsInfiniteQuery,
  useHeldWorkQuery,
  useRestoreReviewQuery,
  useConfirmAccountsMutation,
  useFinishRestoreReviewMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    accounts: build.infiniteQuery<Page<ListedAccount>, Pick<AccountsQuery, 'q' | 'role'>, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam: cursor }) => ({ url: '/admin/accounts', params: { ...queryArg, cursor } }),
      providesTags: ['Accounts'],
    }),
    heldWork: build.query<{ held: HeldItems[] }, string>({
      query: (profileId) => ({ url: `/admin/accounts/${profileId}/work` }),
    }),
    restoreReview: build.query<{ review: RestoreReview | null }, void>({
      query: () => ({ url: '/admin/restore' }),
      providesTags: ['Accounts'],
    }),
    confirmAccounts: build.mutation<unknown, string[]>({
      query: (account_ids) => ({ method: 'POST', url: '/admin/restore/confirm', body: { account_ids } }),
      invalidatesTags: ['Accounts'],
    }),
    finishRestoreReview: build.mutation<unknown, void>({
      query: () => ({ method: 'POST', url: '/admin/restore/finish' }),
      invalidatesTags: ['Accounts'],
    }),
  }),
});
