import type { Role } from '@telehf/domain/accounts/roles';
import { type Href, router } from 'expo-router';

export const HOME: Record<Role, Href> = {
  patient: '/today',
  assistant: '/staff/patients',
  specialist: '/staff/patients',
  admin: '/admin/accounts',
};

/** Also works on a screen that was opened by its address, with nothing behind it. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
