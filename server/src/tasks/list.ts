import type { Task, TasksQuery } from '@telehf/domain/tasks/schemas';
import { toInstant, toOptionalInstant } from '@telehf/domain/time';
import { date, id, type Page } from '@telehf/domain/wire';
import { sql } from 'kysely';
import * as z from 'zod';

import { loadPeople } from '../accounts/people';
import { summariseAlerts } from '../alerts/present';
import { dateAt, type Moment } from '../calendar';
import type { Db } from '../db/store';
import type { TaskRow } from '../db/tables/alerts';
import type { Actor } from '../http/actor';
import { readPage } from '../http/paging';
import { requirePatient, visibleTo } from '../patients/access';

const priority = sql<number>`case when alerts.severity = 'high' then 0 else 1 end`;

type ListedRow = TaskRow & { code: string; profile_id: string; assistant_id: string; ended_at: number | null };

/** Open tasks: those of high alerts first, then by due date. Closed ones: the latest first. */
function readTasks(
  db: Db,
  actor: Actor,
  { status, patient_id, created_by, ...page }: TasksQuery,
): Promise<Page<ListedRow>> {
  const tasks = db
    .selectFrom('tasks')
    .innerJoin('patients', 'patients.id', 'tasks.patient_id')
    .leftJoin('alerts', 'alerts.id', 'tasks.alert_id')
    .selectAll('tasks')
    .select(['code', 'profile_id', 'assistant_id', 'ended_at'])
    .where(visibleTo(actor))
    .where((task) => task.and({ 'tasks.patient_id': patient_id, created_by }));
  const byId = ['tasks.id', id] as const;
  return status === 'closed'
    ? readPage(tasks.where('closed_at', 'is not', null), page, [['closed_at', z.int()], byId], 'desc')
    : readPage(tasks.where('closed_at', 'is', null), page, [
        [priority, z.literal([0, 1])],
        ['due_on', date],
        ['tasks.created_at', z.int()],
        byId,
      ]);
}

export async function listTasks(db: Db, actor: Actor, query: TasksQuery, moment: Moment): Promise<Page<Task>> {
  if (query.patient_id) await requirePatient(db, query.patient_id, actor);
  const { items, next } = await readTasks(db, actor, query);
  if (items.length === 0) return { items: [], next };

  const ids = items.map((row) => row.id);
  const alertIds = db.selectFrom('tasks').select('alert_id').where('id', 'in', ids);
  const alerts = await summariseAlerts(
    db,
    await db.selectFrom('alerts').selectAll().where('id', 'in', alertIds).execute(),
  );
  const attempts = await db
    .selectFrom('notes')
    .select(({ fn }) => ['task_id', fn.countAll<number>().as('count'), fn.max('created_at').as('last_at')])
    .where('task_id', 'in', ids)
    .where('kind', '=', 'not_reached')
    .groupBy('task_id')
    .execute();
  const personOf = await loadPeople(
    db,
    items.flatMap((row) => [row.profile_id, row.assistant_id, row.created_by, row.closed_by]),
  );
  const today = dateAt(moment.now, moment.timeZone);

  function present(row: ListedRow): Task {
    const tried = attempts.find(({ task_id }) => task_id === row.id);
    return {
      ...row,
      patient: { ...personOf(row.profile_id), id: row.patient_id, code: row.code },
      has_patient_ended: row.ended_at !== null,
      assistant: personOf(row.assistant_id),
      alert: alerts.find((alert) => alert.id === row.alert_id) ?? null,
      is_overdue: row.closed_at === null && row.due_on < today,
      not_reached: tried ? { count: tried.count, last_at: toInstant(tried.last_at) } : null,
      created_by: personOf(row.created_by),
      created_at: toInstant(row.created_at),
      closed_by: row.closed_by ? personOf(row.closed_by) : null,
      closed_at: toOptionalInstant(row.closed_at),
    };
  }
  return { items: items.map(present), next };
}
