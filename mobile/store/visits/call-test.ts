import type { CallTestBody } from '@telehf/domain/visits/call-test';
import { VISIT_ROUTES } from '@telehf/domain/visits/routes';

import type { Outcome } from '@/lib/api/client';
import { callMedia } from '@/lib/call/call-media';
import { testRelay } from '@/lib/call/relay-test';
import { request } from '@/store/api/request';
import type { Thunk } from '@/store/core';

/** Adds whether the relay is reached to the patient's answers, and sends the result. */
export const finishCallTest =
  (answers: Omit<CallTestBody, 'relay'>): Thunk<Promise<Outcome<CallTestBody>>> =>
  async (dispatch) => {
    const access = await dispatch(request(VISIT_ROUTES.readTestRelay, {}));
    if (access.error) return access;
    const body = { ...answers, relay: await testRelay(callMedia, access.data.ice_servers) };
    const { error } = await dispatch(request(VISIT_ROUTES.saveCallTest, { body }));
    return error ? { error } : { data: body };
  };
