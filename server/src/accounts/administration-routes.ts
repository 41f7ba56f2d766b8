import {
  accountsQuery,
  contactBody,
  enrolmentBody,
  enrolmentReply,
  issuedAccess,
  listedAccount,
  staffBody,
} from '@telehf/domain/accounts/administration';
import { done, idParams, pageOf } from '@telehf/domain/wire';

import type { App } from '../http/app';
import type { Services } from '../services';
import { createStaff, deactivate, resetPassword, withOneTimePassword } from './administration';
import { listAccounts } from './administration-list';
import { replaceContact } from './contact';
import { enrolPatient } from './enrolment';

const ADMIN_ONLY = { roles: ['admin'] } as const;

export function registerAdministration(app: App, { store, clock, config }: Services): void {
  app.get(
    '/admin/accounts',
    { config: ADMIN_ONLY, schema: { querystring: accountsQuery, response: { 200: pageOf(listedAccount) } } },
    ({ query }) => listAccounts(store.db, query),
  );

  app.post(
    '/admin/staff',
    { config: ADMIN_ONLY, schema: { body: staffBody, response: { 201: issuedAccess } } },
    async ({ body }, reply) => reply.status(201).send(await createStaff(store, body, clock.now())),
  );

  app.post(
    '/admin/patients',
    { config: ADMIN_ONLY, schema: { body: enrolmentBody, response: { 201: enrolmentReply } } },
    async ({ body }, reply) => {
      const enrolled = await withOneTimePassword(store, (tx, passwordHash) =>
        enrolPatient(tx, body, { passwordHash, now: clock.now(), timeZone: config.PROGRAMME_TIME_ZONE }),
      );
      return reply.status(201).send(enrolled);
    },
  );

  app.put(
    '/admin/accounts/:id/contact',
    { config: ADMIN_ONLY, schema: { params: idParams, body: contactBody, response: { 200: done } } },
    async ({ params, body }) => {
      await store.write((tx) => replaceContact(tx, params.id, body));
      return { ok: true as const };
    },
  );

  app.post(
    '/admin/accounts/:id/reset',
    { config: ADMIN_ONLY, schema: { params: idParams, response: { 200: issuedAccess } } },
    ({ params }) => resetPassword(store, params.id),
  );

  app.post(
    '/admin/accounts/:id/deactivate',
    { config: ADMIN_ONLY, schema: { params: idParams, response: { 200: done } } },
    async ({ params }) => {
      await store.write((tx) => deactivate(tx, params.id, clock.now()));
      return { ok: true as const };
    },
  );
}
