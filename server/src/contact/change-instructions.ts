import { randomUUID } from 'node:crypto';

import {
  type InstructionReceiptBody,
  MAX_UNREAD_INSTRUCTIONS,
  type NewInstructionBody,
} from '@telehf/domain/contact/schemas';
import { timeWrite } from '@telehf/domain/sync/phone-clock';
import { DAY } from '@telehf/domain/time';

import type { Moment } from '../calendar';
import type { Db, Store, Tx } from '../db/store';
import type { InstructionRow } from '../db/tables/contact';
import { conflict, idTaken } from '../http/errors';
import { announceChange, type LockedPatient, lockPatient } from '../patients/access';
import { completeTask } from '../tasks/complete';
import { createTask } from '../tasks/create';
import { isUnread, unreadInstructions } from './read-instructions';

const UNREAD_LIMIT = DAY;
const TASKS_PER_RUN = 500;

function findInstruction(db: Db, id: string): Promise<InstructionRow | undefined> {
  return db.selectFrom('instructions').selectAll().where('id', '=', id).executeTakeFirst();
}

function tellBothSides(tx: Tx, patient: LockedPatient): void {
  announceChange(tx, patient);
  tx.notify(patient.profile_id, { type: 'patient.changed', patient_id: patient.id });
}

export async function sendInstruction(
  tx: Tx,
  patient: LockedPatient,
  { id = randomUUID(), text }: NewInstructionBody,
  sending: Pick<InstructionRow, 'created_by' | 'created_at'>,
): Promise<InstructionRow> {
  const earlier = await findInstruction(tx.db, id);
  if (earlier && earlier.patient_id !== patient.id) throw idTaken();
  if (earlier?.text === text) return earlier;
  if (earlier) throw conflict('instruction_differs', 'This instruction has already been sent, in other words');
  if (patient.status === 'ended') throw conflict('patient_ended', 'This patient’s participation has ended');
  if ((await unreadInstructions(tx.db, patient.id)).length >= MAX_UNREAD_INSTRUCTIONS)
    throw conflict('too_many_unread', `${MAX_UNREAD_INSTRUCTIONS} instructions are unread. Phone, or withdraw one`);

  tellBothSides(tx, patient);
  return tx.db
    .insertInto('instructions')
    .values({ id, patient_id: patient.id, text, ...sending })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Takes it off Today, and completes the task that it may have become. */
async function settle(
  tx: Tx,
  patient: LockedPatient,
  { id, task_id }: InstructionRow,
  changes: Partial<InstructionRow>,
  moment: Moment,
): Promise<void> {
  await tx.db.updateTable('instructions').set(changes).where('id', '=', id).execute();
  if (task_id)
    await completeTask(tx, patient, task_id, { closed_by: changes.withdrawn_by ?? null, comment: null }, moment);
  tellBothSides(tx, patient);
}

export async function withdrawInstruction(
  tx: Tx,
  patient: LockedPatient,
  id: string,
  actorId: string,
  moment: Moment,
): Promise<void> {
  const row = await findInstruction(tx.db, id);
  if (!row || row.withdrawn_at !== null) return;
  if (row.read_at !== null) throw conflict('instruction_read', 'The patient has already read this instruction');
  await settle(tx, patient, row, { withdrawn_by: actorId, withdrawn_at: moment.now }, moment);
}

/** A withdrawn one takes a receipt too: an offline phone went on showing it, and staff must learn that. */
export async function storeReceipt(
  tx: Tx,
  patient: LockedPatient,
  receipt: InstructionReceiptBody,
  moment: Moment,
): Promise<void> {
  const row = await findInstruction(tx.db, receipt.id);
  if (row?.patient_id !== patient.id || row[`${receipt.state}_at`] !== null) return;
  const at = Math.max(row.created_at, timeWrite(receipt.recorded_at, receipt, moment.now).at);
  if (receipt.state === 'read')
    return settle(tx, patient, row, { read_at: at, delivered_at: Math.min(row.delivered_at ?? at, at) }, moment);
  await tx.db.updateTable('instructions').set({ delivered_at: at }).where('id', '=', row.id).execute();
  announceChange(tx, patient);
}

/** Makes a task of an instruction that is still unread and has none. */
export async function followUpUnread(tx: Tx, patient: LockedPatient, id: string, moment: Moment): Promise<void> {
  const row = await findInstruction(tx.db, id);
  if (!row || (row.read_at ?? row.withdrawn_at ?? row.task_id) !== null) return;
  const task = { kind: 'unread_instruction', text: row.text, created_by: row.created_by } as const;
  const task_id = await createTask(tx, patient, task, moment);
  await tx.db.updateTable('instructions').set({ task_id }).where('id', '=', id).execute();
}

export async function followUpAllUnread(store: Store, moment: Moment): Promise<void> {
  const overdue = await store.db
    .selectFrom('instructions')
    .innerJoin('patients', 'patients.id', 'patient_id')
    .select(['instructions.id', 'patient_id'])
    .where(isUnread)
    .where('task_id', 'is', null)
    .where('created_at', '<=', moment.now - UNREAD_LIMIT)
    .where('patients.status', '!=', 'ended')
    .limit(TASKS_PER_RUN)
    .execute();
  for (const { id, patient_id } of overdue)
    await store.write(async (tx) => followUpUnread(tx, await lockPatient(tx, patient_id), id, moment));
}
