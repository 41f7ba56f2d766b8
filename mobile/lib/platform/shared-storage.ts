import { createLocalLocks, type WithLock } from './locks';

/** On a phone the screens and the background task share one runtime. */
export const withLock: WithLock = createLocalLocks();

export function onChangeInOtherTab(_listener: (key: string) => void): () => void {
  return () => undefined;
}
