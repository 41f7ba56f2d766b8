import type { Visit, VisitsQuery } from '@telehf/domain/visits/schemas';
import { id, type Page } from '@telehf/domain/wire';
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';
import * as z from 'zod';

import type { Db } from '../db/store';
import type { Tables } from '../db/tables';
import type { Actor } from '../http/actor';
import { notFound } from '../http/errors';
import { readPage } from '../http/paging';
import { requirePatient } from '../patients/access';
import { visitVisibleTo } from './access';
import { isOnRecord, isOpen, isOverdue, isUnfinished } from './conditions';
import { presentVisits } from './present';

type Condition = Expression<SqlBool>;

const where = expressionBuilder<Tables, 'televisits'>();

const SELECTIONS: Record<NonNullable<VisitsQuery['only']>, (now: number) => Condition> = {
  open: () => isOpen,
  over: () => where.not(isOpen),
  past: () => where.and([where.not(isOpen), where('televisits.status', '!=', 'cancelled')]),
  unfinished: () => isUnfinished,
  overdue: isOverdue,
  noted: () => where('televisits.noted_at', 'is not', null),
};

async function selectVisits(
  db: Db,
  actor: Actor,
  conditions: Condition[],
  { now, order, ...page }: Pick<VisitsQuery, 'order' | 'cursor' | 'limit'> & { now: number },
): Promise<Page<Visit>> {
  const visits = db
    .selectFrom('televisits')
    .innerJoin('patients', 'patients.id', 'televisits.patient_id')
    .innerJoin('profiles as patient', 'patient.id', 'patients.profile_id')
    .innerJoin('profiles as host', 'host.id', 'televisits.assistant_id')
    .leftJoin('profiles as author', 'author.id', 'televisits.noted_by')
    .selectAll('televisits')
    .select([
      'patients.code as patient_code',
      'patients.phone as patient_phone',
      'patients.assistant_id as patients_assistant_id',
      'patient.display_name as patient_name',
      'host.display_name as assistant_name',
      'author.display_name as noted_by_name',
      where.parens(isOverdue(now)).as('is_overdue'),
    ])
    .where(where.and(conditions));
  const { items, next } = await readPage(
    visits,
    page,
    [
      ['televisits.starts_at', z.int()],
      ['televisits.id', id],
    ],
    order,
  );
  return { items: await presentVisits(db, actor, items, now), next };
}

/** The caller has checked that the actor may see it. */
export async function readVisit(db: Db, actor: Actor, visitId: string, now: number): Promise<Visit> {
  const page = { now, order: 'asc', limit: 1 } as const;
  const [visit] = (await selectVisits(db, actor, [where('televisits.id', '=', visitId)], page)).items;
  if (!visit) throw notFound('visit');
  return visit;
}

export async function listVisits(db: Db, actor: Actor, query: VisitsQuery, now: number): Promise<Page<Visit>> {
  const { patient_id, assistant_id, or_patient_id, status, since, before, only } = query;
  const conditions = [visitVisibleTo(actor), isOnRecord];
  if (patient_id)
    conditions.push(where('televisits.patient_id', '=', (await requirePatient(db, patient_id, actor)).id));
  if (assistant_id) {
    const isHosted = where('televisits.assistant_id', '=', assistant_id);
    conditions.push(or_patient_id ? isHosted.or('televisits.patient_id', '=', or_patient_id) : isHosted);
  }
  if (status) conditions.push(where('televisits.status', '=', status));
  if (since) conditions.push(where('televisits.starts_at', '>=', Date.parse(since)));
  if (before) conditions.push(where('televisits.starts_at', '<', Date.parse(before)));
  if (only) conditions.push(SELECTIONS[only](now));
  return selectVisits(db, actor, conditions, { ...query, now });
}
