import { ADMINISTRATION_ROUTES } from '@telehf/domain/administration/routes';
import { AUDIT_ROUTES } from '@telehf/domain/audit/routes';

import { defineEndpoints } from '@/store/api/define-endpoints';

export const {
  useAccountsInfiniteQuery,
  useAuditEventsInfiniteQuery,
  useHeldWorkQuery,
  useRestoreReviewQuery,
  useEnrolPatientMutation,
  useCorrectEnrolmentMutation,
  useErasePatientMutation,
  useCreateStaffMutation,
  useReplaceContactMutation,
  useResetPasswordMutation,
  useDeactivateAccountMutation,
  useConfirmAccountsMutation,
  useFinishRestoreReviewMutation,
} = defineEndpoints(({ query, pages, mutation }) => ({
  accounts: pages(ADMINISTRATION_ROUTES.listAccounts, { tags: ['Accounts'] }),
  auditEvents: pages(AUDIT_ROUTES.listAuditEvents),
  heldWork: query(ADMINISTRATION_ROUTES.readHeldWork),
  restoreReview: query(ADMINISTRATION_ROUTES.readRestoreReview, { tags: ['Accounts'] }),
  enrolPatient: mutation(ADMINISTRATION_ROUTES.enrolPatient, { tags: ['Accounts', 'Patients'] }),
  correctEnrolment: mutation(ADMINISTRATION_ROUTES.correctEnrolment, { tags: ['Accounts', 'Patients'] }),
  erasePatient: mutation(ADMINISTRATION_ROUTES.erasePatient, { tags: ['Accounts', 'Patients'] }),
  createStaff: mutation(ADMINISTRATION_ROUTES.createStaff, { tags: ['Accounts'] }),
  replaceContact: mutation(ADMINISTRATION_ROUTES.replaceContact, { tags: ['Accounts', 'Patients'] }),
  resetPassword: mutation(ADMINISTRATION_ROUTES.resetPassword, { tags: ['Accounts'] }),
  deactivateAccount: mutation(ADMINISTRATION_ROUTES.deactivateAccount, { tags: ['Accounts', 'Patients'] }),
  confirmAccounts: mutation(ADMINISTRATION_ROUTES.confirmAccounts, { tags: ['Accounts'] }),
  finishRestoreReview: mutation(ADMINISTRATION_ROUTES.finishRestoreReview, { tags: ['Accounts'] }),
}));
