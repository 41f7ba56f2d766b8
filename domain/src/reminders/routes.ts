import { ROLES } from '../accounts/roles';
import { routes } from '../route';
import { changeStamp, writeReply } from '../vitals/schemas';
import { pageOf } from '../wire';
import { newReminderBody, newReminderReply, reminder, reminderChangeBody, remindersQuery } from './schemas';

const BY_PATIENT = { roles: ['patient'], about: 'one patient', openDuring: 'queue' } as const;
const BY_EITHER_SIDE = { ...BY_PATIENT, roles: ['patient', 'assistant'] } as const;

export const REMINDER_ROUTES = routes({
  listReminders: {
    method: 'GET',
    path: '/reminders',
    roles: ROLES,
    about: 'patients',
    query: remindersQuery,
    reply: pageOf(reminder),
  },
  addReminder: {
    method: 'POST',
    path: '/reminders',
    ...BY_EITHER_SIDE,
    body: newReminderBody,
    reply: newReminderReply,
  },
  changeReminder: {
    method: 'PATCH',
    path: '/reminders/:id',
    ...BY_PATIENT,
    body: reminderChangeBody,
    reply: writeReply,
  },
  deleteReminder: {
    method: 'DELETE',
    path: '/reminders/:id',
    ...BY_EITHER_SIDE,
    query: changeStamp,
    reply: writeReply,
  },
});
