import * as z from 'zod';

import { clockEvidence } from '../sync/phone-clock';
import { writeReply } from '../vitals/schemas';
import { date, id, instant, pageOf } from '../wire';
import { answers, question } from './questions';

export const schedule = z.enum(['daily', 'weekly', 'once']);
export type Schedule = z.infer<typeof schedule>;

export const version = z.int32().min(1);

/** One version, in one language. */
export const questionnaire = z.object({
  id,
  version,
  title: z.string(),
  note: z.string().nullable(),
  schedule,
  /** Null for a questionnaire that never alerts. */
  alert_score: z.int().nullable(),
  questions: z.array(question),
});
export type Questionnaire = z.infer<typeof questionnaire>;

/** Which questionnaire was asked, and for when. */
const occasion = z.object({ questionnaire_id: id, version, due_date: date });
export type Occasion = z.infer<typeof occasion>;

export const due = occasion.extend({ opens_at: instant, closes_at: instant.nullable() });
export type Due = z.infer<typeof due>;

/** Every version that the rest of the answer names. */
const questionnaires = z.array(questionnaire);

export const dueReply = pageOf(due.extend(questionnaire.shape)).extend({ upcoming: z.array(due), questionnaires });
export type DueReply = z.infer<typeof dueReply>;

export const responseBody = occasion.extend({
  id,
  answers,
  recorded_at: instant.nullish(),
  sent_at: instant.nullish(),
  ...clockEvidence.shape,
});
export type ResponseBody = z.infer<typeof responseBody>;

export const responseReply = writeReply.extend({ score: z.int() });
export type ResponseReply = z.infer<typeof responseReply>;

const response = responseReply.extend({
  id,
  answers,
  submitted_at: instant,
  /** It reached the server after its due had closed. */
  late: z.boolean(),
});

export const historyItem = occasion.extend({
  status: z.enum(['open', 'answered', 'missed']),
  response: response.nullable(),
});
export type HistoryItem = z.infer<typeof historyItem>;

export const historyReply = pageOf(historyItem).extend({ questionnaires });
export type HistoryReply = z.infer<typeof historyReply>;

export function isSameDue(a: Omit<Occasion, 'version'>, b: Omit<Occasion, 'version'>): boolean {
  return a.questionnaire_id === b.questionnaire_id && a.due_date === b.due_date;
}

export function isVersionFor(
  occasion: Omit<Occasion, 'due_date'>,
  candidate: Pick<Questionnaire, 'id' | 'version'>,
): boolean {
  return candidate.id === occasion.questionnaire_id && candidate.version === occasion.version;
}
