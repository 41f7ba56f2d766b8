import { STAFF_ROLES } from '../accounts/roles';
import { routes } from '../route';
import { pageOf, pageQuery } from '../wire';
import { staffMember, staffQuery } from './people';
import { assignmentBody } from './schemas';
import { thresholdChange, thresholds, thresholdsBody } from './thresholds';

const SET_BY_SPECIALIST = { method: 'PUT', roles: ['specialist'], about: 'one patient' } as const;

export const PATIENT_ROUTES = routes({
  setThresholds: { ...SET_BY_SPECIALIST, path: '/patients/:id/thresholds', body: thresholdsBody, reply: thresholds },
  listThresholdChanges: {
    method: 'GET',
    path: '/patients/:id/threshold-changes',
    roles: STAFF_ROLES,
    about: 'one patient',
    query: pageQuery,
    reply: pageOf(thresholdChange),
  },
  listStaff: {
    method: 'GET',
    path: '/staff',
    roles: ['specialist', 'admin'],
    about: 'programme',
    query: staffQuery,
    reply: pageOf(staffMember),
  },
});

export const ASSIGNMENT_ROUTES = routes({
  assignAssistant: { ...SET_BY_SPECIALIST, path: '/patients/:id/assistant', body: assignmentBody },
});
