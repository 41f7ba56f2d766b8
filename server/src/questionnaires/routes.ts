import { QUESTIONNAIRE_ROUTES } from '@telehf/domain/questionnaires/routes';

import { addDays, dateAt } from '../calendar';
import type { App } from '../http/app';
import { implement } from '../http/implement';
import { lockOwnPatient, ownPatientId, requirePatient } from '../patients/access';
import type { Services } from '../services';
import { readQuestionnaires } from './content';
import { listHistory } from './history';
import { listDue } from './list-due';
import { publishQuestionnaires } from './publish';
import { storeResponse } from './store-response';

export function registerQuestionnaires(app: App, { store, clock, config }: Services): void {
  const timeZone = config.PROGRAMME_TIME_ZONE;
  const file = readQuestionnaires(config.CONTENT_DIR);

  // By then every content file has been read, so a fault in any of them leaves nothing stored.
  app.addHook('onReady', () =>
    store.write((tx) => publishQuestionnaires(tx, file, addDays(dateAt(clock.now(), timeZone), 1))),
  );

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
