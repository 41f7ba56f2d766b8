import { admin } from './admin';
import { handOut } from './hand-out';
import { hospitalStays } from './hospital-stays';
import { hosting } from './hosting';
import { restore } from './restore';
import { staff } from './staff';
import { staffVitals } from './staff-vitals';

/** These arrive with the staff's screens, after the sign-in. A patient's browser never loads them. */
export const STAFF_TEXTS = {
  admin,
  handOut,
  hospitalStays,
  hosting,
  restore,
  staff,
  staffVitals,
};
