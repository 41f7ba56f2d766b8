import type { CallRequest, CallRequestBody } from '@telehf/domain/contact/schemas';
import { timeWrite } from '@telehf/domain/sync/phone-clock';
import { toInstant, toOptionalInstant } from '@telehf/domain/time';

import type { Moment } from '../calendar';
import type { Db, Tx } from '../db/store';
import { idTaken } from '../http/errors';
import { announceChange, type LockedPatient } from '../patients/access';
import { createTask } from '../tasks/create';

const MAX_TASK_LENGTH = 2000;
const HELD_BY_PATIENT = 5;

/** One call answers every request so far, so a further one only adds its reason to the open task. */
async function taskFor(tx: Tx, patient: LockedPatient, reason: string, moment: Moment): Promise<string> {
  const open = await tx.db
    .selectFrom('tasks')
    .select(['id', 'text'])
    .where('patient_id', '=', patient.id)
    .where('closed_at', 'is', null)
    .where('kind', '=', 'call_request')
    .executeTakeFirst();
  if (!open)
    return createTask(tx, patient, { kind: 'call_request', text: reason, created_by: patient.profile_id }, moment);

  if (!open.text.includes(reason)) {
    const text = `${open.text}\n${reason}`.trim().slice(-MAX_TASK_LENGTH);
    await tx.db.updateTable('tasks').set({ text }).where('id', '=', open.id).execute();
    announceChange(tx, patient);
    tx.notify(patient.assistant_id, { type: 'task.new', patient_id: patient.id });
  }
  return open.id;
}

export async function requestCall(
  tx: Tx,
  patient: LockedPatient,
  body: CallRequestBody,
  moment: Moment,
): Promise<void> {
  const earlier = await tx.db
    .selectFrom('call_requests')
    .select('patient_id')
    .where('id', '=', body.id)
    .executeTakeFirst();
  if (earlier?.patient_id === patient.id) return;
  if (earlier) throw idTaken();

  const reason = body.reason ?? '';
  await tx.db
    .insertInto('call_requests')
    .values({
      id: body.id,
      patient_id: patient.id,
      task_id: await taskFor(tx, patient, reason, moment),
      reason,
      requested_at: timeWrite(body.recorded_at, body, moment.now).at,
      received_at: moment.now,
    })
    .execute();
}

/** For the patient: whether each has been dealt with, and nothing of what staff wrote about it. */
export async function latestCallRequests(db: Db, patientId: string): Promise<CallRequest[]> {
  const rows = await db
    .selectFrom('call_requests')
    .innerJoin('tasks', 'tasks.id', 'task_id')
    .select(['call_requests.id', 'received_at', 'closed_at'])
    .where('call_requests.patient_id', '=', patientId)
    .orderBy('received_at', 'desc')
    .limit(HELD_BY_PATIENT)
    .execute();
  return rows.map(({ id, received_at, closed_at }) => ({
    id,
    received_at: toInstant(received_at),
    handled_at: toOptionalInstant(closed_at),
  }));
}
