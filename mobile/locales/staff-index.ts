import { admin } from './admin';
import { hospitalStays } from './hospital-stays';
import { restore } from './restore';
import { staff } from './staff';

/** These arrive with the staff's screens, after the sign-in. A patient's browser never loads them. */
export const STAFF_TEXTS = {
  admin,
  hospitalStays,
  restore,
  staff,
};
