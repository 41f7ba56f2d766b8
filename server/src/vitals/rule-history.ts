import { type Reading, WEIGHT_WINDOW } from '@telehf/domain/alerts/rules';
import { earliestOf, latestOf } from '@telehf/domain/vitals/timing';

import { countedEntries } from '../db/counted-entries';
import { sharedQuery } from '../db/shared-query';
import type { Db } from '../db/store';

/** The entries that can have been measured since then. Each half of the union has its own index. */
const readingsSince = sharedQuery<{ patientId: string; since: number }, Reading>(
  { patientId: 'text', since: 'bigint' },
  (db, asked) => {
    const readings = countedEntries(db)
      .innerJoin(asked, 'asked.patientId', 'patient_id')
      .select(['caller', 'id', 'measured_at', 'earliest_measured_at', 'latest_measured_at', 'synced_at'])
      .select(['weight_tenths', 'systolic', 'pulse', 'spo2']);
    return readings
      .where('latest_measured_at', 'is', null)
      .whereRef('measured_at', '>=', 'asked.since')
      .unionAll(readings.whereRef('latest_measured_at', '>=', 'asked.since'));
  },
);

/** What the rules need to judge `readings`: their own windows, the entries after them, and those entries' windows. */
export async function loadRuleHistory(db: Db, patientId: string, readings: readonly Reading[]): Promise<Reading[]> {
  const first = Math.min(...readings.map(earliestOf));
  const history = await readingsSince(db, [{ patientId, since: first - WEIGHT_WINDOW }]);
  // Only an entry of uncertain time has a window that reaches further back.
  const earliest = history
    .filter((reading) => latestOf(reading) >= first)
    .reduce((start, reading) => Math.min(start, earliestOf(reading)), first);
  return earliest < first ? readingsSince(db, [{ patientId, since: earliest - WEIGHT_WINDOW }]) : history;
}
