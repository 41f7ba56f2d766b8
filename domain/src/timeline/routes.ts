import { STAFF_ROLES } from '../accounts/roles';
import { routes } from '../route';
import { pageOf, pageQuery } from '../wire';
import { timelineEntry } from './schemas';

export const TIMELINE_ROUTES = routes({
  listTimeline: {
    method: 'GET',
    path: '/patients/:id/timeline',
    roles: STAFF_ROLES,
    about: 'one patient',
    summary: 'What has happened and what was done, newest first',
    query: pageQuery,
    reply: pageOf(timelineEntry),
  },
});
