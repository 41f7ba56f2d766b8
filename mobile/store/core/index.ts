import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { Send } from '@/lib/api/client';
import { coalesce } from '@/lib/coalesce';

import { api, type Tag } from './api';

/** Each slice adds its own part, so that no subject has to import the whole store. */
export interface RootState {
  api: ReturnType<typeof api.reducer>;
}

/** What actions need beside the state. Every store has its own. */
export interface Services {
  send: Send;
  timers: Map<string, ReturnType<typeof setTimeout>>;
  whenStateIsRead(): Promise<void>;
  writeStateNow(): Promise<unknown>;
}

export type Thunk<Result = Promise<void>> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

function isSameData<Data>(before: Data, after: Data): boolean {
  return copyWithStructuralSharing(before, after) === before;
}

/** Draws again only when the selected data differs. Each read of the queue renews all that is derived from it. */
export function useAppSelector<Selected>(select: (state: RootState) => Selected): Selected {
  return useSelector(select, isSameData);
}

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

/** An action as a plain function, the same at every render. */
export function useAction<Args extends unknown[], Result>(
  action: (...args: Args) => Thunk<Result>,
): (...args: Args) => Result {
  const dispatch = useAppDispatch();
  return useCallback((...args) => dispatch(action(...args)), [dispatch, action]);
}

/** Reloads the queries that carry a tag. Unlike `refetch`, this also repeats a request that is under way. */
export function useReload(tag: Tag): () => void {
  const dispatch = useAppDispatch();
  return useCallback(() => void dispatch(api.util.invalidateTags([tag])), [dispatch, tag]);
}

/** An action that runs once at a time, as with `coalesce`. */
export function coalesced(work: Thunk): () => Thunk {
  const runners = new WeakMap<Services, () => Promise<void>>();
  return () => (dispatch, _getState, services) => {
    const run = runners.get(services) ?? coalesce(() => dispatch(work));
    runners.set(services, run);
    return run();
  };
}

/** Replaces whatever was planned under that name. With a delay of null, nothing is planned. */
export const runAfter =
  (name: string, delay: number | null, work: Thunk): Thunk<void> =>
  (dispatch, _getState, { timers }) => {
    clearTimeout(timers.get(name));
    const run = (): void => void dispatch(work);
    if (delay !== null) timers.set(name, setTimeout(run, delay));
  };
