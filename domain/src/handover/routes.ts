import * as z from 'zod';

import { STAFF_ROLES } from '../accounts/roles';
import { routes } from '../route';
import { vitalsQuery } from '../vitals/schemas';
import { MAX_PAGE_SIZE, pageQuery } from '../wire';

export const HANDOVER_ROUTES = routes({
  readFhirBundle: {
    method: 'GET',
    path: '/patients/:id/fhir',
    roles: STAFF_ROLES,
    about: 'one patient',
    summary: 'A patient’s vitals as FHIR Observations, newest first',
    query: vitalsQuery.extend({ limit: pageQuery.shape.limit.unwrap().default(MAX_PAGE_SIZE) }),
    reply: z.looseObject({ resourceType: z.literal('Bundle') }).describe('A FHIR R4 searchset Bundle'),
    contentType: 'application/fhir+json',
  },
});
