import { STAFF_ROLES } from '../accounts/roles';
import { routes } from '../route';
import { pageOf } from '../wire';
import {
  alert,
  alertDetail,
  alertsQuery,
  alertSummary,
  commentBody,
  escalateBody,
  stepBody,
  task,
  tasksQuery,
} from './schemas';

const STAFF_LIST = { method: 'GET', roles: STAFF_ROLES, about: 'patients' } as const;
const ACTION = { method: 'POST', roles: ['specialist'], about: 'one patient', reply: alert } as const;

export const ALERT_ROUTES = routes({
  listAlerts: { ...STAFF_LIST, path: '/alerts', query: alertsQuery, reply: pageOf(alertSummary) },
  readAlert: { method: 'GET', path: '/alerts/:id', roles: STAFF_ROLES, about: 'one patient', reply: alertDetail },
  acknowledge: { ...ACTION, path: '/alerts/:id/acknowledge', body: stepBody },
  escalate: { ...ACTION, path: '/alerts/:id/escalate', body: escalateBody },
  close: { ...ACTION, path: '/alerts/:id/close', body: stepBody },
  listTasks: { ...STAFF_LIST, path: '/tasks', query: tasksQuery, reply: pageOf(task) },
  completeTask: {
    method: 'POST',
    path: '/tasks/:id/complete',
    roles: ['specialist', 'assistant'],
    about: 'one patient',
    body: commentBody,
  },
});
