import { type PatientDetail, SPARKLINE_DAYS } from '@telehf/domain/dashboard/schemas';
import { DAY } from '@telehf/domain/time';
import { weightChange } from '@telehf/domain/vitals/weight-change';

import { countedWeighings, lastWeighing, type Weighing } from '../db/counted-entries';
import type { Db } from '../db/store';

/** Seven a day, and more than the line has pixels. */
export const MOST_SPARKLINE_POINTS = 100;

/** Each patient's latest, oldest first. No more are read, however many there are. */
export function sparklineWeighings(db: Db, patientIds: string[], now: number): Promise<Weighing[]> {
  const beforeStart = now - SPARKLINE_DAYS * DAY - 1;
  const cutOffs = db
    .selectFrom('patients')
    .select(({ fn, ref, val }) => {
      const firstLeftOut = countedWeighings(db)
        .clearSelect()
        .select('measured_at')
        .where('patient_id', '=', ref('patients.id'))
        .where('measured_at', '>', beforeStart)
        .orderBy('measured_at', 'desc')
        .limit(1)
        .offset(MOST_SPARKLINE_POINTS);
      return ['id', fn.coalesce(firstLeftOut, val(beforeStart)).as('at')];
    })
    .where('id', 'in', patientIds)
    // Keeps the planner from merging this into the join, where it would be worked out again for every reading.
    .limit(patientIds.length);
  return countedWeighings(db)
    .innerJoin(cutOffs.as('cut_off'), (join) =>
      join.onRef('cut_off.id', '=', 'patient_id').onRef('measured_at', '>', 'cut_off.at'),
    )
    .orderBy('measured_at')
    .execute();
}

async function changeOver(db: Db, last: Weighing, days: number): Promise<number | null> {
  const start = last.measured_at - days * DAY;
  const weighings = countedWeighings(db).where('patient_id', '=', last.patient_id).limit(1);
  const before = await weighings.where('measured_at', '<', start).orderBy('measured_at', 'desc').execute();
  const after = await weighings.where('measured_at', '>=', start).orderBy('measured_at').execute();
  return weightChange(last, [...before, ...after], days);
}

export async function weightChanges(db: Db, patientId: string): Promise<PatientDetail['weight_change_kg']> {
  const last = await lastWeighing(db, patientId);
  if (!last) return { days_7: null, days_28: null };
  return { days_7: await changeOver(db, last, 7), days_28: await changeOver(db, last, 28) };
}
