import type { ContentQuery } from '@telehf/domain/content/articles';
import { type Due, type DueReply, isSameDue, isVersionFor } from '@telehf/domain/questionnaires/schemas';
import { toInstant } from '@telehf/domain/time';

import { addDays, dateAt, DUE_HORIZON_DAYS, type Moment, startOfDate } from '../calendar';
import type { Db } from '../db/store';
import type { PatientRow } from '../db/tables/patients';
import { pageOfShortList } from '../http/paging';
import { type DatedDue, duesOf, hasClosed } from './dues';
import { type Edition, loadEditions, versionsFor } from './editions';

async function unanswered(db: Db, patientId: string, dues: DatedDue[]): Promise<DatedDue[]> {
  if (dues.length === 0) return [];
  const answered = await db
    .selectFrom('questionnaire_responses')
    .select(['questionnaire_id', 'due_date'])
    .where('patient_id', '=', patientId)
    .where(
      'due_date',
      'in',
      dues.map((due) => due.due_date),
    )
    .execute();
  return dues.filter((due) => !answered.some((response) => isSameDue(response, due)));
}

function withInstants({ closes_on, ...occasion }: DatedDue, timeZone: string): Due {
  const startOf = (date: string): string => toInstant(startOfDate(date, timeZone));
  return { ...occasion, opens_at: startOf(occasion.due_date), closes_at: closes_on && startOf(closes_on) };
}

/** What is open now, and what will open in the days for which the app has to be right without a connection. */
export async function loadUnclosedDues(
  db: Db,
  patient: PatientRow,
  editions: Edition[],
  { now, timeZone }: Moment,
): Promise<Due[]> {
  const today = dateAt(now, timeZone);
  const unclosed = duesOf(patient, editions, addDays(today, DUE_HORIZON_DAYS), timeZone).filter(
    (due) => !hasClosed(due, today),
  );
  return (await unanswered(db, patient.id, unclosed)).map((due) => withInstants(due, timeZone));
}

export async function listDue(db: Db, patient: PatientRow, query: ContentQuery, moment: Moment): Promise<DueReply> {
  const today = dateAt(moment.now, moment.timeZone);
  const editions = await loadEditions(db);
  const dues = await loadUnclosedDues(db, patient, editions, moment);
  const questionnaires = versionsFor(dues, editions, query.language);

  const open = dues
    .filter((due) => due.due_date <= today)
    .flatMap((due) =>
      questionnaires.filter((asked) => isVersionFor(due, asked)).map((asked) => ({ ...asked, ...due })),
    );
  return { ...pageOfShortList(open, query), upcoming: dues.filter((due) => due.due_date > today), questionnaires };
}
