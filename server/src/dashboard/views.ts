import { RANK } from '@telehf/domain/alerts/ranking';
import type { PatientView } from '@telehf/domain/dashboard/schemas';
import { text } from '@telehf/domain/wire';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import * as z from 'zod';

import { dateAt, type Moment } from '../calendar';
import type { Db } from '../db/store';
import type { Tables } from '../db/tables';
import { unendedStays } from '../hospital-stays/pause';
import type { SortKey } from '../http/paging';

const where = expressionBuilder<Tables, 'patients'>();
/** A literal, since a parameter would rule out the partial index. */
const takesPart = where('status', '!=', sql.lit('ended' as const));
const hasAlert = where('rank', '<', RANK.none);

const BY_CODE = ['code', text(64)] as const;
const RANKED = [['rank', z.literal(Object.values(RANK))], ['waiting_since', z.int()], BY_CODE] as const;

interface View {
  holds: Expression<SqlBool>;
  order: SortKey<Tables, 'patients'>;
}

export function isRecheckDue({ now, timeZone }: Moment): Expression<SqlBool> {
  return where('recheck_on', '<=', dateAt(now, timeZone));
}

/** Who stands in each view, and in which order. With no alert or recheck left, former participants show only in a search. */
export function viewsAt(db: Db, { now, timeZone }: Moment, isSearch: boolean): Record<PatientView, View> {
  const today = dateAt(now, timeZone);
  const admitted = unendedStays(db).clearSelect().select('patient_id').where('admitted_on', '<=', today);
  const excused = admitted.where('expected_until', '>=', today);
  return {
    alerts: { holds: hasAlert, order: RANKED },
    watching: { holds: where('recheck_on', 'is not', null), order: [['recheck_on', text(10)], BY_CODE] },
    worsening: {
      holds: where.and([takesPart, where('worsening_from', '<=', now)]),
      order: [['worsening_from', z.int()], BY_CODE],
    },
    not_reported: {
      holds: where.and([takesPart, where('reported_on', '<', today), where('id', 'not in', excused)]),
      order: [['reported_on', text(10)], BY_CODE],
    },
    in_hospital: { holds: where.and([takesPart, where('id', 'in', admitted)]), order: [BY_CODE] },
    all: { holds: isSearch ? where.and([]) : where.or([takesPart, hasAlert]), order: RANKED },
  };
}
