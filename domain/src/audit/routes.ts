import { routes } from '../route';
import { pageOf } from '../wire';
import { auditEvent, auditQuery } from './schemas';

export const AUDIT_ROUTES = routes({
  listAuditEvents: {
    method: 'GET',
    path: '/admin/audit',
    roles: ['admin'],
    about: 'programme',
    query: auditQuery,
    reply: pageOf(auditEvent),
  },
});
