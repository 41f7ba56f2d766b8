import { CONTACT_ROUTES } from '@telehf/domain/contact/routes';
import { QUESTIONNAIRE_ROUTES } from '@telehf/domain/questionnaires/routes';
import { REMINDER_ROUTES } from '@telehf/domain/reminders/routes';
import type { Route } from '@telehf/domain/route';
import { clockEvidence, clockShift } from '@telehf/domain/sync/phone-clock';
import { toInstant } from '@telehf/domain/time';
import { VITALS_ROUTES } from '@telehf/domain/vitals/routes';
import { batchReply, type ChangeStamp, writeReply } from '@telehf/domain/vitals/schemas';
import type { ErrorBody } from '@telehf/domain/wire';
import type * as z from 'zod';

import { type Outcome, type Send, UNREACHABLE } from '@/lib/api/client';

import { isResent, type QueueItem } from './item';
import type { Queue } from './queue';

type Receipt = Required<Pick<QueueItem, 'restore_id' | 'delivered_at' | 'delivered_clock_shift'>>;
/** The server's own answer for one item. */
export type Verdict = { highAlert: boolean; receipt: Receipt } | { refusal: ErrorBody };
export type Run = [QueueItem, ...QueueItem[]];

const ENTRY_DELETED = { error: 'entry_deleted', message: 'The entry has been deleted' };

/** Any release may have written a payload, so only the server can check it. */
const INSERTS: Record<Exclude<QueueItem['table'], 'vitals'>, Route & { body: z.ZodType }> = {
  responses: QUESTIONNAIRE_ROUTES.storeResponse,
  reminders: REMINDER_ROUTES.addReminder,
  call_requests: CONTACT_ROUTES.requestCall,
  instruction_receipts: CONTACT_ROUTES.storeInstructionReceipt,
};

export function isBatchable({ table, op }: QueueItem): boolean {
  return table === 'vitals' && op === 'insert';
}

function sendBatch(send: Send, run: Run, sent_at: string): Promise<Outcome> {
  const items = run.map((item) => ({
    ...item.payload,
    id: item.record_id,
    recorded_at: item.acted_at,
    ...clockEvidence.parse(item),
  }));
  return send(VITALS_ROUTES.storeBatch, { body: { sent_at, items } });
}

function sendSingle(send: Send, item: QueueItem, sent_at: string, device_id: string): Promise<Outcome> {
  const { table, op, record_id: id, payload, acted_at } = item;
  const clock = { sent_at, ...clockEvidence.parse(item) };
  if (op === 'insert' && table !== 'vitals')
    return send(INSERTS[table], { body: { ...payload, id, recorded_at: acted_at, ...clock } });
  const stamp: ChangeStamp = { change_id: item.id, changed_at: acted_at, ...clock, device_id };
  const edit = table === 'vitals' ? VITALS_ROUTES.editEntry : REMINDER_ROUTES.changeReminder;
  const deletion = table === 'vitals' ? VITALS_ROUTES.deleteEntry : REMINDER_ROUTES.deleteReminder;
  return op === 'update' ? send(edit, { id, body: { ...payload, ...stamp } }) : send(deletion, { id, query: stamp });
}

function batchVerdicts(run: Run, answer: unknown, receipt: Receipt): Verdict[] | undefined {
  const results = batchReply.safeParse(answer).data?.results;
  if (!results || results.length !== run.length || results.some(({ id }, index) => id !== run[index]?.record_id))
    return undefined;
  return results.map(({ status, high_alert, error = 'invalid', message = '', field }) =>
    status === 422 ? { refusal: { error, message, field } } : { highAlert: high_alert, receipt },
  );
}

function singleVerdict([item]: Run, answer: unknown, receipt: Receipt): Verdict[] | undefined {
  const reply = writeReply.safeParse(answer).data;
  // An edit that is sent again was accepted in its time, whichever phone is first after the restore.
  if (reply?.entry_deleted && !isResent(item)) return [{ refusal: ENTRY_DELETED }];
  return reply && [{ highAlert: reply.high_alert, receipt }];
}

/** Sends a run of new readings, or any one item. Succeeds only with a verdict for every item, in order. */
export async function deliver(run: Run, queue: Queue, send: Send): Promise<Outcome<Verdict[]>> {
  const isBatch = isBatchable(run[0]);
  const deviceId = isBatch ? '' : await queue.deviceId();
  const sentAt = toInstant(queue.device.now());
  const { data, error, meta } = await (isBatch
    ? sendBatch(send, run, sentAt)
    : sendSingle(send, run[0], sentAt, deviceId));
  if (error || !meta) return { error: error ?? UNREACHABLE, meta };
  const verdicts = (isBatch ? batchVerdicts : singleVerdict)(run, data, {
    restore_id: meta.restoreId,
    delivered_at: toInstant(meta.serverTime),
    delivered_clock_shift: clockShift(Date.parse(sentAt), meta.serverTime),
  });
  return verdicts ? { data: verdicts, meta } : { error: UNREACHABLE };
}
