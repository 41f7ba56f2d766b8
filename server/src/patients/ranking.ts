import { RANK } from '@telehf/domain/alerts/ranking';
import type { Dashboard, DashboardQuery, PatientsQuery, Urgency } from '@telehf/domain/patients/schemas';
import { type Page, text } from '@telehf/domain/wire';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import * as z from 'zod';

import { summariseAlerts } from '../alerts/present';
import { alertsVisibleTo } from '../alerts/queries';
import type { Db } from '../db/store';
import type { Tables } from '../db/tables';
import type { PatientRow } from '../db/tables/patients';
import type { Actor } from '../http/actor';
import { readCursor, toPage } from '../http/paging';
import { visibleTo } from './access';
import { findCandidates, matchesSearch } from './search';

const RANK_OF: Record<Urgency, number> = { high: RANK.openHigh, low: RANK.openLow, escalated: RANK.escalated };
const LATEST_HIGH_ALERTS = 5;
const rankingKey = z.tuple([z.literal(Object.values(RANK)), z.int(), text(64)]);
const where = expressionBuilder<Tables, 'patients'>();

function inScope(actor: Actor, { region, assistant_id }: DashboardQuery): Expression<SqlBool> {
  return where.and([visibleTo(actor), where.and({ region, assistant_id })]);
}

/** A page in the dashboard's order. Once their alerts are handled, former participants show only in a search. */
export async function rankPatients(db: Db, actor: Actor, query: PatientsQuery): Promise<Page<PatientRow>> {
  const after = readCursor(query.cursor, rankingKey);
  const conditions = [inScope(actor, query), matchesSearch('patients', query.q)];
  if (!query.q) conditions.push(where.or([where('status', '!=', 'ended'), where('rank', '<', RANK.none)]));
  if (query.urgency) conditions.push(where('rank', '=', RANK_OF[query.urgency]));
  if (after) conditions.push(where(where.refTuple('rank', 'waiting_since', 'code'), '>', where.tuple(...after)));

  const candidates = await findCandidates(db, query.q);
  // A cross join makes SQLite start from the candidates, and not from an index that is already in order.
  const source = candidates
    ? db
        .selectFrom(candidates.as('found'))
        .crossJoin('patients')
        .whereRef('patients.id', '=', 'found.patient_id')
        .selectAll('patients')
    : db.selectFrom('patients').selectAll();
  const rows = await db
    .selectFrom(source.$castTo<PatientRow>().as('patients'))
    .selectAll()
    .where(where.and(conditions))
    .orderBy('rank')
    .orderBy('waiting_since')
    .orderBy('code')
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, query.limit, (row) => [row.rank, row.waiting_since, row.code]);
}

export async function describeDashboard(db: Db, actor: Actor, query: DashboardQuery): Promise<Dashboard> {
  const ranks = await db
    .selectFrom('patients')
    .select(({ fn }) => ['rank', fn.countAll<number>().as('count')])
    .where(inScope(actor, query))
    .where('rank', '<', RANK.none)
    .groupBy('rank')
    .execute();
  const countOf = (urgency: Urgency): number => ranks.find(({ rank }) => rank === RANK_OF[urgency])?.count ?? 0;

  const rows = await alertsVisibleTo(db, actor)
    .innerJoin('profiles', 'profiles.id', 'patients.profile_id')
    .select(['code', 'display_name'])
    // A literal, since a parameter would rule out the partial index.
    .where('alerts.status', '=', sql.lit('open' as const))
    .where('severity', '=', 'high')
    .orderBy('triggered_at', 'desc')
    .limit(LATEST_HIGH_ALERTS)
    .execute();
  const alerts = await summariseAlerts(db, rows);
  return {
    counts: { high: countOf('high'), low: countOf('low'), escalated: countOf('escalated') },
    latest_high: rows.flatMap(({ patient_id: id, code, display_name }, index) =>
      alerts[index] ? { ...alerts[index], patient: { id, code, display_name } } : [],
    ),
  };
}
