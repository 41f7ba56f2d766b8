import { DASHBOARD_ROUTES } from '@telehf/domain/dashboard/routes';
import type { DashboardQuery, PatientsQuery } from '@telehf/domain/dashboard/schemas';

import { notePatients } from '../audit/trail';
import { momentOf } from '../calendar';
import type { App } from '../http/app';
import { implement } from '../http/implement';
import { requirePatient } from '../patients/access';
import type { Services } from '../services';
import { describeDashboard, rankPatients } from './ranking';
import { sharedRead } from './shared-reads';
import { describePatient, summarisePatients } from './summaries';

export function registerDashboard(app: App, services: Services): void {
  const { store } = services;

  const readList = sharedRead(async (actor, query: PatientsQuery) => {
    const { items, next } = await rankPatients(store.db, actor, query, momentOf(services));
    const known = query.known?.split(',');
    const unknown = items.filter(({ id }) => !known?.includes(id));
    const order = known && items.map(({ id }) => id);
    return { items: await summarisePatients(store.db, unknown, momentOf(services)), next, order };
  });
  const readCounts = sharedRead((actor, query: DashboardQuery) =>
    describeDashboard(store.db, actor, query, momentOf(services)),
  );

  implement(app, DASHBOARD_ROUTES, {
    async listPatients({ actor, query }) {
      const page = await readList(actor, query);
      notePatients(
        actor,
        page.items.map((patient) => patient.id),
      );
      return page;
    },
    readDashboard: ({ actor, query }) => readCounts(actor, query),
    readPatient: async ({ actor, params }) =>
      describePatient(store.db, await requirePatient(store.db, params.id, actor), momentOf(services)),
  });
}
