import * as z from 'zod';

import { PLATFORM, STAFF_ROLES } from '../accounts/roles';
import { routes } from '../route';
import { vitalsQuery } from '../vitals/schemas';
import { MAX_PAGE_SIZE, pageQuery, text } from '../wire';

const feedQuery = z.object({
  cursor: text(8000).optional().describe('From the last answer. Without one, the feed starts with the first record'),
  limit: pageQuery.shape.limit.describe('How many readings and responses. A reading is up to four resources'),
});
export type FeedQuery = z.infer<typeof feedQuery>;

const feedReply = z.object({
  items: z
    .array(z.looseObject({ resourceType: z.string() }))
    .describe(
      'FHIR R4 Observations and QuestionnaireResponses. Each replaces an earlier one with its id. A Patient tagged `erased` asks to delete all that has it as its subject',
    ),
  cursor: z.string(),
  restarted: z.boolean().describe('The server was restored since the cursor, so the feed has begun again'),
});
export type FeedReply = z.infer<typeof feedReply>;

export const HANDOVER_ROUTES = routes({
  readFeed: {
    method: 'GET',
    path: '/feed',
    roles: [PLATFORM],
    scopes: ['feed'],
    about: 'patients',
    summary: 'Every patient’s readings and responses that have changed since the cursor, oldest first',
    query: feedQuery,
    reply: feedReply,
  },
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
