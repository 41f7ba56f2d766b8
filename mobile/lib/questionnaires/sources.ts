import type { Due, DueReply, HistoryItem, HistoryReply, Questionnaire } from '@telehf/domain/questionnaires/schemas';

import type { Source } from '@/lib/sync/sources';

const CACHED_HISTORY = 30;

export interface CachedQuestionnaires {
  /** Open and upcoming ones that the server has no response to. */
  dues: Due[];
  history: HistoryItem[];
  questionnaires: Questionnaire[];
}

export const questionnairesSource: Source<CachedQuestionnaires> = {
  name: 'questionnaires',
  table: 'responses',
  async load({ get, account, language }) {
    const [due, past] = await Promise.all([
      get<DueReply>('/questionnaires/due', { language }),
      get<HistoryReply>(`/patients/${account.patient_id}/questionnaires`, { language, limit: CACHED_HISTORY }),
    ]);
    return {
      dues: [...due.items, ...due.upcoming],
      history: past.items,
      questionnaires: [...due.questionnaires, ...past.questionnaires],
    };
  },
};
