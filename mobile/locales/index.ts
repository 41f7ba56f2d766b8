import { attention } from './attention';
import { auth } from './auth';
import { call } from './call';
import { common } from './common';
import { contact } from './contact';
import { information } from './information';
import { installation } from './installation';
import { questionnaires } from './questionnaires';
import { reminders } from './reminders';
import { settings } from './settings';
import { sync } from './sync';
import { today } from './today';
import { visits } from './visits';
import { vitals } from './vitals';

/** What everyone downloads. Texts that only staff and administrators read go into staff-index.ts. */
export const SHARED_TEXTS = {
  common,
  auth,
  today,
  vitals,
  sync,
  visits,
  call,
  questionnaires,
  reminders,
  information,
  installation,
  settings,
  attention,
  contact,
};
