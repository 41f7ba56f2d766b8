import { ATTENTION_ROUTES } from '@telehf/domain/attention/routes';

import { defineEndpoints } from '@/store/api/define-endpoints';

export const { useOnCallMailQuery } = defineEndpoints(({ query }) => ({
  onCallMail: query(ATTENTION_ROUTES.readOnCallMail),
}));
