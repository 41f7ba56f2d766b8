import { RANK } from '@telehf/domain/alerts/ranking';
import type { Dashboard, DashboardQuery, PatientsQuery, Urgency } from '@telehf/domain/dashboard/schemas';
import { type Page, text } from '@telehf/domain/wire';
import { expressionBuilder, type SelectQueryBuilder } from 'kysely';
import * as z from 'zod';

import { isOpenAndHigh } from '../alerts/open-high';
import { summariseAlerts } from '../alerts/present';
import { alertsVisibleTo } from '../alerts/queries';
import type { Db } from '../db/store';
import type { Tables } from '../db/tables';
import type { PatientRow } from '../db/tables/patients';
import type { Actor } from '../http/actor';
import { readPage } from '../http/paging';
import { visibleTo } from '../patients/access';
import { matchesSearch } from '../patients/search';

const RANK_OF: Record<Urgency, number> = { high: RANK.openHigh, low: RANK.openLow, escalated: RANK.escalated };
const LATEST_HIGH_ALERTS = 5;
const where = expressionBuilder<Tables, 'patients'>();

type Matching = SelectQueryBuilder<Tables, 'patients', object>;

/** Whom the actor may see, within the search and the filters. The list and its counts both start here. */
function selectMatching(db: Db, actor: Actor, { region, assistant_id, q }: DashboardQuery): Matching {
  const conditions = [visibleTo(actor), where.and({ region, assistant_id }), matchesSearch('patients', q)];
  return db.selectFrom('patients').where(where.and(conditions));
}

/** A page in the dashboard's order. Once their alerts are handled, former participants show only in a search. */
export function rankPatients(db: Db, actor: Actor, query: PatientsQuery): Promise<Page<PatientRow>> {
  let patients = selectMatching(db, actor, query);
  if (!query.q) patients = patients.where(where.or([where('status', '!=', 'ended'), where('rank', '<', RANK.none)]));
  if (query.urgency) patients = patients.where('rank', '=', RANK_OF[query.urgency]);
  return readPage(patients.selectAll(), query, [
    ['rank', z.literal(Object.values(RANK))],
    ['waiting_since', z.int()],
    ['code', text(64)],
  ]);
}

export async function describeDashboard(db: Db, actor: Actor, query: DashboardQuery): Promise<Dashboard> {
  const patients = selectMatching(db, actor, query);
  const ranks = await patients
    .select(({ fn }) => ['rank', fn.countAll<number>().as('count')])
    .where('rank', '<', RANK.none)
    .groupBy('rank')
    .execute();
  const countOf = (urgency: Urgency): number => ranks.find(({ rank }) => rank === RANK_OF[urgency])?.count ?? 0;

  const rows = await alertsVisibleTo(db, actor)
    .innerJoin('profiles', 'profiles.id', 'patients.profile_id')
    .select(['code', 'display_name'])
    .where(isOpenAndHigh)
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
