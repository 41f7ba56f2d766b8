import { STAFF_ROLES } from '../accounts/roles';
import { routes } from '../route';
import { pageOf, pageQuery } from '../wire';
import { thresholdChange, thresholds, thresholdsBody } from './thresholds';

export const THRESHOLD_ROUTES = routes({
  setThresholds: {
    method: 'PUT',
    path: '/patients/:id/thresholds',
    roles: ['specialist'],
    about: 'one patient',
    body: thresholdsBody,
    reply: thresholds,
  },
  listThresholdChanges: {
    method: 'GET',
    path: '/patients/:id/threshold-changes',
    roles: STAFF_ROLES,
    about: 'one patient',
    query: pageQuery,
    reply: pageOf(thresholdChange),
  },
});
