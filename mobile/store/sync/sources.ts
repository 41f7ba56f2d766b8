import type { Language } from '@telehf/domain/accounts/session';
import type { Article } from '@telehf/domain/content/articles';
import { ARTICLE_ROUTES } from '@telehf/domain/content/routes';
import { QUESTIONNAIRE_ROUTES } from '@telehf/domain/questionnaires/routes';
import { REMINDER_ROUTES } from '@telehf/domain/reminders/routes';
import type { Reminder } from '@telehf/domain/reminders/schemas';
import type { Route, RouteInput, RouteReply } from '@telehf/domain/route';
import { DAY, toInstant } from '@telehf/domain/time';
import { VISIT_ROUTES } from '@telehf/domain/visits/routes';
import type { Visit } from '@telehf/domain/visits/schemas';
import { VITALS_ROUTES } from '@telehf/domain/vitals/routes';
import type { TodayReply, VitalEntry } from '@telehf/domain/vitals/schemas';
import { MAX_PAGE_SIZE, type Page, type PageQuery } from '@telehf/domain/wire';

import type { CachedQuestionnaires } from '@/lib/questionnaires/overlay';
import type { QueueItem } from '@/lib/sync/item';

/** The longest chart, and a day to spare for time zones. Older entries are fetched on request. */
const CACHED_DAYS = 91;
const CACHED_RESPONSES = 30;
const CACHED_OPEN_VISITS = 60;
const CACHED_PAST_VISITS = 30;

export interface SourceContext {
  patientId: string;
  language: Language;
  /** By the server's clock. */
  now: number;
  /** Rejects with a `Failure`. */
  get<Call extends Route>(route: Call, input: RouteInput<Call>): Promise<RouteReply<Call>>;
}

/** Server data that a patient's device keeps, so that its screens work offline. Keep it small. */
export interface Source<Data> {
  name: string;
  /** The queue table whose delivered items a fresh load includes. */
  table?: QueueItem['table'];
  load(context: SourceContext): Promise<Data>;
}

async function allPages<Item>(getPage: (page: PageQuery) => Promise<Page<Item>>, cursor?: string): Promise<Item[]> {
  const { items, next } = await getPage({ cursor, limit: MAX_PAGE_SIZE });
  return next ? [...items, ...(await allPages(getPage, next))] : items;
}

export const todaySource: Source<TodayReply> = { name: 'today', load: ({ get }) => get(VITALS_ROUTES.readToday, {}) };

export const vitalsSource: Source<{ since: string; entries: VitalEntry[] }> = {
  name: 'vitals',
  table: 'vitals',
  async load({ get, now, patientId: id }) {
    const since = toInstant(now - CACHED_DAYS * DAY);
    const entries = await allPages((page) => get(VITALS_ROUTES.listEntries, { id, query: { since, ...page } }));
    return { since, entries };
  },
};

export const questionnairesSource: Source<CachedQuestionnaires> = {
  name: 'questionnaires',
  table: 'responses',
  async load({ get, patientId: id, language }) {
    const [due, past] = await Promise.all([
      get(QUESTIONNAIRE_ROUTES.listDue, { query: { language } }),
      get(QUESTIONNAIRE_ROUTES.listResponses, { id, query: { language, limit: CACHED_RESPONSES } }),
    ]);
    const questionnaires = [...due.questionnaires, ...past.questionnaires];
    return { dues: [...due.items, ...due.upcoming], history: past.items, questionnaires };
  },
};

export const remindersSource: Source<Reminder[]> = {
  name: 'reminders',
  table: 'reminders',
  load: ({ get }) => allPages((query) => get(REMINDER_ROUTES.listReminders, { query })),
};

/** The patient's next visits and those that ended last, by their start. */
export const visitsSource: Source<Visit[]> = {
  name: 'visits',
  async load({ get }) {
    // One after the other, so that a visit which ends in between is in both lists and not in neither.
    const open = await get(VISIT_ROUTES.listVisits, { query: { only: 'open', limit: CACHED_OPEN_VISITS } });
    const query = { only: 'over', order: 'desc', limit: CACHED_PAST_VISITS } as const;
    const over = await get(VISIT_ROUTES.listVisits, { query });
    const byId = new Map([...open.items, ...over.items].map((visit) => [visit.id, visit]));
    return [...byId.values()].sort((a, b) => Date.parse(a.starts_at) - Date.parse(b.starts_at));
  },
};

export const articlesSource: Source<Article[]> = {
  name: 'articles',
  load: ({ get, language }) => allPages((page) => get(ARTICLE_ROUTES.listArticles, { query: { language, ...page } })),
};

export const SOURCES = [todaySource, vitalsSource, questionnairesSource, remindersSource, visitsSource, articlesSource];
