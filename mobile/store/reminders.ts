import { createSelector } from '@reduxjs/toolkit';
import type { DoneMark, ReminderValues } from '@telehf/domain/reminders/schemas';

import { type ListedReminder, overlayReminders } from '@/lib/reminders/overlay';
import { remindersSource } from '@/lib/reminders/sources';

import type { RootState } from './reducer';
import { selectCached } from './selectors';
import { enqueue } from './sync';

export const selectReminders = createSelector(
  [(state: RootState) => selectCached(state, remindersSource), (state: RootState) => state.sync.items],
  (cached, queue) => overlayReminders(cached ?? [], queue),
);

export async function saveReminder(op: 'insert' | 'update', id: string, values: ReminderValues): Promise<void> {
  await enqueue({ table: 'reminders', op, record_id: id, payload: values });
}

export async function markReminder({ id, title }: ListedReminder, mark: DoneMark): Promise<void> {
  await enqueue({ table: 'reminders', op: 'update', record_id: id, payload: { title, mark } });
}

export async function deleteReminder({ id, title }: ListedReminder): Promise<void> {
  await enqueue({ table: 'reminders', op: 'delete', record_id: id, payload: { title } });
}
