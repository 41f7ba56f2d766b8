import { STAFF_ROLES } from '@telehf/domain/accounts/roles';
import { ALERT_ACTIONS } from '@telehf/domain/alerts/actions';
import {
  acknowledgeBody,
  alert,
  alertDetail,
  alertsQuery,
  alertSummary,
  closeBody,
  commentBody,
  escalateBody,
  task,
} from '@telehf/domain/alerts/schemas';
import { MINUTE } from '@telehf/domain/time';
import { done, idParams, pageOf, pageQuery } from '@telehf/domain/wire';

import type { App } from '../http/app';
import { repeat } from '../http/repeat';
import type { Services } from '../services';
import { actOnAlert } from './act';
import { raiseMissingData } from './missing-data';
import { presentAlert } from './present';
import { pushGateway } from './push';
import { describeAlert, listAlerts } from './queries';
import type { Moment } from './silence';
import { completeTask, listTasks } from './work-list';

const STAFF = { roles: STAFF_ROLES };
const ACTION_BODIES = { acknowledge: acknowledgeBody, escalate: escalateBody, close: closeBody };
const MISSING_DATA_INTERVAL = 5 * MINUTE;

export function registerAlerts(app: App, services: Services): void {
  const { store, clock, config } = services;
  const push = pushGateway(services);
  const moment = (): Moment => ({ now: clock.now(), timeZone: config.PROGRAMME_TIME_ZONE });

  app.get(
    '/alerts',
    { config: STAFF, schema: { querystring: alertsQuery, response: { 200: pageOf(alertSummary) } } },
    ({ actor, query }) => listAlerts(store.db, actor, query),
  );

  app.get(
    '/alerts/:id',
    { config: STAFF, schema: { params: idParams, response: { 200: alertDetail } } },
    ({ actor, params }) => describeAlert(store.db, params.id, actor),
  );

  for (const action of ALERT_ACTIONS) {
    app.post(
      `/alerts/:id/${action}`,
      {
        config: { roles: ['specialist'] },
        schema: { params: idParams, body: ACTION_BODIES[action], response: { 200: alert } },
      },
      async ({ actor, params, body }) => {
        const handled = await store.write((tx) => actOnAlert(tx, actor, params.id, { ...body, action }, moment()));
        const { id, assistant_id } = handled.patient;
        if (action === 'escalate') await push.notify(assistant_id, { type: 'task.new', patient_id: id });
        return presentAlert(handled.alert);
      },
    );
  }

  app.get(
    '/tasks',
    { config: STAFF, schema: { querystring: pageQuery, response: { 200: pageOf(task) } } },
    ({ actor, query }) => listTasks(store.db, actor, query),
  );

  app.post(
    '/tasks/:id/complete',
    { config: { roles: ['assistant'] }, schema: { params: idParams, body: commentBody, response: { 200: done } } },
    async ({ actor, params, body }) => {
      await store.write((tx) => completeTask(tx, actor, params.id, body.comment, moment()));
      return { ok: true as const };
    },
  );

  repeat(app, services, MISSING_DATA_INTERVAL, () => raiseMissingData(store, moment()));
}
