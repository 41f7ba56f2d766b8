import { SESSION_ROUTES } from '@telehf/domain/accounts/routes';

import { defineEndpoints } from '@/store/api/define-endpoints';

export const { useDisclaimerQuery } = defineEndpoints(({ query }) => ({
  disclaimer: query(SESSION_ROUTES.readDisclaimer),
}));
