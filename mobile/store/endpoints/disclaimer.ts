import type { Disclaimer } from '@telehf/domain/accounts/session';

import { api } from '../api';

export const { useDisclaimerQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    disclaimer: build.query<Disclaimer, string>({
      query: (language) => ({ url: '/auth/disclaimer', params: { language } }),
    }),
  }),
});
