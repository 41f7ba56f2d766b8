import { ROLES } from '@telehf/domain/accounts/roles';
import { contentQuery } from '@telehf/domain/content/articles';
import { dueReply, historyReply, responseBody, responseReply } from '@telehf/domain/questionnaires/schemas';
import { idParams } from '@telehf/domain/wire';

import { addDays, dateAt } from '../calendar';
import type { App } from '../http/app';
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

  app.get(
    '/questionnaires/due',
    { config: { roles: ['patient'] }, schema: { querystring: contentQuery, response: { 200: dueReply } } },
    async ({ actor, query }) => {
      const patient = await requirePatient(store.db, ownPatientId(actor), actor);
      return listDue(store.db, patient, query, { now: clock.now(), timeZone });
    },
  );

  app.post(
    '/responses',
    {
      config: { roles: ['patient'], openDuring: 'queue' },
      schema: { body: responseBody, response: { 200: responseReply } },
    },
    ({ actor, body }) =>
      store.write(async (tx) =>
        storeResponse(tx, await lockOwnPatient(tx, actor), body, { now: clock.now(), timeZone }),
      ),
  );

  app.get(
    '/patients/:id/questionnaires',
    {
      config: { roles: ROLES },
      schema: { params: idParams, querystring: contentQuery, response: { 200: historyReply } },
    },
    async ({ actor, params, query }) => {
      const patient = await requirePatient(store.db, params.id, actor);
      return listHistory(store.db, patient, query, { now: clock.now(), timeZone });
    },
  );
}
