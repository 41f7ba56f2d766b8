import { type Reading, WEIGHT_WINDOW } from '@telehf/domain/alerts/rules';
import { earliestOf, latestOf } from '@telehf/domain/vitals/timing';

import { compiledOnce } from '../db/compiled-once';
import { countedEntries } from '../db/counted-entries';
import type { Db } from '../db/store';

/** The entries that can have been measured since then. Each half of the union has its own index. */
const readingsSince = compiledOnce<{ patientId: string; since: number }, Reading>((db, parameter) => {
  const readings = countedEntries(db)
    .select(['id', 'measured_at', 'earliest_measured_at', 'latest_measured_at', 'synced_at'])
    .select(['weight_tenths', 'systolic', 'pulse', 'spo2'])
    .where('patient_id', '=', parameter('patientId'));
  return readings
    .where('latest_measured_at', 'is', null)
    .where('measured_at', '>=', parameter('since'))
    .unionAll(readings.where('latest_measured_at', '>=', parameter('since')));
});

/** What the rules need to judge `readings`: their own windows, the entries after them, and those entries' windows. */
export async function loadRuleHistory(db: Db, patientId: string, readings: readonly Reading[]): Promise<Reading[]> {
  const first = Math.min(...readings.map(earliestOf));
  const history = await readingsSince(db, { patientId, since: first - WEIGHT_WINDOW });
  // Only an entry of uncertain time has a window that reaches further back.
  const earliest = history
    .filter((reading) => latestOf(reading) >= first)
    .reduce((start, reading) => Math.min(start, earliestOf(reading)), first);
  return earliest < first ? readingsSince(db, { patientId, since: earliest - WEIGHT_WINDOW }) : history;
}
