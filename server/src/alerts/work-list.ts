import type { Task } from '@telehf/domain/alerts/schemas';
import { toInstant } from '@telehf/domain/time';
import { id, type Page, type PageQuery } from '@telehf/domain/wire';
import { sql } from 'kysely';
import * as z from 'zod';

import type { Moment } from '../calendar';
import type { Db, Tx } from '../db/store';
import type { Actor } from '../http/actor';
import { conflict, notFound } from '../http/errors';
import { readPage } from '../http/paging';
import { announceChange, lockPatient, visibleTo } from '../patients/access';
import { summariseAlerts } from './present';
import { requireAlert } from './queries';
import { takeStep } from './steps';

const priority = sql<number>`case when alerts.severity = 'high' then 0 else 1 end`;

/** The open tasks: those of high alerts first, then the longest-waiting. */
export async function listTasks(db: Db, actor: Actor, page: PageQuery): Promise<Page<Task>> {
  const query = db
    .selectFrom('tasks')
    .innerJoin('patients', 'patients.id', 'tasks.patient_id')
    .innerJoin('profiles as patient', 'patient.id', 'patients.profile_id')
    .innerJoin('profiles as author', 'author.id', 'tasks.created_by')
    .leftJoin('alerts', 'alerts.id', 'tasks.alert_id')
    .selectAll('tasks')
    .select(['code', 'patient.display_name', 'author.display_name as author_name'])
    .where(visibleTo(actor))
    .where('closed_at', 'is', null);
  const { items, next } = await readPage(query, page, [
    [priority, z.literal([0, 1])],
    ['tasks.created_at', z.int()],
    ['tasks.id', id],
  ]);

  const alertIds = items.flatMap((row) => row.alert_id ?? []);
  const alertRows =
    alertIds.length > 0 ? await db.selectFrom('alerts').selectAll().where('id', 'in', alertIds).execute() : [];
  const alerts = await summariseAlerts(db, alertRows);
  return {
    next,
    items: items.map((row) => ({
      ...row,
      patient: { id: row.patient_id, code: row.code, display_name: row.display_name },
      alert: alerts.find((alert) => alert.id === row.alert_id) ?? null,
      created_by: { id: row.created_by, display_name: row.author_name },
      created_at: toInstant(row.created_at),
    })),
  };
}

/** Completing an alert's task closes the alert. */
export async function completeTask(
  tx: Tx,
  actor: Actor,
  taskId: string,
  comment: string,
  moment: Moment,
): Promise<void> {
  const task = await tx.db
    .selectFrom('tasks')
    .innerJoin('patients', 'patients.id', 'tasks.patient_id')
    .select(['patient_id', 'alert_id'])
    .where('tasks.id', '=', taskId)
    .where(visibleTo(actor))
    .executeTakeFirstOrThrow(() => notFound('task'));
  const patient = await lockPatient(tx, task.patient_id, actor);
  await tx.db
    .updateTable('tasks')
    .set({ closed_at: moment.now, closed_by: actor.id, comment })
    .where('id', '=', taskId)
    .where('closed_at', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => conflict('task_closed', 'The task has already been closed'));

  if (!task.alert_id) return announceChange(tx, patient);
  const alert = await requireAlert(tx.db, task.alert_id, actor);
  await takeStep(tx, patient, alert, { status: 'closed', taken_by: actor.id, comment }, moment);
}
