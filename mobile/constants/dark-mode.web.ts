import { useSyncExternalStore } from 'react';

// React Native for Web's own hook misses a change that comes during a render, and leaves dark text on a dark page.
const query = matchMedia('(prefers-color-scheme: dark)');
let isDark = query.matches;
query.addEventListener('change', ({ matches }) => (isDark = matches));

function subscribe(listener: () => void): () => void {
  query.addEventListener('change', listener);
  return () => query.removeEventListener('change', listener);
}

export function useIsDark(): boolean {
  return useSyncExternalStore(subscribe, () => isDark);
}
