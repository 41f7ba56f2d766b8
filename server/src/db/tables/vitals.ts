import type { Flag, Millis } from '../columns';

export interface ValueColumns {
  weight_tenths: number | null;
  systolic: number | null;
  diastolic: number | null;
  pulse: number | null;
  spo2: number | null;
  wellbeing: number;
}

interface Delivery {
  synced_at: Millis;
  /** The answer that was given, kept so that a repeat gets the same one. */
  high_alert: Flag;
}

export interface VitalEntryRow extends ValueColumns, Delivery {
  id: string;
  patient_id: string;
  measured_at: Millis;
  /** Both are set only where `measured_at` is a guess: the span in which it truly lies. */
  earliest_measured_at: Millis | null;
  latest_measured_at: Millis | null;
  /** Set only where the phone's clock was corrected. */
  phone_measured_at: Millis | null;
  /** Set where a member of staff entered it for the patient. */
  entered_by: string | null;
  /** Whether one of its strikes stands. */
  struck: Flag;
  deleted: Flag;
  edited: Flag;
  delivered_late: Flag;
}

/** Only a changed entry has versions. Position 0 is its original. */
export interface VitalVersionRow extends ValueColumns, Delivery {
  entry_id: string;
  position: number;
  op: 'insert' | 'update' | 'delete';
  change_id: string | null;
  device_id: string | null;
  changed_at: Millis;
  applied: Flag;
}

export interface VitalStrikeRow {
  id: string;
  entry_id: string;
  reason: string;
  struck_by: string;
  struck_at: Millis;
  undone_by: string | null;
  undone_at: Millis | null;
}

export interface VitalTables {
  vital_strikes: VitalStrikeRow;
  vital_entries: VitalEntryRow;
  vital_versions: VitalVersionRow;
}
