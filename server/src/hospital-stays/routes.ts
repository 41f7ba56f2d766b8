import { HOSPITAL_STAY_ROUTES } from '@telehf/domain/hospital-stays/routes';

import { momentOf } from '../calendar';
import type { App } from '../http/app';
import { implement } from '../http/implement';
import { lockPatient, requirePatient } from '../patients/access';
import type { Services } from '../services';
import { changeStay, enterStay, lockStay, removeStay } from './change';
import { describeStay, listStays } from './queries';

export function registerHospitalStays(app: App, services: Services): void {
  const { store } = services;

  implement(app, HOSPITAL_STAY_ROUTES, {
    async listHospitalStays({ actor, params, query }) {
      const patient = await requirePatient(store.db, params.id, actor);
      return listStays(store.db, patient.id, query, momentOf(services));
    },
    enterHospitalStay: ({ actor, params, body }) =>
      store.write(async (tx) => {
        const patient = await lockPatient(tx, params.id, actor);
        return describeStay(
          tx.db,
          await enterStay({ tx, actor, patient, ...momentOf(services) }, body),
          momentOf(services),
        );
      }),
    changeHospitalStay: ({ actor, params, body }) =>
      store.write(async (tx) => {
        const { stay, patient } = await lockStay(tx, params.id, actor);
        await changeStay({ tx, actor, patient, ...momentOf(services) }, stay, body);
        return describeStay(tx.db, stay.id, momentOf(services));
      }),
    removeHospitalStay: ({ actor, params }) =>
      store.write(async (tx) => {
        const { stay, patient } = await lockStay(tx, params.id, actor);
        await removeStay({ tx, actor, patient, ...momentOf(services) }, stay);
      }),
  });
}
