import { ADMINISTRATION_ROUTES } from '@telehf/domain/administration/routes';

import { requireProfile } from '../accounts/profiles';
import { endWait } from '../accounts/waiting';
import { momentOf } from '../calendar';
import type { App } from '../http/app';
import { implement } from '../http/implement';
import { requirePatient } from '../patients/access';
import type { Services } from '../services';
import { replaceContact } from './contact';
import { correctEnrolment } from './correction';
import { deactivate } from './deactivation';
import { readPatientData } from './download';
import { enrolPatient } from './enrolment';
import { erasePatient } from './erasure';
import { workHeldBy } from './held-work';
import { createStaff, resetPassword, withOneTimePassword } from './issue-access';
import { listAccounts } from './list-accounts';
import { finishRestoreReview, readRestoreReview } from './restore-review';

export function registerAdministration(app: App, { store, clock, config }: Services): void {
  implement(app, ADMINISTRATION_ROUTES, {
    listAccounts: ({ query }) => listAccounts(store.db, query, clock.now()),
    createStaff: ({ body }) => createStaff(store, body, clock.now()),
    enrolPatient: ({ body }) =>
      withOneTimePassword(store, (tx, passwordHash) =>
        enrolPatient(tx, body, { passwordHash, now: clock.now(), timeZone: config.PROGRAMME_TIME_ZONE }),
      ),
    correctEnrolment: ({ actor, params, body }) =>
      store.write((tx) => correctEnrolment(tx, actor, params.id, body, momentOf({ clock, config }))),
    readPatientData: async ({ actor, params }) =>
      readPatientData(store.db, await requirePatient(store.db, params.id, actor), clock.now()),
    erasePatient: ({ actor, params, body }) => store.write((tx) => erasePatient(tx, actor, params.id, body.code)),
    replaceContact: ({ params, body }) => store.write((tx) => replaceContact(tx, params.id, body)),
    resetPassword: ({ params }) => resetPassword(store, params.id, clock.now()),
    deactivateAccount: ({ actor, params }) => store.write((tx) => deactivate(tx, actor.id, params.id, clock.now())),
    async readHeldWork({ params }) {
      const { id } = await requireProfile(store.db, params.id);
      return { held: await workHeldBy(store.db, id, clock.now()) };
    },
    readRestoreReview: async () => ({ review: await readRestoreReview(store.db, clock.now()) }),
    confirmAccounts: ({ body }) => store.write((tx) => endWait(tx, body.account_ids)),
    finishRestoreReview: () => store.write(finishRestoreReview),
  });
}
