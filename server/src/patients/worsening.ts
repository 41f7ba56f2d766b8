import { DAY } from '@telehf/domain/time';
import { type DayValues, findSigns, hasWorsenedSince, type LatestEntries } from '@telehf/domain/worsening/rule';
import { type WorseningSign, worseningSigns } from '@telehf/domain/worsening/schemas';
import { v7 as timeOrderedId } from 'uuid';

import { dateOfDayNumber, type Moment, startOfDate } from '../calendar';
import { countedEntries } from '../db/counted-entries';
import type { Db, Tx } from '../db/store';
import type { PatientRow } from '../db/tables/patients';
import { conflict } from '../http/errors';
import { announceChange, type LockedPatient } from './access';

const SEEN_HOLDS_FOR = 7 * DAY;

export function parseSigns(json: string | null): WorseningSign[] {
  return json ? worseningSigns.parse(JSON.parse(json)) : [];
}

async function loadLatestEntries(
  db: Db,
  patientId: string,
  days: DayValues[],
  timeZone: string,
): Promise<LatestEntries> {
  const entries = countedEntries(db).where('vital_entries.patient_id', '=', patientId);
  const last = await entries
    .select('wellbeing')
    .orderBy('measured_at', 'desc')
    .orderBy('wellbeing')
    .limit(1)
    .executeTakeFirstOrThrow();
  const [day = 0, weight = 0] = days.findLast(([, tenths]) => tenths !== null) ?? [];
  const since = startOfDate(dateOfDayNumber(day), timeZone);
  const lastWeighing = entries.select('id').where('measured_at', '>=', since).where('weight_tenths', '=', weight);
  const trigger = await db
    .selectFrom('alerts')
    .innerJoin('alert_triggers', 'alert_id', 'alerts.id')
    .select('alerts.id')
    .where('patient_id', '=', patientId)
    .where('kind', '=', 'weight_gain')
    .where('measured_at', '>=', since)
    .where('source_id', 'in', lastWeighing)
    .limit(1)
    .executeTakeFirst();
  return { lastWellbeing: last.wellbeing, isLastWeightAlerted: trigger !== undefined };
}

/** From when the signs put the patient on the list: not while a specialist's "seen" holds. */
async function listedFrom({ db }: Tx, patient: PatientRow, signs: WorseningSign[], now: number): Promise<number> {
  const review = await db
    .selectFrom('worsening_reviews')
    .selectAll()
    .where('patient_id', '=', patient.id)
    .where('created_at', '>', now - SEEN_HOLDS_FOR)
    .where('overtaken', '=', 0)
    .executeTakeFirst();
  if (review && !hasWorsenedSince(parseSigns(review.signs), signs)) return review.created_at + SEEN_HOLDS_FOR;
  if (review) await db.updateTable('worsening_reviews').set({ overtaken: 1 }).where('id', '=', review.id).execute();
  return Math.min(patient.worsening_from ?? now, now);
}

/** Most readings show no sign, and cost no query here. */
export async function judgeWorsening(
  tx: Tx,
  patient: LockedPatient,
  days: DayValues[],
  { now, timeZone }: Moment,
): Promise<void> {
  const possible = findSigns(days, patient.weight_gain_tenths);
  const signs = possible.some(({ reason }) => reason !== 'weight_trend')
    ? findSigns(days, patient.weight_gain_tenths, await loadLatestEntries(tx.db, patient.id, days, timeZone))
    : possible;
  const worsening_signs = signs.length > 0 ? JSON.stringify(signs) : null;
  if (worsening_signs === patient.worsening_signs) return;

  const worsening_from = worsening_signs ? await listedFrom(tx, patient, signs, now) : null;
  await tx.db.updateTable('patients').set({ worsening_signs, worsening_from }).where('id', '=', patient.id).execute();
  announceChange(tx, patient);
}

/** Does nothing for a patient who is not on the list, so a repeat or a colleague's tap adds no week. */
export async function markSeen(
  tx: Tx,
  patient: LockedPatient,
  { signs: shown, comment, by }: { signs?: WorseningSign[]; comment: string; by: string },
  now: number,
): Promise<void> {
  const { worsening_signs: signs, worsening_from: from } = patient;
  if (signs === null || from === null || from > now) return;
  if (shown && hasWorsenedSince(shown, parseSigns(signs)))
    throw conflict('worsened_further', 'The patient has worsened since this was loaded');

  const review = { patient_id: patient.id, signs, comment, overtaken: 0, created_by: by, created_at: now } as const;
  await tx.db
    .insertInto('worsening_reviews')
    .values({ ...review, id: timeOrderedId() })
    .execute();
  await tx.db
    .updateTable('patients')
    .set({ worsening_from: now + SEEN_HOLDS_FOR })
    .where('id', '=', patient.id)
    .execute();
  announceChange(tx, patient);
}
