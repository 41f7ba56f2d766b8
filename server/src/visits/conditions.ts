import { MINUTE } from '@telehf/domain/time';
import { NOTE_OVERDUE_AFTER } from '@telehf/domain/visits/states';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';

import type { Tables } from '../db/tables';

const where = expressionBuilder<Tables, 'televisits'>();

/** Leaves out a call that was prepared and never started. */
export const isOnRecord: Expression<SqlBool> = where('televisits.tentative', '=', 0);

/**
 * Scheduled or live. Spelled out as in the indexes of open visits, which no bound value would match. Negated, or SQLite
 * would search everybody's open visits in place of one person's.
 */
export const isOpen: Expression<SqlBool> = where.and([
  sql<SqlBool>`televisits.status not in ('completed', 'no_show', 'aborted', 'cancelled')`,
  isOnRecord,
]);

/** Begun, and still without its note. */
export const isUnfinished: Expression<SqlBool> = where.and([
  where('televisits.status', 'in', ['live', 'aborted']),
  where('televisits.noted_at', 'is', null),
]);

export function isOverdue(now: number): Expression<SqlBool> {
  const end = where('televisits.starts_at', '+', where('televisits.duration_min', '*', MINUTE));
  const participants = where.selectFrom('call_participants').select('party').whereRef('visit_id', '=', 'televisits.id');
  return where.and([isUnfinished, where(end, '<=', now - NOTE_OVERDUE_AFTER), where.not(where.exists(participants))]);
}
