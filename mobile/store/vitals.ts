import { createSelector } from '@reduxjs/toolkit';
import { DEFAULT_THRESHOLDS, type Thresholds } from '@telehf/domain/patients/thresholds';
import { toInstant } from '@telehf/domain/time';
import type { VitalValues } from '@telehf/domain/vitals/values';

import { type HistoryEntry, looksHigh, overlayChanges } from '@/lib/vitals/history';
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

function isHigh(entry: Omit<HistoryEntry, 'delivery'>): boolean {
  const state = store.getState();
  return looksHigh(entry, selectHistory(state), selectLimits(state));
}

/** `measuredAt` is by this device's clock, which the server corrects. */
export function recordVitals(id: string, values: VitalValues, measuredAt: number): Promise<void> {
  return enqueue({
    table: 'vitals',
    op: 'insert',
    record_id: id,
    payload: { ...values, measured_at: toInstant(measuredAt) },
    looksHigh: isHigh({ ...values, id, measuredAt: measuredAt + store.getState().device.clockShift }),
  });
}

export function editVitals(entry: HistoryEntry, values: VitalValues): Promise<void> {
  return enqueue({
    table: 'vitals',
    op: 'update',
    record_id: entry.id,
    payload: values,
    looksHigh: isHigh({ ...entry, ...values }),
  });
}

export function deleteVitals(entry: HistoryEntry): Promise<void> {
  return enqueue({ table: 'vitals', op: 'delete', record_id: entry.id, payload: {} });
}
