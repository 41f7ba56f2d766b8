import { randomUUID } from 'node:crypto';

import { isStaff } from '@telehf/domain/accounts/roles';
import {
  type DoneMark,
  MAX_REMINDERS,
  type NewReminderBody,
  REMINDER_FIELDS,
  type ReminderChangeBody,
  reminderValues,
} from '@telehf/domain/reminders/schemas';
import { afterMark, afterNewTimes } from '@telehf/domain/reminders/ticks';
import { supersedes } from '@telehf/domain/sync/last-edit';
import { timeWrite } from '@telehf/domain/sync/phone-clock';

import { flag } from '../db/columns';
import type { Db, Tx } from '../db/store';
import type { ReminderRow } from '../db/tables/reminders';
import type { Actor } from '../http/actor';
import { conflict, invalid, notFound, parseInput } from '../http/errors';
import { announceChange, type LockedPatient } from '../patients/access';
import { reviseTicks } from './stored-ticks';
import { editsOf, toValueColumns, valuesOf } from './value-columns';

type Author = Pick<Actor, 'id' | 'role'>;

const NO_EDITS = '{}';

function tellEveryone(tx: Tx, patient: LockedPatient): void {
  announceChange(tx, patient);
  tx.notify(patient.profile_id, { type: 'patient.changed', patient_id: patient.id });
}

function findReminder(db: Db, patient: LockedPatient, id: string): Promise<ReminderRow | undefined> {
  return db
    .selectFrom('reminders')
    .selectAll()
    .where('id', '=', id)
    .where('patient_id', '=', patient.id)
    .executeTakeFirst();
}

async function requireReminder(db: Db, patient: LockedPatient, id: string): Promise<ReminderRow> {
  const row = await findReminder(db, patient, id);
  if (!row) throw notFound('reminder');
  return row;
}

/** Not a 403, which would pause the patient's whole queue. */
function checkOwner(row: ReminderRow, author: Author): void {
  if (row.from_staff !== flag(isStaff(author.role))) {
    throw invalid('reminder_read_only', `Only ${row.from_staff ? 'staff' : 'the patient'} can change this reminder`);
  }
}

async function storeValues(db: Db, row: ReminderRow, input: unknown, field_edits: string): Promise<void> {
  const values = parseInput(reminderValues, input);
  const columns = toValueColumns(values);
  await db
    .updateTable('reminders')
    .set({ ...columns, field_edits })
    .where('id', '=', row.id)
    .execute();
  if (columns.times !== row.times)
    await reviseTicks(db, row.id, row.start_date, (ticks) => afterNewTimes(ticks, valuesOf(row).times, values.times));
}

/** Returns the reminder's id. */
export async function addReminder(
  tx: Tx,
  patient: LockedPatient,
  author: Author,
  body: NewReminderBody,
): Promise<string> {
  const { db } = tx;
  const { id = randomUUID() } = body;
  const known = await findReminder(db, patient, id);
  // After a lost reply its author may have corrected a value before saving again. That never undoes an edit.
  if (known?.created_by === author.id && !known.deleted && known.field_edits === NO_EDITS) {
    await storeValues(db, known, body, NO_EDITS);
    tellEveryone(tx, patient);
  }
  if (known) return id;

  const values = toValueColumns(parseInput(reminderValues, body));
  if (patient.status === 'ended') throw conflict('patient_ended', 'This patient’s participation has ended');
  const from_staff = flag(isStaff(author.role));
  const others = await db
    .selectFrom('reminders')
    .select('id')
    .where((row) => row.and({ patient_id: patient.id, deleted: 0, from_staff }))
    .execute();
  if (others.length >= MAX_REMINDERS)
    throw invalid('too_many_reminders', `There can be at most ${MAX_REMINDERS} reminders`);

  await db
    .insertInto('reminders')
    .values({
      ...values,
      id,
      patient_id: patient.id,
      created_by: author.id,
      from_staff,
      deleted: 0,
      field_edits: NO_EDITS,
    })
    .onConflict((clash) => clash.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => invalid('invalid', 'id: Already in use', 'id'));
  tellEveryone(tx, patient);
  return id;
}

async function isFirstDelivery(db: Db, reminder_id: string, change_id: string): Promise<boolean> {
  const noted = await db
    .insertInto('reminder_changes')
    .values({ reminder_id, change_id })
    .onConflict((clash) => clash.doNothing())
    .returning('change_id')
    .executeTakeFirst();
  return noted !== undefined;
}

function applyMark(db: Db, row: ReminderRow, mark: DoneMark): Promise<void> {
  return reviseTicks(db, row.id, mark.date, (ticks) => afterMark(ticks, valuesOf(row).times, mark));
}

/** Each field keeps the edit of it that was made last, so two devices can change different ones. */
async function applyEdit(db: Db, row: ReminderRow, edit: ReminderChangeBody, now: number): Promise<void> {
  const made = { madeAt: timeWrite(edit.changed_at, edit, now).at, deviceId: edit.device_id };
  const edits = editsOf(row);
  const values: Record<string, unknown> = valuesOf(row);
  for (const field of REMINDER_FIELDS) {
    if (edit[field] === undefined || !supersedes(made, edits[field] ?? made)) continue;
    values[field] = edit[field];
    edits[field] = made;
  }
  await storeValues(db, row, values, JSON.stringify(edits));
}

/** A change to a deleted reminder is accepted and does nothing, since it may have been made offline before. */
export async function changeReminder(
  tx: Tx,
  patient: LockedPatient,
  author: Author,
  change: ReminderChangeBody & { id: string },
  now: number,
): Promise<void> {
  const { db } = tx;
  const row = await requireReminder(db, patient, change.id);
  if (!change.mark) checkOwner(row, author);
  if (row.deleted || (change.change_id && !(await isFirstDelivery(db, row.id, change.change_id)))) return;
  await (change.mark ? applyMark(db, row, change.mark) : applyEdit(db, row, change, now));
  tellEveryone(tx, patient);
}

export async function deleteReminder(tx: Tx, patient: LockedPatient, author: Author, id: string): Promise<void> {
  checkOwner(await requireReminder(tx.db, patient, id), author);
  await tx.db.updateTable('reminders').set({ deleted: 1 }).where('id', '=', id).execute();
  tellEveryone(tx, patient);
}
