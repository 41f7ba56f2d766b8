import type { Millis } from '../columns';

export interface CoverRow {
  id: string;
  absent_id: string;
  stand_in_id: string;
  starts_at: Millis;
  /** The midnight after the last day, or the moment at which it was called off. */
  ends_at: Millis;
  created_by: string;
  created_at: Millis;
  ended_by: string | null;
}

export interface CoverTables {
  covers: CoverRow;
}
