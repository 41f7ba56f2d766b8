import { defineTexts } from './define';

export const settings = defineTexts({ en: { errors: {} }, de: { errors: {} } });
