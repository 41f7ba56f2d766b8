import * as z from 'zod';

import { account, language } from '../accounts/session';
import { callRequest, instruction } from '../contact/schemas';
import { article } from '../content/articles';
import { due, historyItem, questionnaire } from '../questionnaires/schemas';
import { reminder } from '../reminders/schemas';
import { visit } from '../visits/schemas';
import { todayReply, vitalEntry } from '../vitals/schemas';
import { id, instant, text } from '../wire';

function changeOf<Held extends z.ZodType>(
  record: Held,
): z.ZodObject<{ replaces: z.ZodType<'all' | string[]>; records: z.ZodArray<Held> }> {
  return z.object({
    replaces: z.union([z.literal('all'), z.array(id)]).describe('Drop the held records with these ids, or all of them'),
    records: z.array(record).describe('Then add these'),
  });
}

/** Every kind of record that a patient's device holds. The server's types demand a loader for each. */
const changeByKind = z.object({
  account: changeOf(account),
  today: changeOf(todayReply.extend({ vitals_since: instant.describe('The device holds every entry from here on') })),
  vitals: changeOf(vitalEntry),
  questionnaires: changeOf(questionnaire),
  questionnaire_dues: changeOf(due),
  questionnaire_history: changeOf(historyItem),
  reminders: changeOf(reminder),
  visits: changeOf(visit),
  call_requests: changeOf(callRequest),
  instructions: changeOf(instruction),
  articles: changeOf(article),
});

export type Kind = keyof typeof changeByKind.shape;
export type HeldRecord<Name extends Kind> = z.infer<typeof changeByKind>[Name]['records'][number];
export type HeldRecords = { [Name in Kind]?: HeldRecord<Name>[] };

export const pullQuery = z.object({
  token: text(4000).optional().describe('From the last answer. Without a usable one, everything is sent'),
  language: language.default('en'),
});

export const pullReply = z.object({ token: z.string(), changes: changeByKind.partial() });
export type PullReply = z.infer<typeof pullReply>;
