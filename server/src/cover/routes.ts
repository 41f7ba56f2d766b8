import { COVER_ROUTES } from '@telehf/domain/cover/routes';

import { momentOf } from '../calendar';
import type { App } from '../http/app';
import { implement } from '../http/implement';
import type { Services } from '../services';
import { arrangeCover, endCover } from './change';
import { describeCover, listCovers } from './queries';

export function registerCover(app: App, services: Services): void {
  const { store, clock } = services;

  implement(app, COVER_ROUTES, {
    listCovers: ({ actor, query }) => listCovers(store.db, actor, query, momentOf(services)),
    async arrangeCover({ actor, body }) {
      const id = await store.write((tx) => arrangeCover(tx, actor, body, momentOf(services)));
      return describeCover(store.db, id, momentOf(services));
    },
    endCover: ({ actor, params }) => store.write((tx) => endCover(tx, actor, params.id, clock.now())),
  });
}
