import { defineTexts } from './define';

export const reminders = defineTexts({ en: { errors: {} }, de: { errors: {} } });
