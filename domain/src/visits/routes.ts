import { ROLES } from '../accounts/roles';
import { routes } from '../route';
import { pageOf } from '../wire';
import { callNowBody, cancelBody, noteBody, noteDraft, scheduleBody, visit, visitsQuery } from './schemas';

const BY_HOST = { roles: ['assistant'], about: 'one patient' } as const;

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
  scheduleVisits: { method: 'POST', path: '/televisits', ...BY_HOST, body: scheduleBody, reply: visit },
  callNow: { method: 'POST', path: '/televisits/now', ...BY_HOST, body: callNowBody, reply: visit },
  cancelVisit: { method: 'POST', path: '/televisits/:id/cancel', ...BY_HOST, body: cancelBody, reply: visit },
  saveNote: { method: 'POST', path: '/televisits/:id/note', ...BY_HOST, body: noteBody, reply: visit },
  saveDraft: { method: 'PUT', path: '/televisits/:id/draft', ...BY_HOST, body: noteDraft },
});
