import { setImmediate as nextLoopTurn } from 'node:timers/promises';

import { STAFF_ROLES } from '@telehf/domain/accounts/roles';
import { staffMember, staffQuery } from '@telehf/domain/patients/people';
import {
  assignmentBody,
  dashboard,
  dashboardQuery,
  patientDetail,
  patientsQuery,
  patientSummary,
} from '@telehf/domain/patients/schemas';
import { thresholdChange, thresholds, thresholdsBody } from '@telehf/domain/patients/thresholds';
import { done, idParams, pageOf, pageQuery } from '@telehf/domain/wire';

import { notePatients } from '../audit/trail';
import type { App } from '../http/app';
import type { Services } from '../services';
import { lockPatient, requirePatient } from './access';
import { lockAndAssign } from './assignment';
import { describeDashboard, rankPatients } from './ranking';
import { listStaff } from './staff';
import { describePatient, summarisePatients } from './summaries';
import { listThresholdChanges, setThresholds } from './thresholds';

const STAFF = { roles: STAFF_ROLES };
const SPECIALISTS = { roles: ['specialist'] } as const;

/** An alert makes every dashboard reload at once. Let in one at a time, they cannot hold up the next reading. */
function oneAtATime(): () => Promise<void> {
  let lastTurn = Promise.resolve();
  return () => (lastTurn = lastTurn.then(() => nextLoopTurn()));
}

export function registerPatients(app: App, { store, clock }: Services): void {
  const preHandler = oneAtATime();

  app.get(
    '/patients',
    { config: STAFF, preHandler, schema: { querystring: patientsQuery, response: { 200: pageOf(patientSummary) } } },
    async ({ actor, query }) => {
      const { items, next } = await rankPatients(store.db, actor, query);
      notePatients(
        actor,
        items.map((patient) => patient.id),
      );
      return { items: await summarisePatients(store.db, items, clock.now()), next };
    },
  );

  app.get(
    '/dashboard',
    { config: STAFF, preHandler, schema: { querystring: dashboardQuery, response: { 200: dashboard } } },
    ({ actor, query }) => describeDashboard(store.db, actor, query),
  );

  app.get(
    '/patients/:id',
    { config: STAFF, schema: { params: idParams, response: { 200: patientDetail } } },
    async ({ actor, params }) =>
      describePatient(store.db, await requirePatient(store.db, params.id, actor), clock.now()),
  );

  app.put(
    '/patients/:id/thresholds',
    { config: SPECIALISTS, schema: { params: idParams, body: thresholdsBody, response: { 200: thresholds } } },
    ({ actor, params, body }) =>
      store.write(async (tx) =>
        setThresholds(tx, await lockPatient(tx, params.id, actor), body, {
          changed_by: actor.id,
          changed_at: clock.now(),
        }),
      ),
  );

  app.get(
    '/patients/:id/threshold-changes',
    { config: STAFF, schema: { params: idParams, querystring: pageQuery, response: { 200: pageOf(thresholdChange) } } },
    async ({ actor, params, query }) =>
      listThresholdChanges(store.db, await requirePatient(store.db, params.id, actor), query),
  );

  app.put(
    '/patients/:id/assistant',
    { config: SPECIALISTS, schema: { params: idParams, body: assignmentBody, response: { 200: done } } },
    async ({ actor, params, body }) => {
      await store.write((tx) => lockAndAssign(tx, actor, params.id, body.assistant_id));
      return { ok: true as const };
    },
  );

  app.get(
    '/staff',
    {
      config: { roles: ['specialist', 'admin'] },
      schema: { querystring: staffQuery, response: { 200: pageOf(staffMember) } },
    },
    ({ query }) => listStaff(store.db, query),
  );
}
