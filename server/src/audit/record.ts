import { isStaff } from '@telehf/domain/accounts/roles';
import { UNANSWERED } from '@telehf/domain/audit/schemas';
import { MINUTE } from '@telehf/domain/time';
import { idParams } from '@telehf/domain/wire';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { v7 as timeOrderedId } from 'uuid';

import type { Db } from '../db/store';
import type { App } from '../http/app';
import type { Services } from '../services';
import { endTrail, notePatients, startTrail, type Trail, trailOf } from './trail';

/** A live screen loads again every few seconds. Within this time the same read by the same session counts once. */
const REPEATED_READ = 5 * MINUTE;
const PATIENTS_RECORDS = [
  'alerts',
  'tasks',
  'instructions',
  'televisits',
  'reminders',
  'hospital_stays',
  'vital_entries',
  'notes',
  'rechecks',
] as const;

function* patientIdsIn(json: unknown): Generator<string> {
  if (typeof json !== 'object' || json === null) return;
  for (const [key, value] of Object.entries(json)) {
    if (key === 'patient_id' && typeof value === 'string') yield value;
    else if (typeof value === 'object') yield* patientIdsIn(value);
  }
}

/** For a request that has not run or was refused: the patient whose own id, account or record the address names. */
async function patientNamedBy(db: Db, id: string | null): Promise<string | null> {
  if (!id) return null;
  const owner = await db
    .selectFrom('patients')
    .select('id as patient_id')
    .where((row) => row.or([row('id', '=', id), row('profile_id', '=', id)]))
    .unionAll(PATIENTS_RECORDS.map((table) => db.selectFrom(table).select('patient_id').where('id', '=', id)))
    .executeTakeFirst();
  return owner?.patient_id ?? null;
}

function isRead({ method }: FastifyRequest): boolean {
  return method === 'GET' || method === 'HEAD';
}

/**
 * Records every request of a member of staff, on any route but those of their own session. The patients are
 * those whom the access functions noted and those whom the body or the answer names, so a new route has nothing to remember.
 */
export function recordStaffRequests(app: App, { store, clock, log }: Services): void {
  const recentReads = new LRUCache<string, number>({ max: 20_000 });

  async function record(request: FastifyRequest, trail: Trail, status: number): Promise<void> {
    const { actor, method, params, routeOptions } = request;
    const at = clock.now();
    const action = `${method} ${routeOptions.url}`;
    const target_id = idParams.safeParse(params).data?.id ?? trail.createdId ?? null;
    const keyOf = (patientId: string | null): string => [actor.sessionKey, action, target_id, patientId, status].join();

    const touched = trail.patientIds.size > 0 ? [...trail.patientIds] : [await patientNamedBy(store.db, target_id)];
    const unrecorded = touched.filter((id) => at - (recentReads.get(keyOf(id)) ?? -Infinity) >= REPEATED_READ);
    if (unrecorded.length === 0) return;

    const event = { at, actor_id: actor.id, action, target_id, status };
    const rows = unrecorded.map((patient_id, index) => ({
      ...event,
      id: (index === 0 && trail.attemptId) || timeOrderedId(),
      patient_id,
    }));
    await store.write(({ db }) =>
      db
        .insertInto('audit_events')
        .values(rows)
        .onConflict((attempt) => attempt.column('id').doUpdateSet({ status, target_id, patient_id: unrecorded[0] }))
        .execute(),
    );
    if (isRead(request)) for (const id of unrecorded) recentReads.set(keyOf(id), at);
  }

  app.addHook('onRequest', ({ actor, routeOptions: { config } }, _reply, next) => {
    const showsNoPatient = config.openDuring === 'setup' || config.isSocket || config.scopes?.includes('alert_count');
    if (actor && isStaff(actor.role) && !showsNoPatient) startTrail(actor);
    next();
  });

  // A write is on record before it begins, so that no crash can leave a change without one.
  app.addHook('preHandler', (request, _reply, next) => {
    const trail = trailOf(request.actor);
    if (!trail || isRead(request)) return next();
    notePatients(request.actor, patientIdsIn(request.body));
    trail.attemptId = timeOrderedId();
    record(request, trail, UNANSWERED).then(() => next(), next);
  });

  app.addHook('preSerialization', ({ actor }, _reply, answer, next) => {
    const trail = trailOf(actor);
    if (trail) {
      notePatients(actor, patientIdsIn(answer));
      trail.createdId = idParams.safeParse(answer).data?.id;
    }
    next(null, answer);
  });

  app.addHook('onSend', (request, { statusCode }, payload, next) => {
    const trail = trailOf(request.actor);
    if (!trail) return next(null, payload);
    endTrail(request.actor);
    record(request, trail, statusCode).then(
      () => next(null, payload),
      (error: Error) => {
        // No data leaves unrecorded. A write has already happened, though, and its answer must say so.
        if (isRead(request) && statusCode < 400) return next(error);
        log.error({ err: error, route: request.routeOptions.url }, 'The outcome of a request went unaudited');
        next(null, payload);
      },
    );
  });
}
