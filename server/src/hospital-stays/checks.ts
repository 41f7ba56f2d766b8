import { LONGEST_PAUSE_DAYS } from '@telehf/domain/hospital-stays/schemas';

import { addDays } from '../calendar';
import type { Db } from '../db/store';
import type { HospitalStayRow } from '../db/tables/hospital-stays';
import { conflict, invalid } from '../http/errors';
import { keptStays } from './queries';

const LONGEST_BACKDATING_DAYS = 365;

/** `enteredOn` and not today limits the admission, so that an old stay can still be corrected. */
export function checkDates(stay: HospitalStayRow, today: string, enteredOn: string): void {
  if (stay.admitted_on < addDays(enteredOn, -LONGEST_BACKDATING_DAYS)) {
    throw invalid('admission_too_long_ago', 'admitted_on: Must not be over a year before its entry', 'admitted_on');
  }
  if (stay.discharged_on && stay.discharged_on > today) {
    throw invalid('discharge_in_future', 'discharged_on: Must not be in the future', 'discharged_on');
  }
  for (const field of ['admitted_on', 'expected_until'] as const) {
    if ((stay[field] ?? today) > addDays(today, LONGEST_PAUSE_DAYS)) {
      throw invalid('stay_too_far_ahead', `${field}: Must not be over ${LONGEST_PAUSE_DAYS} days ahead`, field);
    }
  }
}

/** A patient can be admitted again on the day that they came home. */
function earliestReadmission({ admitted_on, expected_until, discharged_on, home_reading_on }: HospitalStayRow): string {
  const afterExpectedEnd = addDays(expected_until ?? admitted_on, 1);
  return discharged_on ?? (home_reading_on && home_reading_on < afterExpectedEnd ? home_reading_on : afterExpectedEnd);
}

function overlap(a: HospitalStayRow, b: HospitalStayRow): boolean {
  const [afterA, afterB] = [earliestReadmission(a), earliestReadmission(b)];
  return (a.admitted_on < afterB && b.admitted_on < afterA) || (a.admitted_on === b.admitted_on && afterA === afterB);
}

/** Otherwise two colleagues could enter one admission twice, and its days would count double. */
export async function refuseOverlap(db: Db, stay: HospitalStayRow): Promise<void> {
  const others = await keptStays(db).where('patient_id', '=', stay.patient_id).where('id', '!=', stay.id).execute();
  const other = others.find((each) => overlap(each, stay));
  if (other) throw conflict('stay_overlaps', `The stay overlaps the one that begins on ${other.admitted_on}`);
}
