import { TRIAGE_ROUTES } from '@telehf/domain/triage/routes';

import { defineEndpoints } from '@/store/api/define-endpoints';

export const {
  useAcknowledgeMutation,
  useEscalateMutation,
  useCloseMutation,
  useCompleteRecheckMutation,
  useMarkWorseningSeenMutation,
} = defineEndpoints(({ mutation }) => ({
  acknowledge: mutation(TRIAGE_ROUTES.acknowledge, { tags: ['Patients'] }),
  escalate: mutation(TRIAGE_ROUTES.escalate, { tags: ['Patients'] }),
  close: mutation(TRIAGE_ROUTES.close, { tags: ['Patients'] }),
  completeRecheck: mutation(TRIAGE_ROUTES.completeRecheck, { tags: ['Patients'] }),
  markWorseningSeen: mutation(TRIAGE_ROUTES.markWorseningSeen, { tags: ['Patients'] }),
}));
