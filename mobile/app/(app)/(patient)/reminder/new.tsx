export { ReminderScreen as default } from '@/components/reminders/reminder-screen';
