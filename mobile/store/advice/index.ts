import { createSelector } from '@reduxjs/toolkit';

import { type Advice, deriveAdvice } from '@/lib/advice/advice';
import type { QueueItem } from '@/lib/sync/item';
import type { RootState, Thunk } from '@/store/core';
import { changeQueue } from '@/store/sync';
import { selectCached } from '@/store/sync/slices';
import { vitalsSource } from '@/store/sync/sources';
import { selectHistory, selectLimits } from '@/store/vitals';

export const selectAdvice = createSelector(
  [
    (state: RootState) => state.sync.items,
    selectHistory,
    (state: RootState) => selectCached(state, vitalsSource) !== undefined,
    selectLimits,
  ],
  (queue, history, isHistoryWhole, limits) => deriveAdvice({ queue, history, isHistoryWhole, limits }),
);

/** Ends what was on the screen, and nothing that has come since. If the disk fails, the advice simply stays. */
export const dismissAdvice =
  ({ items }: Advice): Thunk =>
  (dispatch) => {
    const wasSeen = ({ id, advice }: QueueItem): boolean =>
      items.some((seen) => seen.id === id && seen.advice === advice);
    const dismiss = changeQueue((queue) => queue.revise((item) => (wasSeen(item) ? { advice: null } : undefined)));
    return dispatch(dismiss).catch(() => undefined);
  };
