import { isStaff } from '@telehf/domain/accounts/roles';
import { toInstant, toOptionalInstant } from '@telehf/domain/time';
import type { Visit } from '@telehf/domain/visits/schemas';
import { PARTIES } from '@telehf/domain/visits/states';
import type { SqlBool } from 'kysely';

import type { Db } from '../db/store';
import type { ParticipantRow, VisitRow } from '../db/tables/visits';
import type { Actor } from '../http/actor';
import { mayHost, mayNote } from './access';
import { addendaByVisit } from './addenda';
import { callTestsByPatient } from './call-tests';
import { factsOfRow, stateOf } from './change';
import { presentConnection } from './connected-time';
import { draftOf } from './drafts';

export interface ListedRow extends VisitRow {
  patient_code: string;
  patient_phone: string | null;
  patient_name: string;
  patients_assistant_id: string;
  assistant_name: string;
  noted_by_name: string | null;
  is_overdue: SqlBool;
}

/** Field by field, so that nothing of a note reaches a patient. */
function forEveryone(row: ListedRow, participants: ParticipantRow[]): Visit {
  const { join_ids } = stateOf(row, participants);
  return {
    id: row.id,
    patient_id: row.patient_id,
    patient_code: row.patient_code,
    patient_name: row.patient_name,
    assistant_id: row.assistant_id,
    assistant_name: row.assistant_name,
    starts_at: toInstant(row.starts_at),
    duration_min: row.duration_min,
    status: row.status,
    channel: row.id,
    series_id: row.series_id,
    joined: [...factsOfRow(row).joined],
    present: PARTIES.filter((party) => join_ids[party]),
    join_ids,
    by_phone: row.by_phone === 1,
    moved_from: toOptionalInstant(row.moved_from),
    changed_at: toOptionalInstant(row.changed_at),
  };
}

function forStaff(row: ListedRow, actor: Actor, now: number): Partial<Visit> {
  const note_overdue = Boolean(row.is_overdue);
  const may_note = mayNote(actor, row, row.patients_assistant_id, note_overdue);
  return {
    patient_phone: row.patient_phone,
    note: row.note,
    follow_up: row.follow_up === 1,
    noted_at: toOptionalInstant(row.noted_at),
    noted_by_name: row.noted_by === row.assistant_id ? null : row.noted_by_name,
    note_overdue,
    connection: presentConnection(row, now),
    tentative: row.tentative === 1,
    may_host: mayHost(actor, row, row.patients_assistant_id),
    may_note,
    ...(may_note && { draft: draftOf(row), draft_revision: row.draft_revision }),
  };
}

export async function presentVisits(db: Db, actor: Actor, rows: ListedRow[], now: number): Promise<Visit[]> {
  const live = rows.filter((row) => row.status === 'live').map((row) => row.id);
  const participants =
    live.length > 0 ? await db.selectFrom('call_participants').selectAll().where('visit_id', 'in', live).execute() : [];
  const noted = rows.filter((row) => row.noted_at !== null).map((row) => row.id);
  const addenda = isStaff(actor.role) ? await addendaByVisit(db, noted) : undefined;
  const tests = await callTestsByPatient(db, isStaff(actor.role) ? rows.map((row) => row.patient_id) : []);

  return rows.map((row) => ({
    ...forEveryone(
      row,
      participants.filter(({ visit_id }) => visit_id === row.id),
    ),
    ...(addenda && {
      ...forStaff(row, actor, now),
      addenda: addenda.get(row.id) ?? [],
      call_test: tests.get(row.patient_id) ?? null,
    }),
  }));
}
