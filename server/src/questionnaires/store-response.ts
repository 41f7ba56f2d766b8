import { answersTo } from '@telehf/domain/questionnaires/questions';
import type { ResponseBody, ResponseReply } from '@telehf/domain/questionnaires/schemas';
import { reachesAlert, scoreOf } from '@telehf/domain/questionnaires/scoring';
import { timeWrite } from '@telehf/domain/sync/phone-clock';
import * as z from 'zod';

import { raiseAlerts } from '../alerts/raise';
import { addDays, dateAt, DUE_HORIZON_DAYS } from '../calendar';
import { flag } from '../db/columns';
import type { Tx } from '../db/store';
import { invalid, parseInput } from '../http/errors';
import { announceChange, type LockedPatient } from '../patients/access';
import { hasClosed, nextDueDate } from './dues';
import { loadEditions, versionsFor } from './editions';

/** By the server's clock. A time that cannot be true counts as now. */
function submittedAt(body: ResponseBody, enrolledAt: number, now: number): number {
  const { at } = timeWrite(body.recorded_at, body, now);
  return at < enrolledAt ? now : at;
}

/** Stores, scores and judges a response, however late, and also a second phone's. */
export async function storeResponse(
  tx: Tx,
  patient: LockedPatient,
  body: ResponseBody,
  { now, timeZone }: { now: number; timeZone: string },
): Promise<ResponseReply> {
  const { id, questionnaire_id, version, due_date } = body;
  const known = await tx.db.selectFrom('questionnaire_responses').selectAll().where('id', '=', id).executeTakeFirst();
  if (known?.patient_id === patient.id) return { score: known.score, high_alert: known.high_alert === 1 };

  const [questionnaire] = versionsFor([body], await loadEditions(tx.db), 'en');
  if (!questionnaire) {
    throw invalid(
      'unknown_questionnaire',
      'questionnaire_id: No such questionnaire in this version',
      'questionnaire_id',
    );
  }
  const today = dateAt(now, timeZone);
  if (due_date < dateAt(patient.enrolled_at, timeZone) || due_date > addDays(today, DUE_HORIZON_DAYS)) {
    throw invalid('never_due', 'due_date: Nothing was due for this patient on that date', 'due_date');
  }
  const { questions, alert_score, schedule } = questionnaire;
  const { answers } = parseInput(z.object({ answers: answersTo(questions) }), body);

  const score = scoreOf(questions, answers);
  const isHigh = reachesAlert(score, alert_score);
  const submitted_at = submittedAt(body, patient.enrolled_at, now);
  await tx.db
    .insertInto('questionnaire_responses')
    .values({
      id,
      patient_id: patient.id,
      questionnaire_id,
      version,
      due_date,
      answers: JSON.stringify(answers),
      score,
      high_alert: flag(isHigh),
      late: flag(hasClosed({ closes_on: nextDueDate(schedule, due_date) }, today)),
      submitted_at,
      synced_at: now,
    })
    .onConflict((existing) => existing.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => invalid('id_taken', 'id: Already in use', 'id'));

  if (isHigh) {
    const found = { source_id: id, measured_at: submitted_at, value: score, limit_value: alert_score };
    await raiseAlerts(tx, patient, [{ kind: 'questionnaire', severity: 'high', ...found }], now);
  }
  announceChange(tx, patient);
  return { score, high_alert: isHigh };
}
