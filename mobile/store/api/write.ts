import type { Route, RouteInput, RouteReply } from '@telehf/domain/route';
import { randomUUID } from 'expo-crypto';

import type { Outcome } from '@/lib/api/client';
import type { Thunk } from '@/store/core';

import { request } from './request';

/** Only the last write counts. After any other, the same input is a new wish, as in strike, undo, strike. */
let unconfirmed: { content: string; key: string } | undefined;

/** A write that a user may try again. Until it succeeds it keeps its key, by which the server knows a repeat. */
export const write =
  <Call extends Route>(route: Call, input: RouteInput<Call>): Thunk<Promise<Outcome<RouteReply<Call>>>> =>
  async (dispatch) => {
    const content = JSON.stringify([route.method, route.path, input]);
    const attempt = unconfirmed?.content === content ? unconfirmed : { content, key: randomUUID() };
    unconfirmed = attempt;
    const outcome = await dispatch(request(route, input, { idempotencyKey: attempt.key }));
    if (!outcome.error && unconfirmed === attempt) unconfirmed = undefined;
    return outcome;
  };
