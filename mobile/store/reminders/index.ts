import { createSelector } from '@reduxjs/toolkit';
import type { DoneMark, ReminderValues } from '@telehf/domain/reminders/schemas';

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

export const saveReminder = (op: 'insert' | 'update', id: string, values: ReminderValues): Thunk<Promise<Saved>> =>
  enqueue({ table: 'reminders', op, record_id: id, payload: values });

export const markReminder = ({ id, title }: ListedReminder, mark: DoneMark): Thunk<Promise<Saved>> =>
  enqueue({ table: 'reminders', op: 'update', record_id: id, payload: { title, mark } });

export const deleteReminder = ({ id, title }: ListedReminder): Thunk<Promise<Saved>> =>
  enqueue({ table: 'reminders', op: 'delete', record_id: id, payload: { title } });
