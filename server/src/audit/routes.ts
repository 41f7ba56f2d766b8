import { AUDIT_ROUTES } from '@telehf/domain/audit/routes';
import { toInstant } from '@telehf/domain/time';
import { id } from '@telehf/domain/wire';

import type { App } from '../http/app';
import { implement } from '../http/implement';
import { readPage } from '../http/paging';
import type { Services } from '../services';
import { recordStaffRequests } from './record';

export function registerAudit(app: App, services: Services): void {
  recordStaffRequests(app, services);

  implement(app, AUDIT_ROUTES, {
    async listAuditEvents({ query }) {
      let events = services.store.db
        .selectFrom('audit_events')
        .innerJoin('profiles', 'profiles.id', 'actor_id')
        .selectAll('audit_events')
        .select('display_name');
      if (query.patient_id) events = events.where('patient_id', '=', query.patient_id);
      if (query.actor_id) events = events.where('actor_id', '=', query.actor_id);
      const page = await readPage(events, query, [['audit_events.id', id]], 'desc');
      const items = page.items.map(({ at, actor_id, display_name, ...event }) => ({
        ...event,
        at: toInstant(at),
        actor: { id: actor_id, display_name },
      }));
      return { ...page, items };
    },
  });
}
