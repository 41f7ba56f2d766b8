import type { Installation } from './installation-types';

/** A phone app is installed, and has had no other storage. */
export function useInstallation(): Installation {
  return { isInstalled: true, isSafari: false };
}
