import { MINUTE, SECOND } from '../time';

export const REQUEST_TIMEOUT = 15 * SECOND;
const FIRST_DELAYS = [30 * SECOND, 2 * MINUTE, 10 * MINUTE];
const LATER_DELAY = 30 * MINUTE;
const FIRST_PULL_DELAY = 10 * SECOND;

/** How long an item waits after its nth failed attempt. */
export function retryDelay(attempts: number): number {
  return FIRST_DELAYS[attempts - 1] ?? LATER_DELAY;
}

/** After the nth failed pull. `chance`, from 0 to 1, keeps phones that failed together from returning together. */
export function pullRetryDelay(failures: number, chance: number): number {
  return (failures > 1 ? retryDelay(failures - 1) : FIRST_PULL_DELAY) * (0.5 + chance);
}
