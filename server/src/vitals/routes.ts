import { isStaff, ROLES } from '@telehf/domain/accounts/roles';
import {
  batchBody,
  batchReply,
  changeStamp,
  editBody,
  todayReply,
  vitalEntry,
  vitalsQuery,
  writeReply,
} from '@telehf/domain/vitals/schemas';
import { idParams, pageOf } from '@telehf/domain/wire';

import { addDays, dateAt, DUE_HORIZON_DAYS, firstDueDate, spanOfDays } from '../calendar';
import type { App } from '../http/app';
import { lockOwnPatient, ownPatientId, requirePatient } from '../patients/access';
import { thresholdsOf } from '../patients/threshold-columns';
import type { Services } from '../services';
import { changeEntry } from './change-entry';
import { listEntries } from './list-entries';
import { storeBatch } from './store-batch';

const QUEUED = { roles: ['patient'], openDuring: 'queue' } as const;

export function registerVitals(app: App, { store, clock, config }: Services): void {
  const timeZone = config.PROGRAMME_TIME_ZONE;

  app.post(
    '/vitals/batch',
    { config: QUEUED, schema: { body: batchBody, response: { 200: batchReply } } },
    ({ actor, body }) =>
      store.write(async (tx) => ({
        results: await storeBatch(tx, await lockOwnPatient(tx, actor), body, { now: clock.now(), timeZone }),
      })),
  );

  app.patch(
    '/vitals/:id',
    { config: QUEUED, schema: { params: idParams, body: editBody, response: { 200: writeReply } } },
    ({ actor, params, body }) =>
      store.write(async (tx) =>
        changeEntry(tx, await lockOwnPatient(tx, actor), params.id, { ...body, op: 'update' }, clock.now()),
      ),
  );

  app.delete(
    '/vitals/:id',
    { config: QUEUED, schema: { params: idParams, querystring: changeStamp, response: { 200: writeReply } } },
    ({ actor, params, query }) =>
      store.write(async (tx) =>
        changeEntry(tx, await lockOwnPatient(tx, actor), params.id, { ...query, op: 'delete' }, clock.now()),
      ),
  );

  app.get(
    '/patients/:id/vitals',
    {
      config: { roles: ROLES },
      schema: { params: idParams, querystring: vitalsQuery, response: { 200: pageOf(vitalEntry) } },
    },
    async ({ actor, params, query }) => {
      const patient = await requirePatient(store.db, params.id, actor);
      return listEntries(store.db, patient.id, query, isStaff(actor.role));
    },
  );

  app.get(
    '/today',
    { config: { roles: ['patient'] }, schema: { response: { 200: todayReply } } },
    async ({ actor }) => {
      const patient = await requirePatient(store.db, ownPatientId(actor), actor);
      const today = dateAt(clock.now(), timeZone);
      const firstDue = firstDueDate(patient.first_sign_in_at ?? clock.now(), timeZone);
      const dates = Array.from({ length: DUE_HORIZON_DAYS + 1 }, (_, days) => addDays(today, days));
      return {
        thresholds: thresholdsOf(patient),
        vitals_dues: dates.filter((date) => date >= firstDue).map((date) => spanOfDays(date, 1, timeZone)),
      };
    },
  );
}
