import { isStaff } from '@telehf/domain/accounts/roles';
import { VITALS_ROUTES } from '@telehf/domain/vitals/routes';
import type { ItemResult } from '@telehf/domain/vitals/schemas';

import { type Moment, momentOf } from '../calendar';
import type { App } from '../http/app';
import { implement } from '../http/implement';
import { lockOwnPatient, lockPatient, ownPatientId, readOwnPatient, requirePatient } from '../patients/access';
import { writesTogether } from '../patients/write-together';
import type { Services } from '../services';
import { enterForPatient, lockEntry, strikeEntry, undoStrike } from './by-staff';
import { changeEntry } from './change-entry';
import { limitDailyReadings } from './daily-limit';
import { listEntries } from './list-entries';
import { storeBatch } from './store-batch';
import { describeToday } from './today';

export function registerVitals(app: App, services: Services): void {
  const { store } = services;
  const moment = (): Moment => momentOf(services);
  const withinDailyLimit = limitDailyReadings();
  const writeWithOthers = writesTogether<ItemResult[]>(services);

  implement(app, VITALS_ROUTES, {
    storeBatch: async ({ actor, body }) => ({
      results: await withinDailyLimit({ patientId: ownPatientId(actor), count: body.items.length, ...moment() }, () =>
        writeWithOthers(actor, (tx, patient) => storeBatch(tx, patient, body, moment())),
      ),
    }),
    editEntry: ({ actor, params, body }) =>
      store.write(async (tx) =>
        changeEntry(tx, await lockOwnPatient(tx, actor), params.id, { ...body, op: 'update' }, moment()),
      ),
    deleteEntry: ({ actor, params, query }) =>
      store.write(async (tx) =>
        changeEntry(tx, await lockOwnPatient(tx, actor), params.id, { ...query, op: 'delete' }, moment()),
      ),
    enterForPatient: ({ actor, params, body }) =>
      store.write(async (tx) =>
        enterForPatient(tx, await lockPatient(tx, params.id, actor), body, { ...moment(), enteredBy: actor.id }),
      ),
    strikeEntry: ({ actor, params, body }) =>
      store.write(async (tx) =>
        strikeEntry(tx, await lockEntry(tx, params.id, actor), { ...body, by: actor.id }, moment()),
      ),
    undoStrike: ({ actor, params }) =>
      store.write(async (tx) => undoStrike(tx, await lockEntry(tx, params.id, actor), actor.id, moment())),
    async listEntries({ actor, params, query }) {
      const patient = await requirePatient(store.db, params.id, actor);
      return listEntries(store.db, patient.id, query, isStaff(actor.role));
    },
    async readToday({ actor }) {
      const patient = await readOwnPatient(store.db, actor);
      return describeToday(patient, moment());
    },
  });
}
