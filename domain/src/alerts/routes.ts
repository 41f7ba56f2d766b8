import { STAFF_ROLES } from '../accounts/roles';
import { routes } from '../route';
import { pageOf } from '../wire';
import { alertDetail, alertsQuery, alertSummary } from './schemas';

const STAFF_LIST = { method: 'GET', roles: STAFF_ROLES, about: 'patients' } as const;

export const ALERT_ROUTES = routes({
  listAlerts: { ...STAFF_LIST, path: '/alerts', query: alertsQuery, reply: pageOf(alertSummary) },
  readAlert: { method: 'GET', path: '/alerts/:id', roles: STAFF_ROLES, about: 'one patient', reply: alertDetail },
});
