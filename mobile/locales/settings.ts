import { defineTexts } from './define';

export const settings = defineTexts({
  en: {
    changePassword: 'Change password',
    passwordHint: 'You stay signed in here. Your other devices will ask for the new password.',
    passwordChanged: 'Password changed',
    notifications: 'Notifications',
    notificationsHint: 'For your reminders and televisits',
    notificationsForStaff: 'Only patients need them. Your alerts appear in the app.',
    permission: {
      allowed: 'Allowed',
      unasked: 'Not allowed yet',
      denied: 'Blocked',
      unsupported: 'Not available here',
    },
    alarms: 'Reminders on time',
    version: 'Version {{version}}',
    errors: {},
  },
  de: {
    changePassword: 'Passwort ändern',
    passwordHint: 'Hier bleiben Sie angemeldet. Ihre anderen Geräte fragen nach dem neuen Passwort.',
    passwordChanged: 'Passwort geändert',
    notifications: 'Mitteilungen',
    notificationsHint: 'Für Ihre Erinnerungen und Televisiten',
    notificationsForStaff: 'Nur für Patientinnen und Patienten nötig. Ihre Alarme erscheinen in der App.',
    permission: {
      allowed: 'Erlaubt',
      unasked: 'Noch nicht erlaubt',
      denied: 'Blockiert',
      unsupported: 'Hier nicht verfügbar',
    },
    alarms: 'Pünktlich erinnern',
    version: 'Version {{version}}',
    errors: {},
  },
});
