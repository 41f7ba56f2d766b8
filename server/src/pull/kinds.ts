import type { Language } from '@telehf/domain/accounts/session';
import type { HeldRecord, Kind } from '@telehf/domain/pull/schemas';
import { DAY, toInstant } from '@telehf/domain/time';
import { DEFAULT_THRESHOLDS } from '@telehf/domain/vitals/thresholds';
import { MAX_PAGE_SIZE } from '@telehf/domain/wire';

import { describeAccount } from '../accounts/sessions';
import { dateAt, type Moment } from '../calendar';
import type { WatchedTable } from '../changes/triggers';
import { latestCallRequests } from '../contact/call-requests';
import { presentInstructions, unreadInstructions } from '../contact/read-instructions';
import { articlesIn } from '../content/articles';
import type { Db } from '../db/store';
import type { PatientRow } from '../db/tables/patients';
import type { Actor } from '../http/actor';
import { toThresholdColumns } from '../patients/threshold-columns';
import { loadEditions, versionsFor } from '../questionnaires/editions';
import { listHistory } from '../questionnaires/history';
import { loadUnclosedDues } from '../questionnaires/list-due';
import { listReminders } from '../reminders/list-reminders';
import type { Services } from '../services';
import { visitsForPatientsApp } from '../visits/patients-own';
import { listEntries, readOwnEntries } from '../vitals/list-entries';
import { describeToday } from '../vitals/today';

/** The longest chart, and a day to spare for time zones. Older entries are fetched on request. */
const HELD_VITALS_SPAN = 91 * DAY;
const MAX_HELD = { vitals: 2000, questionnaireHistory: 30 };

/** The rest of the row is for staff, and every reading writes some of it. `search_text` holds the name and the code. */
const OWN_ROW: WatchedTable = {
  table: 'patients',
  columns: ['search_text', 'first_sign_in_at', ...Object.keys(toThresholdColumns(DEFAULT_THRESHOLDS))],
};

export interface PullContext extends Moment {
  services: Services;
  db: Db;
  actor: Actor;
  patient: PatientRow;
  language: Language;
}

export interface KindSource<Held> {
  /** Any write to one of the patient's rows there has the kind sent again. */
  follows?: readonly WatchedTable[];
  /** Each record is a followed row and has its id, so only those that were written are sent. */
  isById?: true;
  /** It also changes with the programme day. */
  isDaily?: true;
  /** All that the device should hold now, bounded. Given `ids`, it may leave out the others. */
  load(context: PullContext, ids?: readonly string[]): Held[] | Promise<Held[]>;
}

function vitalsSince(now: number): string {
  return toInstant(now - HELD_VITALS_SPAN);
}

export const KINDS: { [Name in Kind]: KindSource<HeldRecord<Name>> } = {
  account: {
    follows: [OWN_ROW],
    load: async ({ services, actor }) => [await describeAccount(services, actor.sessionKey)],
  },
  today: {
    follows: [OWN_ROW],
    isDaily: true,
    load: (context) => [{ ...describeToday(context.patient, context), vitals_since: vitalsSince(context.now) }],
  },
  vitals: {
    follows: [{ table: 'vital_entries' }],
    isById: true,
    load: async ({ db, patient, now }, ids) =>
      ids
        ? readOwnEntries(db, patient.id, ids, now - HELD_VITALS_SPAN)
        : (await listEntries(db, patient.id, { since: vitalsSince(now), limit: MAX_HELD.vitals }, false)).items,
  },
  questionnaires: {
    async load({ db, language }) {
      const editions = await loadEditions(db);
      return versionsFor(editions, editions, language);
    },
  },
  questionnaire_dues: {
    follows: [{ table: 'questionnaire_responses' }],
    isDaily: true,
    load: async ({ db, patient, ...moment }) => loadUnclosedDues(db, patient, await loadEditions(db), moment),
  },
  questionnaire_history: {
    follows: [{ table: 'questionnaire_responses' }],
    isDaily: true,
    load: async ({ db, patient, language, ...moment }) =>
      (await listHistory(db, patient, { language, limit: MAX_HELD.questionnaireHistory }, moment)).items,
  },
  reminders: {
    follows: [{ table: 'reminders', parts: [{ table: 'reminder_marks', recordId: 'reminder_id' }] }],
    isById: true,
    load: async ({ db, actor, now, timeZone }) =>
      (await listReminders(db, actor, { limit: MAX_PAGE_SIZE }, dateAt(now, timeZone))).items,
  },
  visits: {
    follows: [{ table: 'televisits' }],
    isById: true,
    load: ({ db, actor, now }) => visitsForPatientsApp(db, actor, now),
  },
  call_requests: {
    follows: [{ table: 'call_requests' }, { table: 'tasks' }],
    load: ({ db, patient }) => latestCallRequests(db, patient.id),
  },
  instructions: {
    follows: [{ table: 'instructions' }],
    isById: true,
    load: async ({ db, patient }) => presentInstructions(db, await unreadInstructions(db, patient.id)),
  },
  articles: { load: ({ services, language, now }) => articlesIn(services.articles, language, now) },
};

export const WATCHED_TABLES: WatchedTable[] = Object.values(KINDS).flatMap(({ follows = [] }) => follows);
