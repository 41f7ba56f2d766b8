import { CONTACT_ROUTES } from '@telehf/domain/contact/routes';
import type { CallRequestBody, Instruction } from '@telehf/domain/contact/schemas';
import { useEffect } from 'react';

import { type CallRequestStatus, callRequestStatus, unconfirmedInstructions } from '@/lib/contact/overlay';
import type { Saved } from '@/lib/sync/save';
import { request } from '@/store/api/request';
import { useIsOnline } from '@/store/connection';
import { type Thunk, useAppDispatch, useAppSelector } from '@/store/core';
import { enqueue, useSource } from '@/store/sync';
import { sourceOf } from '@/store/sync/sources';

const callRequestsSource = sourceOf('call_requests');
const instructionsSource = sourceOf('instructions');

export const askForCall = (id: string, payload: Pick<CallRequestBody, 'reason'>): Thunk<Promise<Saved>> =>
  enqueue({ table: 'call_requests', op: 'insert', record_id: id, payload });

export const confirmInstruction = (id: string): Thunk<Promise<Saved>> =>
  enqueue({ table: 'instruction_receipts', op: 'insert', record_id: id, payload: { state: 'read' } });

export function useCallRequestStatus(now: number): CallRequestStatus | undefined {
  const queue = useAppSelector((state) => state.sync.items);
  return callRequestStatus(useSource(callRequestsSource).data ?? [], queue, now);
}

export function useInstructions(): Instruction[] {
  const queue = useAppSelector((state) => state.sync.items);
  return unconfirmedInstructions(useSource(instructionsSource).data ?? [], queue);
}

/** Not through the queue, where the patient would see an entry waiting that they never made. */
export function useDeliveryReceipt({ id, delivered_at }: Instruction): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline && !delivered_at)
      void dispatch(request(CONTACT_ROUTES.storeInstructionReceipt, { body: { id, state: 'delivered' } }));
  }, [dispatch, id, delivered_at, isOnline]);
}
