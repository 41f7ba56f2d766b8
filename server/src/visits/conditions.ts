import { isOver, VISIT_STATUSES } from '@telehf/domain/visits/states';
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';

import type { Tables } from '../db/tables';

const where = expressionBuilder<Tables, 'televisits'>();

/** Scheduled or live. Negated, or SQLite would search everybody's open visits in place of one person's. */
export const isOpen: Expression<SqlBool> = where('televisits.status', 'not in', VISIT_STATUSES.filter(isOver));
