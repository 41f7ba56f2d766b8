import { STAFF_ROLES } from '@telehf/domain/accounts/roles';
import { vitalsQuery } from '@telehf/domain/vitals/schemas';
import { idParams, MAX_PAGE_SIZE, pageQuery } from '@telehf/domain/wire';
import * as z from 'zod';

import type { App } from '../http/app';
import { invalid } from '../http/errors';
import { requirePatient } from '../patients/access';
import type { Services } from '../services';
import { listEntries } from '../vitals/list-entries';
import { toBundle } from './bundle';

const FHIR_JSON = 'application/fhir+json';
const bundleQuery = vitalsQuery.extend({ limit: pageQuery.shape.limit.unwrap().default(MAX_PAGE_SIZE) });
const bundle = z.looseObject({ resourceType: z.literal('Bundle') }).describe('A FHIR R4 searchset Bundle');

export function registerHandover(app: App, { store, clock }: Services): void {
  app.get(
    '/patients/:id/fhir',
    {
      config: { roles: STAFF_ROLES },
      schema: {
        summary: 'A patient’s vitals as FHIR Observations, newest first',
        params: idParams,
        querystring: bundleQuery,
        produces: [FHIR_JSON],
        response: { 200: bundle },
      },
    },
    async (request, reply) => {
      const self = URL.parse(request.url, `${request.protocol}://${request.host}`);
      if (!self) throw invalid('malformed', 'The Host header names no host');
      const patient = await requirePatient(store.db, request.params.id, request.actor);
      const page = await listEntries(store.db, patient.id, request.query, true);
      reply.type(FHIR_JSON);
      return { ...toBundle(patient, page, self, clock.now()) };
    },
  );
}
