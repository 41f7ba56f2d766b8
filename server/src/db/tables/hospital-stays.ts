import type { Flag, Millis } from '../columns';

export interface HospitalStayRow {
  id: string;
  patient_id: string;
  admitted_on: string;
  /** Null only with a discharge date. */
  expected_until: string | null;
  discharged_on: string | null;
  for_heart_failure: Flag | null;
  /** A reading that arrives, measured at this time or later, is taken to come from home. */
  home_readings_from: Millis;
  home_reading_on: string | null;
  revision: number;
  created_by: string;
  created_at: Millis;
  changed_by: string | null;
  changed_at: Millis | null;
  /** A stay entered by mistake is kept, and counts nowhere. */
  removed_by: string | null;
  removed_at: Millis | null;
}

export interface HospitalStayTables {
  hospital_stays: HospitalStayRow;
}
