import { RANK } from '@telehf/domain/alerts/ranking';
import {
  type Dashboard,
  type DashboardQuery,
  MOST_COUNTED,
  PATIENT_VIEWS,
  type PatientsQuery,
  type Urgency,
} from '@telehf/domain/dashboard/schemas';
import type { Page } from '@telehf/domain/wire';
import { type Expression, expressionBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';

import { isOpenAndHigh } from '../alerts/open-high';
import { summariseAlerts } from '../alerts/present';
import { alertsVisibleTo } from '../alerts/queries';
import type { Moment } from '../calendar';
import type { Db } from '../db/store';
import type { Tables } from '../db/tables';
import type { PatientRow } from '../db/tables/patients';
import type { Actor } from '../http/actor';
import { readPage } from '../http/paging';
import { visibleTo } from '../patients/access';
import { matchesSearch } from '../patients/search';
import { isRecheckDue, viewsAt } from './views';

const RANK_OF: Record<Urgency, number> = { high: RANK.openHigh, low: RANK.openLow, escalated: RANK.escalated };
const LATEST_HIGH_ALERTS = 5;
const where = expressionBuilder<Tables, 'patients'>();

type Matching = SelectQueryBuilder<Tables, 'patients', object>;

/** Whom the actor may see, within the search and the filters. The list and its counts both start here. */
function selectMatching(db: Db, actor: Actor, { region, assistant_id, q }: DashboardQuery): Matching {
  const conditions = [visibleTo(actor), where.and({ region, assistant_id }), matchesSearch('patients', q)];
  return db.selectFrom('patients').where(where.and(conditions));
}

export function rankPatients(db: Db, actor: Actor, query: PatientsQuery, moment: Moment): Promise<Page<PatientRow>> {
  const { holds, order } = viewsAt(db, moment, Boolean(query.q))[query.view ?? 'all'];
  let patients = selectMatching(db, actor, query).where(holds);
  if (query.urgency) patients = patients.where('rank', '=', RANK_OF[query.urgency]);
  return readPage(patients.selectAll(), query, order);
}

async function countViews(
  db: Db,
  patients: Matching,
  query: DashboardQuery,
  moment: Moment,
): Promise<Pick<Dashboard, 'views' | 'rechecks_due'>> {
  const views = viewsAt(db, moment, Boolean(query.q));
  const count = (holds: Expression<SqlBool>) =>
    db
      .selectFrom(patients.select('code').where(holds).limit(MOST_COUNTED).as('counted'))
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .$asScalar();
  const { rechecks_due, ...counts } = await db
    .selectNoFrom([
      count(isRecheckDue(moment)).as('rechecks_due'),
      ...PATIENT_VIEWS.map((view) => count(views[view].holds).as(view)),
    ])
    .executeTakeFirstOrThrow();
  return { views: counts, rechecks_due };
}

export async function describeDashboard(
  db: Db,
  actor: Actor,
  query: DashboardQuery,
  moment: Moment,
): Promise<Dashboard> {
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
    ...(await countViews(db, patients, query, moment)),
    counts: { high: countOf('high'), low: countOf('low'), escalated: countOf('escalated') },
    latest_high: rows.flatMap(({ patient_id: id, code, display_name }, index) =>
      alerts[index] ? { ...alerts[index], patient: { id, code, display_name } } : [],
    ),
  };
}
