import { SESSION_ROUTES } from '@telehf/domain/accounts/routes';
import { MINUTE } from '@telehf/domain/time';

import type { Outcome } from '@/lib/api/client';
import { withLock } from '@/lib/platform/shared-storage';
import { readTokensToEnd, writeTokensToEnd } from '@/lib/session/credential-store';
import { request } from '@/store/api/request';
import { coalesced, runAfter, type Thunk } from '@/store/core';

function reviseTokens(revise: (tokens: string[]) => string[]): Promise<void> {
  // Whatever the disk does, it must not keep anyone signed in.
  return withLock('sign-out', async () => writeTokensToEnd(revise(await readTokensToEnd()))).catch(() => undefined);
}

/** A patient's token is valid for weeks, so it is kept, for this alone, until the server has ended it. */
export function keepTokenToEnd(token: string): Promise<void> {
  return reviseTokens((tokens) => [...tokens, token]);
}

export const followSignOut =
  (token: string, answer: Promise<Outcome>): Thunk =>
  async (dispatch) => {
    const { error } = await answer;
    if (error && ![401, 403].includes(error.status)) dispatch(runAfter('sign-out', MINUTE, endLeftSessions()));
    else await reviseTokens((tokens) => tokens.filter((other) => other !== token));
  };

/** Repeats the sign-outs that have not reached the server. */
export const endLeftSessions: () => Thunk = coalesced(async (dispatch) => {
  for (const token of await readTokensToEnd().catch(() => []))
    await dispatch(followSignOut(token, dispatch(request(SESSION_ROUTES.signOut, {}, { token }))));
});
