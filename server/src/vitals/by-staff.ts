import { evaluateReading, type Trigger } from '@telehf/domain/alerts/rules';
import type { ItemResult, VitalItem } from '@telehf/domain/vitals/schemas';
import { v7 as timeOrderedId } from 'uuid';

import { closeMissingData } from '../alerts/missing-data';
import { raiseAlerts } from '../alerts/raise';
import type { Moment } from '../calendar';
import { flag } from '../db/columns';
import type { Db, Tx } from '../db/store';
import type { VitalEntryRow } from '../db/tables/vitals';
import type { Actor } from '../http/actor';
import { conflict, invalid, notFound } from '../http/errors';
import { announceChange, type LockedPatient, lockPatient, visibleTo } from '../patients/access';
import { rebuildRecentDays } from '../patients/recent-days';
import { thresholdsOf } from '../patients/threshold-columns';
import { loadRuleHistory } from './rule-history';
import { storeBatch } from './store-batch';

export interface LockedEntry {
  patient: LockedPatient;
  entry: VitalEntryRow;
}

function announceToBothSides(tx: Tx, patient: LockedPatient): void {
  announceChange(tx, patient);
  tx.notify(patient.profile_id, { type: 'vitals.changed' });
}

/** Values that the patient has phoned in. */
export async function enterForPatient(
  tx: Tx,
  patient: LockedPatient,
  item: VitalItem,
  arrival: Moment & { enteredBy: string },
): Promise<ItemResult> {
  if (patient.status === 'ended') throw conflict('patient_ended', 'This patient’s participation has ended');
  const [result] = await storeBatch(tx, patient, { items: [item] }, arrival);
  if (!result || result.error) throw invalid(result?.error ?? 'invalid', result?.message ?? '', result?.field);
  announceToBothSides(tx, patient);
  return result;
}

/** Reads the entry again once its patient is locked. */
export async function lockEntry(tx: Tx, id: string, actor: Actor): Promise<LockedEntry> {
  const visible = tx.db
    .selectFrom('vital_entries')
    .innerJoin('patients', 'patients.id', 'patient_id')
    .selectAll('vital_entries')
    .where('vital_entries.id', '=', id)
    .where(visibleTo(actor));
  const read = (): Promise<VitalEntryRow> => visible.executeTakeFirstOrThrow(() => notFound('entry'));
  const patient = await lockPatient(tx, (await read()).patient_id, actor);
  const entry = await read();
  if (entry.deleted) throw conflict('entry_deleted', 'The patient has deleted this entry');
  return { patient, entry };
}

async function markStruck(tx: Tx, { patient, entry }: LockedEntry, isStruck: boolean, moment: Moment): Promise<void> {
  await tx.db
    .updateTable('vital_entries')
    .set({ struck: flag(isStruck) })
    .where('id', '=', entry.id)
    .execute();
  await rebuildRecentDays(tx, patient, moment);
  announceToBothSides(tx, patient);
}

/** Leaves out what an open alert already says, so that striking and undoing does not pile up its triggers. */
async function newFindings(db: Db, patientId: string, triggers: Trigger[]): Promise<Trigger[]> {
  if (triggers.length === 0) return [];
  const held = await db
    .selectFrom('alerts')
    .innerJoin('alert_triggers', 'alert_id', 'alerts.id')
    .select(['kind', 'source_id', 'value', 'baseline_value'])
    .where('patient_id', '=', patientId)
    .where('status', '=', 'open')
    .where('measured_at', '>=', Math.min(...triggers.map((trigger) => trigger.measured_at)))
    .execute();
  const keyOf = (found: Trigger | (typeof held)[number]): string =>
    [found.kind, found.source_id, found.value, found.baseline_value].join();
  const heldKeys = new Set(held.map(keyOf));
  return triggers.filter((trigger) => !heldKeys.has(keyOf(trigger)));
}

/** Judges what follows from the entry counting as `reading` from now on. Call before the entry is marked. */
async function judgeAgain(tx: Tx, patient: LockedPatient, reading: VitalEntryRow, now: number): Promise<void> {
  const history = await loadRuleHistory(tx.db, patient.id, [reading]);
  const triggers = evaluateReading(reading, history, thresholdsOf(patient));
  await raiseAlerts(tx, patient, await newFindings(tx.db, patient.id, triggers), now);
}

/** The 72 hours after it lose a possible baseline, as if its weight had never been measured. */
export async function strikeEntry(
  tx: Tx,
  locked: LockedEntry,
  { reason, by }: { reason: string; by: string },
  moment: Moment,
): Promise<void> {
  const { now } = moment;
  const { patient, entry } = locked;
  if (entry.struck) return;
  await judgeAgain(tx, patient, { ...entry, weight_tenths: null }, now);
  await tx.db
    .insertInto('vital_strikes')
    .values({ id: timeOrderedId(), entry_id: entry.id, reason, struck_by: by, struck_at: now })
    .execute();
  await markStruck(tx, locked, true, moment);
}

/** The entry is judged like one that arrives late, since its alerts may have been put away as a typing error. */
export async function undoStrike(tx: Tx, locked: LockedEntry, by: string, moment: Moment): Promise<void> {
  const { patient, entry } = locked;
  if (!entry.struck) return;
  await judgeAgain(tx, patient, entry, moment.now);
  await tx.db
    .updateTable('vital_strikes')
    .set({ undone_by: by, undone_at: moment.now })
    .where('entry_id', '=', entry.id)
    .where('undone_at', 'is', null)
    .execute();
  await markStruck(tx, locked, false, moment);
  await closeMissingData(tx, patient, [entry], moment);
}
