import type { Answers } from '@telehf/domain/questionnaires/questions';
import {
  type Due,
  type HistoryItem,
  isSameDue,
  isVersionFor,
  type Occasion,
  type Questionnaire,
  responseBody,
} from '@telehf/domain/questionnaires/schemas';
import { timeStamps } from '@telehf/domain/sync/phone-clock';

import type { QueueItem } from '@/lib/sync/item';
import { expectedArrival } from '@/lib/sync/stamps';

export interface CachedQuestionnaires {
  /** Open and upcoming ones that the server has no response to. */
  dues: Due[];
  history: HistoryItem[];
  questionnaires: Questionnaire[];
}

export interface OpenDue extends Due {
  questionnaire: Questionnaire;
}

export interface OwnResponse extends Occasion {
  id: string;
  answers: Answers;
  /** Epoch milliseconds, by the server's clock. */
  submittedAt: number;
  delivery: 'sent' | 'pending';
  questionnaire: Questionnaire;
}

export function withQuestionnaire<Item extends Occasion>(
  items: readonly Item[],
  questionnaires: readonly Questionnaire[],
): (Item & { questionnaire: Questionnaire })[] {
  return items.flatMap((item) => {
    const questionnaire = questionnaires.find((candidate) => isVersionFor(item, candidate));
    return questionnaire ? [{ ...item, questionnaire }] : [];
  });
}

/** The server's responses with this device's laid over them, newest first. A refused one answers nothing. */
export function overlayResponses(
  cached: CachedQuestionnaires | undefined,
  queue: readonly QueueItem[],
  clockShift: number,
): OwnResponse[] {
  if (!cached) return [];
  const responses = new Map<string, Omit<OwnResponse, 'questionnaire'>>();
  for (const { stamp, at } of timeStamps(queue, expectedArrival(queue, { deviceNow: Date.now(), clockShift }))) {
    const { table, state, record_id: id, payload } = stamp;
    if (table !== 'responses' || state === 'cached' || state === 'refused') continue;
    const made = responseBody.safeParse({ ...payload, id }).data;
    const delivery = state === 'pending' ? 'pending' : 'sent';
    if (made) responses.set(id, { ...made, submittedAt: at, delivery });
  }
  for (const { response, ...occasion } of cached.history) {
    if (!response) continue;
    const { id, answers, submitted_at } = response;
    responses.set(id, { ...occasion, id, answers, submittedAt: Date.parse(submitted_at), delivery: 'sent' });
  }
  return withQuestionnaire([...responses.values()], cached.questionnaires).sort(
    (a, b) => b.submittedAt - a.submittedAt,
  );
}

export function openDues(
  cached: CachedQuestionnaires | undefined,
  responses: readonly Occasion[],
  now: number,
): OpenDue[] {
  if (!cached) return [];
  const open = cached.dues
    .filter(({ opens_at, closes_at }) => Date.parse(opens_at) <= now && (!closes_at || now < Date.parse(closes_at)))
    .filter((due) => !responses.some((response) => isSameDue(response, due)));
  return withQuestionnaire(open, cached.questionnaires);
}
