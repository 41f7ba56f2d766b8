import { defineTexts } from './define';

export const settings = defineTexts({
  en: {
    changePassword: 'Change password',
    passwordHint: 'You stay signed in here. Your other devices will ask for the new password.',
    passwordChanged: 'Password changed',
    notifications: 'Notifications',
    notificationsHint: 'For your reminders and televisits',
    notificationsForStaff:
      'They tell the care team of a new high alert or task while TeleHF is open, and name no patient.',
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
    notificationsForStaff:
      'Sie melden dem Betreuungsteam neue hohe Alarme und Aufgaben, solange TeleHF geöffnet ist, und nennen keine Patienten.',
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
