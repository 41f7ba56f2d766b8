import { ROLES } from '@telehf/domain/accounts/roles';
import {
  callNowBody,
  cancelBody,
  noteBody,
  noteDraft,
  scheduleBody,
  type Visit,
  visit,
  visitsQuery,
} from '@telehf/domain/visits/schemas';
import { done, idParams, pageOf } from '@telehf/domain/wire';

import type { Tx } from '../db/store';
import type { Actor } from '../http/actor';
import type { App } from '../http/app';
import { repeat } from '../http/repeat';
import type { Services } from '../services';
import { registerCalls } from './calls';
import { type LockedVisit, lockVisit } from './change';
import { listVisits, readVisit } from './list';
import { markNoShows, NO_SHOW_INTERVAL } from './no-shows';
import { saveDraft, saveNote } from './notes';
import { cancelVisit, scheduleVisits, visitForNow } from './schedule';

const EVERYONE = { roles: ROLES };
const ASSISTANTS = { roles: ['assistant'] } as const;

export function registerVisits(app: App, services: Services): void {
  const { store, clock, config } = services;

  function change(actor: Actor, id: string, work: (tx: Tx, locked: LockedVisit) => Promise<void>): Promise<Visit> {
    return store.write(async (tx) => {
      await work(tx, await lockVisit(tx, id, actor));
      return readVisit(tx.db, actor, id, clock.now());
    });
  }

  app.get(
    '/televisits',
    { config: EVERYONE, schema: { querystring: visitsQuery, response: { 200: pageOf(visit) } } },
    ({ actor, query }) => listVisits(store.db, actor, query, clock.now()),
  );

  app.get(
    '/televisits/:id',
    { config: EVERYONE, schema: { params: idParams, response: { 200: visit } } },
    ({ actor, params }) => readVisit(store.db, actor, params.id, clock.now()),
  );

  app.post(
    '/televisits',
    { config: ASSISTANTS, schema: { body: scheduleBody, response: { 200: visit } } },
    ({ actor, body }) =>
      store.write(async (tx) => {
        const now = clock.now();
        const id = await scheduleVisits(tx, actor, body, { now, timeZone: config.PROGRAMME_TIME_ZONE });
        return readVisit(tx.db, actor, id, now);
      }),
  );

  app.post(
    '/televisits/now',
    { config: ASSISTANTS, schema: { body: callNowBody, response: { 200: visit } } },
    ({ actor, body }) =>
      store.write(async (tx) => {
        const now = clock.now();
        return readVisit(tx.db, actor, await visitForNow(tx, actor, body.patient_id, now), now);
      }),
  );

  app.post(
    '/televisits/:id/cancel',
    { config: ASSISTANTS, schema: { params: idParams, body: cancelBody, response: { 200: visit } } },
    ({ actor, params, body }) =>
      change(actor, params.id, (tx, locked) => cancelVisit(tx, locked, body?.following ?? false, clock.now())),
  );

  app.post(
    '/televisits/:id/note',
    { config: ASSISTANTS, schema: { params: idParams, body: noteBody, response: { 200: visit } } },
    ({ actor, params, body }) => change(actor, params.id, (tx, locked) => saveNote(tx, locked, body, clock.now())),
  );

  app.put(
    '/televisits/:id/draft',
    { config: ASSISTANTS, schema: { params: idParams, body: noteDraft, response: { 200: done } } },
    async ({ actor, params, body }) => {
      await store.write(async (tx) => saveDraft(tx, await lockVisit(tx, params.id, actor), body));
      return { ok: true as const };
    },
  );

  registerCalls(app, services);
  repeat(app, services, NO_SHOW_INTERVAL, () => markNoShows(services));
}
