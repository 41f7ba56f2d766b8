import { FIGURE_ROUTES } from '@telehf/domain/figures/routes';

import { momentOf } from '../calendar';
import type { App } from '../http/app';
import { implement } from '../http/implement';
import type { Services } from '../services';
import { countFigures } from './count';
import { periodOf } from './period';

export function registerFigures(app: App, services: Services): void {
  implement(app, FIGURE_ROUTES, {
    readFigures: ({ query }) => countFigures(services.store.db, periodOf(query, momentOf(services))),
  });
}
