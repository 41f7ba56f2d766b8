import { routes } from '../route';
import { pageOf } from '../wire';
import { confirmAccountsBody, restoreReviewReply } from './restore-review';
import {
  accountsQuery,
  contactBody,
  enrolmentBody,
  enrolmentCorrection,
  enrolmentReply,
  erasureBody,
  heldWork,
  issuedAccess,
  listedAccount,
  patientData,
  staffBody,
} from './schemas';

const ON_PROGRAMME = { roles: ['admin'], about: 'programme' } as const;
const ON_ACCOUNT = { roles: ['admin'], about: 'one patient' } as const;

export const ADMINISTRATION_ROUTES = routes({
  listAccounts: {
    method: 'GET',
    path: '/admin/accounts',
    ...ON_PROGRAMME,
    query: accountsQuery,
    reply: pageOf(listedAccount),
  },
  createStaff: {
    method: 'POST',
    path: '/admin/staff',
    ...ON_PROGRAMME,
    body: staffBody,
    reply: issuedAccess,
    status: 201,
  },
  enrolPatient: {
    method: 'POST',
    path: '/admin/patients',
    ...ON_PROGRAMME,
    body: enrolmentBody,
    reply: enrolmentReply,
    status: 201,
  },
  correctEnrolment: { method: 'PATCH', path: '/admin/patients/:id', ...ON_ACCOUNT, body: enrolmentCorrection },
  readPatientData: { method: 'GET', path: '/admin/patients/:id/data', ...ON_ACCOUNT, reply: patientData },
  erasePatient: { method: 'POST', path: '/admin/patients/:id/erase', ...ON_ACCOUNT, body: erasureBody },
  replaceContact: { method: 'PUT', path: '/admin/accounts/:id/contact', ...ON_ACCOUNT, body: contactBody },
  resetPassword: { method: 'POST', path: '/admin/accounts/:id/reset', ...ON_ACCOUNT, reply: issuedAccess },
  deactivateAccount: { method: 'POST', path: '/admin/accounts/:id/deactivate', ...ON_ACCOUNT },
  readHeldWork: { method: 'GET', path: '/admin/accounts/:id/work', ...ON_PROGRAMME, reply: heldWork },
  readRestoreReview: { method: 'GET', path: '/admin/restore', ...ON_PROGRAMME, reply: restoreReviewReply },
  confirmAccounts: { method: 'POST', path: '/admin/restore/confirm', ...ON_PROGRAMME, body: confirmAccountsBody },
  finishRestoreReview: { method: 'POST', path: '/admin/restore/finish', ...ON_PROGRAMME },
});
