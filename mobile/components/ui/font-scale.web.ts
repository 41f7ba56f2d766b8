import { useSyncExternalStore } from 'react';

const USUAL_SIZE = 16;
const listeners = new Set<() => void>();

// A browser reports no change of its text size, but an element of 1rem shows it.
const probe = document.body.appendChild(document.createElement('div'));
Object.assign(probe.style, { position: 'absolute', width: '1rem' });
let scale = probe.offsetWidth / USUAL_SIZE;

new ResizeObserver(() => {
  scale = probe.offsetWidth / USUAL_SIZE;
  listeners.forEach((listener) => listener());
}).observe(probe);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** How much the reader has enlarged text in the browser's settings. */
export function useFontScale(): number {
  return useSyncExternalStore(subscribe, () => scale);
}
