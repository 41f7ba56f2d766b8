import type { Route, RouteInput, RouteReply } from '@telehf/domain/route';

import type { Outcome, SendOptions } from '@/lib/api/client';
import { afterRefusal } from '@/lib/session/after-refusal';
import { onlineChanged } from '@/store/connection';
import type { Thunk } from '@/store/core';
import { saveCredentials, selectToken } from '@/store/session';

/** Calls the server as the signed-in user, and notes what the answer says of the connection and the session. */
export const request =
  <Call extends Route>(
    route: Call,
    input: RouteInput<Call>,
    options: SendOptions = {},
  ): Thunk<Promise<Outcome<RouteReply<Call>>>> =>
  async (dispatch, getState, { send }) => {
    const { token = selectToken(getState()) } = options;
    const outcome = await send(route, input, { ...options, token });
    dispatch(onlineChanged(outcome.error?.status !== 0));

    const { credentials } = getState().session;
    // An answer to an earlier session says nothing about this one.
    const changed = outcome.error && token && credentials?.token === token && afterRefusal(credentials, outcome.error);
    if (changed) await dispatch(saveCredentials(changed));
    return outcome;
  };
