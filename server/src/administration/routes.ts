import { ADMINISTRATION_ROUTES } from '@telehf/domain/administration/routes';

import { requireProfile } from '../accounts/profiles';
import { endWait } from '../accounts/waiting';
import type { App } from '../http/app';
import { implement } from '../http/implement';
import type { Services } from '../services';
import { replaceContact } from './contact';
import { deactivate } from './deactivation';
import { enrolPatient } from './enrolment';
import { workHeldBy } from './held-work';
import { createStaff, resetPassword, withOneTimePassword } from './issue-access';
import { listAccounts } from './list-accounts';
import { finishRestoreReview, readRestoreReview } from './restore-review';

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
    deactivateAccount: ({ actor, params }) => store.write((tx) => deactivate(tx, actor.id, params.id, clock.now())),
    async readHeldWork({ params }) {
      const { id } = await requireProfile(store.db, params.id);
      return { held: await workHeldBy(store.db, id, clock.now()) };
    },
    readRestoreReview: async () => ({ review: await readRestoreReview(store.db) }),
    confirmAccounts: ({ body }) => store.write((tx) => endWait(tx, body.account_ids)),
    finishRestoreReview: () => store.write(finishRestoreReview),
  });
}
