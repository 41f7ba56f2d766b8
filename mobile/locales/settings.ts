import { defineTexts } from './define';

export const settings = defineTexts({
  en: {
    changePassword: 'Change password',
    passwordHint: 'You stay signed in here. Your other devices will ask for the new password.',
    passwordChanged: 'Password changed',
    version: 'Version {{version}}',
    errors: {},
  },
  de: {
    changePassword: 'Passwort ändern',
    passwordHint: 'Hier bleiben Sie angemeldet. Ihre anderen Geräte fragen nach dem neuen Passwort.',
    passwordChanged: 'Passwort geändert',
    version: 'Version {{version}}',
    errors: {},
  },
});
