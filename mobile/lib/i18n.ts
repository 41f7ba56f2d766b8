import type { ErrorBody } from '@telehf/domain/wire';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { type Texts, textsIn } from '@/locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts; errors: Record<string, string> };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: textsIn('en'), de: textsIn('de') },
  lng: 'en',
  initAsync: false,
  // React escapes, and nothing that a user typed is read as a placeholder.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** An error in the user's language. A code that this release does not know shows the server's own words. */
export function errorText(
  { error, message }: Pick<ErrorBody, 'error'> & Partial<ErrorBody>,
  values: object = {},
): string {
  if (!i18n.exists(error, { ns: 'errors' })) return message ?? error;
  return i18n.t(error, { ns: 'errors', replace: values });
}
