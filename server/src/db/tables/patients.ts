import type { Region } from '@telehf/domain/patients/regions';
import type { Thresholds } from '@telehf/domain/vitals/thresholds';

import type { Millis } from '../columns';

export interface ThresholdColumns {
  weight_gain_tenths: number;
  sys_min: number;
  sys_max: number;
  pulse_min: number;
  pulse_max: number;
  spo2_min: number;
}

export interface PatientRow extends ThresholdColumns {
  id: string;
  profile_id: string;
  code: string;
  search_text: string;
  region: Region;
  phone: string | null;
  diagnosis_date: string;
  diagnosing_specialist_id: string;
  assistant_id: string;
  discharge_date: string;
  status: 'enrolled' | 'active' | 'ended';
  enrolled_at: Millis;
  first_sign_in_at: Millis | null;
  ended_at: Millis | null;
  /** With `waiting_since`, kept in step with the alerts so that the dashboard reads one index. */
  rank: number;
  waiting_since: Millis;
  /** The day of the earliest open recheck. */
  recheck_on: string | null;
  /** The last days with a reading, as JSON. Null until they have been worked out. */
  recent_days: string | null;
  /** The last of those days, or empty. */
  reported_on: string;
  /** As JSON. Null without any. */
  worsening_signs: string | null;
  /** From when those signs put the patient on the list. It lies ahead while a specialist's "seen" holds. */
  worsening_from: Millis | null;
}

export interface ThresholdChangeRow {
  id: string;
  patient_id: string;
  field: keyof Thresholds;
  old_value: number;
  new_value: number;
  changed_by: string;
  changed_at: Millis;
}

export interface PatientTables {
  patients: PatientRow;
  threshold_changes: ThresholdChangeRow;
}
