import type { HeldRecord, HeldRecords } from '@telehf/domain/pull/schemas';
import type { TodayReply } from '@telehf/domain/vitals/schemas';

export const FIRST_RELEASE_CACHE_KEY = 'telehf.cache';

interface Sources extends Pick<HeldRecords, 'reminders' | 'visits' | 'articles'> {
  today?: TodayReply;
  vitals?: { since: string; entries: Omit<HeldRecord<'vitals'>, 'entered_by' | 'struck'>[] };
  questionnaires?: {
    dues: HeldRecord<'questionnaire_dues'>[];
    history: HeldRecord<'questionnaire_history'>[];
    questionnaires: HeldRecord<'questionnaires'>[];
  };
}

/** Release 0.1.0 kept everything under one key, in redux-persist's form. It serves until the first pull. */
export function recordsOfFirstRelease(
  stored?: string | null,
): { ownerId: string | null; records: HeldRecords } | undefined {
  if (!stored) return undefined;
  const { ownerId, data }: { ownerId: string; data: string } = JSON.parse(stored);
  const { today, vitals, questionnaires, ...lists }: Sources = JSON.parse(data);
  return {
    ownerId: JSON.parse(ownerId),
    records: {
      ...lists,
      today: today && vitals && [{ ...today, vitals_since: vitals.since }],
      vitals: vitals?.entries.map((entry) => ({ ...entry, entered_by: null, struck: false })),
      questionnaires: questionnaires?.questionnaires,
      questionnaire_dues: questionnaires?.dues,
      questionnaire_history: questionnaires?.history,
    },
  };
}
