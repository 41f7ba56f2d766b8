import type { Reading } from '@telehf/domain/alerts/rules';

import { compiledOnce } from '../db/compiled-once';
import type { Db } from '../db/store';

const readingsSince = compiledOnce<{ patientId: string; since: number }, Reading>((db, parameter) =>
  db
    .selectFrom('vital_entries')
    .select(['id', 'measured_at', 'window_start', 'weight_tenths', 'systolic', 'pulse', 'spo2'])
    .where('patient_id', '=', parameter('patientId'))
    .where('measured_at', '>=', parameter('since'))
    .where('deleted', '=', 0),
);

/** What the rules need to judge `readings`: their own windows, the entries after them, and those entries' windows. */
export async function loadRuleHistory(db: Db, patientId: string, readings: readonly Reading[]): Promise<Reading[]> {
  const since = Math.min(...readings.map((reading) => reading.window_start));
  const firstMeasuredAt = Math.min(...readings.map((reading) => reading.measured_at));
  const history = await readingsSince(db, { patientId, since });
  // Only an entry of unknown time has a window that reaches further back.
  const earliest = history
    .filter((reading) => reading.measured_at >= firstMeasuredAt)
    .reduce((start, reading) => Math.min(start, reading.window_start), since);
  return earliest < since ? readingsSince(db, { patientId, since: earliest }) : history;
}
