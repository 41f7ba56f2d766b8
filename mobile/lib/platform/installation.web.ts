import { useSyncExternalStore } from 'react';

import type { Installation } from './installation-types';

declare global {
  interface WindowEventMap {
    beforeinstallprompt: Event & { prompt(): Promise<unknown> };
  }
}

let installation: Installation = {
  isInstalled: window.matchMedia('(display-mode: standalone)').matches,
  // Only Apple's engine has this property, and on an iPhone every browser runs on it.
  isSafari: 'standalone' in navigator,
};
const listeners = new Set<() => void>();

function update(change: Partial<Installation>): void {
  installation = { ...installation, ...change };
  for (const listener of listeners) listener();
}

window.addEventListener('appinstalled', () => update({ isInstalled: true }));
window.addEventListener('beforeinstallprompt', (offer) =>
  update({
    install() {
      // An offer can be taken up only once.
      update({ install: undefined });
      void offer.prompt();
    },
  }),
);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function useInstallation(): Installation {
  return useSyncExternalStore(subscribe, () => installation);
}
