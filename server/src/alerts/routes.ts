import type { AlertAction } from '@telehf/domain/alerts/actions';
import { ALERT_ROUTES } from '@telehf/domain/alerts/routes';
import { MINUTE } from '@telehf/domain/time';

import { momentOf } from '../calendar';
import type { App } from '../http/app';
import { type Handler, implement } from '../http/implement';
import { repeat } from '../http/repeat';
import type { Services } from '../services';
import { actOnAlert } from './act';
import { raiseMissingData } from './missing-data';
import { presentAlert } from './present';
import { describeAlert, listAlerts } from './queries';
import { completeTask, listTasks } from './work-list';

const MISSING_DATA_INTERVAL = 5 * MINUTE;

export function registerAlerts(app: App, services: Services): void {
  const { store } = services;

  function act(action: AlertAction): Handler<(typeof ALERT_ROUTES)[AlertAction]> {
    return async ({ actor, params, body }) =>
      presentAlert(
        await store.write((tx) => actOnAlert(tx, actor, params.id, { ...body, action }, momentOf(services))),
      );
  }

  implement(app, ALERT_ROUTES, {
    listAlerts: ({ actor, query }) => listAlerts(store.db, actor, query),
    readAlert: ({ actor, params }) => describeAlert(store.db, params.id, actor),
    acknowledge: act('acknowledge'),
    escalate: act('escalate'),
    close: act('close'),
    listTasks: ({ actor, query }) => listTasks(store.db, actor, query),
    completeTask: ({ actor, params, body }) =>
      store.write((tx) => completeTask(tx, actor, params.id, body.comment, momentOf(services))),
  });

  repeat(app, services, MISSING_DATA_INTERVAL, () => raiseMissingData(store, momentOf(services)));
}
