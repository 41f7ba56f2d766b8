import { MINUTE, SECOND } from '../time';

export const REQUEST_TIMEOUT = 15 * SECOND;
const FIRST_DELAYS = [30 * SECOND, 2 * MINUTE, 10 * MINUTE];
const LATER_DELAY = 30 * MINUTE;

/** How long an item waits after its nth failed attempt. */
export function retryDelay(attempts: number): number {
  return FIRST_DELAYS[attempts - 1] ?? LATER_DELAY;
}
