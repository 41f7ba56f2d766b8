import { createSelector } from '@reduxjs/toolkit';

import { type Advice, deriveAdvice, settleAdvice } from '@/lib/advice/advice';
import type { QueueItem } from '@/lib/sync/item';
import type { RootState, Thunk } from '@/store/core';
import { changeQueue } from '@/store/sync';
import { selectCached } from '@/store/sync/slices';
import { vitalsSource } from '@/store/sync/sources';
import { selectHistory, selectLimits } from '@/store/vitals';

const selectKnown = createSelector(
  [
    (state: RootState) => state.sync.items,
    selectHistory,
    (state: RootState) => selectCached(state, vitalsSource) !== undefined,
    selectLimits,
  ],
  (queue, history, isHistoryWhole, limits) => ({ queue, history, isHistoryWhole, limits }),
);

export const selectAdvice = createSelector([selectKnown], deriveAdvice);

/** By item id. Only the server's own history settles advice, since a change that still waits may be refused. */
const selectSettlements = createSelector([selectKnown], (known) => {
  const readings = known.queue.filter(({ table }) => table === 'vitals');
  const settled =
    known.isHistoryWhole && readings.every(({ state }) => state === 'cached' || state === 'refused') ? readings : [];
  return new Map(
    settled.flatMap((item) => {
      const change = item.state === 'cached' && settleAdvice(item, known);
      return change ? [[item.id, change] as const] : [];
    }),
  );
});

export const selectIsAdviceUnsettled = (state: RootState): boolean => selectSettlements(state).size > 0;

/** If the disk fails, the advice is still derived as before. */
export const storeSettledAdvice = (): Thunk => (dispatch, getState) => {
  const changes = selectSettlements(getState());
  return dispatch(changeQueue((queue) => queue.revise(({ id }) => changes.get(id)))).catch(() => undefined);
};

/** Ends what was on the screen, and nothing that has come since. If the disk fails, the advice simply stays. */
export const dismissAdvice =
  ({ items }: Advice): Thunk =>
  (dispatch) => {
    const wasSeen = ({ id, advice }: QueueItem): boolean =>
      items.some((seen) => seen.id === id && seen.advice === advice);
    const dismiss = changeQueue((queue) => queue.revise((item) => (wasSeen(item) ? { advice: null } : undefined)));
    return dispatch(dismiss).catch(() => undefined);
  };
