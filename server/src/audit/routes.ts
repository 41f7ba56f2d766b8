import { AUDIT_ROUTES } from '@telehf/domain/audit/routes';
import { toInstant } from '@telehf/domain/time';
import { id } from '@telehf/domain/wire';
import * as z from 'zod';

import type { App } from '../http/app';
import { implement } from '../http/implement';
import { readCursor, toPage } from '../http/paging';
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
      const after = readCursor(query.cursor, z.tuple([id]));
      if (after) events = events.where('audit_events.id', '<', after[0]);

      const rows = await events
        .orderBy('audit_events.id', 'desc')
        .limit(query.limit + 1)
        .execute();
      const items = rows.map(({ at, actor_id, display_name, ...event }) => ({
        ...event,
        at: toInstant(at),
        actor: { id: actor_id, display_name },
      }));
      return toPage(items, query.limit, (event) => [event.id]);
    },
  });
}
