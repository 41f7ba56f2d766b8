import { evaluateReading } from '@telehf/domain/alerts/rules';
import type { AlertKind } from '@telehf/domain/alerts/schemas';
import type { Thresholds } from '@telehf/domain/vitals/thresholds';

import type { HighValue } from '@/lib/sync/item';
import { type HistoryEntry, toReading } from '@/lib/vitals/history';

const FIELDS: Partial<Record<AlertKind, HighValue['field']>> = {
  weight_gain: 'weight_kg',
  bp_high: 'systolic',
  bp_low: 'systolic',
  spo2: 'spo2',
};

/**
 * The server's rules, run on what this device knows, so that advice does not wait for a connection. If `history`
 * holds the entry, only its changed values are judged. A weight can also show a gain in an entry after it.
 */
export function findHighValues(entry: HistoryEntry, history: readonly HistoryEntry[], limits: Thresholds): HighValue[] {
  return evaluateReading(toReading(entry), history.map(toReading), limits).flatMap((trigger) => {
    const field = FIELDS[trigger.kind];
    if (trigger.severity !== 'high' || !field || !trigger.source_id) return [];
    const from = [entry, ...history].find(
      ({ measuredAt, weight_kg }) => measuredAt === trigger.baseline_at && weight_kg === trigger.baseline_value,
    );
    const baseline = from?.weight_kg ? { entry_id: from.id, weight_kg: from.weight_kg } : undefined;
    return { entry_id: trigger.source_id, field, value: trigger.value, baseline };
  });
}
