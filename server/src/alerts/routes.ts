import { ALERT_ROUTES } from '@telehf/domain/alerts/routes';
import { MINUTE } from '@telehf/domain/time';

import { momentOf } from '../calendar';
import type { App } from '../http/app';
import { implement } from '../http/implement';
import { repeat } from '../http/repeat';
import type { Services } from '../services';
import { raiseMissingData } from './missing-data';
import { describeAlert, listAlerts } from './queries';

const MISSING_DATA_INTERVAL = 5 * MINUTE;

export function registerAlerts(app: App, services: Services): void {
  const { store } = services;

  implement(app, ALERT_ROUTES, {
    listAlerts: ({ actor, query }) => listAlerts(store.db, actor, query),
    readAlert: ({ actor, params }) => describeAlert(store.db, params.id, actor),
  });

  repeat(app, services, MISSING_DATA_INTERVAL, () => raiseMissingData(store, momentOf(services)));
}
