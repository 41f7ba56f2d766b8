import { STAFF_IDLE_LIMIT } from '@telehf/domain/accounts/session';
import { MINUTE } from '@telehf/domain/time';

const KEEP_ALIVE_INTERVAL = MINUTE;

interface IdleOptions {
  lastInputAt: number;
  lock(): unknown;
  /** Tells the server, which counts only requests, that the user is still there. */
  keepAlive(): unknown;
  /** The tabs of one session share their last input through these two, as the lock ends their one token. */
  remember(lastInputAt: number): void;
  recall(): number | undefined;
}

export interface IdleWatch {
  noteInput(now: number): void;
  check(now: number, isInCall: boolean): void;
}

/** Goes by timestamps, because timers stop while a device sleeps. */
export function watchIdleness({ lastInputAt, lock, keepAlive, remember, recall }: IdleOptions): IdleWatch {
  let keptAliveAt = lastInputAt;
  let hasUntoldInput = false;
  let shared = lastInputAt;

  function isIdle(now: number): boolean {
    const recalled = recall() ?? shared;
    if (recalled !== shared) lastInputAt = Math.max(lastInputAt, recalled);
    shared = recalled;
    // A clock that was set back hides how long the user has been away.
    return Math.abs(now - lastInputAt) >= STAFF_IDLE_LIMIT;
  }

  function markActive(now: number): void {
    lastInputAt = now;
    hasUntoldInput = true;
  }

  return {
    // Whoever wakes a sleeping device is not taken for the user who left it.
    noteInput: (now) => void (isIdle(now) ? lock() : markActive(now)),
    check(now, isInCall) {
      if (isInCall) markActive(now);
      if (isIdle(now)) return void lock();
      shared = lastInputAt;
      remember(shared);
      if (!hasUntoldInput || Math.abs(now - keptAliveAt) < KEEP_ALIVE_INTERVAL) return;
      keptAliveAt = now;
      hasUntoldInput = false;
      keepAlive();
    },
  };
}
