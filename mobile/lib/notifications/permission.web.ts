import type { Permission } from './types';

const PERMISSIONS = { granted: 'allowed', default: 'unasked', denied: 'denied' } as const;

export async function readPermission(): Promise<Permission> {
  return 'Notification' in window ? PERMISSIONS[Notification.permission] : 'unsupported';
}

export async function askPermission(): Promise<void> {
  await Notification.requestPermission();
}

// A page cannot open the browser's settings.
export const openSystemSettings = undefined;

export function hasAlarmSetting(): boolean {
  return false;
}

export async function openAlarmSetting(): Promise<void> {}
