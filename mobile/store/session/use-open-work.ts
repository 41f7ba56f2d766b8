import { SECOND } from '@telehf/domain/time';
import { useEffect } from 'react';
import { useStore } from 'react-redux';

import type { RootState } from '@/store/core';

import { selectStage, workClosed, workOpened } from '.';

/** Bridges the step from a call to its note, and lets a saved form reach its next screen. */
const TIME_TO_NEXT_SCREEN = SECOND;

/** Marks a call or unsaved input. A new disclaimer waits for it, since that screen replaces all others. */
export function useOpenWork(isOpen = true): void {
  const store = useStore<RootState>();
  useEffect(() => {
    // The forms for getting in come before the disclaimer, and must not put it off.
    if (!isOpen || selectStage(store.getState()) !== 'ready') return;
    store.dispatch(workOpened());
    return () => void setTimeout(() => store.dispatch(workClosed()), TIME_TO_NEXT_SCREEN);
  }, [isOpen, store]);
}
