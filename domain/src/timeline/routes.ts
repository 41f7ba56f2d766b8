import { STAFF_ROLES } from '../accounts/roles';
import { routes } from '../route';
import { pageOf, pageQuery } from '../wire';
import { course, coursePeriod } from './course';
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
  readCourse: {
    method: 'GET',
    path: '/patients/:id/course',
    roles: STAFF_ROLES,
    about: 'one patient',
    summary: 'A period’s readings, and what happened in it',
    query: coursePeriod,
    reply: course,
  },
  printCourse: {
    method: 'POST',
    path: '/patients/:id/printouts',
    roles: ['assistant', 'specialist'],
    about: 'one patient',
    summary: 'The same for a summary on paper, each of which has its own place in the audit trail',
    body: coursePeriod,
    reply: course,
  },
});
