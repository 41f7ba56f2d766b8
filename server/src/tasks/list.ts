import type { Task } from '@telehf/domain/alerts/schemas';
import { toInstant } from '@telehf/domain/time';
import { date, id, type Page, type PageQuery } from '@telehf/domain/wire';
import { sql } from 'kysely';
import * as z from 'zod';

import { summariseAlerts } from '../alerts/present';
import type { Db } from '../db/store';
import type { Actor } from '../http/actor';
import { readPage } from '../http/paging';
import { visibleTo } from '../patients/access';

const priority = sql<number>`case when alerts.severity = 'high' then 0 else 1 end`;

/** The open tasks: those of high alerts first, then by due date. */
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
    ['due_on', date],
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
