import { PATIENT_ROUTES } from '@telehf/domain/patients/routes';
import { THRESHOLD_ROUTES } from '@telehf/domain/vitals/threshold-routes';

import { momentOf } from '../calendar';
import type { App } from '../http/app';
import { implement } from '../http/implement';
import type { Services } from '../services';
import { lockPatient, requirePatient } from './access';
import { fillInRecentDays } from './recent-days';
import { listStaff } from './staff';
import { listThresholdChanges, setThresholds } from './thresholds';

export function registerPatients(app: App, services: Services): void {
  const { store } = services;

  implement(
    app,
    { ...PATIENT_ROUTES, ...THRESHOLD_ROUTES },
    {
      setThresholds: ({ actor, params, body }) =>
        store.write(async (tx) => {
          const patient = await lockPatient(tx, params.id, actor);
          return setThresholds(tx, patient, body, actor.id, momentOf(services));
        }),
      listThresholdChanges: async ({ actor, params, query }) =>
        listThresholdChanges(store.db, await requirePatient(store.db, params.id, actor), query),
      listStaff: ({ query }) => listStaff(store.db, query),
    },
  );

  app.addHook('onReady', () => fillInRecentDays(store, momentOf(services)));
}
