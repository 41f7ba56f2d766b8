import { evaluateNewReadings, hasHighSeverity } from '@telehf/domain/alerts/rules';
import { differ, parseOptionalInstant } from '@telehf/domain/sync/phone-clock';
import { type BatchBody, type ItemResult, type VitalItem, vitalItem } from '@telehf/domain/vitals/schemas';
import type { ImpossibleTime, MeasuredTime } from '@telehf/domain/vitals/timing';
import { type ErrorBody, firstError } from '@telehf/domain/wire';
import * as z from 'zod';

import { closeMissingData } from '../alerts/missing-data';
import { raiseAlerts } from '../alerts/raise';
import type { Moment } from '../calendar';
import { flag } from '../db/columns';
import type { Tx } from '../db/store';
import type { VitalEntryRow } from '../db/tables/vitals';
import { toValueColumns } from '../db/vital-columns';
import type { LockedPatient } from '../patients/access';
import { addToRecentDays } from '../patients/recent-days';
import { thresholdsOf } from '../patients/threshold-columns';
import { isDeliveredLate, timeItems } from './entry-times';
import { loadRuleHistory } from './rule-history';
import { findStored, insertEntries, type StoredEntry } from './stored-entries';

const TIME_RULES: Record<ImpossibleTime, string> = {
  in_future: 'measured_at: Must not be in the future',
  too_long_ago: 'measured_at: Lies before 1970, once corrected by sent_at and recorded_at',
};
const ID_TAKEN = { error: 'id_taken', message: 'id: Already in use', field: 'id' };
const compiledItem = z.compile(vitalItem);
const withId = z.object({ id: z.string().max(100) });

interface Delivery extends Moment {
  /** The member of staff who enters the items for the patient. */
  enteredBy?: string;
}

function refusal(error: ErrorBody): Omit<ItemResult, 'id'> {
  return { status: 422, high_alert: false, ...error };
}

function toRow(item: VitalItem, time: MeasuredTime, patientId: string, { now, enteredBy }: Delivery): VitalEntryRow {
  const phoneTime = Date.parse(item.measured_at);
  const isAdjusted = time.latest_measured_at !== null || differ(time.measured_at, phoneTime);
  return {
    id: item.id,
    patient_id: patientId,
    ...time,
    phone_measured_at: isAdjusted ? phoneTime : null,
    ...toValueColumns(item),
    synced_at: now,
    high_alert: 0,
    entered_by: enteredBy ?? null,
    struck: 0,
    deleted: 0,
    edited: 0,
    delivered_late: flag(isDeliveredLate(time, item, now)),
  };
}

/** Judges the rows in queue order, notes each one's answer on it, and stores them with their alerts. */
async function judgeAndInsert(tx: Tx, patient: LockedPatient, rows: VitalEntryRow[], now: number): Promise<void> {
  const history = await loadRuleHistory(tx.db, patient.id, rows);
  const findings = evaluateNewReadings(rows, history, thresholdsOf(patient));
  for (const [row, triggers] of findings) row.high_alert = flag(hasHighSeverity(triggers));
  await insertEntries(tx.db, rows);
  const triggers = [...findings.values()].flat();
  // A backlog can lower one entry's baseline many times over. Only the last finding says anything new.
  const distinct = new Map(triggers.map((trigger) => [`${trigger.source_id} ${trigger.kind}`, trigger]));
  await raiseAlerts(tx, patient, [...distinct.values()], now);
}

/** Stores what is new and valid, and answers for each item. */
export async function storeBatch(
  tx: Tx,
  patient: LockedPatient,
  batch: BatchBody,
  delivery: Delivery,
): Promise<ItemResult[]> {
  const { now } = delivery;
  const parsed = batch.items.map((item) => compiledItem.safeParse(item));
  const valid = parsed.flatMap((result) => result.data ?? []);
  const known = new Map<string, StoredEntry>((await findStored(tx.db, valid)).map((row) => [row.id, row]));

  const fresh = new Map<VitalItem, VitalEntryRow>();
  const timings = await timeItems(tx.db, patient.id, valid, { sentAt: parseOptionalInstant(batch.sent_at), now });
  for (const [item, timing] of timings) {
    if (typeof timing === 'string' || known.has(item.id)) continue;
    const row = toRow(item, timing, patient.id, delivery);
    fresh.set(item, row);
    known.set(item.id, row);
  }

  if (fresh.size > 0) {
    const rows = [...fresh.values()];
    await judgeAndInsert(tx, patient, rows, now);
    await addToRecentDays(tx, patient, rows, delivery);
    await closeMissingData(tx, patient, rows, delivery);
    tx.notify(patient.assistant_id, { type: 'patient.changed', patient_id: patient.id });
  }

  function answer(item: VitalItem): Omit<ItemResult, 'id'> {
    const stored = known.get(item.id);
    const timing = timings.get(item);
    if (!stored && typeof timing === 'string')
      return refusal({ error: timing, message: TIME_RULES[timing], field: 'measured_at' });
    if (stored?.patient_id !== patient.id) return refusal(ID_TAKEN);
    return { status: fresh.has(item) ? 201 : 200, high_alert: stored.high_alert === 1 };
  }

  return parsed.map((result, index) => ({
    id: withId.safeParse(batch.items[index]).data?.id ?? null,
    ...(result.success ? answer(result.data) : refusal(firstError(result.error))),
  }));
}
