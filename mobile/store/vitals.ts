import { createSelector } from '@reduxjs/toolkit';
import { toInstant, toOptionalInstant } from '@telehf/domain/time';
import { DEFAULT_THRESHOLDS, type Thresholds } from '@telehf/domain/vitals/thresholds';
import type { VitalValues } from '@telehf/domain/vitals/values';

import { findHighValues } from '@/lib/advice/high-values';
import type { Change } from '@/lib/sync/item';
import type { Saved } from '@/lib/sync/save';
import { type HistoryEntry, overlayChanges } from '@/lib/vitals/history';
import { queuedMeasuredAt } from '@/lib/vitals/measured-time';
import { todaySource, vitalsSource } from '@/lib/vitals/sources';

import { store } from '.';
import type { RootState } from './reducer';
import { selectCached } from './selectors';
import { enqueue } from './sync';

export const selectHistory = createSelector(
  [
    (state: RootState) => selectCached(state, vitalsSource),
    (state: RootState) => state.sync.items,
    (state: RootState) => state.device.clockShift,
  ],
  (cached, queue, clockShift) => overlayChanges(cached?.entries ?? [], queue, clockShift),
);

export function selectLimits(state: RootState): Thresholds {
  return selectCached(state, todaySource)?.thresholds ?? DEFAULT_THRESHOLDS;
}

function findings(entry: HistoryEntry, before: readonly HistoryEntry[]): Pick<Change, 'high_values' | 'looksHigh'> {
  const found = findHighValues(entry, before, selectLimits(store.getState()));
  return found.length > 0 ? { looksHigh: true, high_values: found } : {};
}

/** The time that the server will take this device's "now" for. */
export function correctedNow(): number {
  return Date.now() + store.getState().device.clockShift;
}

/** Without a `typedTime`, it was measured now. */
export function recordVitals(id: string, values: VitalValues, typedTime?: number): Promise<Saved> {
  const state = store.getState();
  const { clockShift, lastContact } = state.device;
  const now = Date.now();
  const payload = { ...values, measured_at: toInstant(queuedMeasuredAt(typedTime, { deviceNow: now, clockShift })) };
  const change = { table: 'vitals', op: 'insert', record_id: id, payload } as const;

  // The new entry can itself show that the clock was changed, so the history is timed with it.
  const stamp = { acted_at: toInstant(now), last_contact: toOptionalInstant(lastContact), clock_shift: clockShift };
  const queue = [...state.sync.items, { ...change, ...stamp, state: 'pending' } as const];
  const history = overlayChanges(selectCached(state, vitalsSource)?.entries ?? [], queue, clockShift);
  const others = history.filter((entry) => entry.id !== id);
  const timed = history.find((entry) => entry.id === id);
  return enqueue({ ...change, ...(timed && findings(timed, others)) });
}

export function editVitals(entry: HistoryEntry, values: VitalValues): Promise<Saved> {
  return enqueue({
    table: 'vitals',
    op: 'update',
    record_id: entry.id,
    payload: values,
    ...findings({ ...entry, ...values }, selectHistory(store.getState())),
  });
}

export function deleteVitals(entry: HistoryEntry): Promise<Saved> {
  return enqueue({ table: 'vitals', op: 'delete', record_id: entry.id, payload: {} });
}
