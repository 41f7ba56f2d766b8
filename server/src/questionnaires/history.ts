import type { ContentQuery } from '@telehf/domain/content/articles';
import type { Answers } from '@telehf/domain/questionnaires/questions';
import { type HistoryItem, type HistoryReply, isSameDue } from '@telehf/domain/questionnaires/schemas';
import { toInstant } from '@telehf/domain/time';
import { date, id } from '@telehf/domain/wire';
import * as z from 'zod';

import { dateAt } from '../calendar';
import type { Db } from '../db/store';
import type { PatientRow } from '../db/tables/patients';
import type { ResponseRow } from '../db/tables/questionnaires';
import { readCursor, toPage } from '../http/paging';
import { type DatedDue, duesOf, hasClosed } from './dues';
import { loadEditions, versionsFor } from './editions';

const itemKey = z.tuple([date, id, id.or(z.literal(''))]);
type ItemKey = z.infer<typeof itemKey>;

function keyOf({ due_date, questionnaire_id, response }: HistoryItem): ItemKey {
  return [due_date, questionnaire_id, response?.id ?? ''];
}

function presentResponse(row: ResponseRow): HistoryItem {
  const { questionnaire_id, version, due_date } = row;
  const response = {
    id: row.id,
    answers: JSON.parse(row.answers) as Answers,
    score: row.score,
    high_alert: row.high_alert === 1,
    late: row.late === 1,
    submitted_at: toInstant(row.submitted_at),
  };
  return { questionnaire_id, version, due_date, status: 'answered', response };
}

function presentUnanswered({ closes_on, ...occasion }: DatedDue, today: string): HistoryItem {
  return { ...occasion, status: hasClosed({ closes_on }, today) ? 'missed' : 'open', response: null };
}

function loadResponses(db: Db, patientId: string, after: ItemKey | undefined, count: number): Promise<ResponseRow[]> {
  let query = db.selectFrom('questionnaire_responses').selectAll().where('patient_id', '=', patientId);
  if (after)
    query = query.where((row) => row(row.refTuple('due_date', 'questionnaire_id', 'id'), '<', row.tuple(...after)));
  return query
    .orderBy('due_date', 'desc')
    .orderBy('questionnaire_id', 'desc')
    .orderBy('id', 'desc')
    .limit(count)
    .execute();
}

/** A patient's responses, among the dues that have none, newest first. */
export async function listHistory(
  db: Db,
  patient: PatientRow,
  { cursor, limit, language }: ContentQuery,
  { now, timeZone }: { now: number; timeZone: string },
): Promise<HistoryReply> {
  const after = readCursor(cursor, itemKey);
  const editions = await loadEditions(db);
  const responses = await loadResponses(db, patient.id, after, limit + 1);

  // A due whose response was not loaded sorts behind all that were, and so falls off this page.
  const lastDay = dateAt(patient.ended_at ?? now, timeZone);
  const unanswered = duesOf(patient, editions, lastDay, timeZone)
    .filter((due) => !after || due.due_date + due.questionnaire_id < after[0] + after[1])
    .filter((due) => !responses.some((response) => isSameDue(response, due)))
    .map((due) => presentUnanswered(due, lastDay))
    .filter(({ status }) => status === 'missed' || patient.status !== 'ended');

  const merged = [...responses.map(presentResponse), ...unanswered];
  merged.sort((a, b) => (keyOf(a).join() < keyOf(b).join() ? 1 : -1));
  const page = toPage(merged, limit, keyOf);
  return { ...page, questionnaires: versionsFor(page.items, editions, language) };
}
