import { createSelector } from '@reduxjs/toolkit';
import { toInstant, toOptionalInstant } from '@telehf/domain/time';
import { DEFAULT_THRESHOLDS, type Thresholds } from '@telehf/domain/vitals/thresholds';
import { isCounted, type VitalValues } from '@telehf/domain/vitals/values';

import { findHighValues } from '@/lib/advice/high-values';
import type { Change } from '@/lib/sync/item';
import type { Saved } from '@/lib/sync/save';
import { type HistoryEntry, overlayChanges } from '@/lib/vitals/history';
import { queuedMeasuredAt } from '@/lib/vitals/measured-time';
import type { RootState, Thunk } from '@/store/core';
import { enqueue } from '@/store/sync';
import { selectCached } from '@/store/sync/slices';
import { todaySource, vitalsSource } from '@/store/sync/sources';

const ENTRY_SOURCES = [
  (state: RootState) => selectCached(state, vitalsSource),
  (state: RootState) => state.sync.items,
  (state: RootState) => state.device.clockShift,
] as const;

/** Newest first, with those that staff have struck. */
export const selectEntries = createSelector([...ENTRY_SOURCES], (cached, queue, clockShift) =>
  overlayChanges(cached?.entries ?? [], queue, clockShift),
);

/** Also those whose deletion is still in the queue. */
export const selectEntriesBeforeDeletions = createSelector(
  [selectEntries, ...ENTRY_SOURCES],
  (entries, cached, queue, clockShift) => {
    const kept = queue.filter(({ op }) => op !== 'delete');
    return kept.length === queue.length ? entries : overlayChanges(cached?.entries ?? [], kept, clockShift);
  },
);

/** The entries that count. */
export const selectHistory = createSelector([selectEntries], (entries) => entries.filter(isCounted));

export function selectLimits(state: RootState): Thresholds {
  return selectCached(state, todaySource)?.thresholds ?? DEFAULT_THRESHOLDS;
}

function findings(
  entry: HistoryEntry,
  before: HistoryEntry[],
  state: RootState,
): Pick<Change, 'high_values' | 'looksHigh'> {
  const found = findHighValues(entry, before, selectLimits(state));
  return found.length > 0 ? { looksHigh: true, high_values: found } : {};
}

/** The time that the server will take this device's "now" for. */
export const readCorrectedTime = (): Thunk<number> => (_dispatch, getState) =>
  Date.now() + getState().device.clockShift;

/** Without a `typedTime`, it was measured now. */
export const recordVitals =
  (id: string, values: VitalValues, typedTime?: number): Thunk<Promise<Saved>> =>
  (dispatch, getState) => {
    const state = getState();
    const { clockShift, lastContact } = state.device;
    const now = Date.now();
    const payload = { ...values, measured_at: toInstant(queuedMeasuredAt(typedTime, { deviceNow: now, clockShift })) };
    const change = { table: 'vitals', op: 'insert', record_id: id, payload } as const;

    // The new entry can itself show that the clock was changed, so the history is timed with it.
    const stamp = { acted_at: toInstant(now), last_contact: toOptionalInstant(lastContact), clock_shift: clockShift };
    const queue = [...state.sync.items, { ...change, ...stamp, state: 'pending' } as const];
    const history = overlayChanges(selectCached(state, vitalsSource)?.entries ?? [], queue, clockShift);
    const others = history.filter((entry) => entry.id !== id && isCounted(entry));
    const timed = history.find((entry) => entry.id === id);
    return dispatch(enqueue({ ...change, ...(timed && findings(timed, others, state)) }));
  };

export const editVitals =
  (entry: HistoryEntry, values: VitalValues): Thunk<Promise<Saved>> =>
  (dispatch, getState) => {
    const found = findings({ ...entry, ...values }, selectHistory(getState()), getState());
    return dispatch(enqueue({ table: 'vitals', op: 'update', record_id: entry.id, payload: values, ...found }));
  };

export const deleteVitals = (entry: HistoryEntry): Thunk<Promise<Saved>> =>
  enqueue({ table: 'vitals', op: 'delete', record_id: entry.id, payload: {} });
