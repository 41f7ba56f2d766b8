import { QUESTIONNAIRE_ROUTES } from '@telehf/domain/questionnaires/routes';

import type { App } from '../http/app';
import { implement } from '../http/implement';
import { lockOwnPatient, ownPatientId, requirePatient } from '../patients/access';
import type { Services } from '../services';
import { listHistory } from './history';
import { listDue } from './list-due';
import { storeResponse } from './store-response';

export function registerQuestionnaires(app: App, { store, clock, config }: Services): void {
  const timeZone = config.PROGRAMME_TIME_ZONE;

  implement(app, QUESTIONNAIRE_ROUTES, {
    async listDue({ actor, query }) {
      const patient = await requirePatient(store.db, ownPatientId(actor), actor);
      return listDue(store.db, patient, query, { now: clock.now(), timeZone });
    },
    storeResponse: ({ actor, body }) =>
      store.write(async (tx) =>
        storeResponse(tx, await lockOwnPatient(tx, actor), body, { now: clock.now(), timeZone }),
      ),
    async listResponses({ actor, params, query }) {
      const patient = await requirePatient(store.db, params.id, actor);
      return listHistory(store.db, patient, query, { now: clock.now(), timeZone });
    },
  });
}
