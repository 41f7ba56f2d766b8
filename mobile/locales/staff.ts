import { defineTexts } from './define';
import { staffInGerman } from './staff-de';
import { staffInEnglish } from './staff-en';

export const staff = defineTexts({ en: staffInEnglish, de: staffInGerman });
