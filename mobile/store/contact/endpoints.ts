import { CONTACT_ROUTES } from '@telehf/domain/contact/routes';

import { defineEndpoints } from '@/store/api/define-endpoints';
import { patientTags } from '@/store/core/api';

export const { useInstructionsInfiniteQuery, useSendInstructionMutation, useWithdrawInstructionMutation } =
  defineEndpoints(({ pages, mutation }) => ({
    instructions: pages(CONTACT_ROUTES.listInstructions, { limit: 3, tags: patientTags }),
    sendInstruction: mutation(CONTACT_ROUTES.sendInstruction, { tags: patientTags }),
    withdrawInstruction: mutation(CONTACT_ROUTES.withdrawInstruction, { tags: ['Patients'] }),
  }));
