import { createSelector } from '@reduxjs/toolkit';
import type { Dose } from '@telehf/domain/reminders/schedule';
import { REMINDER_FIELDS, type ReminderValues } from '@telehf/domain/reminders/schemas';

import { type ListedReminder, overlayReminders } from '@/lib/reminders/overlay';
import type { Saved } from '@/lib/sync/save';
import type { RootState, Thunk } from '@/store/core';
import { enqueue } from '@/store/sync';
import { selectCached } from '@/store/sync/slices';
import { remindersSource } from '@/store/sync/sources';

export const selectReminders = createSelector(
  [(state: RootState) => selectCached(state, remindersSource), (state: RootState) => state.sync.items],
  (cached, queue) => overlayReminders(cached ?? [], queue),
);

export const addReminder = (id: string, values: ReminderValues): Thunk<Promise<Saved>> =>
  enqueue({ table: 'reminders', op: 'insert', record_id: id, payload: values });

/** Sends only what differs from what the form `opened` with, so that another device's edit of the rest stands. */
export function editReminder(opened: ListedReminder, values: ReminderValues): Thunk<Promise<Saved>> {
  const changed = REMINDER_FIELDS.filter((field) => String(values[field]) !== String(opened[field]));
  const payload = { ...Object.fromEntries(changed.map((field) => [field, values[field]])), label: values.title };
  return enqueue({ table: 'reminders', op: 'update', record_id: opened.id, payload });
}

export const toggleDose = ({ id, title }: ListedReminder, { date, time, isDone }: Dose): Thunk<Promise<Saved>> =>
  enqueue({ table: 'reminders', op: 'update', record_id: id, payload: { title, mark: { date, time, done: !isDone } } });

export const deleteReminder = ({ id, title }: ListedReminder): Thunk<Promise<Saved>> =>
  enqueue({ table: 'reminders', op: 'delete', record_id: id, payload: { title } });
