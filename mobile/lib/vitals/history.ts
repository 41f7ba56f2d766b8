import { evaluateReading, hasHighSeverity, type Reading, WEIGHT_WINDOW } from '@telehf/domain/alerts/rules';
import type { Thresholds } from '@telehf/domain/patients/thresholds';
import type { VitalEntry } from '@telehf/domain/vitals/schemas';
import { vitalFields, type VitalValues } from '@telehf/domain/vitals/values';
import { toTenths } from '@telehf/domain/vitals/weight';

import type { QueueItem } from '@/lib/sync/item';

export interface HistoryEntry extends VitalValues {
  id: string;
  /** Epoch milliseconds, by the server's clock. */
  measuredAt: number;
  delivery: 'sent' | 'pending' | 'refused';
}

export function toHistoryEntry(entry: VitalEntry): HistoryEntry {
  const { id, weight_kg, systolic, diastolic, pulse, spo2, wellbeing } = entry;
  return {
    id,
    weight_kg,
    systolic,
    diastolic,
    pulse,
    spo2,
    wellbeing,
    measuredAt: Date.parse(entry.measured_at),
    delivery: 'sent',
  };
}

/** The server's entries with this device's changes laid over them, newest first. */
export function overlayChanges(
  stored: readonly VitalEntry[],
  queue: readonly QueueItem[],
  clockShift: number,
): HistoryEntry[] {
  const entries = new Map(stored.map((entry) => [entry.id, toHistoryEntry(entry)]));
  for (const { table, op, state, record_id: id, payload } of queue) {
    if (table !== 'vitals' || state === 'cached') continue;
    const known = entries.get(id);
    const values = vitalFields.safeParse(payload).data;
    const delivery = known?.delivery === 'refused' ? 'refused' : state === 'delivered' ? 'sent' : state;

    if (op === 'insert' && values) {
      entries.set(id, {
        ...values,
        id,
        measuredAt: Date.parse(String(payload.measured_at)) + clockShift,
        ...known,
        delivery,
      });
    } else if (state === 'refused') continue;
    else if (op === 'update' && known) entries.set(id, { ...known, ...values, delivery });
    else if (op === 'delete') entries.delete(id);
  }
  return [...entries.values()].sort((a, b) => b.measuredAt - a.measuredAt);
}

function toReading({ id, measuredAt, weight_kg, systolic, pulse, spo2 }: Omit<HistoryEntry, 'delivery'>): Reading {
  const window_start = measuredAt - WEIGHT_WINDOW;
  return { id, measured_at: measuredAt, window_start, weight_tenths: toTenths(weight_kg), systolic, pulse, spo2 };
}

/** The server's rules, run on what this device knows, so that advice does not wait for a connection. */
export function looksHigh(
  entry: Omit<HistoryEntry, 'delivery'>,
  history: readonly HistoryEntry[],
  limits: Thresholds,
): boolean {
  return hasHighSeverity(evaluateReading(toReading(entry), history.map(toReading), limits));
}
