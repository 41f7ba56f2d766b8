import { THRESHOLD_FIELDS, type ThresholdChange, type Thresholds } from '@telehf/domain/patients/thresholds';
import { toInstant } from '@telehf/domain/time';
import { id, type Page, type pageQuery } from '@telehf/domain/wire';
import { v7 as timeOrderedId } from 'uuid';
import * as z from 'zod';

import type { Db, Tx } from '../db/store';
import type { PatientRow } from '../db/tables/patients';
import { readCursor, toPage } from '../http/paging';
import { messageTo } from '../realtime/bus';
import { announceChange } from './access';
import { thresholdsOf, toThresholdColumns } from './threshold-columns';

/** Keeps each limit that changed, and returns the limits as stored. The patient must be locked. */
export async function setThresholds(
  tx: Tx,
  patient: PatientRow,
  limits: Thresholds,
  stamp: { changed_by: string; changed_at: number },
): Promise<Thresholds> {
  const columns = toThresholdColumns(limits);
  const [before, after] = [thresholdsOf(patient), thresholdsOf(columns)];
  const changes = THRESHOLD_FIELDS.filter((field) => before[field] !== after[field]).map((field) => ({
    ...stamp,
    id: timeOrderedId(),
    patient_id: patient.id,
    field,
    old_value: before[field],
    new_value: after[field],
  }));
  if (changes.length > 0) {
    await tx.db.updateTable('patients').set(columns).where('id', '=', patient.id).execute();
    await tx.db.insertInto('threshold_changes').values(changes).execute();
    announceChange(tx, patient);
    tx.announce(messageTo({ profiles: [patient.profile_id] }, { type: 'thresholds.changed' }));
  }
  return after;
}

/** Newest first. */
export async function listThresholdChanges(
  db: Db,
  patient: PatientRow,
  { cursor, limit }: z.infer<typeof pageQuery>,
): Promise<Page<ThresholdChange>> {
  let query = db
    .selectFrom('threshold_changes as change')
    .innerJoin('profiles', 'profiles.id', 'changed_by')
    .selectAll('change')
    .select('display_name')
    .where('patient_id', '=', patient.id);
  const after = readCursor(cursor, z.tuple([z.int(), id]));
  if (after) query = query.where((row) => row(row.refTuple('changed_at', 'change.id'), '<', row.tuple(...after)));

  const rows = await query
    .orderBy('changed_at', 'desc')
    .orderBy('change.id', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, next } = toPage(rows, limit, (row) => [row.changed_at, row.id]);
  return {
    next,
    items: items.map((row) => ({
      ...row,
      changed_by: { id: row.changed_by, display_name: row.display_name },
      changed_at: toInstant(row.changed_at),
    })),
  };
}
