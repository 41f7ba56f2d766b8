import { VISIT_ROUTES } from '@telehf/domain/visits/routes';
import type { Visit } from '@telehf/domain/visits/schemas';

import { momentOf } from '../calendar';
import type { Tx } from '../db/store';
import type { Actor } from '../http/actor';
import type { App } from '../http/app';
import { implement } from '../http/implement';
import { repeat } from '../http/repeat';
import type { Services } from '../services';
import { registerCalls } from './calls';
import { type LockedVisit, lockVisit } from './change';
import { listVisits, readVisit } from './list';
import { markNoShows, NO_SHOW_INTERVAL } from './no-shows';
import { saveDraft, saveNote } from './notes';
import { cancelVisit, scheduleVisits, visitForNow } from './schedule';

export function registerVisits(app: App, services: Services): void {
  const { store, clock, config } = services;

  function change(actor: Actor, id: string, work: (tx: Tx, locked: LockedVisit) => Promise<void>): Promise<Visit> {
    return store.write(async (tx) => {
      await work(tx, await lockVisit(tx, id, actor));
      return readVisit(tx.db, actor, id, clock.now());
    });
  }

  implement(app, VISIT_ROUTES, {
    listVisits: ({ actor, query }) => listVisits(store.db, actor, query, clock.now()),
    readVisit: ({ actor, params }) => readVisit(store.db, actor, params.id, clock.now()),
    scheduleVisits: ({ actor, body }) =>
      store.write(async (tx) => {
        const now = clock.now();
        const id = await scheduleVisits(tx, actor, body, { now, timeZone: config.PROGRAMME_TIME_ZONE });
        return readVisit(tx.db, actor, id, now);
      }),
    callNow: ({ actor, body }) =>
      store.write(async (tx) => {
        const now = clock.now();
        return readVisit(tx.db, actor, await visitForNow(tx, actor, body.patient_id, now), now);
      }),
    cancelVisit: ({ actor, params, body }) =>
      change(actor, params.id, (tx, locked) => cancelVisit(tx, locked, body?.following ?? false, clock.now())),
    saveNote: ({ actor, params, body }) =>
      change(actor, params.id, (tx, locked) => saveNote(tx, locked, body, momentOf(services))),
    saveDraft: ({ actor, params, body }) =>
      store.write(async (tx) => saveDraft(tx, await lockVisit(tx, params.id, actor), body)),
  });

  registerCalls(app, services);
  repeat(app, services, NO_SHOW_INTERVAL, () => markNoShows(services));
}
