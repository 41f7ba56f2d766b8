import { toInstant, toOptionalInstant } from '@telehf/domain/time';
import type { Strike, VitalEntry, vitalsQuery, VitalVersion } from '@telehf/domain/vitals/schemas';
import { id, type Page } from '@telehf/domain/wire';
import type { SelectQueryBuilder } from 'kysely';
import * as z from 'zod';

import { personOrNull } from '../accounts/person';
import { sharedQuery } from '../db/shared-query';
import type { Db } from '../db/store';
import type { Tables } from '../db/tables';
import type { VitalEntryRow, VitalVersionRow } from '../db/tables/vitals';
import { valuesOf } from '../db/vital-columns';
import { readPage } from '../http/paging';

type NamedEntryRow = VitalEntryRow & { entered_by_name: string | null };

/** Rows for `presentEntry`. */
export function selectEntries(db: Db): SelectQueryBuilder<Tables, 'vital_entries', NamedEntryRow> {
  return db
    .selectFrom('vital_entries')
    .selectAll('vital_entries')
    .select((entry) =>
      entry
        .selectFrom('profiles')
        .select('display_name')
        .whereRef('profiles.id', '=', 'entered_by')
        .as('entered_by_name'),
    );
}

export function presentEntry(row: NamedEntryRow): VitalEntry {
  return {
    id: row.id,
    patient_id: row.patient_id,
    measured_at: toInstant(row.measured_at),
    earliest_measured_at: toOptionalInstant(row.earliest_measured_at),
    latest_measured_at: toOptionalInstant(row.latest_measured_at),
    ...valuesOf(row),
    source: 'manual',
    synced_at: toInstant(row.synced_at),
    entered_by: personOrNull(row.entered_by, row.entered_by_name),
    struck: row.struck === 1,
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

async function withStrikes(db: Db, entries: VitalEntry[]): Promise<VitalEntry[]> {
  const ids = entries.map((entry) => entry.id);
  if (ids.length === 0) return entries;
  const rows = await db
    .selectFrom('vital_strikes')
    .innerJoin('profiles as striker', 'striker.id', 'struck_by')
    .leftJoin('profiles as undoer', 'undoer.id', 'undone_by')
    .selectAll('vital_strikes')
    .select(['striker.display_name as striker_name', 'undoer.display_name as undoer_name'])
    .where('entry_id', 'in', ids)
    .orderBy('vital_strikes.id')
    .execute();
  const present = (row: (typeof rows)[number]): Strike => {
    const undoneBy = personOrNull(row.undone_by, row.undoer_name);
    return {
      reason: row.reason,
      by: { id: row.struck_by, display_name: row.striker_name },
      at: toInstant(row.struck_at),
      undone: undoneBy && row.undone_at !== null ? { by: undoneBy, at: toInstant(row.undone_at) } : null,
    };
  };
  return entries.map((entry) => {
    const strikes = rows.filter((row) => row.entry_id === entry.id).map(present);
    return strikes.length > 0 ? { ...entry, strikes } : entry;
  });
}

async function withHistory(db: Db, entries: VitalEntry[]): Promise<VitalEntry[]> {
  return withStrikes(db, await withVersions(db, entries));
}

const entriesWithId = sharedQuery<{ entryId: string }, NamedEntryRow>({ entryId: 'text' }, (db, asked) =>
  selectEntries(db).innerJoin(asked, 'asked.entryId', 'vital_entries.id').select('caller'),
);

function readEntries(db: Db, ids: readonly string[]): Promise<NamedEntryRow[]> {
  return entriesWithId(
    db,
    [...new Set(ids)].map((entryId) => ({ entryId })),
  );
}

/** Of any patients. */
export async function readEntriesForStaff(db: Db, ids: readonly string[]): Promise<VitalEntry[]> {
  return withHistory(db, (await readEntries(db, ids)).map(presentEntry));
}

/** Those of them that `listEntries` would give the patient. Every Save is followed by this. */
export async function readOwnEntries(
  db: Db,
  patientId: string,
  ids: readonly string[],
  since: number,
): Promise<VitalEntry[]> {
  const rows = await readEntries(db, ids);
  return rows
    .filter((row) => row.patient_id === patientId && !row.deleted && row.measured_at >= since)
    .map(presentEntry);
}

/** A patient's entries, newest first. Staff also get the deleted ones, every version, and why any was struck. */
export async function listEntries(
  db: Db,
  patientId: string,
  { since, before, ...page }: z.infer<typeof vitalsQuery>,
  forStaff: boolean,
): Promise<Page<VitalEntry>> {
  let query = selectEntries(db).where('patient_id', '=', patientId);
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
  return { items: forStaff ? await withHistory(db, entries) : entries, next };
}
