import { admin } from './admin';
import { audit } from './audit';
import { clinicalSummary } from './clinical-summary';
import { consoleTexts } from './console';
import { course } from './course';
import { cover } from './cover';
import { doses } from './doses';
import { figures } from './figures';
import { followUp } from './follow-up';
import { handOut } from './hand-out';
import { hospitalStays } from './hospital-stays';
import { hosting } from './hosting';
import { instructions } from './instructions';
import { patientData } from './patient-data';
import { restore } from './restore';
import { staff } from './staff';
import { staffVitals } from './staff-vitals';
import { tasks } from './tasks';
import { timeline } from './timeline';

/** These arrive with the staff's screens, after the sign-in. A patient's browser never loads them. */
export const STAFF_TEXTS = {
  admin,
  audit,
  clinicalSummary,
  console: consoleTexts,
  course,
  cover,
  figures,
  doses,
  followUp,
  handOut,
  hospitalStays,
  hosting,
  instructions,
  patientData,
  restore,
  staff,
  staffVitals,
  tasks,
  timeline,
};
