import { SECOND } from '@telehf/domain/time';
import { useEffect } from 'react';

import { store } from '.';
import { selectStage } from './selectors';
import { workClosed, workOpened } from './slices/open-work';

/** Bridges the step from a call to its note, and lets a saved form reach its next screen. */
const HANDOVER = SECOND;

/** Marks a call or unsaved input. A new disclaimer waits for it, since that screen replaces all others. */
export function useOpenWork(isOpen = true): void {
  useEffect(() => {
    // The forms for getting in come before the disclaimer, and must not put it off.
    if (!isOpen || selectStage(store.getState()) !== 'ready') return;
    store.dispatch(workOpened());
    return () => void setTimeout(() => store.dispatch(workClosed()), HANDOVER);
  }, [isOpen]);
}
