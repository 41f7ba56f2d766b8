import { HANDOVER_ROUTES } from '@telehf/domain/handover/routes';

import type { App } from '../http/app';
import { invalid } from '../http/errors';
import { implement } from '../http/implement';
import { requirePatient } from '../patients/access';
import type { Services } from '../services';
import { listEntries } from '../vitals/list-entries';
import { toBundle } from './bundle';
import { readFeed } from './feed';

export function registerHandover(app: App, services: Services): void {
  const { store, clock } = services;

  implement(app, HANDOVER_ROUTES, {
    readFeed: ({ actor, query }) => readFeed(services, actor, query),
    async readFhirBundle(request) {
      const self = URL.parse(request.url, `${request.protocol}://${request.host}`);
      if (!self) throw invalid('malformed', 'The Host header names no host');
      const patient = await requirePatient(store.db, request.params.id, request.actor);
      const page = await listEntries(store.db, patient.id, request.query, true);
      return { ...toBundle(patient, page, self, clock.now()) };
    },
  });
}
