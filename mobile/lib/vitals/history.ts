import type { Reading } from '@telehf/domain/alerts/rules';
import { parseOptionalInstant } from '@telehf/domain/sync/phone-clock';
import type { VitalEntry } from '@telehf/domain/vitals/schemas';
import { vitalFields, type VitalValues } from '@telehf/domain/vitals/values';
import { toTenths } from '@telehf/domain/vitals/weight';

import { type EntryTime, type QueuedChange, timeQueuedReadings } from './measured-time';

export interface HistoryEntry extends VitalValues, EntryTime {
  id: string;
  delivery: 'sent' | 'pending' | 'refused';
  struck?: boolean;
  /** The name of the member of staff who entered it. */
  enteredBy?: string;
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
    earliestMeasuredAt: parseOptionalInstant(entry.earliest_measured_at),
    latestMeasuredAt: parseOptionalInstant(entry.latest_measured_at),
    syncedAt: Date.parse(entry.synced_at),
    delivery: 'sent',
    struck: entry.struck,
    enteredBy: entry.entered_by?.display_name,
  };
}

/** The server's entries with this device's changes laid over them, newest first. */
export function overlayChanges(
  stored: readonly VitalEntry[],
  queue: readonly QueuedChange[],
  clockShift: number,
  deviceNow = Date.now(),
): HistoryEntry[] {
  const entries = new Map(stored.map((entry) => [entry.id, toHistoryEntry(entry)]));
  const times = timeQueuedReadings(queue, { deviceNow, clockShift });
  for (const { table, op, state, record_id: id, payload } of queue) {
    if (table !== 'vitals' || state === 'cached') continue;
    const known = entries.get(id);
    const values = vitalFields.safeParse(payload).data;
    const delivery = known?.delivery === 'refused' ? 'refused' : state === 'delivered' ? 'sent' : state;
    const time = times.get(id);

    if (op === 'insert' && values && time) entries.set(id, { ...values, id, ...time, ...known, delivery });
    else if (state === 'refused') continue;
    else if (op === 'update' && known) entries.set(id, { ...known, ...values, delivery });
    else if (op === 'delete') entries.delete(id);
  }
  return [...entries.values()].sort((a, b) => b.measuredAt - a.measuredAt);
}

/** From the newest entry that has the value. */
export function lastValue(newestFirst: readonly VitalValues[], field: keyof VitalValues): number | undefined {
  return newestFirst.find((entry) => entry[field] !== null)?.[field] ?? undefined;
}

export function toReading(entry: HistoryEntry): Reading {
  return {
    ...entry,
    measured_at: entry.measuredAt,
    earliest_measured_at: entry.earliestMeasuredAt ?? null,
    latest_measured_at: entry.latestMeasuredAt ?? null,
    synced_at: entry.syncedAt ?? null,
    weight_tenths: entry.weight_kg && toTenths(entry.weight_kg),
  };
}
