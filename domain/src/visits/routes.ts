import * as z from 'zod';

import { ROLES } from '../accounts/roles';
import { routes } from '../route';
import { done, pageOf } from '../wire';
import { callTestBody, relayAccess } from './call-test';
import {
  addendumBody,
  callNowBody,
  cancelBody,
  draftBody,
  moveBody,
  noteBody,
  scheduleBody,
  visit,
  visitsQuery,
} from './schemas';

const BY_CARE_TEAM = { roles: ['assistant', 'specialist'], about: 'one patient', reply: visit } as const;

export const VISIT_ROUTES = routes({
  listVisits: {
    method: 'GET',
    path: '/televisits',
    roles: ROLES,
    about: 'patients',
    query: visitsQuery,
    reply: pageOf(visit),
  },
  readVisit: { method: 'GET', path: '/televisits/:id', roles: ROLES, about: 'one patient', reply: visit },
  scheduleVisits: { method: 'POST', path: '/televisits', ...BY_CARE_TEAM, body: scheduleBody },
  callNow: { method: 'POST', path: '/televisits/now', ...BY_CARE_TEAM, body: callNowBody },
  moveVisit: { method: 'POST', path: '/televisits/:id/move', ...BY_CARE_TEAM, body: moveBody },
  cancelVisit: { method: 'POST', path: '/televisits/:id/cancel', ...BY_CARE_TEAM, body: cancelBody },
  saveNote: { method: 'POST', path: '/televisits/:id/note', ...BY_CARE_TEAM, body: noteBody },
  addAddendum: { method: 'POST', path: '/televisits/:id/addenda', ...BY_CARE_TEAM, body: addendumBody },
  saveDraft: {
    method: 'PUT',
    path: '/televisits/:id/draft',
    ...BY_CARE_TEAM,
    body: draftBody,
    reply: done.extend({ draft_revision: z.int() }),
  },
  readTestRelay: { method: 'GET', path: '/call-test/relay', roles: ['patient'], about: 'caller', reply: relayAccess },
  saveCallTest: { method: 'PUT', path: '/call-test', roles: ['patient'], about: 'caller', body: callTestBody },
});
