import {
  doneMark,
  type Reminder,
  reminderEdit,
  type ReminderValues,
  reminderValues,
} from '@telehf/domain/reminders/schemas';
import { afterMark, afterNewTimes } from '@telehf/domain/reminders/ticks';

import type { QueueItem } from '@/lib/sync/item';

export type ListedReminder = ReminderValues & Pick<Reminder, 'id' | 'from_staff' | 'done_times'>;

export function inOrderOfDay<Item extends ReminderValues>(reminders: Iterable<Item>): Item[] {
  const sortKey = ({ times, title }: Item): string => `${times[0]} ${title}`;
  return [...reminders].sort((a, b) => sortKey(a).localeCompare(sortKey(b)));
}

/** The server's reminders with this device's changes laid over them. A refused new one still rings here. */
export function overlayReminders(stored: readonly Reminder[], queue: readonly QueueItem[]): ListedReminder[] {
  const reminders = new Map<string, ListedReminder>(stored.map((reminder) => [reminder.id, reminder]));
  for (const { table, op, state, record_id: id, payload } of queue) {
    if (table !== 'reminders' || state === 'cached' || (state === 'refused' && op !== 'insert')) continue;
    const known = reminders.get(id);
    const values = reminderValues.safeParse(payload).data;
    const mark = doneMark.safeParse(payload.mark).data;

    if (op === 'delete') reminders.delete(id);
    else if (op === 'insert' && values)
      reminders.set(id, known ?? { ...values, id, from_staff: false, done_times: {} });
    else if (known && mark) reminders.set(id, { ...known, done_times: afterMark(known.done_times, known.times, mark) });
    else if (known) {
      const edited = { ...known, ...reminderEdit.safeParse(payload).data };
      reminders.set(id, { ...edited, done_times: afterNewTimes(known.done_times, known.times, edited.times) });
    }
  }
  return inOrderOfDay(reminders.values());
}
