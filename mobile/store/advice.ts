import { createSelector } from '@reduxjs/toolkit';

import { type Advice, deriveAdvice } from '@/lib/advice/advice';
import { vitalsSource } from '@/lib/vitals/sources';

import type { RootState } from './reducer';
import { selectCached } from './selectors';
import { changeQueue } from './sync';
import { selectHistory, selectLimits } from './vitals';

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
export function dismissAdvice({ items }: Advice): void {
  changeQueue((queue) =>
    queue.revise(({ id, advice }) =>
      items.some((seen) => seen.id === id && seen.advice === advice) ? { advice: null } : undefined,
    ),
  ).catch(() => undefined);
}
