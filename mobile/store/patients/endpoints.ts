import { DASHBOARD_ROUTES } from '@telehf/domain/dashboard/routes';
import type { StaffMember } from '@telehf/domain/patients/people';
import { ASSIGNMENT_ROUTES, PATIENT_ROUTES } from '@telehf/domain/patients/routes';
import { THRESHOLD_ROUTES } from '@telehf/domain/vitals/threshold-routes';
import { MAX_PAGE_SIZE } from '@telehf/domain/wire';

import { defineEndpoints } from '@/store/api/define-endpoints';
import { PATIENT_LISTS, patientTags } from '@/store/core/api';

export const {
  endpoints: patientEndpoints,
  util: patientCache,
  useStaffQuery,
  usePatientsQuery,
  useFoundPatientsQuery,
  useDashboardQuery,
  usePatientQuery,
  useThresholdChangesInfiniteQuery,
  useSetThresholdsMutation,
  useAssignMutation,
} = defineEndpoints(({ query, pages, mutation }) => ({
  staff: query(PATIENT_ROUTES.listStaff, { limit: MAX_PAGE_SIZE, tags: ['Accounts'] }),
  // Changes that the server tells of are fetched row by row, and only for a page that is on screen.
  patients: query(DASHBOARD_ROUTES.listPatients, { tags: ['Patients'], keepUnusedDataFor: 0 }),
  foundPatients: query(DASHBOARD_ROUTES.listPatients, { limit: 6, keepUnusedDataFor: 0 }),
  dashboard: query(DASHBOARD_ROUTES.readDashboard, { tags: [PATIENT_LISTS] }),
  patient: query(DASHBOARD_ROUTES.readPatient, { tags: patientTags }),
  thresholdChanges: pages(THRESHOLD_ROUTES.listThresholdChanges, { tags: patientTags }),
  setThresholds: mutation(THRESHOLD_ROUTES.setThresholds, { tags: patientTags }),
  assign: mutation(ASSIGNMENT_ROUTES.assignAssistant, { tags: ['Patients', 'Visits'] }),
}));

/** Two of one name are told apart by their user IDs. */
function withDistinctNames(staff: StaffMember[]): StaffMember[] {
  return staff.map((member) => {
    const { id, display_name, user_id } = member;
    const hasNamesake = staff.some(
      (other) => other.id !== id && other.display_name.toLowerCase() === display_name.toLowerCase(),
    );
    return hasNamesake ? { ...member, display_name: `${display_name} (${user_id})` } : member;
  });
}

/** Sorted here, since SQLite puts Ö after Z. */
export function useStaff(role: StaffMember['role']): { data?: StaffMember[]; error?: unknown; refetch(): unknown } {
  const { data, error, refetch } = useStaffQuery({ query: { role } });
  return {
    data: data && withDistinctNames(data.items).sort((a, b) => a.display_name.localeCompare(b.display_name)),
    error,
    refetch,
  };
}
