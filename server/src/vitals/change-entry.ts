import { evaluateReading, hasHighSeverity } from '@telehf/domain/alerts/rules';
import { supersedes } from '@telehf/domain/sync/last-edit';
import { parseOptionalInstant, timeWrite } from '@telehf/domain/sync/phone-clock';
import { type ChangeStamp, type EditBody, MAX_EDITS_PER_ENTRY, type WriteReply } from '@telehf/domain/vitals/schemas';
import { latestOf } from '@telehf/domain/vitals/timing';
import { haveSameValues, isEditable, vitalValues } from '@telehf/domain/vitals/values';

import { closeMissingData } from '../alerts/missing-data';
import { raiseAlerts } from '../alerts/raise';
import type { Moment } from '../calendar';
import { flag } from '../db/columns';
import type { Tx } from '../db/store';
import type { VitalEntryRow, VitalVersionRow } from '../db/tables/vitals';
import { toValueColumns, valuesOf } from '../db/vital-columns';
import { invalid, notFound, parseInput } from '../http/errors';
import { announceChange, type LockedPatient } from '../patients/access';
import { rebuildRecentDays } from '../patients/recent-days';
import { thresholdsOf } from '../patients/threshold-columns';
import { isDeliveredLate } from './entry-times';
import { loadRuleHistory } from './rule-history';

type Change = (EditBody & { op: 'update' }) | (ChangeStamp & { op: 'delete' });

/** When the patient made the change, by the server's clock. Refuses one made after the 24 hours. */
function timeChange(entry: VitalEntryRow, stamp: ChangeStamp, now: number): number {
  const { at, span } = timeWrite(stamp.changed_at, stamp, now);
  // Where a changed clock hides the true time, the patient gets the benefit of the doubt. Staff see every version.
  if (!isEditable(latestOf(entry), span?.earliest ?? at)) {
    throw invalid('edit_window_closed', 'An entry can be changed for 24 hours after it was measured');
  }
  return at;
}

function checkTimeUnchanged(entry: VitalEntryRow, change: Change): void {
  const measuredAt = change.op === 'update' ? parseOptionalInstant(change.measured_at) : undefined;
  if (measuredAt !== undefined && measuredAt !== entry.measured_at && measuredAt !== entry.phone_measured_at) {
    throw invalid('time_is_fixed', 'measured_at: An edit cannot change it', 'measured_at');
  }
}

/** New values for a struck entry would be judged by no rule, so the patient is told to record them anew. */
function checkOpenToPatient(entry: VitalEntryRow, change: Change): void {
  if (entry.entered_by) throw invalid('entered_by_staff', 'Only staff can correct an entry that staff made');
  if (entry.struck && change.op === 'update') throw invalid('entry_struck', 'Staff have struck this entry');
}

/** The first version is the original. */
function checkEditCount(versions: VitalVersionRow[], change: Change): void {
  if (change.op === 'update' && versions.length > MAX_EDITS_PER_ENTRY) {
    throw invalid(
      'too_many_edits',
      `An entry can be edited ${MAX_EDITS_PER_ENTRY} times. Record these values as a new entry`,
    );
  }
}

/** A deletion is final. */
function wins(entry: VitalEntryRow, versions: VitalVersionRow[], change: Change, madeAt: number): boolean {
  if (entry.deleted) return false;
  const current = versions.findLast((version) => version.applied && version.op === 'update');
  if (!current || change.op === 'delete') return true;
  return supersedes(
    { madeAt, deviceId: change.device_id },
    { madeAt: current.changed_at, deviceId: current.device_id },
  );
}

function originalOf(entry: VitalEntryRow): VitalVersionRow {
  return {
    ...toValueColumns(valuesOf(entry)),
    entry_id: entry.id,
    position: 0,
    op: 'insert',
    change_id: null,
    device_id: null,
    changed_at: entry.measured_at,
    synced_at: entry.synced_at,
    applied: 1,
    high_alert: entry.high_alert,
  };
}

function replyTo({ op, applied, high_alert }: VitalVersionRow, entry: VitalEntryRow): WriteReply {
  const isLostToDeletion = op === 'update' && !applied && entry.deleted === 1;
  return { high_alert: high_alert === 1, ...(isLostToDeletion && { entry_deleted: true }) };
}

/** Edits or deletes an entry, and keeps every version. */
export async function changeEntry(
  tx: Tx,
  patient: LockedPatient,
  id: string,
  change: Change,
  moment: Moment,
): Promise<WriteReply> {
  const { db } = tx;
  const { now } = moment;
  const entry = await db
    .selectFrom('vital_entries')
    .selectAll()
    .where('id', '=', id)
    .where('patient_id', '=', patient.id)
    .executeTakeFirstOrThrow(() => notFound('entry'));
  const versions = await db
    .selectFrom('vital_versions')
    .selectAll()
    .where('entry_id', '=', id)
    .orderBy('position')
    .execute();

  const repeated = change.change_id ? versions.find((version) => version.change_id === change.change_id) : undefined;
  if (repeated) return replyTo(repeated, entry);
  if (entry.deleted && change.op === 'delete') return { high_alert: false };

  checkOpenToPatient(entry, change);
  checkEditCount(versions, change);
  checkTimeUnchanged(entry, change);
  const madeAt = timeChange(entry, change, now);
  const values = toValueColumns(parseInput(vitalValues, { ...valuesOf(entry), ...change }));
  const applied = wins(entry, versions, change, madeAt);
  const triggers =
    applied && change.op === 'update'
      ? evaluateReading({ ...entry, ...values }, await loadRuleHistory(db, patient.id, [entry]), thresholdsOf(patient))
      : [];

  const version: VitalVersionRow = {
    ...values,
    entry_id: id,
    position: Math.max(1, versions.length),
    op: change.op,
    change_id: change.change_id ?? null,
    device_id: change.device_id ?? null,
    changed_at: madeAt,
    synced_at: now,
    applied: flag(applied),
    high_alert: flag(hasHighSeverity(triggers)),
  };
  await db
    .insertInto('vital_versions')
    .values(versions.length === 0 ? [originalOf(entry), version] : version)
    .execute();

  if (applied && (change.op === 'delete' || !haveSameValues(valuesOf(values), valuesOf(entry)))) {
    await db
      .updateTable('vital_entries')
      .set(change.op === 'delete' ? { deleted: 1 } : { ...values, edited: 1 })
      .set({ delivered_late: flag(entry.delivered_late === 1 || isDeliveredLate(entry, change, now)) })
      .where('id', '=', id)
      .execute();
    await raiseAlerts(tx, patient, triggers, now);
    await rebuildRecentDays(tx, patient, moment);
    if (entry.weight_tenths === null && values.weight_tenths !== null)
      await closeMissingData(tx, patient, [{ ...entry, ...values }], moment);
  }
  announceChange(tx, patient);
  return replyTo(version, entry);
}
