import type { AlertAction } from '@telehf/domain/alerts/actions';
import { TRIAGE_ROUTES } from '@telehf/domain/triage/routes';

import { presentAlert } from '../alerts/present';
import { momentOf } from '../calendar';
import type { App } from '../http/app';
import { type Handler, implement } from '../http/implement';
import { lockPatient } from '../patients/access';
import { markSeen } from '../patients/worsening';
import type { Services } from '../services';
import { actOnAlert } from './act';
import { completeRecheck } from './rechecks';

export function registerTriage(app: App, services: Services): void {
  const { store } = services;

  function act(action: AlertAction): Handler<(typeof TRIAGE_ROUTES)[AlertAction]> {
    return async ({ actor, params, body }) =>
      presentAlert(
        await store.write((tx) => actOnAlert(tx, actor, params.id, { ...body, action }, momentOf(services))),
      );
  }

  implement(app, TRIAGE_ROUTES, {
    acknowledge: act('acknowledge'),
    escalate: act('escalate'),
    close: act('close'),
    completeRecheck: ({ actor, params, body }) =>
      store.write((tx) => completeRecheck(tx, actor, params.id, body, momentOf(services))),
    markWorseningSeen: ({ actor, params, body }) =>
      store.write(async (tx) =>
        markSeen(tx, await lockPatient(tx, params.id, actor), { ...body, by: actor.id }, services.clock.now()),
      ),
  });
}
