import { defineTexts } from './define';

export const visits = defineTexts({ en: { errors: {} }, de: { errors: {} } });
