import { defineTexts } from './define';

export const information = defineTexts({ en: { errors: {} }, de: { errors: {} } });
