import { ROLES } from '../accounts/roles';
import { contentQuery } from '../content/articles';
import { routes } from '../route';
import { dueReply, historyReply, responseBody, responseReply } from './schemas';

const OWN = { roles: ['patient'], about: 'caller' } as const;

export const QUESTIONNAIRE_ROUTES = routes({
  listDue: { method: 'GET', path: '/questionnaires/due', ...OWN, query: contentQuery, reply: dueReply },
  storeResponse: {
    method: 'POST',
    path: '/responses',
    ...OWN,
    openDuring: 'queue',
    body: responseBody,
    reply: responseReply,
  },
  listResponses: {
    method: 'GET',
    path: '/patients/:id/questionnaires',
    roles: ROLES,
    about: 'one patient',
    query: contentQuery,
    reply: historyReply,
  },
});
