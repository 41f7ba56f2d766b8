import { DONE_DAYS_LISTED, type Reminder, type RemindersQuery } from '@telehf/domain/reminders/schemas';
import { id, type Page } from '@telehf/domain/wire';

import { addDays } from '../calendar';
import type { Db } from '../db/store';
import type { Actor } from '../http/actor';
import { readPage } from '../http/paging';
import { requirePatient, visibleTo } from '../patients/access';
import { valuesOf } from './value-columns';

export async function listReminders(
  db: Db,
  actor: Actor,
  query: RemindersQuery,
  today: string,
): Promise<Page<Reminder>> {
  let reminders = db
    .selectFrom('reminders')
    .innerJoin('patients', 'patients.id', 'reminders.patient_id')
    .selectAll('reminders')
    .where(visibleTo(actor))
    .where('reminders.deleted', '=', 0);
  if (query.patient_id) {
    await requirePatient(db, query.patient_id, actor);
    reminders = reminders.where('reminders.patient_id', '=', query.patient_id);
  }
  const { items: rows, next } = await readPage(reminders, query, [['reminders.id', id]]);
  if (rows.length === 0) return { items: [], next: null };

  const ids = rows.map((row) => row.id);
  const marks = await db
    .selectFrom('reminder_marks')
    .selectAll()
    .where('reminder_id', 'in', ids)
    .where('date', '>=', addDays(today, -DONE_DAYS_LISTED))
    .orderBy('date')
    .execute();
  const doneUntil = new Map<string, Reminder['done_until']>();
  for (const { reminder_id, date, until } of marks)
    doneUntil.set(reminder_id, { ...doneUntil.get(reminder_id), [date]: until });

  const items = rows.map((row): Reminder => {
    const done_until = doneUntil.get(row.id) ?? {};
    return {
      ...row,
      ...valuesOf(row),
      from_staff: row.from_staff === 1,
      done_dates: Object.keys(done_until),
      done_until,
    };
  });
  return { items, next };
}
