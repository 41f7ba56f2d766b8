import type { DoneTimes } from '@telehf/domain/reminders/schemas';

import type { Db } from '../db/store';

/** Each reminder's ticks from `firstDate` on, oldest first. */
export async function loadTicks(db: Db, ids: string[], firstDate: string): Promise<Map<string, DoneTimes>> {
  const marks = await db
    .selectFrom('reminder_marks')
    .selectAll()
    .where('reminder_id', 'in', ids)
    .where('date', '>=', firstDate)
    .orderBy('date')
    .execute();
  const ticks = new Map<string, DoneTimes>();
  for (const { reminder_id, date, times } of marks)
    ticks.set(reminder_id, Object.assign(ticks.get(reminder_id) ?? {}, { [date]: times.split(',') }));
  return ticks;
}

/** Stores what `revise` makes of a reminder's ticks from `firstDate` on. */
export async function reviseTicks(
  db: Db,
  reminder_id: string,
  firstDate: string,
  revise: (ticks: DoneTimes) => DoneTimes,
): Promise<void> {
  const before = (await loadTicks(db, [reminder_id], firstDate)).get(reminder_id) ?? {};
  for (const [date, ticked] of Object.entries(revise(before))) {
    const times = ticked.join();
    if (times === before[date]?.join()) continue;
    await db.deleteFrom('reminder_marks').where('reminder_id', '=', reminder_id).where('date', '=', date).execute();
    if (times) await db.insertInto('reminder_marks').values({ reminder_id, date, times }).execute();
  }
}
