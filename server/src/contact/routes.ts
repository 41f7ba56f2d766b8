import { CONTACT_ROUTES } from '@telehf/domain/contact/routes';
import { MINUTE } from '@telehf/domain/time';

import { loadPeople } from '../accounts/people';
import { momentOf } from '../calendar';
import type { App } from '../http/app';
import { implement } from '../http/implement';
import { repeat } from '../http/repeat';
import { lockOwnPatient, lockPatient, requirePatient } from '../patients/access';
import { lockOwnerOf } from '../patients/lock-owner';
import type { Services } from '../services';
import { requestCall } from './call-requests';
import { followUpAllUnread, sendInstruction, storeReceipt, withdrawInstruction } from './change-instructions';
import { listInstructions, presentInstruction } from './read-instructions';

const UNREAD_CHECK_INTERVAL = 5 * MINUTE;

export function registerContact(app: App, services: Services): void {
  const { store, clock } = services;

  implement(app, CONTACT_ROUTES, {
    async requestCall({ actor, body }) {
      await store.write(async (tx) => requestCall(tx, await lockOwnPatient(tx, actor), body, momentOf(services)));
      return { high_alert: false };
    },
    async storeInstructionReceipt({ actor, body }) {
      await store.write(async (tx) => storeReceipt(tx, await lockOwnPatient(tx, actor), body, momentOf(services)));
      return { high_alert: false };
    },
    listInstructions: async ({ actor, params, query }) =>
      listInstructions(store.db, (await requirePatient(store.db, params.id, actor)).id, query),
    async sendInstruction({ actor, params, body }) {
      const row = await store.write(async (tx) =>
        sendInstruction(tx, await lockPatient(tx, params.id, actor), body, {
          created_by: actor.id,
          created_at: clock.now(),
        }),
      );
      const personOf = await loadPeople(store.db, [row.created_by]);
      return presentInstruction(row, personOf(row.created_by));
    },
    withdrawInstruction: ({ actor, params }) =>
      store.write(async (tx) => {
        const patient = await lockOwnerOf(tx, 'instructions', params.id, actor);
        await withdrawInstruction(tx, patient, params.id, actor.id, momentOf(services));
      }),
  });

  repeat(app, services, UNREAD_CHECK_INTERVAL, () => followUpAllUnread(store, momentOf(services)));
}
