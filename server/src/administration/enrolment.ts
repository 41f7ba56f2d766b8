import { randomUUID } from 'node:crypto';

import type { EnrolmentBody, EnrolmentCorrection, EnrolmentReply } from '@telehf/domain/administration/schemas';
import { standingOf } from '@telehf/domain/alerts/ranking';
import { DEFAULT_THRESHOLDS } from '@telehf/domain/vitals/thresholds';

import { createProfile, nameColumns, requireActiveStaff } from '../accounts/profiles';
import { addDays, dateAt, type Moment } from '../calendar';
import type { Tx } from '../db/store';
import { invalid } from '../http/errors';
import { toThresholdColumns } from '../patients/threshold-columns';

const YEAR_IN_DAYS = 365;
/** Beyond these a year is taken for a slip, such as 1926 for 2026. */
const MOST_YEARS_AGO = [
  ['diagnosis_date', 80],
  ['discharge_date', 10],
] as const;

/** Checks the fields that are given. */
export async function checkEnrolment(tx: Tx, enrolment: EnrolmentCorrection, { now, timeZone }: Moment): Promise<void> {
  const { diagnosis_date, discharge_date, diagnosing_specialist_id, assistant_id } = enrolment;
  const today = dateAt(now, timeZone);
  if (diagnosis_date && diagnosis_date > today)
    throw invalid('diagnosis_in_future', 'diagnosis_date: Must not be in the future', 'diagnosis_date');
  // A patient may be enrolled while still in hospital.
  if (discharge_date && discharge_date > addDays(today, YEAR_IN_DAYS))
    throw invalid('implausible_year', 'discharge_date: Must not be over a year ahead', 'discharge_date');
  for (const [field, years] of MOST_YEARS_AGO) {
    if ((enrolment[field] ?? today) < addDays(today, -years * YEAR_IN_DAYS))
      throw invalid('implausible_year', `${field}: Must not be over ${years} years ago`, field);
  }
  if (diagnosing_specialist_id)
    await requireActiveStaff(tx, diagnosing_specialist_id, 'specialist', 'diagnosing_specialist_id');
  if (assistant_id) await requireActiveStaff(tx, assistant_id, 'assistant', 'assistant_id');
}

export async function enrolPatient(
  tx: Tx,
  { display_name, phone, ...enrolment }: EnrolmentBody,
  { passwordHash, now, timeZone }: { passwordHash: string; now: number; timeZone: string },
): Promise<Omit<EnrolmentReply, 'one_time_password'>> {
  const { code } = enrolment;
  await checkEnrolment(tx, enrolment, { now, timeZone });

  const id = randomUUID();
  const { search_text, ...name } = nameColumns(code, display_name);
  const profile = { ...name, user_id: code, role: 'patient', password_hash: passwordHash } as const;
  const profile_id = await createProfile(tx, profile, now, 'code');
  await tx.db
    .insertInto('patients')
    .values({
      ...enrolment,
      ...toThresholdColumns(DEFAULT_THRESHOLDS),
      ...standingOf([]),
      id,
      profile_id,
      search_text,
      phone: phone || null,
      status: 'enrolled',
      enrolled_at: now,
      first_sign_in_at: null,
      reported_on: '',
    })
    .execute();
  return { id, profile_id, user_id: code };
}
