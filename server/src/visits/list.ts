import { isStaff } from '@telehf/domain/accounts/roles';
import { MINUTE, toInstant, toOptionalInstant } from '@telehf/domain/time';
import { noteDraft, type Visit, type VisitsQuery } from '@telehf/domain/visits/schemas';
import { NOTE_OVERDUE_AFTER, PARTIES } from '@telehf/domain/visits/states';
import { id, type Page } from '@telehf/domain/wire';
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';
import * as z from 'zod';

import type { Db } from '../db/store';
import type { Tables } from '../db/tables';
import type { VisitRow } from '../db/tables/visits';
import type { Actor } from '../http/actor';
import { notFound } from '../http/errors';
import { readPage } from '../http/paging';
import { requirePatient, visibleTo } from '../patients/access';
import { factsOfRow } from './change';
import { isOpen } from './conditions';

type Condition = Expression<SqlBool>;
type ListedRow = VisitRow & {
  patient_code: string;
  patient_phone: string | null;
  patient_name: string;
  assistant_name: string;
  is_overdue: SqlBool;
};

const where = expressionBuilder<Tables, 'televisits'>();

function isOverdue(now: number): Condition {
  const end = where('televisits.starts_at', '+', where('televisits.duration_min', '*', MINUTE));
  const participants = where.selectFrom('call_participants').select('party').whereRef('visit_id', '=', 'televisits.id');
  return where.and([
    where('televisits.status', '=', 'live'),
    where(end, '<=', now - NOTE_OVERDUE_AFTER),
    where.not(where.exists(participants)),
  ]);
}

const SELECTIONS: Record<NonNullable<VisitsQuery['only']>, (now: number) => Condition> = {
  open: () => isOpen,
  over: () => where.not(isOpen),
  unfinished: () => where('televisits.status', 'in', ['live', 'aborted']).and('televisits.noted_at', 'is', null),
  overdue: isOverdue,
  noted: () => where('televisits.noted_at', 'is not', null),
};

function selectRows(
  db: Db,
  actor: Actor,
  conditions: Condition[],
  { now, order, ...page }: Pick<VisitsQuery, 'order' | 'cursor' | 'limit'> & { now: number },
): Promise<Page<ListedRow>> {
  const visits = db
    .selectFrom('televisits')
    .innerJoin('patients', 'patients.id', 'televisits.patient_id')
    .innerJoin('profiles as patient', 'patient.id', 'patients.profile_id')
    .innerJoin('profiles as assistant', 'assistant.id', 'televisits.assistant_id')
    .selectAll('televisits')
    .select([
      'patients.code as patient_code',
      'patients.phone as patient_phone',
      'patient.display_name as patient_name',
      'assistant.display_name as assistant_name',
      where.parens(isOverdue(now)).as('is_overdue'),
    ])
    .where(where.and([visibleTo(actor), ...conditions]));
  return readPage(
    visits,
    page,
    [
      ['televisits.starts_at', z.int()],
      ['televisits.id', id],
    ],
    order,
  );
}

/** Field by field, so that nothing of a note reaches a patient. */
async function present(db: Db, actor: Actor, rows: ListedRow[]): Promise<Visit[]> {
  const live = rows.filter((row) => row.status === 'live').map((row) => row.id);
  const participants =
    live.length > 0 ? await db.selectFrom('call_participants').selectAll().where('visit_id', 'in', live).execute() : [];

  return rows.map((row) => ({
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
    present: PARTIES.filter((party) =>
      participants.some((participant) => participant.visit_id === row.id && participant.party === party),
    ),
    ...(isStaff(actor.role) && {
      patient_phone: row.patient_phone,
      note: row.note,
      follow_up: row.follow_up === 1,
      noted_at: toOptionalInstant(row.noted_at),
      note_overdue: Boolean(row.is_overdue),
    }),
    ...(actor.id === row.assistant_id && { draft: row.draft ? noteDraft.parse(JSON.parse(row.draft)) : null }),
  }));
}

export async function readVisit(db: Db, actor: Actor, visitId: string, now: number): Promise<Visit> {
  const { items } = await selectRows(db, actor, [where('televisits.id', '=', visitId)], {
    now,
    order: 'asc',
    limit: 1,
  });
  const [visit] = await present(db, actor, items);
  if (!visit) throw notFound('visit');
  return visit;
}

export async function listVisits(db: Db, actor: Actor, query: VisitsQuery, now: number): Promise<Page<Visit>> {
  const { patient_id, status, since, before, only } = query;
  const conditions: Condition[] = [];
  if (patient_id)
    conditions.push(where('televisits.patient_id', '=', (await requirePatient(db, patient_id, actor)).id));
  if (status) conditions.push(where('televisits.status', '=', status));
  if (since) conditions.push(where('televisits.starts_at', '>=', Date.parse(since)));
  if (before) conditions.push(where('televisits.starts_at', '<', Date.parse(before)));
  if (only) conditions.push(SELECTIONS[only](now));

  const { items, next } = await selectRows(db, actor, conditions, { ...query, now });
  return { items: await present(db, actor, items), next };
}
