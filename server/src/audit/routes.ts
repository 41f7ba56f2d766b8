import { AUDIT_ROUTES } from '@telehf/domain/audit/routes';

import type { App } from '../http/app';
import { implement } from '../http/implement';
import type { Services } from '../services';
import { listAuditEvents } from './list';
import { recordStaffRequests } from './record';

export function registerAudit(app: App, services: Services): void {
  recordStaffRequests(app, services);

  implement(app, AUDIT_ROUTES, {
    listAuditEvents: ({ query }) => listAuditEvents(services.store.db, query, services.config.PROGRAMME_TIME_ZONE),
  });
}
