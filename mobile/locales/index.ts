import type { Language } from '@telehf/domain/accounts/session';

import { admin } from './admin';
import { auth } from './auth';
import { common } from './common';
import { hospitalStays } from './hospital-stays';
import { information } from './information';
import { questionnaires } from './questionnaires';
import { reminders } from './reminders';
import { restore } from './restore';
import { settings } from './settings';
import { staff } from './staff';
import { sync } from './sync';
import { today } from './today';
import { visits } from './visits';
import { vitals } from './vitals';

const SUBJECTS = {
  common,
  auth,
  today,
  vitals,
  sync,
  staff,
  hospitalStays,
  visits,
  questionnaires,
  reminders,
  information,
  settings,
  admin,
  restore,
};

export type Texts = { [Name in keyof typeof SUBJECTS]: (typeof SUBJECTS)[Name]['en'] };

export function textsIn(language: Language): { translation: object; errors: object } {
  const subjects = Object.entries(SUBJECTS).map(([name, texts]) => [name, texts[language]] as const);
  return {
    translation: Object.fromEntries(subjects),
    errors: Object.fromEntries(subjects.flatMap(([, texts]) => Object.entries(texts.errors))),
  };
}
