import type { TodayReply } from '@telehf/domain/vitals/schemas';

import { addDays, dateAt, DUE_HORIZON_DAYS, firstDueDate, type Moment, spanOfDays } from '../calendar';
import type { PatientRow } from '../db/tables/patients';
import { thresholdsOf } from '../patients/threshold-columns';

export function describeToday(patient: PatientRow, { now, timeZone }: Moment): TodayReply {
  const today = dateAt(now, timeZone);
  const firstDue = firstDueDate(patient.first_sign_in_at ?? now, timeZone);
  const dates = Array.from({ length: DUE_HORIZON_DAYS + 1 }, (_, days) => addDays(today, days));
  return {
    thresholds: thresholdsOf(patient),
    vitals_dues: dates.filter((date) => date >= firstDue).map((date) => spanOfDays(date, 1, timeZone)),
  };
}
