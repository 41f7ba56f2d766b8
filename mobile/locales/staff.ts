import { defineTexts } from './define';

export const staff = defineTexts({ en: { errors: {} }, de: { errors: {} } });
