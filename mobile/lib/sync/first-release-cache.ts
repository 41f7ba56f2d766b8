import type { HeldRecord, HeldRecords } from '@telehf/domain/pull/schemas';
import { afterMark } from '@telehf/domain/reminders/ticks';
import type { TodayReply } from '@telehf/domain/vitals/schemas';

export const FIRST_RELEASE_CACHE_KEY = 'telehf.cache';

type MarkedByDay = Omit<HeldRecord<'reminders'>, 'done_times' | 'rescheduled_at'>;

interface Sources extends Pick<HeldRecords, 'visits' | 'articles'> {
  reminders?: MarkedByDay[];
  today?: TodayReply;
  vitals?: { since: string; entries: Omit<HeldRecord<'vitals'>, 'entered_by' | 'struck'>[] };
  questionnaires?: {
    dues: HeldRecord<'questionnaire_dues'>[];
    history: HeldRecord<'questionnaire_history'>[];
    questionnaires: HeldRecord<'questionnaires'>[];
  };
}

function withTicks(reminder: MarkedByDay): HeldRecord<'reminders'> {
  const marks = Object.entries(reminder.done_until).map(([date, until]) => ({ date, until, done: true }));
  const done_times = marks.reduce((ticks, mark) => afterMark(ticks, reminder.times, mark), {});
  return { ...reminder, done_times, rescheduled_at: null };
}

/** Release 0.1.0 kept everything under one key, in redux-persist's form. It serves until the first pull. */
export function recordsOfFirstRelease(
  stored?: string | null,
): { ownerId: string | null; records: HeldRecords } | undefined {
  if (!stored) return undefined;
  const { ownerId, data }: { ownerId: string; data: string } = JSON.parse(stored);
  const { today, vitals, questionnaires, reminders, ...lists }: Sources = JSON.parse(data);
  return {
    ownerId: JSON.parse(ownerId),
    records: {
      ...lists,
      reminders: reminders?.map(withTicks),
      today: today && vitals && [{ ...today, vitals_since: vitals.since }],
      vitals: vitals?.entries.map((entry) => ({ ...entry, entered_by: null, struck: false })),
      questionnaires: questionnaires?.questionnaires,
      questionnaire_dues: questionnaires?.dues,
      questionnaire_history: questionnaires?.history,
    },
  };
}
