import { STAFF_ROLES } from '../accounts/roles';
import { routes } from '../route';
import { dashboard, dashboardQuery, patientDetail, patientsPage, patientsQuery } from './schemas';

const STAFF_READ = { method: 'GET', roles: STAFF_ROLES } as const;

export const DASHBOARD_ROUTES = routes({
  listPatients: {
    ...STAFF_READ,
    path: '/patients',
    about: 'patients',
    query: patientsQuery,
    reply: patientsPage,
  },
  readDashboard: { ...STAFF_READ, path: '/dashboard', about: 'patients', query: dashboardQuery, reply: dashboard },
  readPatient: { ...STAFF_READ, path: '/patients/:id', about: 'one patient', reply: patientDetail },
});
