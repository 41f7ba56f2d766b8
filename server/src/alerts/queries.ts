import type { AlertDetail, alertsQuery, AlertStep, AlertSummary } from '@telehf/domain/alerts/schemas';
import { toInstant } from '@telehf/domain/time';
import { id, type Page } from '@telehf/domain/wire';
import type { SelectQueryBuilder } from 'kysely';
import type * as z from 'zod';

import { personOrNull } from '../accounts/person';
import type { Db } from '../db/store';
import type { Tables } from '../db/tables';
import type { AlertRow } from '../db/tables/alerts';
import type { Actor } from '../http/actor';
import { notFound } from '../http/errors';
import { readPage } from '../http/paging';
import { requirePatient, visibleTo } from '../patients/access';
import { loadChangedEntries, presentTrigger, summariseAlerts } from './present';

const TRIGGERS_SHOWN = 100;

export function alertsVisibleTo(db: Db, actor: Actor): SelectQueryBuilder<Tables, 'alerts' | 'patients', AlertRow> {
  return db
    .selectFrom('alerts')
    .innerJoin('patients', 'patients.id', 'alerts.patient_id')
    .selectAll('alerts')
    .where(visibleTo(actor));
}

export function requireAlert(db: Db, alertId: string, actor: Actor): Promise<AlertRow> {
  return alertsVisibleTo(db, actor)
    .where('alerts.id', '=', alertId)
    .executeTakeFirstOrThrow(() => notFound('alert'));
}

/** Newest first. */
export async function listAlerts(
  db: Db,
  actor: Actor,
  query: z.infer<typeof alertsQuery>,
): Promise<Page<AlertSummary>> {
  let alerts = alertsVisibleTo(db, actor);
  if (query.patient_id) {
    await requirePatient(db, query.patient_id, actor);
    alerts = alerts.where('patient_id', '=', query.patient_id);
  }
  if (query.status) alerts = alerts.where('alerts.status', '=', query.status);
  const { items, next } = await readPage(alerts, query, [['alerts.id', id]], 'desc');
  return { items: await summariseAlerts(db, items), next };
}

async function historyOf(db: Db, alert: AlertRow): Promise<AlertStep[]> {
  const rows = await db
    .selectFrom('alert_steps')
    .leftJoin('profiles as actor', 'actor.id', 'taken_by')
    .leftJoin('profiles as assistant', 'assistant.id', 'assistant_id')
    .selectAll('alert_steps')
    .select(['actor.display_name as actor_name', 'assistant.display_name as assistant_name'])
    .where('alert_id', '=', alert.id)
    .orderBy('revision')
    .execute();
  return [
    {
      status: 'open',
      at: toInstant(alert.created_at),
      by: null,
      comment: null,
      assistant: null,
      paused_until: null,
      recheck_on: null,
    },
    ...rows.map((row) => ({
      ...row,
      at: toInstant(row.taken_at),
      by: personOrNull(row.taken_by, row.actor_name),
      assistant: personOrNull(row.assistant_id, row.assistant_name),
    })),
  ];
}

/** The alert is read before its triggers, so its revision never stands for one that the answer lacks. */
export async function describeAlert(db: Db, alertId: string, actor: Actor): Promise<AlertDetail> {
  const alert = await requireAlert(db, alertId, actor);
  const [summary] = await summariseAlerts(db, [alert]);
  if (!summary) throw notFound('alert');
  const triggers = await db
    .selectFrom('alert_triggers')
    .selectAll()
    .select(({ fn }) => fn.countAll<number>().over().as('total'))
    .where('alert_id', '=', alert.id)
    .orderBy('measured_at', 'desc')
    .orderBy('id', 'desc')
    .limit(TRIGGERS_SHOWN)
    .execute();
  const changed = await loadChangedEntries(db, triggers);
  return {
    ...summary,
    triggers: triggers.map((trigger) => presentTrigger(alert, trigger, changed)),
    trigger_count: triggers[0]?.total ?? 0,
    history: await historyOf(db, alert),
  };
}
