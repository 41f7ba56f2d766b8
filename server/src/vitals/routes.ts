import { isStaff } from '@telehf/domain/accounts/roles';
import { VITALS_ROUTES } from '@telehf/domain/vitals/routes';

import type { Moment } from '../calendar';
import type { App } from '../http/app';
import { implement } from '../http/implement';
import { lockOwnPatient, lockPatient, ownPatientId, requirePatient } from '../patients/access';
import type { Services } from '../services';
import { enterForPatient, lockEntry, strikeEntry, undoStrike } from './by-staff';
import { changeEntry } from './change-entry';
import { listEntries } from './list-entries';
import { storeBatch } from './store-batch';
import { describeToday } from './today';

export function registerVitals(app: App, { store, clock, config }: Services): void {
  const timeZone = config.PROGRAMME_TIME_ZONE;
  const moment = (): Moment => ({ now: clock.now(), timeZone });

  implement(app, VITALS_ROUTES, {
    storeBatch: ({ actor, body }) =>
      store.write(async (tx) => ({
        results: await storeBatch(tx, await lockOwnPatient(tx, actor), body, moment()),
      })),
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
      const patient = await requirePatient(store.db, ownPatientId(actor), actor);
      return describeToday(patient, moment());
    },
  });
}
