import { MINUTE } from '@telehf/domain/time';

import type { DeviceChoice, Wishes } from './devices';

const CALL_KEY = 'telehf.call';
const CHOICE_KEY = 'telehf.devices';

/** Only a reload leads straight back into a call. A link, the history or a restored tab leads to the preview. */
export function keepAcrossReload(visitId: string, wishes: () => Wishes): () => void {
  const keep = (): void => sessionStorage.setItem(CALL_KEY, JSON.stringify({ [visitId]: wishes() }));
  window.addEventListener('pagehide', keep);
  return () => window.removeEventListener('pagehide', keep);
}

let beforeReload: Record<string, Wishes | undefined> = JSON.parse(sessionStorage.getItem(CALL_KEY) ?? '{}');
sessionStorage.removeItem(CALL_KEY);

export function takeWishesBeforeReload(visitId: string): Wishes | undefined {
  const wishes = beforeReload[visitId];
  beforeReload = {};
  const [arrival] = performance.getEntriesByType('navigation');
  const isReload = arrival instanceof PerformanceNavigationTiming && arrival.type === 'reload';
  const wasThisCall = isReload && arrival.name.includes(visitId);
  // Someone who first had to sign in again no longer expects to be on air.
  return wasThisCall && performance.now() < MINUTE ? wishes : undefined;
}

export function saveDeviceChoice(choice: DeviceChoice): void {
  localStorage.setItem(CHOICE_KEY, JSON.stringify(choice));
}

export function readDeviceChoice(): DeviceChoice {
  return JSON.parse(localStorage.getItem(CHOICE_KEY) ?? '{}');
}
