import { ADMINISTRATION_ROUTES } from '@telehf/domain/administration/routes';

import type { App } from '../http/app';
import { implement } from '../http/implement';
import type { Services } from '../services';
import { createStaff, deactivate, resetPassword, withOneTimePassword } from './administration';
import { listAccounts } from './administration-list';
import { replaceContact } from './contact';
import { enrolPatient } from './enrolment';

export function registerAdministration(app: App, { store, clock, config }: Services): void {
  implement(app, ADMINISTRATION_ROUTES, {
    listAccounts: ({ query }) => listAccounts(store.db, query),
    createStaff: ({ body }) => createStaff(store, body, clock.now()),
    enrolPatient: ({ body }) =>
      withOneTimePassword(store, (tx, passwordHash) =>
        enrolPatient(tx, body, { passwordHash, now: clock.now(), timeZone: config.PROGRAMME_TIME_ZONE }),
      ),
    replaceContact: ({ params, body }) => store.write((tx) => replaceContact(tx, params.id, body)),
    resetPassword: ({ params }) => resetPassword(store, params.id),
    deactivateAccount: ({ params }) => store.write((tx) => deactivate(tx, params.id, clock.now())),
  });
}
