let remembered: { address: string; accountId: string | undefined } | undefined;

/** Notes where a user is, or with no account, where someone has asked to go. */
export function rememberAddress(address: string, accountId?: string): void {
  remembered = { address, accountId };
}

/** Whoever has signed out starts afresh. An address that was only asked for still waits for a sign-in. */
export function forgetUsersAddress(): void {
  if (remembered?.accountId) remembered = undefined;
}

/** Where to go once a user is let in. One user's place is never another's. */
export function returnAddress(accountId: string): string | undefined {
  return (remembered?.accountId ?? accountId) === accountId ? remembered?.address : undefined;
}
