import { fetchedScreen } from '@/components/ui/fetched-screen';

/** Patients never download the staff's screens. */
export const StaffApp = fetchedScreen(() => import('./staff-bundle'), 'StaffApp');
