import { STAFF_ROLES } from '../accounts/roles';
import { routes } from '../route';
import { pageOf, pageQuery } from '../wire';
import { cover, newCoverBody } from './schemas';

const BY_SPECIALIST = { roles: ['specialist'], about: 'programme' } as const;

export const COVER_ROUTES = routes({
  listCovers: {
    method: 'GET',
    path: '/covers',
    roles: STAFF_ROLES,
    about: 'programme',
    summary: 'Running and planned cover, what ends first on top. An assistant gets their own',
    query: pageQuery,
    reply: pageOf(cover),
  },
  arrangeCover: { ...BY_SPECIALIST, method: 'POST', path: '/covers', body: newCoverBody, reply: cover },
  endCover: { ...BY_SPECIALIST, method: 'DELETE', path: '/covers/:id' },
});
