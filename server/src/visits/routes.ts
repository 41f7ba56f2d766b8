import { VISIT_ROUTES } from '@telehf/domain/visits/routes';
import type { Visit } from '@telehf/domain/visits/schemas';

import { momentOf } from '../calendar';
import type { Tx } from '../db/store';
import type { Actor } from '../http/actor';
import type { App } from '../http/app';
import { implement } from '../http/implement';
import { repeat } from '../http/repeat';
import { lockOwnPatient } from '../patients/access';
import type { Services } from '../services';
import { addAddendum } from './addenda';
import { visitForNow } from './call-now';
import { saveCallTest } from './call-tests';
import { registerCalls } from './calls';
import { type LockedVisit, lockVisit, requireVisit } from './change';
import { saveDraft } from './drafts';
import { listVisits, readVisit } from './list';
import { markNoShows, NO_SHOW_INTERVAL } from './no-shows';
import { saveNote } from './notes';
import { cancelVisits, moveVisits } from './rearrange';
import { iceServersForTest } from './relay';
import { scheduleVisits } from './schedule';

export function registerVisits(app: App, services: Services): void {
  const { store, clock } = services;

  /** Answers with the visit whose id `work` returns. */
  function write(actor: Actor, work: (tx: Tx) => Promise<string>): Promise<Visit> {
    return store.write(async (tx) => readVisit(tx.db, actor, await work(tx), clock.now()));
  }

  function change(actor: Actor, id: string, work: (tx: Tx, locked: LockedVisit) => Promise<void>): Promise<Visit> {
    return write(actor, async (tx) => {
      await work(tx, await lockVisit(tx, id, actor));
      return id;
    });
  }

  implement(app, VISIT_ROUTES, {
    listVisits: ({ actor, query }) => listVisits(store.db, actor, query, clock.now()),
    readVisit: async ({ actor, params }) =>
      readVisit(store.db, actor, (await requireVisit(store.db, params.id, actor)).id, clock.now()),
    scheduleVisits: ({ actor, body }) => write(actor, (tx) => scheduleVisits(tx, actor, body, momentOf(services))),
    callNow: ({ actor, body }) => write(actor, (tx) => visitForNow(tx, actor, body.patient_id, clock.now())),
    moveVisit: ({ actor, params, body }) =>
      write(actor, async (tx) => {
        await moveVisits(tx, actor, params.id, body, momentOf(services));
        return params.id;
      }),
    cancelVisit: ({ actor, params, body }) =>
      change(actor, params.id, (tx, locked) => cancelVisits(tx, locked, body?.following, clock.now())),
    saveNote: ({ actor, params, body }) =>
      change(actor, params.id, (tx, locked) => saveNote(tx, actor, locked, body, momentOf(services))),
    addAddendum: ({ actor, params, body }) =>
      change(actor, params.id, (tx, locked) => addAddendum(tx, actor, locked, body, clock.now())),
    readTestRelay: () => ({ ice_servers: iceServersForTest(services.config, clock.now()) }),
    saveCallTest: ({ actor, body }) =>
      store.write(async (tx) => saveCallTest(tx, await lockOwnPatient(tx, actor), body, clock.now())),
    saveDraft: ({ actor, params, body }) =>
      store.write(async (tx) => {
        const locked = await lockVisit(tx, params.id, actor);
        return { ok: true, draft_revision: await saveDraft(tx, actor, locked, body, clock.now()) } as const;
      }),
  });

  registerCalls(app, services);
  repeat(app, services, NO_SHOW_INTERVAL, () => markNoShows(services));
}
