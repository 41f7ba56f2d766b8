import type { Language } from '@telehf/domain/accounts/session';
import type { ErrorBody } from '@telehf/domain/wire';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { SHARED_TEXTS } from '@/locales';
import type { STAFF_TEXTS } from '@/locales/staff-index';

type Subjects = typeof SHARED_TEXTS & typeof STAFF_TEXTS;
type Texts = { [Name in keyof Subjects]: Subjects[Name]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts; errors: Record<string, string> };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {},
  lng: 'en',
  initAsync: false,
  // React escapes, and nothing that a user typed is read as a placeholder.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export function addTexts(subjects: Record<string, Record<Language, { errors: object }>>): void {
  for (const [name, subject] of Object.entries(subjects)) {
    for (const [language, texts] of Object.entries(subject)) {
      i18n.addResourceBundle(language, 'translation', { [name]: texts });
      i18n.addResourceBundle(language, 'errors', texts.errors);
    }
  }
}

addTexts(SHARED_TEXTS);

/** An error in the user's language. A code that this release does not know shows the server's own words. */
export function errorText(
  { error, message, audience }: Pick<ErrorBody, 'error'> & Partial<ErrorBody>,
  values: object = {},
): string {
  if (!i18n.exists(error, { ns: 'errors' })) return message ?? error;
  return i18n.t(error, { ns: 'errors', context: audience, replace: values });
}
