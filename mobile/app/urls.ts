import type { ScreenName } from '@/lib/navigation/screens';

/** Each screen's address. Parameters that a path does not name go into its query. */
export const URLS: Record<ScreenName, string> = {
  SignIn: 'sign-in',
  NewPassword: 'new-password',
  Disclaimer: 'disclaimer',
  Ended: 'ended',

  Settings: 'settings',
  Password: 'settings/password',
  Call: 'call/:id',
  NotFound: '*',

  Today: 'today',
  History: 'history',
  Visits: 'visits',
  Reminders: 'reminders',
  Information: 'information',
  CallTest: 'visits/test',
  Record: 'record',
  Entry: 'entries/:id',
  Sync: 'sync',
  CallRequest: 'call-request',
  Answered: 'questionnaires',
  Questionnaire: 'questionnaires/:id/:date',
  NewReminder: 'reminder/new',
  Reminder: 'reminder/:id',
  Article: 'articles/:id',

  Patients: 'staff/patients',
  Tasks: 'staff/tasks',
  Agenda: 'staff/agenda',
  Cover: 'staff/cover',
  Figures: 'staff/figures',
  Patient: 'staff/patient/:id',
  Alert: 'staff/alert/:id',
  EnterVitals: 'staff/enter-vitals/:id',
  Thresholds: 'staff/thresholds/:id',
  Schedule: 'staff/schedule/:patientId',
  Note: 'staff/note/:id',

  Accounts: 'admin/accounts',
  Audit: 'admin/audit',
  Enrol: 'admin/enrol',
  CorrectEnrolment: 'admin/enrolment/:id',
  NewStaff: 'admin/new-staff',
};
