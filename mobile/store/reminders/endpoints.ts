import { REMINDER_ROUTES } from '@telehf/domain/reminders/routes';
import { MAX_PAGE_SIZE } from '@telehf/domain/wire';

import { defineEndpoints } from '@/store/api/define-endpoints';
import { patientTags } from '@/store/core/api';

export const { useRemindersQuery, useAddReminderMutation, useRemoveReminderMutation } = defineEndpoints(
  ({ query, mutation }) => ({
    reminders: query(REMINDER_ROUTES.listReminders, {
      limit: MAX_PAGE_SIZE,
      tags: (input) => ['Reminders', ...patientTags({ id: input.query?.patient_id })],
    }),
    addReminder: mutation(REMINDER_ROUTES.addReminder, { tags: ['Reminders'] }),
    removeReminder: mutation(REMINDER_ROUTES.deleteReminder, { tags: ['Reminders'] }),
  }),
);
