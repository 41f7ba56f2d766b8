import { ALERT_ROUTES } from '@telehf/domain/alerts/routes';

import { momentOf } from '../calendar';
import type { App } from '../http/app';
import { implement } from '../http/implement';
import type { Services } from '../services';
import { completeWithComment } from './change';
import { listTasks } from './list';

export function registerTasks(app: App, services: Services): void {
  const { store } = services;

  implement(
    app,
    { listTasks: ALERT_ROUTES.listTasks, completeTask: ALERT_ROUTES.completeTask },
    {
      listTasks: ({ actor, query }) => listTasks(store.db, actor, query),
      completeTask: ({ actor, params, body }) =>
        store.write((tx) => completeWithComment(tx, actor, params.id, body.comment, momentOf(services))),
    },
  );
}
