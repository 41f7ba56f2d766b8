import { setImmediate as nextLoopTurn } from 'node:timers/promises';

import { DASHBOARD_ROUTES } from '@telehf/domain/dashboard/routes';
import { PATIENT_ROUTES } from '@telehf/domain/patients/routes';

import { notePatients } from '../audit/trail';
import { momentOf } from '../calendar';
import type { App } from '../http/app';
import { implement } from '../http/implement';
import type { Services } from '../services';
import { lockPatient, requirePatient } from './access';
import { lockAndAssign } from './assignment';
import { describeDashboard, rankPatients } from './ranking';
import { listStaff } from './staff';
import { describePatient, summarisePatients } from './summaries';
import { listThresholdChanges, setThresholds } from './thresholds';

/** An alert makes every dashboard reload at once. Let in one at a time, they cannot hold up the next reading. */
function oneAtATime(): () => Promise<void> {
  let lastTurn = Promise.resolve();
  return () => (lastTurn = lastTurn.then(() => nextLoopTurn()));
}

export function registerPatients(app: App, services: Services): void {
  const { store, clock } = services;
  const takeTurn = oneAtATime();

  implement(app, DASHBOARD_ROUTES, {
    async listPatients({ actor, query }) {
      await takeTurn();
      const { items, next } = await rankPatients(store.db, actor, query);
      notePatients(
        actor,
        items.map((patient) => patient.id),
      );
      return { items: await summarisePatients(store.db, items, momentOf(services)), next };
    },
    async readDashboard({ actor, query }) {
      await takeTurn();
      return describeDashboard(store.db, actor, query);
    },
    readPatient: async ({ actor, params }) =>
      describePatient(store.db, await requirePatient(store.db, params.id, actor), momentOf(services)),
  });

  implement(app, PATIENT_ROUTES, {
    setThresholds: ({ actor, params, body }) =>
      store.write(async (tx) => {
        const patient = await lockPatient(tx, params.id, actor);
        return setThresholds(tx, patient, body, { changed_by: actor.id, changed_at: clock.now() });
      }),
    assignAssistant: ({ actor, params, body }) =>
      store.write((tx) => lockAndAssign(tx, actor, params.id, body.assistant_id)),
    listThresholdChanges: async ({ actor, params, query }) =>
      listThresholdChanges(store.db, await requirePatient(store.db, params.id, actor), query),
    listStaff: ({ query }) => listStaff(store.db, query),
  });
}
