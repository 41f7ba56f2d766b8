import type { DeviceChoice, Wishes } from './devices';

// A phone app is never reloaded, and its system picks the devices.
export function keepAcrossReload(_visitId: string, _wishes: () => Wishes): () => void {
  return () => undefined;
}

export function takeWishesBeforeReload(_visitId: string): Wishes | undefined {
  return undefined;
}

export function saveDeviceChoice(_choice: DeviceChoice): void {}

export function readDeviceChoice(): DeviceChoice {
  return {};
}
