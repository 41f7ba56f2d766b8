import { toInstant } from '@telehf/domain/time';
import type { Recheck, RecheckOutcomeBody } from '@telehf/domain/triage/schemas';
import { v7 as timeOrderedId } from 'uuid';

import { loadPeople } from '../accounts/people';
import { dateAt, type Moment } from '../calendar';
import { countedEntries } from '../db/counted-entries';
import type { Db, Tx } from '../db/store';
import type { RecheckRow } from '../db/tables/follow-up';
import { valuesOf } from '../db/vital-columns';
import type { Actor } from '../http/actor';
import { conflict } from '../http/errors';
import { announceChange, type LockedPatient } from '../patients/access';
import { lockOwnerOf } from '../patients/lock-owner';
import { checkDueDate } from '../tasks/due-date';

/** Keeps the earliest open recheck on the patient's row, where the list of watched patients reads it. */
async function refreshRecheckDay(tx: Tx, patient: LockedPatient): Promise<void> {
  const earliest = tx.db
    .selectFrom('rechecks')
    .select(({ fn }) => fn.min('due_on').as('due_on'))
    .where('patient_id', '=', patient.id)
    .where('closed_at', 'is', null);
  await tx.db.updateTable('patients').set({ recheck_on: earliest }).where('id', '=', patient.id).execute();
  announceChange(tx, patient);
}

export async function setRecheck(
  tx: Tx,
  patient: LockedPatient,
  recheck: Pick<RecheckRow, 'alert_id' | 'due_on' | 'comment' | 'created_by'>,
  moment: Moment,
): Promise<void> {
  checkDueDate(recheck.due_on, 'recheck_on', moment);
  await tx.db
    .insertInto('rechecks')
    .values({ ...recheck, id: timeOrderedId(), patient_id: patient.id, created_at: moment.now })
    .execute();
  await refreshRecheckDay(tx, patient);
}

export async function completeRecheck(
  tx: Tx,
  actor: Actor,
  id: string,
  { comment, recheck_on = null }: RecheckOutcomeBody,
  moment: Moment,
): Promise<void> {
  const patient = await lockOwnerOf(tx, 'rechecks', id, actor);
  const recheck = await tx.db.selectFrom('rechecks').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const isRepeat = recheck.closed_by === actor.id && recheck.outcome === comment && recheck.next_on === recheck_on;
  if (isRepeat) return;
  if (recheck.closed_at !== null) throw conflict('recheck_closed', 'The recheck has already been done');

  await tx.db
    .updateTable('rechecks')
    .set({ closed_by: actor.id, closed_at: moment.now, outcome: comment, next_on: recheck_on })
    .where('id', '=', id)
    .execute();
  if (!recheck_on) return refreshRecheckDay(tx, patient);
  await setRecheck(
    tx,
    patient,
    { alert_id: recheck.alert_id, due_on: recheck_on, comment, created_by: actor.id },
    moment,
  );
}

/** The earliest first. The caller has checked who may see these patients. */
export async function openRechecks(
  db: Db,
  patientIds: string[],
  { now, timeZone }: Moment,
): Promise<(Recheck & { patient_id: string })[]> {
  if (patientIds.length === 0) return [];
  const rows = await db
    .selectFrom('rechecks')
    .innerJoin('alerts', 'alerts.id', 'alert_id')
    .selectAll('rechecks')
    .select(({ ref }) => [
      'kind as alert_kind',
      countedEntries(db)
        .select('vital_entries.id')
        .where('vital_entries.patient_id', '=', ref('rechecks.patient_id'))
        .where('measured_at', '<=', ref('rechecks.created_at'))
        .orderBy('measured_at', 'desc')
        .limit(1)
        .as('entry_id'),
    ])
    .where('rechecks.patient_id', 'in', patientIds)
    .where('closed_at', 'is', null)
    .orderBy('due_on')
    .orderBy('rechecks.id')
    .execute();
  const entryIds = rows.flatMap((row) => row.entry_id ?? []);
  const entries =
    entryIds.length > 0 ? await db.selectFrom('vital_entries').selectAll().where('id', 'in', entryIds).execute() : [];
  const personOf = await loadPeople(
    db,
    rows.map((row) => row.created_by),
  );
  const today = dateAt(now, timeZone);
  return rows.map((row) => {
    const entry = entries.find(({ id }) => id === row.entry_id);
    return {
      ...row,
      is_due: row.due_on <= today,
      created_by: personOf(row.created_by),
      created_at: toInstant(row.created_at),
      entry_then: entry ? { ...valuesOf(entry), measured_at: toInstant(entry.measured_at) } : null,
    };
  });
}
