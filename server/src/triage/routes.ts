import type { AlertAction } from '@telehf/domain/alerts/actions';
import { ALERT_ROUTES } from '@telehf/domain/alerts/routes';

import { presentAlert } from '../alerts/present';
import { momentOf } from '../calendar';
import type { App } from '../http/app';
import { type Handler, implement } from '../http/implement';
import type { Services } from '../services';
import { actOnAlert } from './act';

export function registerTriage(app: App, services: Services): void {
  const { store } = services;

  function act(action: AlertAction): Handler<(typeof ALERT_ROUTES)[AlertAction]> {
    return async ({ actor, params, body }) =>
      presentAlert(
        await store.write((tx) => actOnAlert(tx, actor, params.id, { ...body, action }, momentOf(services))),
      );
  }

  const { acknowledge, escalate, close } = ALERT_ROUTES;
  implement(
    app,
    { acknowledge, escalate, close },
    {
      acknowledge: act('acknowledge'),
      escalate: act('escalate'),
      close: act('close'),
    },
  );
}
