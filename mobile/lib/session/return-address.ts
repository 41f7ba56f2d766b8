import type { Role } from '@telehf/domain/accounts/roles';
import type { Account } from '@telehf/domain/accounts/session';
import type { Href } from 'expo-router';

const NOT_A_DESTINATION = /^\/($|\?|sign-in|new-password|disclaimer|ended)/;
const OPEN_TO: Record<Role, RegExp> = {
  patient: /^\/(?!staff|admin)/,
  assistant: /^\/(staff|settings|call)/,
  specialist: /^\/(staff|settings)/,
  admin: /^\/(admin|staff|settings)/,
};

let remembered: { href: string; accountId: string | undefined } | undefined;

export function isDestination(href: string): boolean {
  return !NOT_A_DESTINATION.test(href);
}

/** Notes where a user has been shut out, or with no account, where someone asked to go. */
export function rememberAddress(href: string, accountId: string | undefined): void {
  if (isDestination(href)) remembered = { href, accountId };
}

export function forgetAddress(): void {
  remembered = undefined;
}

/** Where to go after signing in. One user's place is never another's. */
export function returnAddress({ id, role }: Account): Href | undefined {
  const isTheirs = remembered && (remembered.accountId ?? id) === id && OPEN_TO[role].test(remembered.href);
  return isTheirs ? (remembered?.href as Href) : undefined;
}
