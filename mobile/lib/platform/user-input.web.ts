import { DAY } from '@telehf/domain/time';

const EVENTS = ['pointerdown', 'pointermove', 'keydown', 'input', 'click', 'wheel'];
const KEY_PREFIX = 'telehf.last-input.';

// A session leaves its key behind when its last tab is closed.
for (const key of Object.keys(localStorage)) {
  if (key.startsWith(KEY_PREFIX) && Number(localStorage.getItem(key)) < Date.now() - DAY) localStorage.removeItem(key);
}

export function onUserInput(listener: () => void): () => void {
  const listening = new AbortController();
  for (const event of EVENTS) {
    window.addEventListener(event, listener, { capture: true, passive: true, signal: listening.signal });
  }
  return () => listening.abort();
}

/** Shared with duplicated tabs, and kept across a reload, which can happen with nobody at the desk. */
export function rememberLastInput(session: string, at: number): void {
  localStorage.setItem(KEY_PREFIX + session, String(at));
}

export function recallLastInput(session: string): number | undefined {
  return Number(localStorage.getItem(KEY_PREFIX + session)) || undefined;
}
