import { toInstant, toOptionalInstant } from '@telehf/domain/time';
import type { VitalEntry, vitalsQuery, VitalVersion } from '@telehf/domain/vitals/schemas';
import { id, type Page } from '@telehf/domain/wire';
import * as z from 'zod';

import type { Db } from '../db/store';
import type { VitalEntryRow, VitalVersionRow } from '../db/tables/vitals';
import { valuesOf } from '../db/vital-columns';
import { readPage } from '../http/paging';

export function presentEntry(row: VitalEntryRow): VitalEntry {
  return {
    id: row.id,
    patient_id: row.patient_id,
    measured_at: toInstant(row.measured_at),
    earliest_measured_at: toOptionalInstant(row.earliest_measured_at),
    latest_measured_at: toOptionalInstant(row.latest_measured_at),
    ...valuesOf(row),
    source: 'manual',
    synced_at: toInstant(row.synced_at),
    deleted: row.deleted === 1,
    edited: row.edited === 1,
    delivered_late: row.delivered_late === 1,
    clock_adjusted: row.phone_measured_at !== null,
    phone_measured_at: toOptionalInstant(row.phone_measured_at),
  };
}

function presentVersion(row: VitalVersionRow): VitalVersion {
  const { op, changed_at, synced_at, applied } = row;
  return {
    ...valuesOf(row),
    op,
    changed_at: toInstant(changed_at),
    synced_at: toInstant(synced_at),
    applied: applied === 1,
  };
}

async function withVersions(db: Db, entries: VitalEntry[]): Promise<VitalEntry[]> {
  const changed = entries.filter((entry) => entry.edited || entry.deleted).map((entry) => entry.id);
  if (changed.length === 0) return entries;
  const rows = await db
    .selectFrom('vital_versions')
    .selectAll()
    .where('entry_id', 'in', changed)
    .orderBy('position')
    .execute();
  return entries.map((entry) => {
    const versions = rows.filter((row) => row.entry_id === entry.id).map(presentVersion);
    return versions.length > 0 ? { ...entry, versions } : entry;
  });
}

/** A patient's entries, newest first. Staff also get the deleted ones, and every version. */
export async function listEntries(
  db: Db,
  patientId: string,
  { since, before, ...page }: z.infer<typeof vitalsQuery>,
  forStaff: boolean,
): Promise<Page<VitalEntry>> {
  let query = db.selectFrom('vital_entries').selectAll().where('patient_id', '=', patientId);
  if (!forStaff) query = query.where('deleted', '=', 0);
  if (since) query = query.where('measured_at', '>=', Date.parse(since));
  if (before) query = query.where('measured_at', '<', Date.parse(before));
  const { items, next } = await readPage(
    query,
    page,
    [
      ['measured_at', z.int()],
      ['id', id],
    ],
    'desc',
  );
  const entries = items.map(presentEntry);
  return { items: forStaff ? await withVersions(db, entries) : entries, next };
}
