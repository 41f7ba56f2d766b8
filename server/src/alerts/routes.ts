import { STAFF_ROLES } from '@telehf/domain/accounts/roles';
import { alert, alertsQuery } from '@telehf/domain/alerts/schemas';
import { id, pageOf } from '@telehf/domain/wire';
import * as z from 'zod';

import type { App } from '../http/app';
import { readCursor, toPage } from '../http/paging';
import { requirePatient, visibleTo } from '../patients/access';
import type { Services } from '../services';
import { presentAlert } from './present';

export function registerAlerts(app: App, { store }: Services): void {
  app.get(
    '/alerts',
    { config: { roles: STAFF_ROLES }, schema: { querystring: alertsQuery, response: { 200: pageOf(alert) } } },
    async ({ actor, query }) => {
      let alerts = store.db
        .selectFrom('alerts')
        .innerJoin('patients', 'patients.id', 'alerts.patient_id')
        .selectAll('alerts')
        .where(visibleTo(actor));
      if (query.patient_id) {
        await requirePatient(store.db, query.patient_id, actor);
        alerts = alerts.where('patient_id', '=', query.patient_id);
      }
      if (query.status) alerts = alerts.where('alerts.status', '=', query.status);
      const after = readCursor(query.cursor, z.tuple([id]));
      if (after) alerts = alerts.where('alerts.id', '<', after[0]);

      const rows = await alerts
        .orderBy('alerts.id', 'desc')
        .limit(query.limit + 1)
        .execute();
      return toPage(rows.map(presentAlert), query.limit, (row) => [row.id]);
    },
  );
}
