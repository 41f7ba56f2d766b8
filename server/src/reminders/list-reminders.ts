import { DONE_DAYS_LISTED, type DoneTimes, type Reminder, type RemindersQuery } from '@telehf/domain/reminders/schemas';
import { toInstant } from '@telehf/domain/time';
import { id, type Page } from '@telehf/domain/wire';

import { addDays } from '../calendar';
import type { Db } from '../db/store';
import type { ReminderRow } from '../db/tables/reminders';
import type { Actor } from '../http/actor';
import { readPage } from '../http/paging';
import { requirePatient, visibleTo } from '../patients/access';
import { loadTicks } from './stored-ticks';
import { editsOf, valuesOf } from './value-columns';

function describeReminder(row: ReminderRow, done_times: DoneTimes): Reminder {
  const values = valuesOf(row);
  const days = Object.entries(done_times);
  const edits = editsOf(row);
  const rescheduledAt = Math.max(edits.times?.madeAt ?? 0, edits.days?.madeAt ?? 0);
  return {
    ...values,
    id: row.id,
    patient_id: row.patient_id,
    created_by: row.created_by,
    from_staff: row.from_staff === 1,
    done_times,
    done_dates: days.filter(([, ticked]) => values.times.every((time) => ticked.includes(time))).map(([date]) => date),
    done_until: Object.fromEntries(days.flatMap(([date, ticked]) => ticked.slice(-1).map((time) => [date, time]))),
    rescheduled_at: rescheduledAt ? toInstant(rescheduledAt) : null,
  };
}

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
  const ticks = await loadTicks(db, ids, addDays(today, -DONE_DAYS_LISTED));
  const items = rows.map((row) => describeReminder(row, ticks.get(row.id) ?? {}));
  return { items, next };
}
