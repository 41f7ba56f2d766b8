import type { NewReminderBody, Reminder } from '@telehf/domain/reminders/schemas';
import { MAX_PAGE_SIZE, type Page } from '@telehf/domain/wire';

import { inOrderOfDay } from '@/lib/reminders/overlay';

import { api } from '../api';
import { patientTag } from './patients';

export const { usePatientRemindersQuery, useAddReminderMutation, useRemoveReminderMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    patientReminders: build.query<Reminder[], string>({
      query: (patient_id) => ({ url: '/reminders', params: { patient_id, limit: MAX_PAGE_SIZE } }),
      transformResponse: (page: Page<Reminder>) => inOrderOfDay(page.items),
      providesTags: (_reminders, _error, patientId) => ['Reminders', patientTag(patientId)],
    }),
    addReminder: build.mutation<unknown, NewReminderBody>({
      query: (body) => ({ method: 'POST', url: '/reminders', body }),
      invalidatesTags: ['Reminders'],
    }),
    removeReminder: build.mutation<unknown, string>({
      query: (id) => ({ method: 'DELETE', url: `/reminders/${id}` }),
      invalidatesTags: ['Reminders'],
    }),
  }),
});
