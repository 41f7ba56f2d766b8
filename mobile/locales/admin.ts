import { defineTexts } from './define';

export const admin = defineTexts({ en: { errors: {} }, de: { errors: {} } });
