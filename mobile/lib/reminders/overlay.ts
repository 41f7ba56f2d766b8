import { doneMark, type Reminder, type ReminderValues, reminderValues } from '@telehf/domain/reminders/schemas';

import type { QueueItem } from '@/lib/sync/item';

export type ListedReminder = ReminderValues & Pick<Reminder, 'id' | 'from_staff' | 'done_until'>;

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
      reminders.set(id, known ?? { ...values, id, from_staff: false, done_until: {} });
    else if (known && mark) {
      const { [mark.date]: _replaced, ...others } = known.done_until;
      reminders.set(id, { ...known, done_until: mark.done ? { ...others, [mark.date]: mark.until } : others });
    } else if (known) reminders.set(id, { ...known, ...values });
  }
  return inOrderOfDay(reminders.values());
}
