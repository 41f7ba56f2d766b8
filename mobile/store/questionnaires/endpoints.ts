import { QUESTIONNAIRE_ROUTES } from '@telehf/domain/questionnaires/routes';

import { defineEndpoints } from '@/store/api/define-endpoints';
import { patientTags } from '@/store/core/api';

export const { useQuestionnaireHistoryInfiniteQuery } = defineEndpoints(({ pages }) => ({
  questionnaireHistory: pages(QUESTIONNAIRE_ROUTES.listResponses, { limit: 20, tags: patientTags }),
}));
