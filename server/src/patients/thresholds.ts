import { toInstant } from '@telehf/domain/time';
import { THRESHOLD_FIELDS, type ThresholdChange, type Thresholds } from '@telehf/domain/vitals/thresholds';
import { id, type Page, type PageQuery } from '@telehf/domain/wire';
import { v7 as timeOrderedId } from 'uuid';
import * as z from 'zod';

import type { Moment } from '../calendar';
import type { Db, Tx } from '../db/store';
import type { PatientRow } from '../db/tables/patients';
import { readPage } from '../http/paging';
import { announceChange, type LockedPatient } from './access';
import { rebuildRecentDays } from './recent-days';
import { thresholdsOf, toThresholdColumns } from './threshold-columns';

/** Keeps each limit that changed, and returns the limits as stored. */
export async function setThresholds(
  tx: Tx,
  patient: LockedPatient,
  limits: Thresholds,
  changedBy: string,
  moment: Moment,
): Promise<Thresholds> {
  const columns = toThresholdColumns(limits);
  const [before, after] = [thresholdsOf(patient), thresholdsOf(columns)];
  const changes = THRESHOLD_FIELDS.filter((field) => before[field] !== after[field]).map((field) => ({
    changed_by: changedBy,
    changed_at: moment.now,
    id: timeOrderedId(),
    patient_id: patient.id,
    field,
    old_value: before[field],
    new_value: after[field],
  }));
  if (changes.length > 0) {
    await tx.db.updateTable('patients').set(columns).where('id', '=', patient.id).execute();
    await tx.db.insertInto('threshold_changes').values(changes).execute();
    await rebuildRecentDays(tx, { ...patient, ...columns }, moment);
    announceChange(tx, patient);
    tx.notify(patient.profile_id, { type: 'thresholds.changed' });
  }
  return after;
}

/** Newest first. */
export async function listThresholdChanges(
  db: Db,
  patient: PatientRow,
  page: PageQuery,
): Promise<Page<ThresholdChange>> {
  const query = db
    .selectFrom('threshold_changes as change')
    .innerJoin('profiles', 'profiles.id', 'changed_by')
    .selectAll('change')
    .select('display_name')
    .where('patient_id', '=', patient.id);
  const { items, next } = await readPage(
    query,
    page,
    [
      ['changed_at', z.int()],
      ['change.id', id],
    ],
    'desc',
  );
  return {
    next,
    items: items.map((row) => ({
      ...row,
      changed_by: { id: row.changed_by, display_name: row.display_name },
      changed_at: toInstant(row.changed_at),
    })),
  };
}
