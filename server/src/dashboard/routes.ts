import { setImmediate as nextLoopTurn } from 'node:timers/promises';

import { DASHBOARD_ROUTES } from '@telehf/domain/dashboard/routes';

import { notePatients } from '../audit/trail';
import { momentOf } from '../calendar';
import type { App } from '../http/app';
import { implement } from '../http/implement';
import { requirePatient } from '../patients/access';
import type { Services } from '../services';
import { describeDashboard, rankPatients } from './ranking';
import { describePatient, summarisePatients } from './summaries';

/** An alert makes every dashboard reload at once. Let in one at a time, they cannot hold up the next reading. */
function oneAtATime(): () => Promise<void> {
  let lastTurn = Promise.resolve();
  return () => (lastTurn = lastTurn.then(() => nextLoopTurn()));
}

export function registerDashboard(app: App, services: Services): void {
  const { store } = services;
  const takeTurn = oneAtATime();

  implement(app, DASHBOARD_ROUTES, {
    async listPatients({ actor, query }) {
      await takeTurn();
      const { items, next } = await rankPatients(store.db, actor, query, momentOf(services));
      notePatients(
        actor,
        items.map((patient) => patient.id),
      );
      return { items: await summarisePatients(store.db, items, momentOf(services)), next };
    },
    async readDashboard({ actor, query }) {
      await takeTurn();
      return describeDashboard(store.db, actor, query, momentOf(services));
    },
    readPatient: async ({ actor, params }) =>
      describePatient(store.db, await requirePatient(store.db, params.id, actor), momentOf(services)),
  });
}
