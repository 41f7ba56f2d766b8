import { defineTexts } from './define';

export const questionnaires = defineTexts({ en: { errors: {} }, de: { errors: {} } });
